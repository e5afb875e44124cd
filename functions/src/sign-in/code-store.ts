import { createHmac, timingSafeEqual } from 'node:crypto';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/auth/sign-in-code';

import { compareAndSwap } from '../shared/compare-and-swap';
import { hashIdentifier } from '../shared/hash-identifier';
import { createRefusal, createRetryAfterRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import type { Address } from './address';
import type { SignInDependencies } from './sign-in-dependencies';

const MAX_WRONG_ATTEMPT_COUNT = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;
const LOCK_DURATION_MS = 15 * millisecondsInMinute;
const RECORD_LIFETIME_MS = millisecondsInDay;

/** A document of `signInCodes`; there is one for each address. */
interface CodeRecord {
  /** Null once the code has been used. */
  readonly codeHash: string | null;
  readonly codeExpiresAt: Timestamp;
  /** At `MAX_WRONG_ATTEMPT_COUNT` the address is locked until `expiresAt`. */
  readonly wrongAttemptCount: number;
  /** From this time the record counts as absent, whether or not it has been deleted. */
  readonly expiresAt: Timestamp;
}

/** Refuses with `address_locked` while the address is locked. */
export async function assertAddressUnlocked(context: ServerContext, address: Address): Promise<void> {
  const snapshot = await getRecordReference(context, address).get();
  assertRecordUnlocked(snapshot.data(), context.getCurrentTimeMs());
}

/** Makes `code` the only valid code of the address. The wrong-attempt count carries over. */
export async function storeCode(dependencies: SignInDependencies, address: Address, code: string): Promise<void> {
  const nowMs = dependencies.getCurrentTimeMs();
  await compareAndSwap(getRecordReference(dependencies, address), (record) => {
    assertRecordUnlocked(record, nowMs);
    return {
      codeHash: hashCode(dependencies, address, code),
      codeExpiresAt: Timestamp.fromMillis(nowMs + CODE_LIFETIME_MS),
      wrongAttemptCount: getWrongAttemptCount(record, nowMs),
      expiresAt: Timestamp.fromMillis(nowMs + RECORD_LIFETIME_MS),
    };
  });
}

/**
 * Marks `code` as used, or refuses with `wrong_code`, `code_expired` or `address_locked`. An attempt is answered only
 * after it has been recorded, so parallel requests get no additional attempts.
 */
export async function consumeCode(dependencies: SignInDependencies, address: Address, code: string): Promise<void> {
  const nowMs = dependencies.getCurrentTimeMs();
  const candidateHash = hashCode(dependencies, address, code);
  const updatedRecord = await compareAndSwap(getRecordReference(dependencies, address), (record) => {
    assertRecordUnlocked(record, nowMs);
    if (!record?.codeHash || record.codeExpiresAt.toMillis() <= nowMs) throw createRefusal('code_expired');
    const isCorrect = timingSafeEqual(Buffer.from(record.codeHash), Buffer.from(candidateHash));
    return isCorrect ? { ...record, codeHash: null, wrongAttemptCount: 0 } : addWrongAttempt(record, nowMs);
  });

  assertRecordUnlocked(updatedRecord, nowMs);
  if (updatedRecord.codeHash !== null) throw createRefusal('wrong_code');
}

export async function deleteCodeRecord(context: ServerContext, address: Pick<Address, 'value'>): Promise<void> {
  await getRecordReference(context, address).delete();
}

function addWrongAttempt(record: CodeRecord, nowMs: number): CodeRecord {
  const wrongAttemptCount = record.wrongAttemptCount + 1;
  if (wrongAttemptCount < MAX_WRONG_ATTEMPT_COUNT) return { ...record, wrongAttemptCount };
  return { ...record, wrongAttemptCount, expiresAt: Timestamp.fromMillis(nowMs + LOCK_DURATION_MS) };
}

function getWrongAttemptCount(record: CodeRecord | undefined, nowMs: number): number {
  return record && record.expiresAt.toMillis() > nowMs ? record.wrongAttemptCount : 0;
}

function assertRecordUnlocked(record: CodeRecord | undefined, nowMs: number): void {
  if (record && getWrongAttemptCount(record, nowMs) >= MAX_WRONG_ATTEMPT_COUNT) {
    throw createRetryAfterRefusal('address_locked', record.expiresAt.toMillis() - nowMs);
  }
}

// An unkeyed hash of six digits is reversed by trying all one million values.
function hashCode({ getCodeHashKey }: SignInDependencies, address: Address, code: string): string {
  return createHmac('sha256', getCodeHashKey()).update(`${address.value}:${code}`).digest('base64url');
}

function getRecordReference(
  { firestore }: ServerContext,
  address: Pick<Address, 'value'>,
): DocumentReference<CodeRecord> {
  return firestore.collection('signInCodes').doc(hashIdentifier(address.value)) as DocumentReference<CodeRecord>;
}
