import type { MoodKey } from '@domain/dishes/mood';
import { useAppScope } from '@presentation/context/app-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** The dishes that this phone offers for a deck. Only their ids reach the server, never the diets. */
export function useAllowedDishIds(mood: MoodKey | null): string[] {
  const { dishPreferences } = useAppScope();
  const selectDishIds = useShallow(() => dishPreferences.getAllowedDishes(mood).map((dish) => dish.id));
  return useStore(dishPreferences, selectDishIds);
}
