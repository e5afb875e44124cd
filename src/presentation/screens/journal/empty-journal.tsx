import { Button } from '@presentation/components/button';
import { SkeletonList } from '@presentation/components/skeleton-list';
import { StatusView } from '@presentation/components/status-view';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { JournalNotice } from './journal-notice';

/** A journal without entries to show. It says that nothing is cooked only after a complete load and pull. */
export function EmptyJournal(): ReactNode {
  const { isLoaded, isRestored, loadError, syncError } = useStore(useUserScope().journal);
  const isOnline = useStore(useAppScope().connection, (state) => state.isOnline);
  const navigation = useNavigation();
  const isLoading = !isLoaded || (isOnline && !isRestored && !syncError && !loadError);
  const { empty, unrestored } = messages.journal;
  const texts = isRestored ? empty : unrestored;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <JournalNotice />
      {isLoading && <SkeletonList rowCount={5} rowHeight={80} />}
      {!isLoading && !loadError && (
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
