import type { Transaction } from 'firebase-admin/firestore';

import type { CoupleSession } from '@domain/couples/session';
import { isSessionLive } from '@domain/couples/session-expiry';

import type { ServerContext } from '../shared/server-context';
import { reserveCodeUntil } from './session-codes';
import { getSessionCollection } from './session-store';

/** Sets `session` to `expired` on behalf of `userId` and frees its code. An earlier ending keeps its reason. */
export function endSession(
  { firestore, getCurrentTimeMs }: ServerContext,
  transaction: Transaction,
  session: CoupleSession,
  userId: string,
): void {
  const nowMs = getCurrentTimeMs();
  const reference = getSessionCollection(firestore).doc(session.id);
  if (isSessionLive(session, nowMs)) {
    transaction.update(reference, { status: 'expired', leftByUserId: userId });
    reserveCodeUntil(firestore, transaction, session, nowMs);
  } else {
    // The code is already free, and may belong to another session by now.
    transaction.update(reference, { status: 'expired' });
  }
}
