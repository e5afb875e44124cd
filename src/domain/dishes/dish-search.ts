import { createSearchIndex } from '@domain/search/search-index';
import { DISHES } from './catalogue/dishes';
import type { Dish } from './dish';
import { getDishIngredientNames } from './dish-recipe';

const ACTIVE_DISHES = DISHES.filter((dish) => dish.active);

const INDEXES_BY_PRIORITY = [
  createSearchIndex(ACTIVE_DISHES, (dish) => dish.name),
  // The id of a foreign dish holds its original spelling, such as "carbonara".
  createSearchIndex(ACTIVE_DISHES, (dish) => `${dish.name} ${dish.id}`),
  createSearchIndex(ACTIVE_DISHES, (dish) => [dish.name, ...getDishIngredientNames(dish.id)].join(' ')),
];

/** Returns the dishes that match by name, followed by those that match by ingredient. */
export function searchDishes(query: string): Dish[] {
  const queries = [...new Set([query, removeFinalVowels(query)])];
  return [...new Set(queries.flatMap((text) => INDEXES_BY_PRIORITY.flatMap((index) => index.search(text))))];
}

/** A singular and its plural mostly differ in the last vowel, so „чушка“ also finds „чушки“. */
function removeFinalVowels(query: string): string {
  return query.replace(/(\S{3})[аеиоaeio](?=\s|$)/gi, '$1');
}
