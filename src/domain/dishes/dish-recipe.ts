import { getDishEntry } from './catalogue/dish-entries';
import type { RecipeIngredient, UnmeasuredAmount } from './catalogue/dish-entry';
import { INGREDIENTS } from './catalogue/ingredients';
import { formatQuantity } from './quantity';
import { scaleQuantity } from './quantity-scaling';
import { MAX_SERVINGS, MIN_SERVINGS, type Recipe } from './recipe';

/** Unlike a post's recipe, a catalogue recipe always states its servings. */
interface DishRecipe extends Recipe {
  readonly servings: number;
}

const UNMEASURED_LABELS: Record<UnmeasuredAmount, string> = {
  to_taste: 'на вкус',
  for_frying: 'за пържене',
};

function formatIngredientLine(ingredient: RecipeIngredient, factor: number): string {
  if (ingredient.length === 2) {
    const [ingredientId, unmeasuredAmount] = ingredient;
    return `${INGREDIENTS[ingredientId].name} – ${UNMEASURED_LABELS[unmeasuredAmount]}`;
  }
  const [ingredientId, amount, unit] = ingredient;
  const { name, isIndivisible = false } = INGREDIENTS[ingredientId];
  return `${name} – ${formatQuantity(scaleQuantity({ amount, unit }, factor, { isIndivisible }))}`;
}

/**
 * Returns the dish's recipe scaled to `servings`, which defaults to the number that the recipe is written for.
 *
 * @throws RangeError when `dishId` is not in the catalogue, or `servings` is not an integer within the limits.
 */
export function getDishRecipe(dishId: string, servings = getDishEntry(dishId).servings): DishRecipe {
  if (!Number.isInteger(servings) || servings < MIN_SERVINGS || servings > MAX_SERVINGS) {
    throw new RangeError(
      `servings must be an integer between ${MIN_SERVINGS} and ${MAX_SERVINGS}, received ${servings}`,
    );
  }
  const entry = getDishEntry(dishId);
  const factor = servings / entry.servings;
  return {
    servings,
    ingredients: entry.ingredients.map((ingredient) => formatIngredientLine(ingredient, factor)),
    steps: entry.steps,
  };
}

/**
 * Returns the Bulgarian names of the dish's ingredients, without quantities.
 *
 * @throws RangeError when `dishId` is not in the catalogue.
 */
export function getDishIngredientNames(dishId: string): string[] {
  return getDishEntry(dishId).ingredients.map(([ingredientId]) => INGREDIENTS[ingredientId].name);
}
