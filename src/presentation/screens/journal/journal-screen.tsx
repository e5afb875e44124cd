import { TabHeader } from '@presentation/components/headers';
import { IconButton } from '@presentation/components/icon-button';
import { Page } from '@presentation/components/page';
import { RefreshButton } from '@presentation/components/refresh-button';
import { SignInGate } from '@presentation/components/sign-in-gate';
import { useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { JournalContent } from './journal-content';

export function JournalScreen(): ReactNode {
  return (
    <SignInGate tab="journal" icon="book-outline">
      <Journal />
    </SignInGate>
  );
}

function Journal(): ReactNode {
  const navigation = useNavigation();
  const { journal } = useUserScope();
  return (
    <Page
      isScrollable={false}
      header={
        <TabHeader title={messages.common.tabs.journal}>
          <RefreshButton onRefresh={journal.refreshEntries} />
          <IconButton
            icon="add"
            variant="primary"
            label={messages.journal.addEntry}
            onPress={() => navigation.navigate('LogDish')}
          />
        </TabHeader>
      }
    >
      <JournalContent />
    </Page>
  );
}
