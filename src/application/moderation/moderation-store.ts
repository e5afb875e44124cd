import { createPaginatedList, type ListItem, type PaginatedList } from '@application/paging/paginated-list';
import type { UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import type { Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import type { ModeratedPost, ModerationService } from '@domain/moderation/moderation-service';
import type { ModerationAction } from '@domain/moderation/report';
import type { UserSummary } from '@domain/moderation/user-summary';

export interface ModerationPorts {
  readonly moderationService: ModerationService;
}

/** A moderator's lists and decisions. A list loads when its screen refreshes it, and none is stored on the phone. */
export interface ModerationStore {
  readonly reportedPosts: PaginatedList<ModeratedPost>;
  readonly hiddenPosts: PaginatedList<ModeratedPost>;
  readonly suspendedUsers: PaginatedList<UserSummary>;
  readonly moderatePost: ModerationService['moderatePost'];
  readonly setUserSuspended: ModerationService['setUserSuspended'];
}

export function createModerationStore(
  context: UserContext,
  { moderationService }: ModerationPorts,
  posts: PostStore,
): ModerationStore {
  const reportedPosts = createPaginatedList(context, { loadFirstPage: moderationService.listReportedPosts });
  const hiddenPosts = createPaginatedList(context, { loadFirstPage: moderationService.listHiddenPosts });
  const suspendedUsers = createPaginatedList(context, { loadFirstPage: moderationService.listSuspendedUsers });
  const postLists = [reportedPosts, hiddenPosts];
  // Decisions reach the server in order, so the last one on a post wins.
  const enqueueTask = createTaskQueue();

  async function moderatePost(postId: string, action: ModerationAction): Promise<Result> {
    const result = await moderationService.moderatePost(postId, action);
    if (result.ok || result.error.code === 'post_not_found') {
      for (const list of postLists) removeItem(list, postId);
      void posts.refreshPost(postId);
    }
    return result;
  }

  async function setUserSuspended(userId: string, isSuspended: boolean): Promise<Result> {
    const result = await moderationService.setUserSuspended(userId, isSuspended);
    if (!result.ok) return result;
    for (const list of postLists) {
      list.updateItems((items) =>
        items.map((post) => (post.authorId === userId ? { ...post, isAuthorSuspended: isSuspended } : post)),
      );
    }
    if (!isSuspended) removeItem(suspendedUsers, userId);
    return result;
  }

  return {
    reportedPosts,
    hiddenPosts,
    suspendedUsers,
    moderatePost: (postId, action) => enqueueTask(() => moderatePost(postId, action)),
    setUserSuspended,
  };
}

function removeItem<Item extends ListItem>(list: PaginatedList<Item>, itemId: string): void {
  list.updateItems((items) => items.filter(({ id }) => id !== itemId));
}
