import type { Firestore, Query } from 'firebase-admin/firestore';

import type { CoupleSession } from '@domain/couples/session';

import { deleteQueryResults } from '../shared/delete-query-results';
import { processPages } from '../shared/process-pages';
import type { ServerContext } from '../shared/server-context';
import { endSession } from './end-session';
import { getLatestSessionReference, readLatestSession } from './latest-session';
import { getCodeReference } from './session-codes';
import { getPresenceCollection, getSessionCollection, getSwipeCollection, querySessionsOfUser } from './session-store';

const PAGE_SIZE = 50;

export async function deleteSessionsOfUser(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const session = await readLatestSession(firestore, transaction, userId);
    if (session) endSession(context, transaction, session, userId);
    transaction.delete(getLatestSessionReference(firestore, userId));
  });
  await deleteEndedSessions(querySessionsOfUser(firestore, userId));
}

/** Deletes sessions with their swipes, heartbeats and codes. None may be live, or a new swipe could be orphaned. */
export async function deleteEndedSessions(query: Query<CoupleSession>): Promise<void> {
  await processPages(PAGE_SIZE, async () => {
    const page = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map((document) => deleteEndedSession(query.firestore, document.data())));
    return page.size;
  });
}

async function deleteEndedSession(firestore: Firestore, session: CoupleSession): Promise<void> {
  await deleteQueryResults(getSwipeCollection(firestore, session.id));

  // The session is last, so that a retry finds it. The rules accept heartbeats while it exists, so they go with it.
  await firestore.runTransaction(async (transaction) => {
    const reservation = await transaction.get(getCodeReference(firestore, session.code));
    if (reservation.data()?.sessionId === session.id) transaction.delete(reservation.ref);

    const presenceCollection = getPresenceCollection(firestore, session.id);
    transaction.delete(presenceCollection.doc(session.hostId));
    if (session.guestId !== null) transaction.delete(presenceCollection.doc(session.guestId));
    transaction.delete(getSessionCollection(firestore).doc(session.id));
  });
}
