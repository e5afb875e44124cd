import { getPolarPoint, TAU, type Point } from './geometry';

/** Returns a uniform value in [minimum, maximum), by default [0, 1). */
export type Random = (minimum?: number, maximum?: number) => number;

/** 32-bit FNV-1a. */
export function hashText(text: string): number {
  let hash = 2166136261;
  for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 16777619);
  return hash >>> 0;
}

/** Mulberry32 generator. */
export function createRandom(seed: string): Random {
  let state = hashText(seed);
  return (minimum = 0, maximum = 1) => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), 1 | state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return minimum + (((value ^ (value >>> 14)) >>> 0) / 2 ** 32) * (maximum - minimum);
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random(0, items.length))];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: random() }))
    .sort((left, right) => left.key - right.key)
    .map(({ item }) => item);
}

export function pickPointInEllipse(random: Random, radiusX: number, radiusY = radiusX): Point {
  const [x, y] = getPolarPoint(Math.sqrt(random()), random(0, TAU));
  return [x * radiusX, y * radiusY];
}
