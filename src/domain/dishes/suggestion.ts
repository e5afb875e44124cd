import type { GetRandom } from '@core/seeded-random';
import type { Dish } from './dish';
import type { MoodKey } from './mood';

const RECENT_DISH_LIMIT = 10;

interface SuggestionRequest {
  readonly dishes: readonly Dish[];
  readonly mood: MoodKey;
  /** Newest first, so the first id is the displayed dish. */
  readonly recentDishIds: readonly string[];
  readonly getRandom: GetRandom;
}

/** Returns the active dishes of `mood`, or of every mood when it is `null`. */
export function filterDishesByMood(dishes: readonly Dish[], mood: MoodKey | null): Dish[] {
  return dishes.filter((dish) => dish.active && (mood === null || dish.moods.includes(mood)));
}

/** Draws uniformly from the dishes of `mood` that were not suggested recently. */
export function selectSuggestion({ dishes, mood, recentDishIds, getRandom }: SuggestionRequest): Dish | null {
  const qualifyingDishes = filterDishesByMood(dishes, mood);
  const excludedIds = recentDishIds.slice(0, getExclusionCount(qualifyingDishes.length));
  const candidates = qualifyingDishes.filter((dish) => !excludedIds.includes(dish.id));
  return candidates[Math.floor(getRandom() * candidates.length)] ?? null;
}

export function addRecentDishId(recentDishIds: readonly string[], dishId: string): string[] {
  return [dishId, ...recentDishIds].slice(0, RECENT_DISH_LIMIT);
}

function getExclusionCount(qualifyingCount: number): number {
  if (qualifyingCount > RECENT_DISH_LIMIT) return RECENT_DISH_LIMIT;
  // The full list could exclude every dish, so only the displayed one is excluded.
  return qualifyingCount > 1 ? 1 : 0;
}
