import type { AppError } from '@core/app-error';
import type { Result } from '@core/result';
import { useEffect, useRef, useState } from 'react';

export interface RequestState {
  readonly isPending: boolean;
  /** The failure of the last request, until the next one starts. */
  readonly error: AppError | null;
  /** Does nothing while a request is pending, so a double tap sends one. `onSuccess` is skipped after unmount. */
  readonly sendRequest: <T>(request: () => Promise<Result<T>>, onSuccess?: (value: T) => void) => void;
  readonly clearError: () => void;
}

/** Tracks the request that a control starts. */
export function useRequest(): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  // Two taps can arrive before React renders isPending.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function sendRequest<T>(request: () => Promise<Result<T>>, onSuccess?: (value: T) => void): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    void request().then((result) => {
      isPendingRef.current = false;
      if (!isMountedRef.current) return;
      setIsPending(false);
      if (result.ok) onSuccess?.(result.value);
      else setError(result.error);
    });
  }

  return { isPending, error, sendRequest, clearError: () => setError(null) };
}
