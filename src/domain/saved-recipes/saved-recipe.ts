/** A link from a user to a post that has a recipe. */
export interface SavedRecipe {
  readonly userId: string;
  readonly postId: string;
  /** Server time in ms. */
  readonly savedAt: number;
}

/** The document id, which makes a link unique for a user and a post. */
export function getSavedRecipeId(userId: string, postId: string): string {
  return `${userId}_${postId}`;
}
