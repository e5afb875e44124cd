import * as v from 'valibot';
import { getDish } from '../../dishes/catalogue/dishes';
import { buildCookDetails, buildCookEntry } from '../__fixtures__/cook-entries';
import { createCookDetailsSchema, createTombstone, reviseEntry, selectInitialMood } from '../cook-entry';

describe('the details schema', () => {
  const schema = createCookDetailsSchema('2027-01-04');

  it.each([
    ['a note of 280 characters', { note: 'я'.repeat(280) }, true],
    ['a note of 281 characters', { note: 'я'.repeat(281) }, false],
    ['the maximum date', { cookedOn: '2027-01-04' }, true],
    ['a later date', { cookedOn: '2027-01-05' }, false],
    ['a rating of 0', { rating: 0 }, false],
    ['a rating of 6', { rating: 6 }, false],
  ])('validates %s', (_description, overrides, isValid) => {
    expect(v.is(schema, buildCookDetails(overrides))).toBe(isValid);
  });

  it.each([
    [' С мащерка\n', 'С мащерка'],
    [' \n ', null],
  ])('normalizes the note %j to %j', (note, expectedNote) => {
    expect(v.parse(schema, buildCookDetails({ note })).note).toBe(expectedNote);
  });
});

it.each([
  [9000, 9000],
  [5000, 5001],
  [1000, 5001],
])('revises version 5000 at time %i to version %i', (timeMs, expectedUpdatedAt) => {
  expect(reviseEntry(buildCookEntry({ updatedAt: 5000 }), buildCookDetails(), timeMs).updatedAt).toBe(
    expectedUpdatedAt,
  );
});

it('leaves the note out of a tombstone', () => {
  expect(createTombstone(buildCookEntry({ note: 'Лично' }), 0)).toMatchObject({ isDeleted: true, note: null });
});

it.each([
  ['comfort', 'comfort'],
  [null, 'bulgarian'],
  ['fancy', 'bulgarian'],
] as const)('preselects for a Bulgarian comfort dish chosen under %s the mood %s', (chosenMood, expectedMood) => {
  const dish = { ...getDish('banitsa'), moods: ['bulgarian', 'comfort'] } as const;

  expect(selectInitialMood(dish, chosenMood)).toBe(expectedMood);
});
