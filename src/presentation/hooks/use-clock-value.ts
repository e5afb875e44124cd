import { useAppScope, useUiAdapters } from '@presentation/context/app-context';
import { useSyncExternalStore } from 'react';

/**
 * A value derived from the phone's clock. It is computed every `intervalMs` and on a return from the background,
 * where timers do not run. The component renders only when the value changes.
 */
export function useClockValue<Value extends string | number>(
  intervalMs: number,
  computeValue: (currentTimeMs: number) => Value,
): Value {
  const { clock } = useUiAdapters();
  const { connection } = useAppScope();

  function subscribe(listener: () => void): () => void {
    const timer = setInterval(listener, intervalMs);
    const unsubscribe = connection.subscribe(listener);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  return useSyncExternalStore(subscribe, () => computeValue(clock.getTimeMs()));
}
