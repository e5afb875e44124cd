import { createSeededRandom } from '@core/seeded-random';
import fc from 'fast-check';
import { DISHES } from '../catalogue/dishes';
import type { Dish } from '../dish';
import { MOOD_KEYS, type MoodKey } from '../mood';
import { addRecentDishId, filterDishesByMood, selectSuggestion } from '../suggestion';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 50 };

const getComfortDishes = (dishCount: number) => filterDishesByMood(DISHES, 'comfort').slice(0, dishCount);

function drawDishIds(dishes: readonly Dish[], drawCount: number, seed = 1, mood: MoodKey = 'comfort') {
  const getRandom = createSeededRandom(seed);
  let recentDishIds: string[] = [];
  return Array.from({ length: drawCount }, () => {
    const dish = selectSuggestion({ dishes, mood, recentDishIds, getRandom });
    if (dish) recentDishIds = addRecentDishId(recentDishIds, dish.id);
    return dish?.id ?? null;
  });
}

function findRepeats(dishIds: (string | null)[], windowSize: number) {
  return dishIds.filter((dishId, index) => dishIds.slice(Math.max(0, index - windowSize), index).includes(dishId));
}

it('never repeats one of the last 10 dishes, for any seed and mood', () => {
  const property = fc.property(fc.integer(), fc.constantFrom(...MOOD_KEYS), (seed, mood) => {
    expect(findRepeats(drawDishIds(DISHES, 200, seed, mood), 10)).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('draws uniformly from the dishes that are not recent, for any seed', () => {
  const dishes = getComfortDishes(30);
  const recentDishIds = dishes.slice(0, 10).map((dish) => dish.id);
  const expectedCount = 200;
  // The critical value for 19 degrees of freedom at p = 0.0001.
  const maxChiSquared = 50.8;

  const property = fc.property(fc.integer(), (seed) => {
    const request = { dishes, mood: 'comfort' as const, recentDishIds, getRandom: createSeededRandom(seed) };
    const draws = Array.from({ length: 20 * expectedCount }, () => selectSuggestion(request));
    const counts = dishes.slice(10).map((dish) => draws.filter((draw) => draw === dish).length);
    const chiSquared = counts.reduce((sum, count) => sum + (count - expectedCount) ** 2 / expectedCount, 0);

    expect(chiSquared).toBeLessThan(maxChiSquared);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('repeats none of the last 10 in 50 draws from 11 dishes', () => {
  expect(findRepeats(drawDishIds(getComfortDishes(11), 50), 10)).toEqual([]);
});

it.each([10, 2])('never repeats the displayed dish in 50 draws from %i dishes', (dishCount) => {
  expect(findRepeats(drawDishIds(getComfortDishes(dishCount), 50), 1)).toEqual([]);
});

it('ignores the rest of the recent list when only 10 dishes qualify', () => {
  const dishes = getComfortDishes(10);
  const recentDishIds = dishes.map((dish) => dish.id);

  expect(selectSuggestion({ dishes, mood: 'comfort', recentDishIds, getRandom: () => 0 })).toBe(dishes[1]);
});

it('returns the only qualifying dish every time', () => {
  const dishes = getComfortDishes(1);

  expect(new Set(drawDishIds(dishes, 50))).toEqual(new Set([dishes[0]?.id]));
});

it('returns null when no dish qualifies', () => {
  expect(new Set(drawDishIds([], 50))).toEqual(new Set([null]));
});

it('never draws an inactive dish', () => {
  const inactiveDishes = getComfortDishes(3).map((dish) => ({ ...dish, active: false }));

  expect(drawDishIds(inactiveDishes, 1)).toEqual([null]);
});
