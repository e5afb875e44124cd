export const SIGN_IN_CODE_LENGTH = 6;

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const SIGN_IN_CODE_RESEND_INTERVAL_SECONDS = 30;

/** Returns the digits of a typed or pasted code, at most `SIGN_IN_CODE_LENGTH` of them: `123 456` becomes `123456`. */
export function normalizeSignInCode(input: string): string {
  return input.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
