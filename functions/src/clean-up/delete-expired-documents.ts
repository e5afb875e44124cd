import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';

import { deleteEndedSessions } from '../couples/delete-sessions';
import { getSessionCollection } from '../couples/session-store';
import { processPages } from '../shared/process-pages';
import type { ServerContext } from '../shared/server-context';

const PAGE_SIZE = 200;
const EXPIRING_COLLECTION_NAMES = ['sessionCodes', 'latestSessions', 'signInCodes', 'rateLimits'];
/** Counted from `expiresAt`. A phone that was offline at the end can still read the matches and the end reason. */
const SESSION_RETENTION_MS = millisecondsInDay;

/** Frees storage. Every reader checks `expiresAt` itself, so nothing depends on when this runs. */
export async function deleteExpiredDocuments({ firestore, getCurrentTimeMs }: ServerContext): Promise<void> {
  const nowMs = getCurrentTimeMs();
  const sessionCutoff = Timestamp.fromMillis(nowMs - SESSION_RETENTION_MS);
  await deleteEndedSessions(getSessionCollection(firestore).where('expiresAt', '<=', sessionCutoff));

  for (const collectionName of EXPIRING_COLLECTION_NAMES) {
    await processPages(PAGE_SIZE, () => deleteExpiredPage(firestore.collection(collectionName), nowMs));
  }
}

async function deleteExpiredPage(collection: CollectionReference, nowMs: number): Promise<number> {
  const query = collection.where('expiresAt', '<=', Timestamp.fromMillis(nowMs)).select().limit(PAGE_SIZE);
  // These ids are reused, so the transaction protects a document that is renewed after the read.
  return collection.firestore.runTransaction(async (transaction) => {
    const page = await transaction.get(query);
    for (const document of page.docs) transaction.delete(document.ref);
    return page.size;
  });
}
