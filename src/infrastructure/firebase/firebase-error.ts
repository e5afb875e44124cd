import { INVALID_ADDRESS_CAUSES, REFUSAL_REASONS, type AppError, type AppErrorCode } from '@core/app-error';
import * as v from 'valibot';

const refusalSchema = v.object({
  details: v.object({
    reason: v.picklist(REFUSAL_REASONS),
    retryAfterSeconds: v.exactOptional(v.number()),
    cause: v.exactOptional(v.picklist(INVALID_ADDRESS_CAUSES)),
  }),
});

const firebaseErrorSchema = v.object({ code: v.string() });

const APP_ERROR_CODES: Readonly<Record<string, AppErrorCode>> = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  // The SDK reports a callable that it cannot reach as functions/internal.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'unauthenticated',
  'auth/user-disabled': 'forbidden',
};

/** Converts a rejection from Auth, Firestore or a callable. */
export function toAppError(error: unknown): AppError {
  const refusal = v.safeParse(refusalSchema, error);
  if (refusal.success) {
    const { reason, ...details } = refusal.output.details;
    return { code: reason, ...details };
  }
  const code = v.is(firebaseErrorSchema, error) ? APP_ERROR_CODES[error.code] : undefined;
  return { code: code ?? 'unexpected' };
}
