import { createMemoryStorage } from '@application/__fixtures__/memory-storage';
import { openDishPreferencesStore } from '../dish-preferences-store';
import { openSuggestionStore } from '../suggestion-store';

/** `getRandom` always selects the first candidate. */
async function openStore(storage = createMemoryStorage()) {
  return openSuggestionStore({ storage, getRandom: () => 0 }, await openDishPreferencesStore(storage));
}

it('still excludes a recent dish after a restart', async () => {
  const storage = createMemoryStorage();
  const firstDish = (await openStore(storage)).drawDish('comfort');

  expect((await openStore(storage)).drawDish('comfort')).not.toBe(firstDish);
});

it('suggests a dish when the stored list is unreadable', async () => {
  const storage = createMemoryStorage();
  storage.values.set('suggestions', '{"version":1,"state":{"recentDishIds":7}}');

  expect((await openStore(storage)).drawDish('comfort')?.moods).toContain('comfort');
});

it('suggests different dishes when storage is full', async () => {
  const storage = createMemoryStorage();
  storage.isWriteFailing = true;
  const store = await openStore(storage);

  expect(store.drawDish('comfort')).not.toBe(store.drawDish('comfort'));
});
