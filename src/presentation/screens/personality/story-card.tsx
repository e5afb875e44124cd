import { roundToPercentages, type JournalStatistics } from '@domain/journal/journal-statistics';
import type { PersonalityType } from '@domain/journal/personality';
import { PERSONALITY_THEMES } from '@presentation/components/personality/personality-themes';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoryCardBackground } from './story-card-background';
import { StoryCardDishes } from './story-card-dishes';
import { CARD_SAFE_INSET_PX, CARD_SIZE_PX, toPoints } from './story-card-layout';
import { StoryCardMoods } from './story-card-moods';
import { StoryCardSignature } from './story-card-signature';
import { StoryCardText } from './story-card-text';

interface StoryCardProps {
  readonly type: PersonalityType;
  readonly statistics: JournalStatistics;
  readonly onImageSettled: (dishId: string) => void;
  readonly ref: Ref<View>;
}

export function StoryCard({ type, statistics, onImageSettled, ref }: StoryCardProps): ReactNode {
  const theme = PERSONALITY_THEMES[type];
  const texts = messages.journal.personality;
  return (
    // A flattened view has no native counterpart to capture.
    <View
      ref={ref}
      collapsable={false}
      accessible
      role="img"
      aria-label={describeCard(type, statistics)}
      style={styles.card}
    >
      <StoryCardBackground theme={theme} />
      <View style={styles.content}>
        <View>
          <StoryCardText sizePx={34} color={theme.highlight} style={styles.label}>
            {texts.card.label}
          </StoryCardText>
          <StoryCardText sizePx={120} weight="extraBold" style={styles.title}>
            {texts.types[type].cardTitle}
          </StoryCardText>
          <StoryCardText sizePx={46} color={theme.highlight}>
            {texts.types[type].cardMotto}
          </StoryCardText>
        </View>
        <StoryCardDishes dishes={statistics.topDishes} theme={theme} onImageSettled={onImageSettled} />
        <StoryCardMoods moodShares={statistics.moodShares} barColor={theme.highlight} />
        <StoryCardSignature theme={theme} />
      </View>
    </View>
  );
}

/** In layout order a screen reader would start with the second dish, and read each count before its name. */
function describeCard(type: PersonalityType, { topDishes, moodShares }: JournalStatistics): string {
  const { personality: texts, statistics: statisticsTexts, formatDishName } = messages.journal;
  const dishTexts = topDishes.map(
    ({ dishId, cookCount }) => `${formatDishName(dishId)}: ${statisticsTexts.formatCookCount(cookCount)}`,
  );
  const moodTexts = roundToPercentages(moodShares).map(
    ({ mood, percentage }) => `${messages.dishes.moods[mood].label}: ${texts.card.formatPercentage(percentage)}`,
  );
  const { name, cardMotto } = texts.types[type];
  return `${texts.card.label}: ${name}. ${cardMotto} ${dishTexts.join(', ')}. ${moodTexts.join(', ')}.`;
}

const styles = StyleSheet.create({
  card: { width: toPoints(CARD_SIZE_PX.width), height: toPoints(CARD_SIZE_PX.height) },
  content: { flex: 1, justifyContent: 'space-between', paddingVertical: toPoints(CARD_SAFE_INSET_PX) },
  label: { letterSpacing: toPoints(5), textTransform: 'uppercase' },
  title: { lineHeight: toPoints(124), paddingTop: toPoints(14), paddingBottom: toPoints(22) },
});
