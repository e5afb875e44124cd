import { toLocalDate, type LocalDate } from '@domain/platform/local-date';
import { useAppScope, useUiAdapters } from '@presentation/context/app-context';
import { useSyncExternalStore } from 'react';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** The local date. It changes after midnight, also when the app spent the night in the background. */
export function useCurrentDate(): LocalDate {
  const { clock } = useUiAdapters();
  const { connection } = useAppScope();

  function subscribe(checkDate: () => void): () => void {
    const timer = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
    const unsubscribe = connection.subscribe(checkDate);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getTimeMs()));
}
