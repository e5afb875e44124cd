import type { MoodKey } from '../dishes/mood';
import { deriveDecision, haveBothFinished, type Decision } from './decision';
import { buildDeck } from './deck';
import { isPartnerSilent } from './heartbeat';
import { getPartner } from './partner';
import { getSessionEndReason, type SessionEndReason } from './session-expiry';
import { getLatestDecision, getServerTime, isRecordLive, type SessionRecord } from './session-record';
import { canUndoSkip } from './swipe-queue';

export interface PartnerView {
  readonly name: string;
  readonly swipeCount: number;
  readonly isSilent: boolean;
}

/** A session as the screens show it. */
export interface SessionView {
  readonly id: string;
  readonly code: string;
  readonly moodFilter: MoodKey | null;
  readonly expiresAtPhoneTimeMs: number;
  /** False once the session has ended or both partners have swiped every card. */
  readonly isInProgress: boolean;
  /** Why the session ended before both partners had swiped every card, if it did. */
  readonly endReason: SessionEndReason | null;
  /** `null` until a guest joins. */
  readonly partner: PartnerView | null;
  readonly deck: readonly string[];
  /** Also the index of the current card. */
  readonly swipeCount: number;
  readonly canUndoSkip: boolean;
  readonly hasUserFinished: boolean;
  readonly decision: Decision | null;
  /** The dishes of `decision` that the user has not dismissed. */
  readonly newDishIds: readonly string[];
  /** `decision`, or an earlier session's while this one has no partner. */
  readonly latestDecision: Decision | null;
}

export function deriveSessionView(record: SessionRecord): SessionView {
  const { session, userId, swipes } = record;
  const partner = getPartner(session, userId);
  const decision = deriveDecision(record);
  const deck = buildDeck(session);
  return {
    id: session.id,
    code: session.code,
    moodFilter: session.moodFilter,
    expiresAtPhoneTimeMs: record.serverTimeReceivedAt + (session.expiresAt - getServerTime(record)),
    isInProgress: isRecordLive(record) && !haveBothFinished(record),
    endReason: haveBothFinished(record) ? null : getSessionEndReason(session, userId, getServerTime(record)),
    partner: partner && {
      name: partner.name,
      swipeCount: countPartnerSwipes(record, deck, decision),
      isSilent: isPartnerSilent(record),
    },
    deck,
    swipeCount: swipes.length,
    canUndoSkip: canUndoSkip(record),
    hasUserFinished: swipes.length === session.dishIds.length,
    decision,
    newDishIds: decision?.dishIds.filter((dishId) => !record.dismissedDishIds.includes(dishId)) ?? [],
    latestDecision: decision ?? getLatestDecision(record),
  };
}

/** A match can be newer than the last heartbeat. Counting any other like would reveal the partner's choice. */
function countPartnerSwipes(
  { partnerPresence }: SessionRecord,
  deck: readonly string[],
  decision: Decision | null,
): number {
  const decidedCardNumbers = decision?.dishIds.map((dishId) => deck.indexOf(dishId) + 1) ?? [];
  return Math.max(partnerPresence?.swipeCount ?? 0, ...decidedCardNumbers);
}
