import type { CoupleSession } from './session';

/** From `createdAt` to `expiresAt` until a guest joins. */
export const WAITING_SESSION_LIFETIME_MS = 30 * 60 * 1000;
/** From `createdAt` to `expiresAt` once a guest has joined. */
export const JOINED_SESSION_LIFETIME_MS = 2 * 60 * 60 * 1000;

export type SessionEndReason = 'timeout' | 'user_left' | 'partner_left';

/**
 * Nothing writes `status` at the moment of a timeout, so `expiresAt` decides too.
 * A phone passes the latest server timestamp that it has received as `serverTime`, never its own clock.
 */
export function isSessionLive(session: Pick<CoupleSession, 'status' | 'expiresAt'>, serverTime: number): boolean {
  return session.status !== 'expired' && serverTime < session.expiresAt;
}

/** Returns why the session ended from the perspective of `userId`, or null while it is live. */
export function getSessionEndReason(
  session: Pick<CoupleSession, 'status' | 'expiresAt' | 'leftByUserId'>,
  userId: string,
  serverTime: number,
): SessionEndReason | null {
  if (isSessionLive(session, serverTime)) return null;
  if (session.leftByUserId === null) return 'timeout';
  return session.leftByUserId === userId ? 'user_left' : 'partner_left';
}
