import type { MoodKey } from '../dishes/mood';
import type { CookEntry } from './cook-entry';
import { computeMoodShares, countCooks } from './journal-statistics';

export const PERSONALITY_UNLOCK_COUNT = 5;

const MAX_BALANCED_SHARE = 0.35;

const PERSONALITY_TYPES_BY_MOOD = {
  healthyish: 'healthyish_icon',
  fancy: 'fancy_fancy',
  honest: 'honest_explorer',
  comfort: 'comfort_champion',
  bulgarian: 'bulgarian_soul',
} as const satisfies Record<MoodKey, string>;

export type PersonalityType = (typeof PERSONALITY_TYPES_BY_MOOD)[MoodKey] | 'balanced_foodie';

/** Derived from the entries on each phone, and never stored. */
export interface Personality {
  readonly userId: string;
  readonly type: PersonalityType;
  /** The phone's time in ms. */
  readonly computedAt: number;
  readonly basedOnCount: number;
}

/** Returns `null` while the personality is locked. `entries` may be in any order and may include tombstones. */
export function computePersonalityType(entries: readonly CookEntry[]): PersonalityType | null {
  const [topMood] = computeMoodShares(entries);
  if (!topMood || countCooks(entries) < PERSONALITY_UNLOCK_COUNT) return null;
  return topMood.share > MAX_BALANCED_SHARE ? PERSONALITY_TYPES_BY_MOOD[topMood.mood] : 'balanced_foodie';
}
