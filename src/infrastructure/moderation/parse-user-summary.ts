import { userSummarySchema, type UserSummary } from '@domain/moderation/user-summary';
import { parseDocument } from '@infrastructure/firebase/parse-document';
import type { QueryDocumentSnapshot } from 'firebase/firestore';

/** Parses a profile or a block: both have the user's id as the document id, and a `displayName`. */
export function parseUserSummary(snapshot: QueryDocumentSnapshot): UserSummary | null {
  return parseDocument(userSummarySchema, snapshot);
}
