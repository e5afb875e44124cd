import { filterDishesByDiet, type DietKey } from './diet';
import type { Dish } from './dish';

export interface DishPreferences {
  readonly diets: DietKey[];
  readonly hiddenDishIds: string[];
}

export interface RestrictiveSettings {
  readonly diets: DietKey[];
  readonly hasHiddenDishes: boolean;
}

export function filterDishesByPreferences(dishes: readonly Dish[], { diets, hiddenDishIds }: DishPreferences): Dish[] {
  return filterDishesByDiet(dishes, diets).filter((dish) => !hiddenDishIds.includes(dish.id));
}

/**
 * For preferences that exclude all of `dishes`, returns each setting whose removal brings a dish back.
 * When no single removal is enough, it returns every diet.
 */
export function findRestrictiveSettings(dishes: readonly Dish[], preferences: DishPreferences): RestrictiveSettings {
  const hasDishesWith = (change: Partial<DishPreferences>): boolean =>
    filterDishesByPreferences(dishes, { ...preferences, ...change }).length > 0;

  const hasHiddenDishes = hasDishesWith({ hiddenDishIds: [] });
  const diets = preferences.diets.filter((diet) =>
    hasDishesWith({ diets: preferences.diets.filter((otherDiet) => otherDiet !== diet) }),
  );
  return { diets: diets.length > 0 || hasHiddenDishes ? diets : preferences.diets, hasHiddenDishes };
}
