import { searchCities, toCityInput, type CityInput } from '@domain/cities/city';
import { AppText } from '@presentation/components/app-text';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { Touchable } from '@presentation/components/touchable';
import { messages } from '@presentation/i18n/messages';
import { CONTROL_HEIGHT, SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const MAX_SUGGESTION_COUNT = 5;

interface CitySuggestionsProps {
  readonly query: string;
  readonly onSelect: (city: CityInput) => void;
}

/** The towns that match `query`, each with its province. It renders nothing without a match. */
export function CitySuggestions({ query, onSelect }: CitySuggestionsProps): ReactNode {
  const cities = searchCities(query).slice(0, MAX_SUGGESTION_COUNT);
  if (cities.length === 0) return null;
  return (
    <Card isFlush>
      {cities.map((city) => {
        const provinceText = messages.posts.formatProvince(city.province);
        const label = `${city.name}, ${provinceText}`;
        return (
          <Touchable key={label} label={label} onPress={() => onSelect(toCityInput(city))} style={styles.row}>
            <Icon name="location-outline" color="accent" />
            <View style={styles.texts}>
              <AppText variant="label">{city.name}</AppText>
              <AppText variant="caption" color="mutedText">
                {provinceText}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 14,
  },
  texts: { flex: 1, paddingVertical: SPACING.small },
});
