import type { MoodKey } from '../dishes/mood';

export const SESSION_CODE_LENGTH = 4;
export const MAX_SESSION_DISH_COUNT = 1000;

/** A session that timed out may keep any status: see `isSessionLive`. */
export const SESSION_STATUSES = ['waiting', 'active', 'matched', 'expired'] as const;

export type SessionStatus = (typeof SESSION_STATUSES)[number];

export interface CoupleSession {
  readonly id: string;
  /** Digits, with leading zeros: `0042`. */
  readonly code: string;
  readonly hostId: string;
  readonly hostName: string;
  readonly guestId: string | null;
  readonly guestName: string | null;
  readonly moodFilter: MoodKey | null;
  /** The host's dishes while waiting, then the dishes that both partners sent. */
  readonly dishIds: readonly string[];
  readonly deckSeed: number;
  readonly status: SessionStatus;
  /** The first match that the server recorded. `deriveMatches` gives all of them. */
  readonly matchedDishId: string | null;
  /** The partner who ended the session. Null while it is live and after a timeout. */
  readonly leftByUserId: string | null;
  /** Server time in ms. */
  readonly createdAt: number;
  /** Server time in ms. */
  readonly expiresAt: number;
}

/** A partner's latest heartbeat. */
export interface Presence {
  readonly userId: string;
  /** Server time in ms. */
  readonly lastSeenAt: number;
  readonly swipeCount: number;
}
