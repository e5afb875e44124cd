import { roundToPercentages, type MoodShare } from '@domain/journal/journal-statistics';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPoints } from './story-card-layout';
import { StoryCardText } from './story-card-text';

const BAR_HEIGHT = toPoints(20);

interface StoryCardMoodsProps {
  readonly moodShares: readonly MoodShare[];
  readonly barColor: string;
}

export function StoryCardMoods({ moodShares, barColor }: StoryCardMoodsProps): ReactNode {
  return (
    <View style={styles.rows}>
      {roundToPercentages(moodShares).map(({ mood, percentage }) => (
        <View key={mood} style={styles.row}>
          <StoryCardText sizePx={36} style={styles.label}>
            {messages.dishes.moods[mood].label}
          </StoryCardText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: barColor }]} />
          </View>
          <StoryCardText sizePx={36} weight="extraBold" style={styles.percentage}>
            {messages.journal.personality.card.formatPercentage(percentage)}
          </StoryCardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: toPoints(4), paddingHorizontal: toPoints(110) },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: toPoints(320), textAlign: 'left' },
  track: { flex: 1, borderRadius: BAR_HEIGHT / 2, backgroundColor: 'rgba(255, 255, 255, 0.16)' },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  percentage: { width: toPoints(112), textAlign: 'right' },
});
