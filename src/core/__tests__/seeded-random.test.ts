import { createSeededRandom } from '../seeded-random';

it('returns the Mulberry32 sequence that released apps use to order a deck', () => {
  const getRandom = createSeededRandom(1);

  expect([getRandom(), getRandom(), getRandom()]).toEqual([
    0.6270739405881613, 0.002735721180215478, 0.5274470399599522,
  ]);
});
