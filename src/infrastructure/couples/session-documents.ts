import type { Like } from '@domain/couples/couples-service';
import type { CoupleSession, Presence } from '@domain/couples/session';
import { likeSchema, sessionSchema } from '@domain/couples/session-schemas';
import { parseDocument } from '@infrastructure/firebase/parse-document';
import { timestampMsSchema } from '@infrastructure/firebase/timestamp-schema';
import {
  collection,
  doc,
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import * as v from 'valibot';

const sessionDocumentSchema = v.object({
  ...sessionSchema.entries,
  createdAt: timestampMsSchema,
  expiresAt: timestampMsSchema,
});
const likeDocumentSchema = v.object({ ...likeSchema.entries, at: timestampMsSchema });
const presenceDocumentSchema = v.pipe(
  v.object({ id: v.string(), swipeCount: v.number(), lastSeenAt: timestampMsSchema }),
  v.transform(({ id, ...fields }) => ({ userId: id, ...fields })),
);

export function getSessionReference(firestore: Firestore, sessionId: string): DocumentReference {
  return doc(firestore, 'sessions', sessionId);
}

export function getSwipeCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return collection(getSessionReference(firestore, sessionId), 'swipes');
}

export function getPresenceCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return collection(getSessionReference(firestore, sessionId), 'presence');
}

export function parseSession(document: DocumentSnapshot): CoupleSession | null {
  return parseDocument(sessionDocumentSchema, document);
}

export function parseLike(document: DocumentSnapshot): Like | null {
  return parseDocument(likeDocumentSchema, document);
}

export function parsePresence(document: DocumentSnapshot): Presence | null {
  return parseDocument(presenceDocumentSchema, document);
}
