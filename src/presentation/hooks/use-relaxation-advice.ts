import { DISHES } from '@domain/dishes/catalogue/dishes';
import { findRestrictiveSettings } from '@domain/dishes/dish-preferences';
import type { MoodKey } from '@domain/dishes/mood';
import { filterDishesByMood } from '@domain/dishes/suggestion';
import { useAppScope } from '@presentation/context/app-context';
import { messages } from '@presentation/i18n/messages';
import { useStore } from 'zustand';

/** Names the settings that exclude every dish of `mood`, or of the whole catalogue for `null`. */
export function useRelaxationAdvice(mood: MoodKey | null): string {
  const preferences = useStore(useAppScope().dishPreferences);
  return messages.diets.formatRelaxationAdvice(findRestrictiveSettings(filterDishesByMood(DISHES, mood), preferences));
}
