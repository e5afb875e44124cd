import type { CallableRequest } from 'firebase-functions/https';

import { requireCaller } from '../shared/caller';
import { parseArguments } from '../shared/parse-arguments';
import type { ServerContext } from '../shared/server-context';
import { endSession } from './end-session';
import { requireOwnSession } from './require-own-session';
import { sessionIdArgumentsSchema } from './session-arguments';

/** Ends the session for both partners. Leaving an ended session succeeds, so a retry is safe. */
export async function leaveSession(context: ServerContext, request: CallableRequest<unknown>): Promise<void> {
  const { userId } = await requireCaller(context, request);
  const { sessionId } = parseArguments(sessionIdArgumentsSchema, request.data);

  await context.firestore.runTransaction(async (transaction) => {
    const session = await requireOwnSession(context.firestore, transaction, sessionId, userId);
    endSession(context, transaction, session, userId);
  });
}
