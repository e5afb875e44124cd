import { failWith, type Result } from './result';

/** Resolves with the outcome of `operation`, or with a `timeout` failure after `timeoutMs`. It cancels nothing. */
export async function withTimeout<T>(operation: Promise<Result<T>>, timeoutMs: number): Promise<Result<T>> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<Result<T>>((resolve) => {
    timer = setTimeout(() => resolve(failWith('timeout')), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
