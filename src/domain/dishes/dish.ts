import type { CuisineKey } from './cuisine';
import type { MoodKey } from './mood';

export interface Dish {
  /** Journals and sessions store it, so it never changes. */
  readonly id: string;
  readonly name: string;
  /** The first mood is the one that suits the dish best. */
  readonly moods: readonly [MoodKey, ...MoodKey[]];
  readonly cuisine: CuisineKey;
  readonly tagline: string;
  /** The path of the bundled image, relative to `assets/`. */
  readonly imageUrl: string;
  /** The name followed by the Bulgarian word for `placeCategory`. */
  readonly mapQuery: string;
  /** An inactive dish stays readable in journals but is no longer offered. */
  readonly active: boolean;
  readonly placeCategory: 'restaurant' | 'shop';
  readonly durationMinutes: number;
}
