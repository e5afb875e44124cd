import { countCooksPerWeek, type DishCookCount } from '@domain/journal/journal-statistics';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { DishImage } from '@presentation/components/dish-image';
import { useUserScope } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { messages } from '@presentation/i18n/messages';
import { RADIUS, SPACING } from '@presentation/theme/measures';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { WeeklyChart } from './weekly-chart';

/** Two fit side by side on a 320 pt screen. It grows with the font scale, so large text stacks them. */
const VALUE_CARD_MIN_WIDTH = 136;

const texts = messages.journal.statistics;

export function StatisticsCards(): ReactNode {
  const { journal } = useUserScope();
  const entries = useStore(journal, (state) => state.entries);
  const { moodShares, topDishes, topWeekday } = useStore(journal, (state) => state.statistics);
  const currentDate = useCurrentDate();
  const [topMoodShare] = moodShares;
  return (
    <>
      <View style={styles.valueCards}>
        {topMoodShare && <ValueCard title={texts.topMood} value={messages.dishes.moods[topMoodShare.mood].label} />}
        {topWeekday !== null && <ValueCard title={texts.topWeekday} value={texts.weekdays[topWeekday]} />}
      </View>
      <SectionCard title={texts.weeklyChart}>
        <WeeklyChart weeks={countCooksPerWeek(entries, currentDate)} />
      </SectionCard>
      <SectionCard title={texts.topDishes}>
        <View style={styles.dishes}>
          {topDishes.map((dish) => (
            <TopDish key={dish.dishId} {...dish} />
          ))}
        </View>
      </SectionCard>
    </>
  );
}

function ValueCard({ title, value }: { readonly title: string; readonly value: string }): ReactNode {
  const flexBasis = VALUE_CARD_MIN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card accessible aria-label={`${title}: ${value}`} style={[styles.valueCard, { flexBasis }]}>
      <AppText variant="caption" color="mutedText">
        {title}
      </AppText>
      <AppText variant="subheading">{value}</AppText>
    </Card>
  );
}

function SectionCard({ title, children }: PropsWithChildren<{ readonly title: string }>): ReactNode {
  return (
    <Card style={styles.sectionCard}>
      <AppText variant="caption" color="mutedText" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

function TopDish({ dishId, cookCount }: DishCookCount): ReactNode {
  const dishName = messages.journal.formatDishName(dishId);
  const countText = texts.formatCookCount(cookCount);
  return (
    <View accessible aria-label={`${dishName}: ${countText}`} style={styles.dish}>
      <DishImage dishId={dishId} style={styles.dishImage} />
      <AppText variant="captionStrong" isCentered numberOfLines={3}>
        {dishName}
      </AppText>
      <AppText variant="caption" color="mutedText">
        {countText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  valueCards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  valueCard: { flexGrow: 1, flexShrink: 1, gap: 2, padding: SPACING.gap, paddingRight: SPACING.tiny },
  sectionCard: { gap: SPACING.small, padding: SPACING.gap },
  dishes: { flexDirection: 'row', gap: SPACING.small },
  dish: { flex: 1, alignItems: 'center' },
  dishImage: { width: 56, height: 56, marginBottom: SPACING.tiny, borderRadius: RADIUS.pill },
});
