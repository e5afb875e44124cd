import { Timestamp, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { CoupleSession } from '@domain/couples/session';
import { JOINED_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';

import { readLinkedSession, type SessionLink } from './session-store';

/** Creating and joining both read and write `latestSessions/{uid}`, so a user never has two live sessions. */
export function getLatestSessionReference(firestore: Firestore, userId: string): DocumentReference<SessionLink> {
  return firestore.collection('latestSessions').doc(userId) as DocumentReference<SessionLink>;
}

/** Returns the last session that the user created or joined. It may have ended. */
export function readLatestSession(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<CoupleSession | undefined> {
  return readLinkedSession(transaction, getLatestSessionReference(firestore, userId));
}

export function setLatestSession(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  session: CoupleSession,
): void {
  transaction.set(getLatestSessionReference(firestore, userId), {
    sessionId: session.id,
    expiresAt: Timestamp.fromMillis(session.createdAt + JOINED_SESSION_LIFETIME_MS),
  });
}
