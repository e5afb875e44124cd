import type { Result } from '@core/result';
import type { UserSummary } from './user-summary';

export interface BlockService {
  /** The most recently blocked first. */
  readonly listBlockedUsers: (userId: string) => Promise<Result<UserSummary[]>>;
  readonly blockUser: (userId: string, blockedUser: UserSummary) => Promise<Result>;
  readonly unblockUser: (userId: string, blockedUserId: string) => Promise<Result>;
}
