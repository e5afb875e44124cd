import { findDish } from '@domain/dishes/catalogue/dishes';
import type { Dish } from '@domain/dishes/dish';

/** Omits the ids that this release does not have. */
export function findDishes(dishIds: readonly string[]): Dish[] {
  return dishIds.flatMap((dishId) => findDish(dishId) ?? []);
}
