import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { DEFAULT_RATE_LIMITS, type RateLimits } from './rate-limits';

/** The dependencies that all handlers share. */
export interface ServerContext {
  readonly firestore: Firestore;
  readonly auth: Auth;
  readonly getCurrentTimeMs: () => number;
  readonly rateLimits: RateLimits;
}

export function createServerContext(app: App): ServerContext {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getCurrentTimeMs: Date.now,
    rateLimits: DEFAULT_RATE_LIMITS,
  };
}
