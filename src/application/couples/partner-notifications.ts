import { catchAsResult } from '@core/result';
import { findMatchesCompletedByUser } from '@domain/couples/decision';
import { getPartner } from '@domain/couples/partner';
import type { CoupleSession } from '@domain/couples/session';
import type { SessionRecord } from '@domain/couples/session-record';
import type { NotificationPayload, Notifier } from '@domain/platform/notifier';

/** The partner's listener delivers the same event, so a failure is ignored. */
function sendNotification(notifier: Notifier, userId: string, payload: NotificationPayload): void {
  void catchAsResult('unexpected', () => notifier.send(userId, payload));
}

export function notifyHostOfJoin(notifier: Notifier, session: CoupleSession): void {
  sendNotification(notifier, session.hostId, { type: 'partner_joined', sessionId: session.id });
}

/** The phone whose like completes a match notifies the other one, which may be in the background. */
export function notifyPartnerOfMatches(notifier: Notifier, record: SessionRecord, previousRecord: SessionRecord): void {
  const partner = getPartner(record.session, record.userId);
  if (!partner || record.likes.length === previousRecord.likes.length) return;
  const notifiedDishIds = findMatchesCompletedByUser(previousRecord);
  const newDishIds = findMatchesCompletedByUser(record).filter((dishId) => !notifiedDishIds.includes(dishId));
  for (const dishId of newDishIds) {
    sendNotification(notifier, partner.id, { type: 'match_found', sessionId: record.session.id, dishId });
  }
}
