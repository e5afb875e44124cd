import { toLocalDate, type LocalDate } from '@domain/platform/local-date';
import { useClockValue } from './use-clock-value';

const UPDATE_INTERVAL_MS = 60_000;

/** The local date, which changes after midnight. */
export function useCurrentDate(): LocalDate {
  return useClockValue(UPDATE_INTERVAL_MS, toLocalDate);
}
