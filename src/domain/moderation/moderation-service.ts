import type { Result } from '@core/result';
import type { LoadPage } from '../paging/page';
import type { Post } from '../posts/post';
import type { ModerationAction, Report } from './report';
import type { UserSummary } from './user-summary';

/** A report without its reporter, whom the queue does not show. */
export type AnonymousReport = Pick<Report, 'postId' | 'reason' | 'comment' | 'createdAt'>;

/** A post with what a moderator needs to decide on it. */
export interface ModeratedPost extends Post {
  /** Oldest first. */
  readonly openReports: readonly AnonymousReport[];
  readonly isAuthorSuspended: boolean;
}

/** Every method fails with `forbidden` unless the user is a moderator. */
export interface ModerationService {
  /** The posts that reports have hidden, newest first, then the visible ones by falling report count. */
  readonly listReportedPosts: LoadPage<ModeratedPost>;
  /** The posts that a moderator has hidden, newest first. */
  readonly listHiddenPosts: LoadPage<ModeratedPost>;
  readonly listSuspendedUsers: LoadPage<UserSummary>;
  readonly moderatePost: (postId: string, action: ModerationAction) => Promise<Result>;
  readonly setUserSuspended: (userId: string, isSuspended: boolean) => Promise<Result>;
}
