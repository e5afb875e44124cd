import { canSync } from '@application/platform/connection-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import { runOnAbort } from '@core/abort';
import { failWith, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Runs `runSync` at every sync trigger, one run at a time, and retries a failure with exponential backoff.
 * The returned function requests a run; requests made during a run share the next one.
 */
export function startSyncScheduler(context: UserContext, runSync: () => Promise<Result>): () => Promise<Result> {
  const enqueueTask = createTaskQueue();
  let queuedRun: Promise<Result> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function canRun(): boolean {
    return !context.signal.aborted && canSync(context.connection.getState());
  }

  async function startRun(): Promise<Result> {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (!canRun()) return failWith('offline');
    const result = await runSync();
    if (result.ok) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    } else if (canRun()) {
      retryTimer = setTimeout(() => void requestRun(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
    return result;
  }

  function requestRun(): Promise<Result> {
    queuedRun ??= enqueueTask(startRun);
    return queuedRun;
  }

  subscribeToSyncTriggers(context, () => void requestRun());
  runOnAbort(context.signal, () => clearTimeout(retryTimer));
  return requestRun;
}
