import { createSeededRandom } from '@core/seeded-random';
import type { CoupleSession } from './session';

type DeckSource = Pick<CoupleSession, 'dishIds' | 'deckSeed'>;

// Partners can run different releases, so neither result in this file may ever change for a given input.

/** Returns the dish ids in the order in which both partners see them. */
export function buildDeck({ dishIds, deckSeed }: DeckSource): string[] {
  const getRandom = createSeededRandom(deckSeed);
  const deck: string[] = [];
  for (const dishId of dishIds) {
    deck.splice(Math.floor(getRandom() * (deck.length + 1)), 0, dishId);
  }
  return deck;
}

/** Picks by the seed from `likedDishIds`, in any order, or from the whole deck if there are none. */
export function selectCompromise({ dishIds, deckSeed }: DeckSource, likedDishIds: readonly string[]): string | null {
  const candidateIds = likedDishIds.length > 0 ? dishIds.filter((dishId) => likedDishIds.includes(dishId)) : dishIds;
  return buildDeck({ dishIds: candidateIds, deckSeed })[0] ?? null;
}
