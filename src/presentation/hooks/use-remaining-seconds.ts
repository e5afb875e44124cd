import { useUiAdapters } from '@presentation/context/app-context';
import { useSyncExternalStore } from 'react';

const MS_PER_SECOND = 1_000;

/** Counts down to `deadlineMs` on the phone's clock. It reads the clock, so time in the background counts too. */
export function useRemainingSeconds(deadlineMs: number): number {
  const { clock } = useUiAdapters();
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - clock.getTimeMs()) / MS_PER_SECOND)),
  );
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, MS_PER_SECOND / 4);
  return () => clearInterval(timer);
}
