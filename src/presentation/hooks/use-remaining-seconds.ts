import { millisecondsInSecond } from 'date-fns/constants';
import { useClockValue } from './use-clock-value';

const UPDATE_INTERVAL_MS = 250;

/** Counts down to `deadlineMs` on the phone's clock, and stops at 0. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useClockValue(UPDATE_INTERVAL_MS, (currentTimeMs) =>
    Math.max(0, Math.ceil((deadlineMs - currentTimeMs) / millisecondsInSecond)),
  );
}
