import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { compareAndSwap } from './compare-and-swap';
import { hashIdentifier } from './hash-identifier';
import type { RateLimitName } from './rate-limits';
import { createRetryAfterRefusal } from './refusal';
import type { ServerContext } from './server-context';

export interface RateLimitKey {
  readonly name: RateLimitName;
  /** Whose requests are counted: a user id, a sign-in address, a client network or `global`. */
  readonly subject: string;
}

/** A document of `rateLimits`. `expiresAt` is the end of the window. */
interface RateLimitCounter {
  readonly count: number;
  readonly expiresAt: Timestamp;
}

/** Counts one request against every key. If any is at its limit, counts none and refuses with `rate_limited`. */
export async function consumeRateLimits(context: ServerContext, keys: readonly RateLimitKey[]): Promise<void> {
  const consumedKeys: RateLimitKey[] = [];
  try {
    for (const key of keys) {
      await incrementCounter(context, key);
      consumedKeys.push(key);
    }
  } catch (error) {
    await refundRateLimits(context, consumedKeys);
    throw error;
  }
}

/** Reverts `consumeRateLimits`. To limit only failures, consume before the attempt and refund after a success. */
export async function refundRateLimits(context: ServerContext, keys: readonly RateLimitKey[]): Promise<void> {
  await Promise.all(keys.map((key) => decrementCounter(context, key)));
}

/** Deletes the counters of `subject` under every limit. */
export async function deleteRateLimits(context: ServerContext, subject: string): Promise<void> {
  const names = Object.keys(context.rateLimits) as RateLimitName[];
  await Promise.all(names.map((name) => getCounterReference(context, { name, subject }).delete()));
}

async function incrementCounter(context: ServerContext, key: RateLimitKey): Promise<void> {
  const { maxCount, windowSeconds } = context.rateLimits[key.name];
  await compareAndSwap(getCounterReference(context, key), (stored) => {
    const nowMs = context.getCurrentTimeMs();
    const { count, expiresAt } =
      stored && stored.expiresAt.toMillis() > nowMs
        ? stored
        : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + windowSeconds * 1000) };
    if (count >= maxCount) throw createRetryAfterRefusal('rate_limited', expiresAt.toMillis() - nowMs);
    return { count: count + 1, expiresAt };
  });
}

async function decrementCounter(context: ServerContext, key: RateLimitKey): Promise<void> {
  const expiredCounter = { count: 0, expiresAt: Timestamp.fromMillis(context.getCurrentTimeMs()) };
  await compareAndSwap(getCounterReference(context, key), (stored) =>
    stored && stored.count > 1 ? { ...stored, count: stored.count - 1 } : expiredCounter,
  );
}

function getCounterReference({ firestore }: ServerContext, key: RateLimitKey): DocumentReference<RateLimitCounter> {
  const counterId = `${key.name}_${hashIdentifier(key.subject)}`;
  return firestore.collection('rateLimits').doc(counterId) as DocumentReference<RateLimitCounter>;
}
