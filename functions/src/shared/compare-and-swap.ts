import { GrpcStatus, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';
import * as v from 'valibot';

const MAX_ATTEMPT_COUNT = 50;

const writeConflictSchema = v.object({
  code: v.picklist([
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
    GrpcStatus.ABORTED,
  ]),
});

/**
 * Writes and returns `computeNext(current)`, starting over if another request wrote the document in between.
 * `computeNext` may throw to write nothing. Unlike a transaction this holds no lock, so a burst of requests for one
 * document cannot time out.
 */
export async function compareAndSwap<Data extends DocumentData>(
  reference: DocumentReference<Data>,
  computeNext: (current: Data | undefined) => Data,
): Promise<Data> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const snapshot = await reference.get();
    const next = computeNext(snapshot.data());
    try {
      if (snapshot.updateTime) await reference.update(next, { lastUpdateTime: snapshot.updateTime });
      else await reference.create(next);
      return next;
    } catch (error) {
      if (!v.is(writeConflictSchema, error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
