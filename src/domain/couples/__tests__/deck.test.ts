import { buildDeck, selectCompromise } from '../deck';

const dishIds = ['a', 'b', 'c', 'd', 'e'];
const SEEDS = Array.from({ length: 2_000 }, (_, index) => index);

describe('buildDeck', () => {
  it('gives the order that released phones derive from the same seed', () => {
    expect(buildDeck({ dishIds, deckSeed: 42 })).toEqual(['e', 'b', 'a', 'd', 'c']);
  });

  it('reaches all 120 orders of 5 dishes', () => {
    const orders = new Set(SEEDS.map((deckSeed) => buildDeck({ dishIds, deckSeed }).join()));

    expect(orders.size).toBe(120);
  });
});

describe('selectCompromise', () => {
  const selectForEverySeed = (likedDishIds: string[]) =>
    SEEDS.map((deckSeed) => selectCompromise({ dishIds, deckSeed }, likedDishIds));

  it('picks only liked dishes', () => {
    expect(new Set(selectForEverySeed(['b', 'e']))).toEqual(new Set(['b', 'e']));
  });

  it('ignores the order in which the likes arrived', () => {
    expect(selectForEverySeed(['e', 'a', 'b'])).toEqual(selectForEverySeed(['a', 'b', 'e']));
  });

  it('picks from the whole deck when nothing was liked', () => {
    expect(new Set(selectForEverySeed([]))).toEqual(new Set(dishIds));
  });
});
