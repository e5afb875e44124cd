import {
  Filter,
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CoupleSession } from '@domain/couples/session';
import type { Swipe } from '@domain/couples/swipe';

interface SessionDocument extends Omit<CoupleSession, 'id' | 'createdAt' | 'expiresAt'> {
  readonly createdAt: Timestamp;
  readonly expiresAt: Timestamp;
}

export interface SwipeDocument extends Omit<Swipe, 'at'> {
  readonly at: Timestamp;
}

/** A document of `sessionCodes` or `latestSessions`. */
export interface SessionLink {
  readonly sessionId: string;
  readonly expiresAt: Timestamp;
}

const SESSION_CONVERTER: FirestoreDataConverter<CoupleSession, SessionDocument> = {
  toFirestore: ({ id, createdAt, expiresAt, ...fields }: CoupleSession) => ({
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    expiresAt: Timestamp.fromMillis(expiresAt),
  }),
  fromFirestore: (snapshot) => {
    const { createdAt, expiresAt, ...fields } = snapshot.data() as SessionDocument;
    return { ...fields, id: snapshot.id, createdAt: createdAt.toMillis(), expiresAt: expiresAt.toMillis() };
  },
};

export function getSessionCollection(firestore: Firestore): CollectionReference<CoupleSession, SessionDocument> {
  return firestore.collection('sessions').withConverter(SESSION_CONVERTER);
}

export function getSwipeCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return getSessionCollection(firestore).doc(sessionId).collection('swipes');
}

export function queryLikes(firestore: Firestore, sessionId: string): Query {
  return getSwipeCollection(firestore, sessionId).where('liked', '==', true);
}

export function getPresenceCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return getSessionCollection(firestore).doc(sessionId).collection('presence');
}

export function querySessionsOfUser(firestore: Firestore, userId: string): Query<CoupleSession, SessionDocument> {
  const isPartner = Filter.or(Filter.where('hostId', '==', userId), Filter.where('guestId', '==', userId));
  return getSessionCollection(firestore).where(isPartner);
}

export async function readLinkedSession(
  transaction: Transaction,
  linkReference: DocumentReference<SessionLink>,
): Promise<CoupleSession | undefined> {
  const link = (await transaction.get(linkReference)).data();
  if (!link) return undefined;
  return (await transaction.get(getSessionCollection(linkReference.firestore).doc(link.sessionId))).data();
}
