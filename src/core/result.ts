import type { AppError, AppErrorCode } from './app-error';

interface Success<T> {
  readonly ok: true;
  readonly value: T;
}

export interface FailedResult {
  readonly ok: false;
  readonly error: AppError;
}

export type Result<T = void> = Success<T> | FailedResult;

export function succeed(): Success<void>;
export function succeed<T>(value: T): Success<T>;
export function succeed(value?: unknown): Success<unknown> {
  return { ok: true, value };
}

export function failWith(code: AppErrorCode, details: Omit<AppError, 'code'> = {}): FailedResult {
  return { ok: false, error: { code, ...details } };
}

export function hasErrorCode(result: Result<unknown>, code: AppErrorCode): boolean {
  return !result.ok && result.error.code === code;
}

/** Runs `operation` and converts a rejection or an exception to a failure with `errorCode`. */
export async function catchAsResult<T>(errorCode: AppErrorCode, operation: () => T | Promise<T>): Promise<Result<T>> {
  try {
    return succeed(await operation());
  } catch {
    return failWith(errorCode);
  }
}
