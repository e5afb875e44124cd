import type { Dish } from '../dish';
import { DISH_ENTRIES } from './dish-entries';
import type { DishEntry } from './dish-entry';

const PLACE_SEARCH_TERMS: Record<Dish['placeCategory'], string> = {
  restaurant: 'ресторант',
  shop: 'магазин',
};

function createDish(entry: DishEntry): Dish {
  const { id, name, tagline, cuisine, moods, durationMinutes, placeCategory = 'restaurant', active = true } = entry;
  return {
    id,
    name,
    tagline,
    cuisine,
    moods,
    durationMinutes,
    placeCategory,
    active,
    imageUrl: `dishes/${id}.webp`,
    mapQuery: `${name} ${PLACE_SEARCH_TERMS[placeCategory]}`,
  };
}

/** Every dish in the catalogue, inactive ones included. */
export const DISHES: readonly Dish[] = DISH_ENTRIES.map(createDish);

const DISHES_BY_ID: ReadonlyMap<string, Dish> = new Map(DISHES.map((dish) => [dish.id, dish]));

/** Returns null for an unknown `dishId`, such as one stored by a newer version of the app. */
export function findDish(dishId: string): Dish | null {
  return DISHES_BY_ID.get(dishId) ?? null;
}

/** Omits the unknown ids. */
export function findDishes(dishIds: readonly string[]): Dish[] {
  return dishIds.flatMap((dishId) => findDish(dishId) ?? []);
}

/** For ids that come from this app's own catalogue. A stored or received id needs `findDish`. */
export function getDish(dishId: string): Dish {
  const dish = findDish(dishId);
  if (!dish) throw new RangeError(`dishId must be in the catalogue, received ${dishId}`);
  return dish;
}
