import { useUiAdapters } from '@presentation/context/app-context';
import { formatElapsedTime } from '@presentation/i18n/format-elapsed-time';
import { useSyncExternalStore } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** How long ago `timeMs` was, kept current while the component is mounted. */
export function useElapsedTimeText(timeMs: number): string {
  const { clock } = useUiAdapters();
  return useSyncExternalStore(subscribeToInterval, () => formatElapsedTime(timeMs, clock.getTimeMs()));
}

function subscribeToInterval(onInterval: () => void): () => void {
  const timer = setInterval(onInterval, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}
