import type { CallableRequest } from 'firebase-functions/https';

import { isSessionLive } from '@domain/couples/session-expiry';

import { requireCaller } from '../shared/caller';
import { parseArguments } from '../shared/parse-arguments';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import { findFirstMatchedDishId } from './first-match';
import { requireOwnSession } from './require-own-session';
import { sessionIdArgumentsSchema } from './session-arguments';
import { getSessionCollection, queryLikes } from './session-store';

/** Returns a matched session to `active`. */
export async function resumeSession(context: ServerContext, request: CallableRequest<unknown>): Promise<void> {
  const { firestore } = context;
  const { userId } = await requireCaller(context, request);
  const { sessionId } = parseArguments(sessionIdArgumentsSchema, request.data);

  await firestore.runTransaction(async (transaction) => {
    const session = await requireOwnSession(firestore, transaction, sessionId, userId);
    if (!isSessionLive(session, context.getCurrentTimeMs())) throw createRefusal('session_expired');
    if (session.status === 'waiting') return;

    // A phone sees a match before the trigger does. Recording it here keeps a late trigger from setting `matched`.
    const matchedDishId = session.matchedDishId ?? (await findFirstMatchedDishId(queryLikes(firestore, sessionId)));
    transaction.update(getSessionCollection(firestore).doc(sessionId), { status: 'active', matchedDishId });
  });
}
