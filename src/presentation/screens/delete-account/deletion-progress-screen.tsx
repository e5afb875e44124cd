import { Button } from '@presentation/components/button';
import { ErrorText } from '@presentation/components/error-text';
import { Page } from '@presentation/components/page';
import { SignedInOnly } from '@presentation/components/signed-in-only';
import { StatusView } from '@presentation/components/status-view';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { useColors } from '@presentation/theme/use-colors';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useAccountDeletion } from './use-account-deletion';

/** Replaces the tabs while the account is partly deleted. */
export function DeletionProgressScreen(): ReactNode {
  return (
    <SignedInOnly>
      <DeletionProgress />
    </SignedInOnly>
  );
}

function DeletionProgress(): ReactNode {
  const colors = useColors();
  const { auth } = useAppScope();
  const { isPending, error } = useStore(useUserScope().accountDeletion);
  const deleteAccount = useAccountDeletion();
  const texts = messages.account.deletion;

  if (isPending) {
    return (
      <Page>
        <StatusView icon="trash-outline" title={texts.pendingTitle} description={texts.pendingDescription}>
          <ActivityIndicator size="large" aria-label={messages.common.loading} color={colors.accent} />
        </StatusView>
      </Page>
    );
  }
  return (
    <Page
      footer={
        <>
          <ErrorText text={error && describeError(error)} />
          <Button variant="danger" label={texts.resume} onPress={deleteAccount} />
          <Button variant="text" label={texts.signOut} onPress={auth.signOut} />
        </>
      }
    >
      <StatusView icon="trash-outline" title={texts.unfinishedTitle} description={texts.unfinishedDescription} />
    </Page>
  );
}
