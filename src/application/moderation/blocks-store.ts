import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import type { AppError } from '@core/app-error';
import { failWith, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import type { BlockService } from '@domain/moderation/block-service';
import { userSummarySchema, type UserSummary } from '@domain/moderation/user-summary';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

export interface BlocksPorts {
  readonly blockService: BlockService;
}

interface BlocksState {
  /** The most recently blocked first. */
  readonly blockedUsers: readonly UserSummary[];
  /** The server has confirmed the list since the app started. */
  readonly isLoaded: boolean;
  readonly refreshError: AppError | null;
}

/** The authors whom the user has blocked. It passes their ids to `posts`, which removes them from every list. */
export interface BlocksStore extends ReadonlyStore<BlocksState> {
  readonly refresh: () => Promise<void>;
  readonly blockUser: (user: UserSummary) => Promise<Result>;
  readonly unblockUser: (blockedUserId: string) => Promise<Result>;
}

export function createBlocksStore(context: UserContext, { blockService }: BlocksPorts, posts: PostStore): BlocksStore {
  const { userId, storage, signal } = context;
  const store = createStore<BlocksState>(() => ({ blockedUsers: [], isLoaded: false, refreshError: null }));
  const cache = createPersistedStore<Pick<BlocksState, 'blockedUsers'>>(
    { storage, key: 'blocks', schema: v.object({ blockedUsers: v.array(userSummarySchema) }) },
    { blockedUsers: [] },
  );
  // One request at a time, so that a refresh cannot overwrite a later change.
  const enqueueTask = createTaskQueue();

  function listOtherUsers(blockedUserId: string): UserSummary[] {
    return cache.getState().blockedUsers.filter(({ id }) => id !== blockedUserId);
  }

  async function loadUsers(): Promise<void> {
    if (signal.aborted) return;
    const result = await blockService.listBlockedUsers(userId);
    if (result.ok) cache.setState({ blockedUsers: result.value });
    store.setState(result.ok ? { isLoaded: true, refreshError: null } : { refreshError: result.error });
  }

  async function blockUser(user: UserSummary): Promise<Result> {
    const result = await blockService.blockUser(userId, user);
    // The rules refuse a block of a deleted account, whose posts are gone too.
    if (!result.ok) return result.error.code === 'forbidden' ? failWith('post_not_found') : result;
    cache.setState({ blockedUsers: [user, ...listOtherUsers(user.id)] });
    return result;
  }

  async function unblockUser(blockedUserId: string): Promise<Result> {
    const result = await blockService.unblockUser(userId, blockedUserId);
    if (result.ok) cache.setState({ blockedUsers: listOtherUsers(blockedUserId) });
    return result;
  }

  cache.subscribe(({ blockedUsers }) => {
    store.setState({ blockedUsers });
    posts.setBlockedAuthorIds(blockedUsers.map(({ id }) => id));
  });
  void enqueueTask(() => cache.hydration);
  subscribeToSyncTriggers(context, () => void enqueueTask(loadUsers));

  return {
    ...store,
    refresh: () => enqueueTask(loadUsers),
    blockUser: (user) => enqueueTask(() => blockUser(user)),
    unblockUser: (blockedUserId) => enqueueTask(() => unblockUser(blockedUserId)),
  };
}
