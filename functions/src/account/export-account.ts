import { Timestamp, type DocumentSnapshot, type Firestore, type Query } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { getPresenceCollection, getSwipeCollection, querySessionsOfUser } from '../couples/session-store';
import { requireCaller } from '../shared/caller';
import { parseArguments } from '../shared/parse-arguments';
import type { ServerContext } from '../shared/server-context';
import { getProfileReference } from '../shared/user-profile';
import { getSignInAddress } from '../sign-in/auth-users';
import { noArgumentsSchema } from './no-arguments-schema';
import { queryOwnedDocuments } from './owned-documents';

type JsonObject = Record<string, unknown>;

/**
 * Returns the caller's data as JSON. It omits what belongs to other users: a partner's swipes, and the reports and
 * blocks of which the caller is the subject.
 */
export async function exportAccount(context: ServerContext, request: CallableRequest<unknown>): Promise<JsonObject> {
  const { auth, firestore } = context;
  const { userId } = await requireCaller(context, request);
  parseArguments(noArgumentsSchema, request.data);

  const [authUser, profile, ownedDocuments, sessions] = await Promise.all([
    auth.getUser(userId),
    getProfileReference(firestore, userId).get(),
    exportOwnedDocuments(firestore, userId),
    exportSessions(firestore, userId),
  ]);
  const { lastSignInTime } = authUser.metadata;
  return {
    exportedAt: new Date(context.getCurrentTimeMs()).toISOString(),
    signInAddress: getSignInAddress(authUser),
    lastSignInAt: lastSignInTime ? new Date(lastSignInTime).toISOString() : null,
    profile: exportDocument(profile),
    ...ownedDocuments,
    sessions,
  };
}

async function exportOwnedDocuments(firestore: Firestore, userId: string): Promise<Record<string, JsonObject[]>> {
  const entries = Object.entries(queryOwnedDocuments(firestore, userId)).map(
    async ([collectionName, query]) => [collectionName, await exportQueryResults(query)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

async function exportSessions(firestore: Firestore, userId: string): Promise<JsonObject[]> {
  const sessions = await querySessionsOfUser(firestore, userId).withConverter(null).get();
  return Promise.all(
    sessions.docs.map(async (session) => {
      const swipes = await exportQueryResults(getSwipeCollection(firestore, session.id).where('userId', '==', userId));
      const presence = await getPresenceCollection(firestore, session.id).doc(userId).get();
      return { ...exportDocument(session), swipes, presence: presence.exists ? exportDocument(presence) : null };
    }),
  );
}

async function exportQueryResults(query: Query): Promise<JsonObject[]> {
  return (await query.get()).docs.map(exportDocument);
}

/** Returns the id and the fields, with each Firestore timestamp as an ISO 8601 string. */
function exportDocument(snapshot: DocumentSnapshot): JsonObject {
  const fields: JsonObject = { id: snapshot.id };
  for (const [name, value] of Object.entries<unknown>(snapshot.data() ?? {})) {
    fields[name] = value instanceof Timestamp ? value.toDate().toISOString() : value;
  }
  return fields;
}
