import type { MoodKey } from '../dishes/mood';
import { selectCompromise } from './deck';
import { deriveMatches } from './matches';
import { getPartner } from './partner';
import type { SessionRecord } from './session-record';

export interface Decision {
  readonly kind: 'match' | 'compromise';
  /** The matches, oldest first, or the one compromise. */
  readonly dishIds: readonly string[];
  readonly partnerName: string;
  readonly moodFilter: MoodKey | null;
}

/** Uses only what the server has confirmed, so both phones derive the same decision. */
export function deriveDecision(record: SessionRecord): Decision | null {
  const { session, likes } = record;
  const partner = getPartner(session, record.userId);
  if (!partner) return null;
  const details = { partnerName: partner.name, moodFilter: session.moodFilter };

  const matchedDishIds = deriveMatches(likes).map((match) => match.dishId);
  if (matchedDishIds.length > 0) return { kind: 'match', dishIds: matchedDishIds, ...details };

  if (!haveBothFinished(record)) return null;
  const likedDishIds = likes.map((like) => like.dishId);
  const dishId = selectCompromise(session, likedDishIds);
  return dishId === null ? null : { kind: 'compromise', dishIds: [dishId], ...details };
}

/** A heartbeat counts only the swipes that the server has, so no like can follow once this is true. */
export function haveBothFinished({ session, ownPresence, partnerPresence }: SessionRecord): boolean {
  return [ownPresence, partnerPresence].every((presence) => presence?.swipeCount === session.dishIds.length);
}

/** Returns the dish ids of the matches in which the user's like was the second one. */
export function findMatchesCompletedByUser({ likes, userId }: SessionRecord): string[] {
  const ownLikeTimesByDishId = new Map(
    likes.filter((like) => like.userId === userId).map((like) => [like.dishId, like.at]),
  );
  return deriveMatches(likes)
    .filter(({ dishId, matchedAt }) => ownLikeTimesByDishId.get(dishId) === matchedAt)
    .map((match) => match.dishId);
}
