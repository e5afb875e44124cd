import { randomBytes } from 'node:crypto';

import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

import { createFunctions } from '../../../functions/src/create-functions';
import { DEFAULT_RATE_LIMITS, type RateLimits } from '../../../functions/src/shared/rate-limits';
import type { MailMessage, SignInDependencies, SmsMessage } from '../../../functions/src/sign-in/sign-in-dependencies';
import { getAdmin } from './admin';

type DependencyOverrides = Partial<Omit<SignInDependencies, 'rateLimits'>> & {
  readonly rateLimits?: Partial<RateLimits>;
};

/** A `TestUser` is a valid value. Without `userId` the request is signed out. */
interface RequestOrigin {
  readonly userId?: string;
  /** Puts the moderator claim on the token. */
  readonly isModerator?: boolean;
  /** The X-Forwarded-For header. */
  readonly forwardedFor?: string;
}

export type InProcessServer = ReturnType<typeof createInProcessServer>;

/**
 * Creates the functions in this process, on an empty emulator project of their own, with a clock that moves only by
 * `advanceClock`. No trigger fires in that project: call `functions.<name>.run(event)`.
 */
export function createInProcessServer(overrides: DependencyOverrides = {}) {
  let currentTimeMs = Date.now();
  const sentMessages: (MailMessage | SmsMessage)[] = [];
  const recordingSender = {
    async send(message: MailMessage | SmsMessage) {
      sentMessages.push(message);
    },
  };
  const dependencies: SignInDependencies = {
    ...getAdmin(`demo-${randomBytes(8).toString('hex')}`),
    getCurrentTimeMs: () => currentTimeMs,
    mailSender: recordingSender,
    smsSender: recordingSender,
    senderSecrets: [],
    getCodeHashKey: () => 'test-code-hash-key',
    codeHashSecrets: [],
    getSmsCountries: () => ['BG'],
    ...overrides,
    rateLimits: { ...DEFAULT_RATE_LIMITS, ...overrides.rateLimits },
  };
  return {
    ...dependencies,
    functions: createFunctions(dependencies),
    sentMessages,
    advanceClock(durationMs: number) {
      currentTimeMs += durationMs;
    },
  };
}

/** Runs a callable's handler. A refusal rejects with its `HttpsError`: match on `{ details: { reason } }`. */
export function callFunction<Response>(
  callable: CallableFunction<unknown, Response>,
  data: unknown,
  { userId, isModerator, forwardedFor }: RequestOrigin = {},
): Response {
  return callable.run({
    data,
    auth: userId === undefined ? undefined : { uid: userId, token: isModerator ? { moderator: true } : {} },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  } as unknown as CallableRequest<unknown>);
}
