import { findUpcomingHolidays } from '@domain/dishes/holiday';
import { MOOD_KEYS, type MoodKey } from '@domain/dishes/mood';
import { AppText } from '@presentation/components/app-text';
import { TabHeader } from '@presentation/components/headers';
import { IconButton } from '@presentation/components/icon-button';
import { Page } from '@presentation/components/page';
import { useAppScope } from '@presentation/context/app-context';
import { useCurrentDate } from '@presentation/hooks/use-current-date';
import { messages } from '@presentation/i18n/messages';
import type { TabScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DietSummary } from './diet-summary';
import { HolidayCard } from './holiday-card';
import { MoodTile } from './mood-tile';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { suggestions } = useAppScope();
  const upcomingHolidays = findUpcomingHolidays(useCurrentDate());
  const { home, search } = messages.dishes;

  function suggestDish(mood: MoodKey): void {
    navigation.navigate('Suggestion', { mood, dishId: suggestions.drawDish(mood)?.id ?? null });
  }

  return (
    <Page>
      <View style={styles.header}>
        <TabHeader title={home.title}>
          <IconButton
            variant="card"
            icon="search"
            label={search.title}
            onPress={() => navigation.navigate('DishSearch')}
          />
        </TabHeader>
        <View style={styles.subtitleRow}>
          <AppText color="mutedText" style={styles.subtitle}>
            {home.subtitle}
          </AppText>
          <IconButton
            icon="options-outline"
            label={messages.diets.title}
            onPress={() => navigation.navigate('DietSettings')}
          />
        </View>
      </View>
      <DietSummary />
      {upcomingHolidays.map((upcomingHoliday) => (
        <HolidayCard key={upcomingHoliday.holiday} {...upcomingHoliday} />
      ))}
      {MOOD_KEYS.map((mood) => (
        <MoodTile key={mood} mood={mood} onPress={() => suggestDish(mood)} />
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  // The header scrolls with the tiles, which leaves them the whole screen on a small phone.
  header: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.tiny, marginBottom: -SPACING.small },
  subtitleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
  subtitle: { flex: 1 },
});
