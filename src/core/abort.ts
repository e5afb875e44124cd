export type Unsubscribe = () => void;

/** Runs `cleanup` when `signal` aborts, or immediately if it already has. */
export function runOnAbort(signal: AbortSignal, cleanup: () => void): void {
  if (signal.aborted) {
    cleanup();
  } else {
    signal.addEventListener('abort', () => cleanup(), { once: true });
  }
}
