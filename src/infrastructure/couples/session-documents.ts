import type { Like } from '@domain/couples/couples-service';
import type { CoupleSession, Presence } from '@domain/couples/session';
import { likeSchema, presenceSchema, sessionSchema } from '@domain/couples/session-schemas';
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
const presenceDocumentSchema = v.object({ ...presenceSchema.entries, lastSeenAt: timestampMsSchema });

export function getSessionReference(firestore: Firestore, sessionId: string): DocumentReference {
  return doc(firestore, 'sessions', sessionId);
}

export function getSwipeCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return collection(getSessionReference(firestore, sessionId), 'swipes');
}

export function getPresenceCollection(firestore: Firestore, sessionId: string): CollectionReference {
  return collection(getSessionReference(firestore, sessionId), 'presence');
}

function parseOrNull<T>(schema: v.GenericSchema<unknown, T>, fields: unknown): T | null {
  const result = v.safeParse(schema, fields);
  return result.success ? result.output : null;
}

export function parseSession(document: DocumentSnapshot): CoupleSession | null {
  return parseOrNull(sessionDocumentSchema, { ...document.data(), id: document.id });
}

export function parseLike(document: DocumentSnapshot): Like | null {
  return parseOrNull(likeDocumentSchema, document.data());
}

export function parsePresence(document: DocumentSnapshot): Presence | null {
  return parseOrNull(presenceDocumentSchema, { ...document.data(), userId: document.id });
}
