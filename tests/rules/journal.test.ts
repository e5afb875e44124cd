import { buildCookEntry, omitField } from './support/documents';
import { setUpRulesEnvironment } from './support/rules-environment';

const ENTRY_PATH = 'users/owner/cookEntries/entry';

const rules = setUpRulesEnvironment('demo-rules-journal');

describe('a new entry', () => {
  it.each([
    ['no note and no rating', { note: null, rating: null }],
    ['a tombstone that was never synced as an entry', { note: null, isDeleted: true }],
  ])('is allowed with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', ENTRY_PATH, buildCookEntry(overrides))).toBe('allowed');
  });

  it.each([
    ["another user's userId", { userId: 'other' }],
    ['an unknown mood', { mood: 'hungry' }],
    ['a cookedOn in another format', { cookedOn: '04.01.2027' }],
    ['a cookedOn in month 13', { cookedOn: '2027-13-01' }],
    ['a fractional rating', { rating: 3.5 }],
    ['a createdAt that is not in ms', { createdAt: new Date(0) }],
    ['an updatedAt that is not in ms', { updatedAt: '2000' }],
    ['an isDeleted that is not a boolean', { note: null, isDeleted: 0 }],
    ['a note on a tombstone', { isDeleted: true }],
    ["the phone's time as syncedAt", { syncedAt: new Date(0) }],
    ['an unknown field', { id: 'entry' }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', ENTRY_PATH, buildCookEntry(overrides))).toBe('denied');
  });

  it('is denied with an optional field omitted instead of null', async () => {
    expect(await rules.setAs('owner', ENTRY_PATH, omitField(buildCookEntry(), 'note'))).toBe('denied');
  });
});

describe('a write over a version with updatedAt 2000', () => {
  it.each([
    [2001, 'allowed'],
    [2000, 'allowed'],
    [1999, 'denied'],
  ])('with updatedAt %i is %s', async (updatedAt, expected) => {
    await rules.seed({ [ENTRY_PATH]: buildCookEntry({ updatedAt: 2000 }) });

    expect(await rules.setAs('owner', ENTRY_PATH, buildCookEntry({ updatedAt }))).toBe(expected);
  });
});

it("denies a change to createdAt, from which a phone derives the entry's storage key", async () => {
  await rules.seed({ [ENTRY_PATH]: buildCookEntry({ createdAt: 1000 }) });

  expect(await rules.setAs('owner', ENTRY_PATH, buildCookEntry({ createdAt: 1001 }))).toBe('denied');
});
