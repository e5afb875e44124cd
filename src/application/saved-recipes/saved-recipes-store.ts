import { createCachedList } from '@application/paging/cached-list';
import type { PaginatedListState } from '@application/paging/paginated-list';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import { failWith, hasErrorCode, succeed, type Result } from '@core/result';
import type { Post } from '@domain/posts/post';
import { applyPostChange } from '@domain/posts/post-change';
import { postSchema } from '@domain/posts/post-schema';
import type { PostService } from '@domain/posts/post-service';
import type { SavedRecipeService } from '@domain/saved-recipes/saved-recipe-service';

interface SavedRecipesDependencies {
  readonly savedRecipeService: SavedRecipeService;
  readonly postService: Pick<PostService, 'getPost'>;
  readonly posts: PostStore;
}

/** Holds whole posts, so that they open offline. The most recently saved is first. */
export interface SavedRecipesStore extends ReadonlyStore<PaginatedListState<Post>> {
  /** Reads the links and every saved post again. */
  readonly refreshItems: () => Promise<void>;
  readonly saveRecipe: (post: Post) => Promise<Result>;
  readonly removeRecipe: (postId: string) => Promise<Result>;
}

export function createSavedRecipesStore(
  context: UserContext,
  { savedRecipeService, postService, posts }: SavedRecipesDependencies,
): SavedRecipesStore {
  const { userId } = context;
  const list = createCachedList<Post>(context, {
    storageKey: 'savedRecipes',
    itemSchema: postSchema,
    isItemExcluded: (post) => post.recipe === null || posts.isPostExcluded(post),
  });

  async function fetchSavedPosts(reusablePosts: readonly Post[]): Promise<Result<Post[]>> {
    const postIds = await savedRecipeService.listSavedPostIds(userId);
    if (!postIds.ok) return postIds;
    const results = await Promise.all(
      postIds.value.map(async (postId) => {
        const reusablePost = reusablePosts.find(({ id }) => id === postId);
        return reusablePost ? succeed(reusablePost) : postService.getPost(postId);
      }),
    );
    const availablePosts = results.flatMap((result) => (result.ok && result.value ? result.value : []));
    return results.find((result) => !result.ok) ?? succeed(availablePosts);
  }

  function loadMissingPosts(): void {
    void list.refreshItems(fetchSavedPosts);
  }

  async function saveRecipe(post: Post): Promise<Result> {
    const result = await list.addItem(post, () => savedRecipeService.saveRecipe(userId, post.id));
    return hasErrorCode(result, 'forbidden') ? failWith('post_not_found') : result;
  }

  posts.subscribeToChanges((change) => list.updateItems((items) => applyPostChange(items, change)));
  // The links to a blocked author's posts stay on the server, so unblocking brings the recipes back.
  posts.subscribeToBlocks(() => list.updateItems((items) => items.filter((post) => !posts.isPostExcluded(post))));
  posts.subscribeToUnblocks(loadMissingPosts);
  // Downloads the recipes saved on another phone, once a launch, and repeats a failed refresh.
  subscribeToSyncTriggers(context, () => {
    const { isLoaded, failure } = list.getState();
    if (!isLoaded || failure) loadMissingPosts();
  });

  return {
    ...list,
    refreshItems: () => list.refreshItems(() => fetchSavedPosts([])),
    saveRecipe,
    removeRecipe: (postId) => list.removeItem(postId, () => savedRecipeService.removeRecipe(userId, postId)),
  };
}
