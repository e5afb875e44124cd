import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { SIGN_IN_CODE_RESEND_INTERVAL_SECONDS } from '@domain/auth/sign-in-code';

/** At most `maxCount` requests in a fixed window, which opens with the first request. */
interface RateLimit {
  readonly maxCount: number;
  readonly windowSeconds: number;
}

export const DEFAULT_RATE_LIMITS = {
  codeResend: { maxCount: 1, windowSeconds: SIGN_IN_CODE_RESEND_INTERVAL_SECONDS },
  codesPerAddress: { maxCount: 5, windowSeconds: secondsInHour },
  // Mobile carriers put many subscribers behind one IPv4 address.
  codesPerIp: { maxCount: 30, windowSeconds: secondsInHour },
  smsPerDay: { maxCount: 500, windowSeconds: secondsInDay },
  sessionsPerUser: { maxCount: 20, windowSeconds: secondsInHour },
  failedJoinsPerUser: { maxCount: 10, windowSeconds: 10 * secondsInMinute },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export type RateLimits = Readonly<Record<RateLimitName, RateLimit>>;
