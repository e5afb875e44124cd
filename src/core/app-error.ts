/** The values of `details.reason` with which a callable function refuses a request. */
export const REFUSAL_REASONS = [
  'invalid_argument',
  'unauthenticated',
  'forbidden',
  'rate_limited',
  'invalid_address',
  'address_locked',
  'delivery_failed',
  'wrong_code',
  'code_expired',
  'no_code_available',
  'no_common_dishes',
  'code_not_found',
  'session_full',
  'own_code',
  'session_expired',
  'post_not_found',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export const INVALID_ADDRESS_CAUSES = ['malformed', 'landline', 'unsupported_country'] as const;

export type InvalidAddressCause = (typeof INVALID_ADDRESS_CAUSES)[number];

export type AppErrorCode =
  | RefusalReason
  | 'offline'
  | 'timeout'
  | 'storage_failed'
  | 'storage_unreadable'
  | 'share_failed'
  | 'map_unavailable'
  | 'camera_permission_denied'
  | 'gallery_permission_denied'
  | 'camera_unavailable'
  | 'photo_too_large'
  | 'photo_unreadable'
  | 'too_many_photos'
  | 'upload_failed'
  | 'media_store_unavailable'
  | 'photo_removal_failed'
  | 'mail_unavailable'
  | 'unexpected';

/** An expected failure. Ports return it as a value, and the presentation layer maps `code` to text. */
export interface AppError {
  readonly code: AppErrorCode;
  /** Present for `address_locked` and `rate_limited`. */
  readonly retryAfterSeconds?: number;
  /** Present for `invalid_address`. */
  readonly cause?: InvalidAddressCause;
}

/** True when the server gave no answer, so the outcome is unknown and a retry may succeed. */
export function isConnectionError(error: AppError): boolean {
  return error.code === 'offline' || error.code === 'timeout';
}
