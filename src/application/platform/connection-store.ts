import { runOnAbort } from '@core/abort';
import type { ForegroundMonitor, NetworkMonitor } from '@domain/platform/device';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from './readonly-store';

export interface ConnectionPorts {
  readonly networkMonitor: NetworkMonitor;
  readonly foregroundMonitor: ForegroundMonitor;
}

export interface ConnectionState {
  readonly isOnline: boolean;
  readonly isForeground: boolean;
  /** Auth has reported who is signed in, so an open user scope belongs to the user on the token. */
  readonly isAuthResolved: boolean;
}

export interface ConnectionStore extends ReadonlyStore<ConnectionState> {
  readonly markAuthResolved: () => void;
}

export function createConnectionStore(ports: ConnectionPorts, signal: AbortSignal): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({ isOnline: true, isForeground: true, isAuthResolved: false }));
  const unsubscribeNetwork = ports.networkMonitor.subscribe((isOnline) => store.setState({ isOnline }));
  const unsubscribeForeground = ports.foregroundMonitor.subscribe((isForeground) => store.setState({ isForeground }));
  runOnAbort(signal, unsubscribeNetwork);
  runOnAbort(signal, unsubscribeForeground);
  return { ...store, markAuthResolved: () => store.setState({ isAuthResolved: true }) };
}

export function canSync({ isOnline, isAuthResolved }: ConnectionState): boolean {
  return isOnline && isAuthResolved;
}
