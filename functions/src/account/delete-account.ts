import type { CallableRequest } from 'firebase-functions/https';

import { deleteSessionsOfUser } from '../couples/delete-sessions';
import { requireUserId } from '../shared/caller';
import { deleteQueryResults } from '../shared/delete-query-results';
import { parseArguments } from '../shared/parse-arguments';
import { deleteRateLimits } from '../shared/rate-limiter';
import type { ServerContext } from '../shared/server-context';
import { getProfileReference } from '../shared/user-profile';
import { deleteAuthUserIfExists } from '../sign-in/auth-users';
import { deleteSignInRecords } from '../sign-in/delete-sign-in-records';
import { noArgumentsSchema } from './no-arguments-schema';
import { queryOwnedDocuments } from './owned-documents';

/** Deletes everything stored about the caller. It needs no profile, so a call that failed midway can be repeated. */
export async function deleteAccount(context: ServerContext, request: CallableRequest<unknown>): Promise<void> {
  const { auth, firestore } = context;
  const userId = requireUserId(request);
  parseArguments(noArgumentsSchema, request.data);

  // First, because without a profile the rules and the other callables accept no new data from this user.
  await getProfileReference(firestore, userId).delete();

  await Promise.all([
    // Each deleted post triggers the deletion of other users' reports and links for it.
    ...Object.values(queryOwnedDocuments(firestore, userId)).map(deleteQueryResults),
    deleteQueryResults(firestore.collectionGroup('blockedUsers').where('blockedUserId', '==', userId)),
    deleteSessionsOfUser(context, userId),
    deleteRateLimits(context, userId),
    deleteSignInRecords(context, userId),
  ]);

  // Last, because a retry needs a token that can still be refreshed.
  await deleteAuthUserIfExists(auth, userId);
}
