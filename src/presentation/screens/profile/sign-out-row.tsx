import { ConfirmationDialog } from '@presentation/components/confirmation-dialog';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { Notice } from '@presentation/components/notice';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useConfirmation } from '@presentation/hooks/use-confirmation';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

export function SignOutRow(): ReactNode {
  const { auth } = useAppScope();
  const unsyncedEntryCount = useStore(useUserScope().journal, (state) => state.unsyncedEntryIds.size);
  const { openDialog, dialogProps } = useConfirmation(auth.signOut);
  const texts = messages.auth.profile;
  return (
    <>
      <ListRow
        title={texts.signOut}
        leading={<Icon name="log-out-outline" size={24} color="accent" />}
        onPress={openDialog}
      />
      <ConfirmationDialog
        {...dialogProps}
        title={texts.signOutTitle}
        description={texts.signOutDescription}
        confirmLabel={texts.confirmSignOut}
      >
        {unsyncedEntryCount > 0 && (
          <Notice icon="cloud-upload-outline" text={messages.journal.sync.formatSignOutNotice(unsyncedEntryCount)} />
        )}
      </ConfirmationDialog>
    </>
  );
}
