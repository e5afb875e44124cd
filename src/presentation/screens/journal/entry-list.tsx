import type { CookEntry } from '@domain/journal/cook-entry';
import { AppText } from '@presentation/components/app-text';
import { ListRefreshControl } from '@presentation/components/list-refresh-control';
import { PersonalityBanner } from '@presentation/components/personality/personality-banner';
import { useUserScope } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { useRefresh } from '@presentation/hooks/use-refresh';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EntryRow } from './entry-row';
import { JournalNotice } from './journal-notice';
import { StatisticsCards } from './statistics-cards';

/** The entries under a heading for each day. The statistics follow them until the personality unlocks. */
export function EntryList({ onSelect }: { readonly onSelect: (entry: CookEntry) => void }): ReactNode {
  const { journal } = useUserScope();
  const entries = useStore(journal, (state) => state.entries);
  const unsyncedEntryIds = useStore(journal, (state) => state.unsyncedEntryIds);
  const hasPersonality = useStore(journal, (state) => state.personality !== null);
  const currentDate = useCurrentDate();
  const { isRefreshing, startRefresh } = useRefresh(journal.refreshEntries);
  const listRef = useRef<FlashListRef<CookEntry>>(null);
  useScrollToTop(listRef);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<CookEntry>): ReactElement {
    const isFirstOfDay = entries[index - 1]?.cookedOn !== entry.cookedOn;
    return (
      <View style={styles.row}>
        {isFirstOfDay && (
          <AppText variant="captionStrong" color="mutedText" role="heading" style={styles.dayHeading}>
            {messages.journal.formatDayHeading(entry.cookedOn, currentDate)}
          </AppText>
        )}
        <EntryRow entry={entry} isSynced={!unsyncedEntryIds.has(entry.id)} onPress={() => onSelect(entry)} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View style={styles.cards}>
          <JournalNotice />
          <PersonalityBanner />
          {hasPersonality && <StatisticsCards />}
        </View>
      }
      ListFooterComponent={<View style={styles.cards}>{!hasPersonality && <StatisticsCards />}</View>}
      refreshControl={<ListRefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
  row: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small },
  dayHeading: { paddingVertical: SPACING.small, textTransform: 'uppercase' },
});
