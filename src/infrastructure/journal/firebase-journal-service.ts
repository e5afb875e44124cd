import { cookEntrySchema, type CookEntry } from '@domain/journal/cook-entry';
import type { EntryPage, JournalService, PullCursor } from '@domain/journal/journal-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
  type CollectionReference,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import * as v from 'valibot';

const PAGE_SIZE = 300;
const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1_000;

const documentSchema = v.object({ ...cookEntrySchema.entries, syncedAt: v.instance(Timestamp) });

export function createFirebaseJournalService({ firestore, runRequest, writeDocument }: FirebaseClient): JournalService {
  function getCollection(userId: string): CollectionReference {
    return collection(firestore, 'users', userId, 'cookEntries');
  }

  async function readPage(userId: string, cursor: PullCursor | null): Promise<EntryPage> {
    const firstPageQuery = query(getCollection(userId), orderBy('syncedAt'), orderBy(documentId()), limit(PAGE_SIZE));
    const pageQuery = cursor ? query(firstPageQuery, createStartConstraint(cursor)) : firstPageQuery;
    const documents = (await getDocsFromServer(pageQuery)).docs.map(parseEntryDocument);
    return {
      entries: documents.map(({ entry }) => entry),
      endCursor: documents.at(-1)?.cursor ?? null,
      hasNextPage: documents.length === PAGE_SIZE,
    };
  }

  return {
    pushEntry: ({ id, ...fields }) => {
      const reference = doc(getCollection(fields.userId), id);
      return writeDocument(reference, () => setDoc(reference, { ...fields, syncedAt: serverTimestamp() }));
    },
    fetchEntry: (userId, entryId) =>
      runRequest(async () => {
        const snapshot = await getDocFromServer(doc(getCollection(userId), entryId));
        return snapshot.exists() ? parseEntryDocument(snapshot).entry : null;
      }),
    fetchPage: (userId, cursor) => runRequest(() => readPage(userId, cursor)),
  };
}

/**
 * Throws instead of skipping a document, so the cursor never passes an entry that was not stored. The SDK applies
 * pending writes even to a server read; such a document has a null `syncedAt` and is thus never taken as synced.
 */
function parseEntryDocument(snapshot: QueryDocumentSnapshot): { entry: CookEntry; cursor: PullCursor } {
  const { syncedAt, ...entry } = v.parse(documentSchema, { ...snapshot.data(), id: snapshot.id });
  const syncedAtMicros = syncedAt.seconds * MICROS_PER_SECOND + Math.floor(syncedAt.nanoseconds / NANOS_PER_MICRO);
  return { entry, cursor: { syncedAtMicros, entryId: entry.id } };
}

function createStartConstraint({ syncedAtMicros, entryId }: PullCursor): QueryConstraint {
  const seconds = Math.floor(syncedAtMicros / MICROS_PER_SECOND);
  const syncedAt = new Timestamp(seconds, (syncedAtMicros % MICROS_PER_SECOND) * NANOS_PER_MICRO);
  return entryId === null ? startAt(syncedAt) : startAfter(syncedAt, entryId);
}
