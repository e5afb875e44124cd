import type { CallableRequest } from 'firebase-functions/https';

import { createRefusal } from './refusal';
import type { ServerContext } from './server-context';
import { getProfileReference } from './user-profile';

export interface Caller {
  readonly userId: string;
  readonly displayName: string;
  /** True only with both the token's claim and the profile's field: a token outlives a revoked role. */
  readonly isModerator: boolean;
}

/** Returns the user id on the request's token, whether or not that user still has a profile. */
export function requireUserId(request: CallableRequest<unknown>): string {
  if (!request.auth) throw createRefusal('unauthenticated');
  return request.auth.uid;
}

/** Returns the signed-in caller. A deleted account's token stays valid for up to an hour, so the profile must exist. */
export async function requireCaller(context: ServerContext, request: CallableRequest<unknown>): Promise<Caller> {
  const userId = requireUserId(request);
  const profile = (await getProfileReference(context.firestore, userId).get()).data();
  if (!profile) throw createRefusal('unauthenticated');
  return {
    userId,
    displayName: profile.displayName,
    isModerator: profile.isModerator && request.auth?.token.moderator === true,
  };
}
