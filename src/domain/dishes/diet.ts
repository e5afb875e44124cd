import { getDishEntry } from './catalogue/dish-entries';
import { INGREDIENTS, type FoodGroup } from './catalogue/ingredients';
import type { Dish } from './dish';

export const DIET_KEYS = ['vegetarian', 'fasting', 'no_pork', 'no_seafood', 'no_dairy', 'no_gluten'] as const;

export type DietKey = (typeof DIET_KEYS)[number];

const EXCLUDED_FOOD_GROUPS: Record<DietKey, readonly FoodGroup[]> = {
  vegetarian: ['meat', 'seafood'],
  fasting: ['meat', 'seafood', 'dairy', 'egg'],
  no_pork: ['pork'],
  no_seafood: ['seafood'],
  no_dairy: ['dairy'],
  no_gluten: ['gluten'],
};

function containsFoodGroup(dish: Dish, foodGroup: FoodGroup): boolean {
  return getDishEntry(dish.id).ingredients.some(([ingredientId]) =>
    INGREDIENTS[ingredientId].contains.includes(foodGroup),
  );
}

function isAllowedByDiet(dish: Dish, diet: DietKey): boolean {
  return !EXCLUDED_FOOD_GROUPS[diet].some((foodGroup) => containsFoodGroup(dish, foodGroup));
}

/**
 * Returns the dishes whose recipes satisfy every one of `diets`, in their original order.
 *
 * @throws RangeError when a diet is applied to a dish that is not in the catalogue.
 */
export function filterDishesByDiet(dishes: readonly Dish[], diets: readonly DietKey[]): Dish[] {
  return dishes.filter((dish) => diets.every((diet) => isAllowedByDiet(dish, diet)));
}
