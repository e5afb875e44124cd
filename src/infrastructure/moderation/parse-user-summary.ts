import { userSummarySchema, type UserSummary } from '@domain/moderation/user-summary';
import type { QueryDocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';

/** Parses a profile or a block: both have the user's id as the document id, and a `displayName`. */
export function parseUserSummary(snapshot: QueryDocumentSnapshot): UserSummary | null {
  const user = v.safeParse(userSummarySchema, { ...snapshot.data(), id: snapshot.id });
  return user.success ? user.output : null;
}
