import type { Like } from './couples-service';
import { buildDeck } from './deck';
import { getServerTime, isRecordLive, type OwnSwipe, type SessionRecord } from './session-record';

function canSwipe(record: SessionRecord): boolean {
  const { session, swipes } = record;
  return isRecordLive(record) && session.guestId !== null && swipes.length < session.dishIds.length;
}

/** Ignores a `dishId` other than the current card's, so a repeated call never swipes an unseen card. */
export function addSwipe(record: SessionRecord, dishId: string, liked: boolean): SessionRecord {
  if (!canSwipe(record) || buildDeck(record.session)[record.swipes.length] !== dishId) return record;
  return { ...record, swipes: [...record.swipes, { dishId, liked, isSent: false }] };
}

/** The last card is final, because the partner's phone may already show the compromise. */
export function canUndoSkip(record: SessionRecord): boolean {
  return canSwipe(record) && record.swipes.at(-1)?.liked === false;
}

export function undoSkip(record: SessionRecord): SessionRecord {
  return canUndoSkip(record) ? { ...record, swipes: record.swipes.slice(0, -1) } : record;
}

/** Compares `liked` too: Undo may have replaced the swipe while it was being sent. */
export function markSwipeSent(record: SessionRecord, { dishId, liked }: OwnSwipe): SessionRecord {
  const swipes = record.swipes.map((swipe) =>
    swipe.dishId === dishId && swipe.liked === liked ? { ...swipe, isSent: true } : swipe,
  );
  return { ...record, swipes, likes: liked ? addConfirmedLike(record, dishId) : record.likes };
}

/** The reply to a write confirms a like before the listener does. It sorts last until a snapshot supplies `at`. */
function addConfirmedLike(record: SessionRecord, dishId: string): readonly Like[] {
  const { likes, userId } = record;
  if (hasConfirmedLike(record, dishId)) return likes;
  const at = Math.max(getServerTime(record), ...likes.map((like) => like.at)) + 1;
  return [...likes, { userId, dishId, liked: true, at }];
}

function hasConfirmedLike({ likes, userId }: SessionRecord, dishId: string): boolean {
  return likes.some((like) => like.userId === userId && like.dishId === dishId);
}

/** Excludes a dish whose like the server already has, after a lost reply or from the user's other phone. */
export function getQueuedSwipes(record: SessionRecord): OwnSwipe[] {
  return record.swipes.filter(({ dishId, isSent }) => !isSent && !hasConfirmedLike(record, dishId));
}

export function countSentSwipes(record: SessionRecord): number {
  return record.swipes.length - getQueuedSwipes(record).length;
}

export function isWholeDeckSent(record: SessionRecord): boolean {
  return countSentSwipes(record) === record.session.dishIds.length;
}
