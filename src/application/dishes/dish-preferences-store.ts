import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { DISHES } from '@domain/dishes/catalogue/dishes';
import { DIET_KEYS, type DietKey } from '@domain/dishes/diet';
import type { Dish } from '@domain/dishes/dish';
import { filterDishesByPreferences, type DishPreferences } from '@domain/dishes/dish-preferences';
import type { MoodKey } from '@domain/dishes/mood';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';

const dishPreferencesSchema = v.object({ diets: v.array(v.picklist(DIET_KEYS)), hiddenDishIds: v.array(v.string()) });

export interface DishPreferencesStore extends ReadonlyStore<DishPreferences> {
  /** The active dishes of `mood` (of every mood for `null`) that the diets allow and that are not hidden. */
  readonly getAllowedDishes: (mood: MoodKey | null) => Dish[];
  readonly setDietEnabled: (diet: DietKey, isEnabled: boolean) => void;
  readonly setDishHidden: (dishId: string, isHidden: boolean) => void;
}

export async function openDishPreferencesStore(storage: KeyValueStorage): Promise<DishPreferencesStore> {
  const store = createPersistedStore<DishPreferences>(
    { storage, key: 'dishPreferences', schema: dishPreferencesSchema },
    { diets: [], hiddenDishIds: [] },
  );
  await store.hydration;
  return {
    ...store,
    getAllowedDishes: (mood) => filterDishesByPreferences(filterDishesByMood(DISHES, mood), store.getState()),
    setDietEnabled: (diet, isEnabled) => {
      const { diets } = store.getState();
      store.setState({ diets: DIET_KEYS.filter((key) => (key === diet ? isEnabled : diets.includes(key))) });
    },
    setDishHidden: (dishId, isHidden) => {
      const otherIds = store.getState().hiddenDishIds.filter((id) => id !== dishId);
      store.setState({ hiddenDishIds: isHidden ? [dishId, ...otherIds] : otherIds });
    },
  };
}
