import type { Like, SessionSnapshot } from './couples-service';
import { deriveDecision, type Decision } from './decision';
import { getPartner } from './partner';
import type { CoupleSession, Presence } from './session';
import { isSessionLive } from './session-expiry';
import { getSwipeId } from './swipe';

export interface OwnSwipe {
  readonly dishId: string;
  readonly liked: boolean;
  readonly isSent: boolean;
}

/** Everything that one phone knows about its user's latest session. It is stored as one value. */
export interface SessionRecord {
  readonly userId: string;
  readonly session: CoupleSession;
  /** The likes of both partners that the server has confirmed. */
  readonly likes: readonly Like[];
  readonly ownPresence: Presence;
  readonly partnerPresence: Presence | null;
  /** The phone's time in ms when it received `getServerTime(record)`. Only the code's countdown uses it. */
  readonly serverTimeReceivedAt: number;
  /** In deck order, so the length is the index of the current card. */
  readonly swipes: readonly OwnSwipe[];
  readonly dismissedDishIds: readonly string[];
  /** The decision of an earlier session, shown until this one has a partner. */
  readonly previousDecision: Decision | null;
}

export function createSessionRecord(
  userId: string,
  session: CoupleSession,
  phoneTimeMs: number,
  previousRecord: SessionRecord | null,
): SessionRecord {
  return {
    userId,
    session,
    likes: [],
    ownPresence: { userId, lastSeenAt: session.createdAt, swipeCount: 0 },
    partnerPresence: null,
    serverTimeReceivedAt: phoneTimeMs,
    swipes: [],
    dismissedDishIds: [],
    previousDecision: previousRecord && getLatestDecision(previousRecord),
  };
}

/** The server time of this phone's last confirmed heartbeat. Expiry and silence are measured against it. */
export function getServerTime(record: SessionRecord): number {
  return record.ownPresence.lastSeenAt;
}

export function isRecordLive(record: SessionRecord): boolean {
  return isSessionLive(record.session, getServerTime(record));
}

/** The decision of the last session that had two partners. */
export function getLatestDecision(record: SessionRecord): Decision | null {
  return record.session.guestId === null ? record.previousDecision : deriveDecision(record);
}

export function applySnapshot(record: SessionRecord, snapshot: SessionSnapshot, phoneTimeMs: number): SessionRecord {
  if (!snapshot.session) return markEnded(record, null);
  const ownPresence = snapshot.presences.find(({ userId }) => userId === record.userId) ?? record.ownPresence;
  const partner = getPartner(snapshot.session, record.userId);
  // The silence of a partner without any heartbeat starts when this phone first sees them.
  const initialPartnerPresence = partner && { userId: partner.id, lastSeenAt: ownPresence.lastSeenAt, swipeCount: 0 };
  return {
    ...record,
    // The reply to leaveSession can arrive before an older snapshot.
    session: record.session.status === 'expired' ? record.session : snapshot.session,
    likes: mergeLikes(record.likes, snapshot.likes),
    ownPresence,
    partnerPresence:
      snapshot.presences.find(({ userId }) => userId === partner?.id) ??
      record.partnerPresence ??
      initialPartnerPresence,
    serverTimeReceivedAt: ownPresence.lastSeenAt === getServerTime(record) ? record.serverTimeReceivedAt : phoneTimeMs,
  };
}

/** A like is final, so one that a snapshot omits is only being written again. */
function mergeLikes(knownLikes: readonly Like[], receivedLikes: readonly Like[]): Like[] {
  const likes = [...knownLikes, ...receivedLikes];
  return [...new Map(likes.map((like) => [getSwipeId(like.userId, like.dishId), like])).values()];
}

/** An earlier ending keeps its reason. */
export function markEnded(record: SessionRecord, leftByUserId: string | null): SessionRecord {
  if (!isRecordLive(record)) return record;
  return { ...record, session: { ...record.session, status: 'expired', leftByUserId } };
}

export function markDismissed(record: SessionRecord, dishIds: readonly string[]): SessionRecord {
  return { ...record, dismissedDishIds: [...new Set([...record.dismissedDishIds, ...dishIds])] };
}

/** True from the dismissal of the first match until the server has recorded it and set the session to `active`. */
export function isResumeNeeded(record: SessionRecord): boolean {
  const { status, matchedDishId } = record.session;
  const isMatchDismissed = record.dismissedDishIds.length > 0 && deriveDecision(record)?.kind === 'match';
  return isMatchDismissed && (status === 'matched' || matchedDishId === null);
}
