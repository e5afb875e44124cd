import { AppText } from '@presentation/components/app-text';
import { Icon } from '@presentation/components/icon';
import { useUserScope } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

/** When the dish was last cooked, and the newest note on it. It renders nothing for a dish that was never cooked. */
export function LastCookNote({ dishId }: { readonly dishId: string }): ReactNode {
  const entries = useStore(useUserScope().journal, (state) => state.entries);
  const currentDate = useCurrentDate();
  const dishEntries = entries.filter((entry) => entry.dishId === dishId);
  const [lastEntry] = dishEntries;
  const lastNote = dishEntries.find((entry) => entry.note)?.note;

  if (!lastEntry) return null;
  return (
    <View accessible style={styles.row}>
      <Icon name="book-outline" size={16} color="mutedText" />
      <View style={styles.texts}>
        <AppText variant="captionStrong" color="mutedText">
          {messages.journal.formatLastCook(lastEntry.cookedOn, currentDate)}
        </AppText>
        {lastNote ? (
          <AppText variant="caption" color="mutedText">
            {messages.journal.formatQuotedNote(lastNote)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small, paddingTop: SPACING.tiny },
  texts: { flex: 1 },
});
