import type { DishEntry } from './dish-entry';
import { AMERICAN_AND_MEXICAN_DISHES } from './entries/american-and-mexican-dishes';
import { ASIAN_DISHES } from './entries/asian-dishes';
import { BREADS_AND_PASTRIES } from './entries/breads-and-pastries';
import { BREAKFASTS } from './entries/breakfasts';
import { BULGARIAN_MEAT_DISHES } from './entries/bulgarian-meat-dishes';
import { BULGARIAN_SALADS } from './entries/bulgarian-salads';
import { BULGARIAN_SOUPS } from './entries/bulgarian-soups';
import { BULGARIAN_VEGETABLE_DISHES } from './entries/bulgarian-vegetable-dishes';
import { CHICKEN_DISHES } from './entries/chicken-dishes';
import { DESSERTS } from './entries/desserts';
import { EASTERN_MEDITERRANEAN_DISHES } from './entries/eastern-mediterranean-dishes';
import { EGG_AND_CHEESE_DISHES } from './entries/egg-and-cheese-dishes';
import { EUROPEAN_DISHES } from './entries/european-dishes';
import { FISH } from './entries/fish';
import { GRILLED_MEAT } from './entries/grilled-meat';
import { ITALIAN_DISHES } from './entries/italian-dishes';
import { JAPANESE_DISHES } from './entries/japanese-dishes';
import { MINCED_MEAT_DISHES } from './entries/minced-meat-dishes';
import { PASTA } from './entries/pasta';
import { SEAFOOD } from './entries/seafood';
import { SHOP_ITEMS } from './entries/shop-items';
import { WORLD_SALADS } from './entries/world-salads';
import { WORLD_SOUPS } from './entries/world-soups';

export const DISH_ENTRIES: readonly DishEntry[] = [
  ...BULGARIAN_SALADS,
  ...WORLD_SALADS,
  ...BULGARIAN_SOUPS,
  ...WORLD_SOUPS,
  ...MINCED_MEAT_DISHES,
  ...BULGARIAN_MEAT_DISHES,
  ...CHICKEN_DISHES,
  ...GRILLED_MEAT,
  ...EGG_AND_CHEESE_DISHES,
  ...BULGARIAN_VEGETABLE_DISHES,
  ...BREADS_AND_PASTRIES,
  ...BREAKFASTS,
  ...FISH,
  ...SEAFOOD,
  ...PASTA,
  ...ITALIAN_DISHES,
  ...JAPANESE_DISHES,
  ...ASIAN_DISHES,
  ...EASTERN_MEDITERRANEAN_DISHES,
  ...AMERICAN_AND_MEXICAN_DISHES,
  ...EUROPEAN_DISHES,
  ...DESSERTS,
  ...SHOP_ITEMS,
];

const ENTRIES_BY_ID: ReadonlyMap<string, DishEntry> = new Map(DISH_ENTRIES.map((entry) => [entry.id, entry]));

/** @throws RangeError when `dishId` is not in the catalogue. */
export function getDishEntry(dishId: string): DishEntry {
  const entry = ENTRIES_BY_ID.get(dishId);
  if (!entry) {
    throw new RangeError(`dishId must be the id of a catalogue dish, received "${dishId}"`);
  }
  return entry;
}
