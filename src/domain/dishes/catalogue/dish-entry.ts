import type { Dish } from '../dish';
import type { Unit } from '../quantity';
import type { IngredientId } from './ingredients';

export type UnmeasuredAmount = 'to_taste' | 'for_frying';

export type RecipeIngredient =
  | readonly [ingredientId: IngredientId, amount: number, unit: Unit]
  | readonly [ingredientId: IngredientId, amount: UnmeasuredAmount];

/** A dish and its recipe as written in the data files. */
export interface DishEntry extends Pick<Dish, 'id' | 'name' | 'tagline' | 'cuisine' | 'moods' | 'durationMinutes'> {
  /** Defaults to `restaurant`. */
  readonly placeCategory?: Dish['placeCategory'];
  /** Defaults to `true`. Set it to `false` instead of deleting an entry, because journals store its id. */
  readonly active?: boolean;
  /** The number of servings that the amounts in `ingredients` make. */
  readonly servings: number;
  readonly ingredients: readonly RecipeIngredient[];
  /** Displayed unchanged for any number of servings, so they state no absolute amount of an ingredient. */
  readonly steps: readonly string[];
}
