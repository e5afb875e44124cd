import { createCachedList } from '@application/paging/cached-list';
import type { PaginatedListState } from '@application/paging/paginated-list';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import { failWith, hasErrorCode, type Result } from '@core/result';
import type { BlockService } from '@domain/moderation/block-service';
import { userSummarySchema, type UserSummary } from '@domain/moderation/user-summary';

export interface BlocksPorts {
  readonly blockService: BlockService;
}

/** The blocked authors, the most recent first. It passes their ids to `posts`, which removes them from every list. */
export interface BlocksStore extends ReadonlyStore<PaginatedListState<UserSummary>> {
  readonly refreshItems: () => Promise<void>;
  readonly blockUser: (user: UserSummary) => Promise<Result>;
  readonly unblockUser: (blockedUserId: string) => Promise<Result>;
}

export function createBlocksStore(context: UserContext, { blockService }: BlocksPorts, posts: PostStore): BlocksStore {
  const { userId } = context;
  const list = createCachedList(context, { storageKey: 'blocks', itemSchema: userSummarySchema });

  function refreshItems(): Promise<void> {
    return list.refreshItems(() => blockService.listBlockedUsers(userId));
  }

  async function blockUser(user: UserSummary): Promise<Result> {
    const result = await list.addItem(user, () => blockService.blockUser(userId, user));
    // The rules refuse a block of a deleted account, whose posts are gone too.
    return hasErrorCode(result, 'forbidden') ? failWith('post_not_found') : result;
  }

  list.subscribe(({ items }) => posts.setBlockedAuthorIds(items.map(({ id }) => id)));
  subscribeToSyncTriggers(context, () => void refreshItems());

  return {
    ...list,
    refreshItems,
    blockUser,
    unblockUser: (blockedUserId) =>
      list.removeItem(blockedUserId, () => blockService.unblockUser(userId, blockedUserId)),
  };
}
