import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import type { PostStore } from '@application/posts/post-store';
import type { AppError } from '@core/app-error';
import { failWith, succeed, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import type { Post } from '@domain/posts/post';
import { applyPostChange } from '@domain/posts/post-change';
import { postSchema } from '@domain/posts/post-schema';
import type { PostService } from '@domain/posts/post-service';
import type { SavedRecipeService } from '@domain/saved-recipes/saved-recipe-service';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

interface SavedRecipesDependencies {
  readonly savedRecipeService: SavedRecipeService;
  readonly postService: Pick<PostService, 'getPost'>;
  readonly posts: PostStore;
}

interface SavedRecipesState {
  /** Whole posts, so that they open offline. The most recently saved is first. */
  readonly savedPosts: readonly Post[];
  /** The server has confirmed the list since the app started. */
  readonly isLoaded: boolean;
  readonly refreshError: AppError | null;
}

export interface SavedRecipesStore extends ReadonlyStore<SavedRecipesState> {
  /** Reads the links and every saved post again. */
  readonly refresh: () => Promise<void>;
  readonly saveRecipe: (post: Post) => Promise<Result>;
  readonly removeRecipe: (postId: string) => Promise<Result>;
}

export function createSavedRecipesStore(
  context: UserContext,
  { savedRecipeService, postService, posts }: SavedRecipesDependencies,
): SavedRecipesStore {
  const { userId, storage, signal } = context;
  const store = createStore<SavedRecipesState>(() => ({ savedPosts: [], isLoaded: false, refreshError: null }));
  const cache = createPersistedStore<Pick<SavedRecipesState, 'savedPosts'>>(
    { storage, key: 'savedRecipes', schema: v.object({ savedPosts: v.array(postSchema) }) },
    { savedPosts: [] },
  );
  // One request at a time, so that a refresh cannot overwrite a later save or removal.
  const enqueueTask = createTaskQueue();

  /** Applies `update`, and drops the posts that are excluded or have lost their recipe. */
  function updatePosts(update: (savedPosts: readonly Post[]) => readonly Post[]): void {
    const savedPosts = update(store.getState().savedPosts).filter((post) => post.recipe && !posts.isPostExcluded(post));
    store.setState({ savedPosts });
    cache.setState({ savedPosts });
  }

  async function fetchSavedPosts(reusablePosts: readonly Post[]): Promise<Result<Post[]>> {
    if (signal.aborted) return failWith('unauthenticated');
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

  async function loadPosts(reusablePosts: readonly Post[]): Promise<void> {
    const result = await fetchSavedPosts(reusablePosts);
    if (result.ok) updatePosts(() => result.value);
    store.setState(result.ok ? { isLoaded: true, refreshError: null } : { refreshError: result.error });
  }

  function loadMissingPosts(): void {
    void enqueueTask(() => loadPosts(store.getState().savedPosts));
  }

  async function saveRecipe(post: Post): Promise<Result> {
    const result = await savedRecipeService.saveRecipe(userId, post.id);
    if (!result.ok) return result.error.code === 'forbidden' ? failWith('post_not_found') : result;
    updatePosts((savedPosts) => [post, ...savedPosts.filter(({ id }) => id !== post.id)]);
    return result;
  }

  async function removeRecipe(postId: string): Promise<Result> {
    const result = await savedRecipeService.removeRecipe(userId, postId);
    if (result.ok) updatePosts((savedPosts) => savedPosts.filter(({ id }) => id !== postId));
    return result;
  }

  const hydration = enqueueTask(async () => {
    await cache.hydration;
    store.setState({ savedPosts: cache.getState().savedPosts });
  });
  posts.subscribeToChanges((change) => {
    void hydration.then(() => updatePosts((savedPosts) => applyPostChange(savedPosts, change)));
  });
  // The links to a blocked author's posts stay on the server, so unblocking brings the recipes back.
  posts.subscribeToBlocks(() => void hydration.then(() => updatePosts((savedPosts) => savedPosts)));
  posts.subscribeToUnblocks(loadMissingPosts);
  // Downloads the recipes saved on another phone, once a launch, and repeats a failed refresh.
  subscribeToSyncTriggers(context, () => {
    const { isLoaded, refreshError } = store.getState();
    if (!isLoaded || refreshError) loadMissingPosts();
  });

  return {
    ...store,
    refresh: () => enqueueTask(() => loadPosts([])),
    saveRecipe: (post) => enqueueTask(() => saveRecipe(post)),
    removeRecipe: (postId) => enqueueTask(() => removeRecipe(postId)),
  };
}
