import { filterDishesByDiet } from '@domain/dishes/diet';
import type { Dish } from '@domain/dishes/dish';
import { Notice } from '@presentation/components/notice';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

/** Search and the holidays list every dish, so a recipe says when it does not fit an active diet. */
export function DietConflictNotice({ dish }: { readonly dish: Dish }): ReactNode {
  const diets = useStore(useAppScope().dishPreferences, (state) => state.diets);
  const conflictingDiets = diets.filter((diet) => filterDishesByDiet([dish], [diet]).length === 0);
  if (conflictingDiets.length === 0) return null;
  return <Notice icon="warning-outline" text={messages.diets.formatConflict(conflictingDiets)} />;
}
