import { Timestamp, type DocumentReference, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { SESSION_CODE_LENGTH, type CoupleSession } from '@domain/couples/session';

import { generateDigits } from '../shared/generate-digits';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';
import type { SessionLink } from './session-store';

// One read usually suffices. With 90% of the codes in use, all 73 candidates are taken in 0.05% of the calls.
const CANDIDATE_COUNT_BY_ROUND = [1, 8, 64];

/** Links a code to the last session that had it. The code is free again from the link's `expiresAt`. */
export function getCodeReference(firestore: Firestore, code: string): DocumentReference<SessionLink> {
  return firestore.collection('sessionCodes').doc(code) as DocumentReference<SessionLink>;
}

/** Returns a random code that stays free until `transaction` commits, or refuses with `no_code_available`. */
export async function findFreeCode(
  { firestore, getCurrentTimeMs }: ServerContext,
  transaction: Transaction,
): Promise<string> {
  for (const candidateCount of CANDIDATE_COUNT_BY_ROUND) {
    const references = Array.from({ length: candidateCount }, () =>
      getCodeReference(firestore, generateDigits(SESSION_CODE_LENGTH)),
    );
    const freeCandidate = (await transaction.getAll(...references)).find((candidate) => {
      const reservation = candidate.data();
      return !reservation || reservation.expiresAt.toMillis() <= getCurrentTimeMs();
    });
    if (freeCandidate) return freeCandidate.id;
  }
  throw createRefusal('no_code_available');
}

export function reserveCodeUntil(
  firestore: Firestore,
  transaction: Transaction,
  session: CoupleSession,
  timeMs: number,
): void {
  transaction.set(getCodeReference(firestore, session.code), {
    sessionId: session.id,
    expiresAt: Timestamp.fromMillis(timeMs),
  });
}
