import { Button } from '@presentation/components/button';
import { SkeletonList } from '@presentation/components/skeleton-list';
import { StatusView } from '@presentation/components/status-view';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useRefresh } from '@presentation/hooks/use-refresh';
import { describeError } from '@presentation/i18n/describe-error';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { JournalNotice } from './journal-notice';

/** A journal without entries to show. It says that nothing is cooked only after a complete load and pull. */
export function EmptyJournal(): ReactNode {
  const { journal } = useUserScope();
  const { isLoaded, isRestored, loadError, syncError } = useStore(journal);
  const { isRefreshing, startRefresh } = useRefresh(journal.refreshEntries);
  const isOnline = useStore(useAppScope().connection, (state) => state.isOnline);
  const navigation = useNavigation();
  const isLoading = !isLoaded || (isOnline && !isRestored && !syncError);
  const { empty, unrestored, loadFailed } = messages.journal;
  const texts = isRestored ? empty : unrestored;
  if (loadError) {
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <StatusView icon="alert-circle-outline" title={loadFailed} description={describeError(loadError)}>
          <Button label={messages.common.retry} isBusy={isRefreshing} onPress={startRefresh} />
        </StatusView>
      </ScrollView>
    );
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <JournalNotice />
      {isLoading && <SkeletonList rowCount={5} rowHeight={80} />}
      {!isLoading && (
        <StatusView icon="book-outline" title={texts.title} description={texts.description}>
          <Button label={empty.action} onPress={() => navigation.navigate('Tabs', { screen: 'Home' })} />
        </StatusView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
});
