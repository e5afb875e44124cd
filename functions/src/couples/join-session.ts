import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import { SESSION_CODE_LENGTH, type CoupleSession } from '@domain/couples/session';
import { isSessionLive, JOINED_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';

import { requireCaller, type Caller } from '../shared/caller';
import { parseArguments } from '../shared/parse-arguments';
import { consumeRateLimits, refundRateLimits, type RateLimitKey } from '../shared/rate-limiter';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import { endSession } from './end-session';
import { readLatestSession, setLatestSession } from './latest-session';
import { dishIdsSchema } from './session-arguments';
import { getCodeReference, reserveCodeUntil } from './session-codes';
import { getSessionCollection, readLinkedSession } from './session-store';

const argumentsSchema = v.object({
  code: v.pipe(v.string(), v.digits(), v.length(SESSION_CODE_LENGTH)),
  dishIds: dishIdsSchema,
});

interface JoinSessionResponse {
  readonly sessionId: string;
}

/** Makes the caller the guest of the session with `code`, and ends the caller's previous session. */
export async function joinSession(
  context: ServerContext,
  request: CallableRequest<unknown>,
): Promise<JoinSessionResponse> {
  const guest = await requireCaller(context, request);
  const joinArguments = parseArguments(argumentsSchema, request.data);

  // Counted before the attempt, so that parallel guesses cannot exceed the limit.
  const limitKeys: RateLimitKey[] = [{ name: 'failedJoinsPerUser', subject: guest.userId }];
  await consumeRateLimits(context, limitKeys);
  const sessionId = await context.firestore.runTransaction((transaction) =>
    joinByCode(context, transaction, guest, joinArguments),
  );
  await refundRateLimits(context, limitKeys);
  return { sessionId };
}

async function joinByCode(
  context: ServerContext,
  transaction: Transaction,
  guest: Caller,
  { code, dishIds }: v.InferOutput<typeof argumentsSchema>,
): Promise<string> {
  const { firestore } = context;
  const session = await readLinkedSession(transaction, getCodeReference(firestore, code));
  if (!session) throw createRefusal('code_not_found');
  const previousSession = await readLatestSession(firestore, transaction, guest.userId);
  const nowMs = context.getCurrentTimeMs();

  if (!isSessionLive(session, nowMs)) {
    // When two hosts enter each other's code, the first join ends one session and both continue in the other.
    const isMutualJoin = previousSession?.hostId === guest.userId && previousSession.guestId === session.hostId;
    if (isMutualJoin && isSessionLive(previousSession, nowMs)) return previousSession.id;
    throw createRefusal('code_not_found');
  }
  if (session.hostId === guest.userId) throw createRefusal('own_code');
  if (session.guestId === guest.userId) return session.id;
  if (session.guestId !== null) throw createRefusal('session_full');

  const joinedSession = addGuest(session, guest, dishIds);
  if (joinedSession.dishIds.length === 0) throw createRefusal('no_common_dishes');

  if (previousSession) endSession(context, transaction, previousSession, guest.userId);
  transaction.set(getSessionCollection(firestore).doc(session.id), joinedSession);
  reserveCodeUntil(firestore, transaction, joinedSession, joinedSession.expiresAt);
  setLatestSession(firestore, transaction, guest.userId, joinedSession);
  return session.id;
}

function addGuest(session: CoupleSession, guest: Caller, guestDishIds: readonly string[]): CoupleSession {
  const guestDishIdSet = new Set(guestDishIds);
  return {
    ...session,
    guestId: guest.userId,
    guestName: guest.displayName,
    dishIds: session.dishIds.filter((dishId) => guestDishIdSet.has(dishId)),
    status: 'active',
    expiresAt: session.createdAt + JOINED_SESSION_LIFETIME_MS,
  };
}
