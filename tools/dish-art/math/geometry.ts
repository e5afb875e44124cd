export type Point = readonly [x: number, y: number];

export const TAU = Math.PI * 2;
export const ORIGIN: Point = [0, 0];

export function clampValue(value: number, minimum = 0, maximum = 1): number {
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function getSmoothstep(start: number, end: number, value: number): number {
  const ratio = clampValue((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

export function interpolateValue(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getPolarPoint(radius: number, radians: number): Point {
  return [radius * Math.cos(radians), radius * Math.sin(radians)];
}

export function rotatePoint([x, y]: Point, degrees: number): Point {
  const [cosine, sine] = getPolarPoint(1, convertToRadians(degrees));
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Calls `createItem` `count` times; `ratio` is `index / count`. */
export function mapRange<Item>(count: number, createItem: (index: number, ratio: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index, index / count));
}
