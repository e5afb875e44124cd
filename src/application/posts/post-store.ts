import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { Result } from '@core/result';
import type { Post } from '@domain/posts/post';
import type { PostChange } from '@domain/posts/post-change';
import type { PostService } from '@domain/posts/post-service';
import { createStore } from 'zustand/vanilla';

interface PostState {
  /** The posts that the user has opened or written. `null` marks one that is no longer available. */
  readonly postsById: Readonly<Record<string, Post | null>>;
}

/** Holds single posts for Post detail, and tells every list and cache when one changes. */
export interface PostStore extends ReadonlyStore<PostState> {
  /** Keeps a list's copy, so that Post detail opens without waiting for the server. */
  readonly rememberPost: (post: Post) => void;
  readonly refreshPost: (postId: string) => Promise<Result<Post | null>>;
  /** Removes the post from every list, also from pages that the server returns before it has deleted the post. */
  readonly markDeleted: (postId: string) => void;
  /** Removes the post from every list until the server returns it again. Post detail keeps its copy. */
  readonly removeFromLists: (postId: string) => void;
  readonly setBlockedAuthorIds: (authorIds: readonly string[]) => void;
  /** True for a deleted post and for a blocked author's, which no list may show. */
  readonly isPostExcluded: (post: Post) => boolean;
  /** Subscriptions last as long as the user scope. */
  readonly subscribeToChanges: (listener: (change: PostChange) => void) => void;
  /** After a block, a list drops the posts for which `isPostExcluded` is now true. */
  readonly subscribeToBlocks: (listener: () => void) => void;
  /** After an unblock, a list loads the posts that it had dropped. */
  readonly subscribeToUnblocks: (listener: () => void) => void;
}

export function createPostStore(postService: Pick<PostService, 'getPost'>): PostStore {
  const store = createStore<PostState>(() => ({ postsById: {} }));
  const changeListeners: ((change: PostChange) => void)[] = [];
  const blockListeners: (() => void)[] = [];
  const unblockListeners: (() => void)[] = [];
  const deletedPostIds = new Set<string>();
  // Posts removed since their last read started. The reply to that read would put them back.
  const removedPostIds = new Set<string>();
  let blockedAuthorIds: readonly string[] = [];

  function storePost({ postId, post }: PostChange): void {
    store.setState(({ postsById }) => ({ postsById: { ...postsById, [postId]: post } }));
  }

  function emitChange(change: PostChange): void {
    storePost(change);
    changeListeners.forEach((listener) => listener(change));
  }

  async function refreshPost(postId: string): Promise<Result<Post | null>> {
    removedPostIds.delete(postId);
    const result = await postService.getPost(postId);
    const isStale = deletedPostIds.has(postId) || removedPostIds.has(postId);
    if (result.ok && !isStale) emitChange({ postId, post: result.value });
    return result;
  }

  function markDeleted(postId: string): void {
    deletedPostIds.add(postId);
    emitChange({ postId, post: null });
  }

  function removeFromLists(postId: string): void {
    removedPostIds.add(postId);
    changeListeners.forEach((listener) => listener({ postId, post: null }));
  }

  function setBlockedAuthorIds(authorIds: readonly string[]): void {
    const previousIds = blockedAuthorIds;
    blockedAuthorIds = authorIds;
    if (authorIds.some((id) => !previousIds.includes(id))) blockListeners.forEach((listener) => listener());
    if (previousIds.some((id) => !authorIds.includes(id))) unblockListeners.forEach((listener) => listener());
  }

  return {
    ...store,
    rememberPost: (post) => storePost({ postId: post.id, post }),
    refreshPost,
    markDeleted,
    removeFromLists,
    setBlockedAuthorIds,
    isPostExcluded: (post) => deletedPostIds.has(post.id) || blockedAuthorIds.includes(post.authorId),
    subscribeToChanges: (listener) => void changeListeners.push(listener),
    subscribeToBlocks: (listener) => void blockListeners.push(listener),
    subscribeToUnblocks: (listener) => void unblockListeners.push(listener),
  };
}
