import type { IngredientId } from '../ingredients';
import { INGREDIENT_STEMS } from './ingredient-stems';

interface StemMatch {
  readonly ingredientId: IngredientId;
  readonly start: number;
  readonly end: number;
}

interface IngredientMention {
  readonly text: string;
  /** Every ingredient that `text` can refer to. */
  readonly candidateIds: readonly IngredientId[];
}

const STEM_PATTERNS = Object.entries(INGREDIENT_STEMS).flatMap(([ingredientId, stems]) =>
  stems.map((stem) => ({
    ingredientId: ingredientId as IngredientId,
    // \b recognises only Latin letters, so the word boundaries are lookarounds.
    pattern: new RegExp(`(?<![а-я])${stem.replaceAll('*', '[а-я]*')}(?![а-я])`, 'gi'),
  })),
);

function findStemMatches(text: string): StemMatch[] {
  return STEM_PATTERNS.flatMap(({ ingredientId, pattern }) =>
    [...text.matchAll(pattern)].map((match) => ({
      ingredientId,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}

function hasSameRange(first: StemMatch, second: StemMatch): boolean {
  return first.start === second.start && first.end === second.end;
}

function isStrictlyInside(inner: StemMatch, outer: StemMatch): boolean {
  return outer.start <= inner.start && inner.end <= outer.end && !hasSameRange(inner, outer);
}

/** Finds the ingredient words in `text`. The longest match wins: „кокосово мляко“ is not also „мляко“. */
export function findIngredientMentions(text: string): IngredientMention[] {
  const matches = findStemMatches(text);
  const longestMatches = matches.filter((match) => !matches.some((other) => isStrictlyInside(match, other)));
  return longestMatches.map((match) => ({
    text: text.slice(match.start, match.end),
    candidateIds: longestMatches.filter((other) => hasSameRange(match, other)).map((other) => other.ingredientId),
  }));
}
