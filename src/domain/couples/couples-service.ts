import type { Unsubscribe } from '@core/abort';
import type { Result } from '@core/result';
import type { MoodKey } from '../dishes/mood';
import type { CoupleSession, Presence } from './session';
import type { Swipe } from './swipe';

export type Like = Omit<Swipe, 'sessionId'>;

/** The server's documents at one point in time. It omits a document while this phone has a write pending on it. */
export interface SessionSnapshot {
  /** `null` once the server has deleted the session. */
  readonly session: CoupleSession | null;
  readonly likes: readonly Like[];
  /** True while `likes` may omit a like that the server has. */
  readonly hasPendingLikes: boolean;
  readonly presences: readonly Presence[];
}

export interface CouplesService {
  readonly createSession: (moodFilter: MoodKey | null, dishIds: readonly string[]) => Promise<Result<CoupleSession>>;
  readonly joinSession: (code: string, dishIds: readonly string[]) => Promise<Result<CoupleSession>>;
  readonly resumeSession: (sessionId: string) => Promise<Result>;
  readonly leaveSession: (sessionId: string) => Promise<Result>;
  readonly sendSwipe: (swipe: Omit<Swipe, 'at'>) => Promise<Result>;
  readonly sendHeartbeat: (sessionId: string, heartbeat: Omit<Presence, 'lastSeenAt'>) => Promise<Result>;
  /** No snapshot is guaranteed after `onError`. */
  readonly subscribe: (
    sessionId: string,
    onSnapshot: (snapshot: SessionSnapshot) => void,
    onError: () => void,
  ) => Unsubscribe;
}
