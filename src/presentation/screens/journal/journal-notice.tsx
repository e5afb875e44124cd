import { Button } from '@presentation/components/button';
import { Notice } from '@presentation/components/notice';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useRequest } from '@presentation/hooks/use-request';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

/** Explains why the journal may be incomplete or unsynced. It renders nothing when all is well. */
export function JournalNotice(): ReactNode {
  const { loadError, syncError, isRestored } = useStore(useUserScope().journal);
  const isOnline = useStore(useAppScope().connection, (state) => state.isOnline);
  const texts = messages.journal.sync;

  if (loadError) return <RetryNotice text={describeError(loadError)} />;
  if (!isOnline) return <Notice icon="cloud-offline-outline" text={isRestored ? texts.offline : texts.notRestored} />;
  return syncError && <RetryNotice text={isRestored ? texts.failed : texts.notRestored} />;
}

function RetryNotice({ text }: { readonly text: string }): ReactNode {
  const { journal } = useUserScope();
  const request = useRequest();
  return (
    <>
      <Notice icon="alert-circle-outline" text={text} />
      <Button
        variant="secondary"
        label={messages.common.retry}
        isBusy={request.isPending}
        onPress={() => request.sendRequest(journal.refreshEntries)}
      />
    </>
  );
}
