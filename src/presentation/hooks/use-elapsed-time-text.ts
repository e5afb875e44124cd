import { formatElapsedTime } from '@presentation/i18n/format-elapsed-time';
import { useClockValue } from './use-clock-value';

const UPDATE_INTERVAL_MS = 30_000;

/** How long ago `timeMs` was, kept current while the component is mounted. */
export function useElapsedTimeText(timeMs: number): string {
  return useClockValue(UPDATE_INTERVAL_MS, (currentTimeMs) => formatElapsedTime(timeMs, currentTimeMs));
}
