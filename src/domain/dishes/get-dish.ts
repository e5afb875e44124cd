import { findDish } from './catalogue/dishes';
import type { Dish } from './dish';

/** For ids that come from this app's own catalogue. A stored or received id needs `findDish`. */
export function getDish(dishId: string): Dish {
  const dish = findDish(dishId);
  if (!dish) throw new RangeError(`dishId must be in the catalogue, received ${dishId}`);
  return dish;
}
