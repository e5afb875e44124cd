import { createPersistedStore } from '@application/platform/persisted-store';
import type { GetRandom } from '@core/seeded-random';
import type { Dish } from '@domain/dishes/dish';
import type { MoodKey } from '@domain/dishes/mood';
import { addRecentDishId, selectSuggestion } from '@domain/dishes/suggestion';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';
import type { DishPreferencesStore } from './dish-preferences-store';

export interface SuggestionPorts {
  readonly storage: KeyValueStorage;
  readonly getRandom: GetRandom;
}

export interface SuggestionStore {
  /** Draws a dish and records it as recent. Returns `null` when the preferences exclude the whole mood. */
  readonly drawDish: (mood: MoodKey) => Dish | null;
}

export async function openSuggestionStore(
  { storage, getRandom }: SuggestionPorts,
  dishPreferences: DishPreferencesStore,
): Promise<SuggestionStore> {
  const store = createPersistedStore(
    { storage, key: 'suggestions', schema: v.object({ recentDishIds: v.array(v.string()) }) },
    { recentDishIds: [] },
  );
  await store.hydration;
  return {
    drawDish: (mood) => {
      const { recentDishIds } = store.getState();
      const dish = selectSuggestion({ dishes: dishPreferences.getAllowedDishes(mood), mood, recentDishIds, getRandom });
      if (dish) store.setState({ recentDishIds: addRecentDishId(recentDishIds, dish.id) });
      return dish;
    },
  };
}
