import { DISHES } from '@domain/dishes/catalogue/dishes';
import type { Dish } from '@domain/dishes/dish';
import { searchDishes } from '@domain/dishes/dish-search';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import { messages } from '@presentation/i18n/messages';
import { SPACING } from '@presentation/theme/measures';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DishRow } from './dish-row';
import { SearchField } from './search-field';
import { StatusView } from './status-view';

/** A search field above the matching dishes. A blank query lists the whole catalogue. */
export function DishSearchList({ onSelect }: { readonly onSelect: (dish: Dish) => void }): ReactNode {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<Dish>>(null);
  const dishes = query.trim() === '' ? filterDishesByMood(DISHES, null) : searchDishes(query);
  const { search } = messages.dishes;

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function selectDish(dish: Dish): void {
    Keyboard.dismiss();
    onSelect(dish);
  }

  return (
    <>
      <View style={styles.row}>
        <SearchField label={search.field} value={query} onChangeText={changeQuery} autoFocus />
      </View>
      <FlashList
        ref={listRef}
        data={dishes}
        keyExtractor={(dish) => dish.id}
        renderItem={({ item: dish }) => (
          <View style={styles.row}>
            <DishRow dish={dish} onPress={() => selectDish(dish)} />
          </View>
        )}
        ListEmptyComponent={
          <StatusView icon="search" title={search.emptyTitle} description={search.emptyDescription} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap / 2 } });
