import { runOnAbort, type Unsubscribe } from '@core/abort';
import type { SessionSnapshot } from '@domain/couples/couples-service';
import { isSessionLive } from '@domain/couples/session-expiry';
import { applySnapshot, getServerTime } from '@domain/couples/session-record';
import type { SessionContext } from './session-context';

const RETRY_DELAY_MS = 5_000;

interface SnapshotListener {
  /** Does nothing while a subscription is open. */
  readonly startListening: () => void;
}

/** Copies the server's snapshots to the record, and calls `onFinalSnapshot` once nothing more can change. */
export function createSnapshotListener(context: SessionContext, onFinalSnapshot: () => void): SnapshotListener {
  const { sessionId, recordStore, couplesService, clock, signal } = context;
  let unsubscribe: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleSnapshot(snapshot: SessionSnapshot): void {
    void recordStore.update(sessionId, (record) => applySnapshot(record, snapshot, clock.getTimeMs()));
    const record = recordStore.getState();
    if (record && isFinalSnapshot(snapshot, getServerTime(record))) onFinalSnapshot();
  }

  function handleError(): void {
    stopListening();
    retryTimer = setTimeout(startListening, RETRY_DELAY_MS);
  }

  function startListening(): void {
    unsubscribe ??= couplesService.subscribe(sessionId, handleSnapshot, handleError);
  }

  function stopListening(): void {
    clearTimeout(retryTimer);
    unsubscribe?.();
    unsubscribe = null;
  }

  runOnAbort(signal, stopListening);
  return { startListening };
}

/** The record cannot decide it: after leaving, the partner's last likes may still be on their way. */
function isFinalSnapshot({ session, hasPendingLikes }: SessionSnapshot, serverTime: number): boolean {
  return session === null || (!isSessionLive(session, serverTime) && !hasPendingLikes);
}
