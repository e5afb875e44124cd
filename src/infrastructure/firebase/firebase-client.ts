import { failWith, succeed, type Result } from '@core/result';
import { withTimeout } from '@core/timeout';
import type { NetworkMonitor } from '@domain/platform/device';
import {
  disableNetwork,
  enableNetwork,
  runTransaction,
  type DocumentReference,
  type Transaction,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import * as v from 'valibot';
import { toAppError } from './firebase-error';
import type { FirebaseServices } from './firebase-services';

const DEFAULT_REQUEST_TIMEOUT_MS = 12_000;

/** Every adapter sends its requests through here: each fails at once while offline, times out, and never rejects. */
export interface FirebaseClient extends FirebaseServices {
  /** For reads and Auth requests. */
  readonly runRequest: <T>(request: () => Promise<T>) => Promise<Result<T>>;
  /** For `setDoc`, `updateDoc` and `deleteDoc` on `reference`. After a `timeout` the write may still commit. */
  readonly writeDocument: (reference: DocumentReference, write: () => Promise<void>) => Promise<Result>;
  /** `writeDocument` in a transaction with one attempt, which the SDK neither queues nor applies to later reads. */
  readonly commitOnce: (reference: DocumentReference, write: (transaction: Transaction) => unknown) => Promise<Result>;
  readonly callFunction: <T>(
    name: string,
    data: object | null,
    replySchema: v.GenericSchema<unknown, T>,
    timeoutMs?: number,
  ) => Promise<Result<T>>;
}

export function createFirebaseClient(
  services: FirebaseServices,
  networkMonitor: NetworkMonitor,
  requestTimeoutMs: number = DEFAULT_REQUEST_TIMEOUT_MS,
): FirebaseClient {
  const pendingWritesByPath = new Map<string, Promise<Result>>();
  let isOnline = true;

  networkMonitor.subscribe((isNowOnline) => {
    if (isNowOnline && !isOnline) {
      // Firestore would wait out a backoff of up to 30 s. It runs its operations in call order,
      // so a request made after these two calls finds the network enabled.
      void Promise.allSettled([disableNetwork(services.firestore), enableNetwork(services.firestore)]);
    }
    isOnline = isNowOnline;
  });

  async function runRequest<T>(request: () => Promise<T>, timeoutMs = requestTimeoutMs): Promise<Result<T>> {
    return isOnline ? withTimeout(settleRequest(request), timeoutMs) : failWith('offline');
  }

  // The SDK keeps a timed-out write in its queue, so each retry would add one more. A write therefore starts
  // only after the previous one for its document has settled.
  async function writeDocument({ path }: DocumentReference, write: () => Promise<void>): Promise<Result> {
    while (pendingWritesByPath.has(path)) {
      const waitResult = await runRequest(async () => pendingWritesByPath.get(path));
      if (!waitResult.ok) return waitResult;
    }
    if (!isOnline) return failWith('offline');
    const pendingWrite = settleRequest(write).finally(() => pendingWritesByPath.delete(path));
    pendingWritesByPath.set(path, pendingWrite);
    return withTimeout(pendingWrite, requestTimeoutMs);
  }

  return {
    ...services,
    runRequest,
    writeDocument,
    commitOnce: (reference, write) =>
      writeDocument(reference, async () => {
        await runTransaction(services.firestore, async (transaction) => await write(transaction), { maxAttempts: 1 });
      }),
    // The callable's own timeout excludes the wait for Auth, so runRequest bounds the whole call.
    callFunction: (name, data, replySchema, timeoutMs = requestTimeoutMs) =>
      runRequest(async () => {
        const reply = await httpsCallable(services.functions, name, { timeout: timeoutMs })(data);
        return v.parse(replySchema, reply.data);
      }, timeoutMs),
  };
}

async function settleRequest<T>(request: () => Promise<T>): Promise<Result<T>> {
  try {
    return succeed(await request());
  } catch (error) {
    return { ok: false, error: toAppError(error) };
  }
}
