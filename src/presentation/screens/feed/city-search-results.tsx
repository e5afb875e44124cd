import { isTownName, type CityInput } from '@domain/cities/city';
import { Card } from '@presentation/components/card';
import { Icon } from '@presentation/components/icon';
import { ListRow } from '@presentation/components/list-row';
import { CitySuggestions } from '@presentation/components/posts/city-suggestions';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

interface CitySearchResultsProps {
  readonly query: string;
  readonly onSelect: (city: CityInput) => void;
}

/** The matching towns, then the typed text itself for a village or a foreign city. */
export function CitySearchResults({ query, onSelect }: CitySearchResultsProps): ReactNode {
  const texts = messages.posts.feed;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <CitySuggestions query={query} onSelect={onSelect} />
      {!isTownName(query) && (
        <Card isFlush>
          <ListRow
            title={texts.formatFreeTextSearch(query.trim())}
            subtitle={texts.freeTextHint}
            leading={<Icon name="search" color="accent" />}
            onPress={() => onSelect({ name: query, geoId: null })}
          />
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
});
