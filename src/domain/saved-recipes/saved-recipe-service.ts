import type { Result } from '@core/result';

export interface SavedRecipeService {
  /** The most recently saved first. */
  readonly listSavedPostIds: (userId: string) => Promise<Result<string[]>>;
  /** Fails with `forbidden` unless the post is visible and has a recipe. */
  readonly saveRecipe: (userId: string, postId: string) => Promise<Result>;
  readonly removeRecipe: (userId: string, postId: string) => Promise<Result>;
}
