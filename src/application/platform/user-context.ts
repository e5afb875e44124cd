import { runOnAbort } from '@core/abort';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import { canSync, type ConnectionStore } from './connection-store';

/** What every store of a signed-in user is built from. */
export interface UserContext {
  readonly userId: string;
  /** Aborts at sign-out. A store stops its listeners and timers on it, and starts no request after it. */
  readonly signal: AbortSignal;
  /** Holds this user's keys only, and refuses writes after sign-out. */
  readonly storage: KeyValueStorage;
  readonly connection: ConnectionStore;
}

/** Calls `listener` as soon as sync is possible, then on every reconnect and every return to the foreground. */
export function subscribeToSyncTriggers({ connection, signal }: UserContext, listener: () => void): void {
  const unsubscribe = connection.subscribe((state, previousState) => {
    const hasEnteredForeground = state.isForeground && !previousState.isForeground;
    if (canSync(state) && (!canSync(previousState) || hasEnteredForeground)) listener();
  });
  runOnAbort(signal, unsubscribe);
  if (!signal.aborted && canSync(connection.getState())) listener();
}
