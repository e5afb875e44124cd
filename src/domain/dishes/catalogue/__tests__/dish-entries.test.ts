import { scaleQuantity } from '../../quantity-scaling';
import { findIngredientMentions } from '../__fixtures__/ingredient-mentions';
import { DISH_ENTRIES } from '../dish-entries';
import type { DishEntry } from '../dish-entry';
import { INGREDIENTS, type IngredientId } from '../ingredients';

const ABSOLUTE_AMOUNT_PATTERN = /[\d¼½¾] ?(г|кг|мл|л|бр|с\.л|ч\.л|чаш[аи]|лъжиц[аи]|скилидк[аи]|яйц[ае])(?![а-я])/;
const DURATION_PATTERN = /(\d+) (минут|час)/g;

/** Runs `findProblems` on every entry and prefixes each result with the dish id, so a failure names the dish. */
function collectProblems(findProblems: (entry: DishEntry) => readonly string[]): string[] {
  return DISH_ENTRIES.flatMap((entry) => findProblems(entry).map((problem) => `${entry.id}: ${problem}`));
}

function getIngredientIds(entry: DishEntry): IngredientId[] {
  return entry.ingredients.map(([ingredientId]) => ingredientId);
}

function sumStepMinutes(step: string): number {
  return [...step.matchAll(DURATION_PATTERN)]
    .map(([, count, unit]) => Number(count) * (unit === 'час' ? 60 : 1))
    .reduce((sum, minutes) => sum + minutes, 0);
}

describe('every recipe', () => {
  it('mentions each listed ingredient in a step', () => {
    const unmentionedIngredients = collectProblems((entry) => {
      const mentionedIds = entry.steps.flatMap(findIngredientMentions).flatMap((mention) => mention.candidateIds);
      return getIngredientIds(entry).filter((ingredientId) => !mentionedIds.includes(ingredientId));
    });

    expect(unmentionedIngredients).toEqual([]);
  });

  it('lists each ingredient that a step mentions, except water for boiling or soaking', () => {
    const unlistedIngredients = collectProblems((entry) => {
      const availableIds = [...getIngredientIds(entry), 'water'];
      return entry.steps
        .flatMap(findIngredientMentions)
        .filter((mention) => !mention.candidateIds.some((ingredientId) => availableIds.includes(ingredientId)))
        .map((mention) => mention.text);
    });

    expect(unlistedIngredients).toEqual([]);
  });

  it('lists no ingredient twice', () => {
    const repeatedIngredients = collectProblems((entry) =>
      getIngredientIds(entry).filter(
        (ingredientId, index, ingredientIds) => ingredientIds.indexOf(ingredientId) !== index,
      ),
    );

    expect(repeatedIngredients).toEqual([]);
  });

  it('has amounts that rounding leaves unchanged at its own servings', () => {
    const roundedIngredients = collectProblems((entry) =>
      entry.ingredients
        .filter((ingredient) => ingredient.length === 3)
        .filter(
          ([ingredientId, amount, unit]) =>
            scaleQuantity({ amount, unit }, 1, INGREDIENTS[ingredientId]).amount !== amount,
        )
        .map(([ingredientId]) => ingredientId),
    );

    expect(roundedIngredients).toEqual([]);
  });

  it('has at least 3 steps', () => {
    expect(DISH_ENTRIES.filter((entry) => entry.steps.length < 3)).toEqual([]);
  });

  it('states no absolute amount in a step', () => {
    expect(collectProblems((entry) => entry.steps.filter((step) => ABSOLUTE_AMOUNT_PATTERN.test(step)))).toEqual([]);
  });

  it('has no step that takes longer than durationMinutes', () => {
    const overlongSteps = collectProblems((entry) =>
      entry.steps.filter((step) => sumStepMinutes(step) > entry.durationMinutes),
    );

    expect(overlongSteps).toEqual([]);
  });

  it('states a temperature if it uses the oven', () => {
    const ovenEntries = DISH_ENTRIES.filter((entry) => entry.steps.some((step) => step.includes('фурна')));

    expect(ovenEntries.filter((entry) => !entry.steps.some((step) => step.includes('°C')))).toEqual([]);
  });

  it('has no Latin letter in its Bulgarian text, except in °C', () => {
    const textsWithLatinLetters = collectProblems((entry) =>
      [entry.name, entry.tagline, ...entry.steps].filter((text) => /[a-z]/i.test(text.replaceAll('°C', ''))),
    );

    expect(textsWithLatinLetters).toEqual([]);
  });
});
