export const MIN_SERVINGS = 1;
export const MAX_SERVINGS = 100;

/** A recipe as displayed, from the catalogue or from a post. */
export interface Recipe {
  readonly ingredients: readonly string[];
  readonly steps: readonly string[];
  readonly servings: number | null;
}
