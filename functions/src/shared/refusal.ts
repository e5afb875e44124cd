import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { AppError, RefusalReason } from '@core/app-error';

const ERROR_CODE_BY_REASON: Record<RefusalReason, FunctionsErrorCode> = {
  invalid_argument: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  rate_limited: 'resource-exhausted',
  invalid_address: 'invalid-argument',
  address_locked: 'resource-exhausted',
  delivery_failed: 'unavailable',
  wrong_code: 'permission-denied',
  code_expired: 'failed-precondition',
  no_code_available: 'resource-exhausted',
  no_common_dishes: 'failed-precondition',
  code_not_found: 'not-found',
  session_full: 'failed-precondition',
  own_code: 'failed-precondition',
  session_expired: 'failed-precondition',
  post_not_found: 'not-found',
};

/** Creates the error that a callable throws to refuse a request. The app reads `details.reason`. */
export function createRefusal(reason: RefusalReason, details: Omit<AppError, 'code'> = {}): HttpsError {
  return new HttpsError(ERROR_CODE_BY_REASON[reason], `Request refused: ${reason}`, { reason, ...details });
}

export function createRetryAfterRefusal(reason: 'rate_limited' | 'address_locked', remainingMs: number): HttpsError {
  return createRefusal(reason, { retryAfterSeconds: Math.ceil(remainingMs / 1000) });
}
