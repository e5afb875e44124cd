import type { ServerStatus } from '@application/couples/session-context';
import { useAppScope, useUserScope } from '@presentation/context/app-context';
import { useStore } from 'zustand';

/** `unreachable` both when the system reports no connection and when heartbeats time out. */
export function useServerStatus(): ServerStatus {
  const isOnline = useStore(useAppScope().connection, (state) => state.isOnline);
  const serverStatus = useStore(useUserScope().couples, (state) => state.serverStatus);
  return isOnline ? serverStatus : 'unreachable';
}
