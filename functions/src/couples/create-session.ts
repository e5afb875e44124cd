import { randomInt } from 'node:crypto';

import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import type { CoupleSession } from '@domain/couples/session';
import { WAITING_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';
import { MOOD_KEYS } from '@domain/dishes/mood';

import { requireCaller } from '../shared/caller';
import { parseArguments } from '../shared/parse-arguments';
import { consumeRateLimits } from '../shared/rate-limiter';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import { endSession } from './end-session';
import { readLatestSession, setLatestSession } from './latest-session';
import { dishIdsSchema } from './session-arguments';
import { findFreeCode, reserveCodeUntil } from './session-codes';
import { getSessionCollection } from './session-store';

const DECK_SEED_COUNT = 2 ** 32;
const argumentsSchema = v.object({ moodFilter: v.nullable(v.picklist(MOOD_KEYS)), dishIds: dishIdsSchema });

interface CreateSessionResponse {
  readonly sessionId: string;
  readonly code: string;
}

/** Creates a waiting session with the caller as its host, and ends the caller's previous one. */
export async function createSession(
  context: ServerContext,
  request: CallableRequest<unknown>,
): Promise<CreateSessionResponse> {
  const { firestore } = context;
  const host = await requireCaller(context, request);
  const { moodFilter, dishIds } = parseArguments(argumentsSchema, request.data);
  if (dishIds.length === 0) throw createRefusal('no_common_dishes');
  await consumeRateLimits(context, [{ name: 'sessionsPerUser', subject: host.userId }]);

  return firestore.runTransaction(async (transaction) => {
    const previousSession = await readLatestSession(firestore, transaction, host.userId);
    const code = await findFreeCode(context, transaction);
    const createdAt = context.getCurrentTimeMs();
    const reference = getSessionCollection(firestore).doc();
    const session: CoupleSession = {
      id: reference.id,
      code,
      hostId: host.userId,
      hostName: host.displayName,
      guestId: null,
      guestName: null,
      moodFilter,
      dishIds,
      deckSeed: randomInt(DECK_SEED_COUNT),
      status: 'waiting',
      matchedDishId: null,
      leftByUserId: null,
      createdAt,
      expiresAt: createdAt + WAITING_SESSION_LIFETIME_MS,
    };

    if (previousSession) endSession(context, transaction, previousSession, host.userId);
    transaction.create(reference, session);
    reserveCodeUntil(firestore, transaction, session, session.expiresAt);
    setLatestSession(firestore, transaction, host.userId, session);
    return { sessionId: session.id, code };
  });
}
