import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import { documentIdSchema } from '../shared/document-id-schema';
import { parseArguments } from '../shared/parse-arguments';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import { getProfileReference } from '../shared/user-profile';
import { requireModerator } from './require-moderator';

const argumentsSchema = v.object({ userId: documentIdSchema, isSuspended: v.boolean() });

/** Suspends or reinstates another user. It does nothing for an account that has been deleted. */
export async function setUserSuspended(context: ServerContext, request: CallableRequest<unknown>): Promise<void> {
  const moderator = await requireModerator(context, request);
  const { userId, isSuspended } = parseArguments(argumentsSchema, request.data);
  if (userId === moderator.userId) throw createRefusal('forbidden');

  await context.firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(getProfileReference(context.firestore, userId));
    if (profile.exists) transaction.update(profile.ref, { isSuspended });
  });
}
