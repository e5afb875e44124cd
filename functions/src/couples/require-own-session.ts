import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { CoupleSession } from '@domain/couples/session';

import { createRefusal } from '../shared/refusal';
import { getSessionCollection } from './session-store';

/** Returns the session. Refuses with `session_expired` if it was deleted, and `forbidden` if `userId` is no partner. */
export async function requireOwnSession(
  firestore: Firestore,
  transaction: Transaction,
  sessionId: string,
  userId: string,
): Promise<CoupleSession> {
  const session = (await transaction.get(getSessionCollection(firestore).doc(sessionId))).data();
  if (!session) throw createRefusal('session_expired');
  if (session.hostId !== userId && session.guestId !== userId) throw createRefusal('forbidden');
  return session;
}
