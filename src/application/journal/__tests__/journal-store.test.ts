import { failWith, succeed } from '@core/result';
import { buildCookDetails, buildCookEntries, buildCookEntry } from '@domain/journal/__fixtures__/cook-entries';
import { createFakeJournalServer } from '../__fixtures__/fake-journal-server';
import { openJournalPhone } from '../__fixtures__/journal-phone';

const MS_PER_DAY = 86_400_000;
const JANUARY_KEY = 'user-a/journal/months/2027-01';
const DECEMBER_KEY = 'user-a/journal/months/2026-12';

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') }));
afterEach(() => void jest.useRealTimers());

async function openOfflinePhone() {
  const phone = await openJournalPhone();
  await phone.setOnline(false);
  return phone;
}

describe('a save', () => {
  it('survives a restart without a network', async () => {
    const phone = await openOfflinePhone();
    const entry = await phone.logDish({ note: 'С праз', rating: 4 });

    await phone.restart();

    expect(phone.getEntries()).toEqual([entry]);
  });

  it('is listed by cookedOn, not by the time of logging', async () => {
    const phone = await openOfflinePhone();

    for (const cookedOn of ['2027-01-05', '2027-01-07', '2027-01-01']) await phone.logDish({ cookedOn });

    expect(phone.getEntries().map((entry) => entry.cookedOn)).toEqual(['2027-01-07', '2027-01-05', '2027-01-01']);
  });

  it('is not overwritten by a concurrent save', async () => {
    const phone = await openOfflinePhone();

    await Promise.all(['ramen', 'sushi'].map((dishId) => phone.journal.addEntry(dishId, buildCookDetails())));
    await phone.restart();

    expect(phone.getEntries()).toHaveLength(2);
  });

  it('fails and lists nothing when the storage write fails', async () => {
    const phone = await openOfflinePhone();
    phone.storage.isWriteFailing = true;

    expect(await phone.journal.addEntry('ramen', buildCookDetails())).toEqual(failWith('storage_failed'));
    expect(phone.getEntries()).toEqual([]);
  });

  it('is refused with a future date', async () => {
    const phone = await openOfflinePhone();

    expect(await phone.journal.addEntry('ramen', buildCookDetails({ cookedOn: '2027-01-09' }))).toEqual(
      failWith('invalid_argument'),
    );
  });

  it('derives the personality from the fifth entry', async () => {
    const phone = await openOfflinePhone();

    for (const details of buildCookEntries({ comfort: 5 })) await phone.logDish(details);

    expect(phone.journal.getState().personality).toEqual({
      userId: 'user-a',
      type: 'comfort_champion',
      computedAt: Date.now(),
      basedOnCount: 5,
    });
  });
});

describe('an edit', () => {
  it('may keep a date that is still tomorrow on this phone', async () => {
    const phone = await openOfflinePhone();
    const entry = await phone.logDish({ cookedOn: '2027-01-08' });
    phone.clock.advanceTime(-MS_PER_DAY);

    expect(await phone.journal.editEntry(entry, { ...entry, rating: 5 })).toEqual(succeed());
  });

  it('restores a deleted entry with its note', async () => {
    const phone = await openOfflinePhone();
    const entry = await phone.logDish({ note: 'С праз' });
    await phone.journal.deleteEntry(entry);

    await phone.journal.editEntry(entry, entry);

    expect(phone.getEntries()).toEqual([{ ...entry, updatedAt: entry.updatedAt + 2 }]);
  });
});

it('loads 4,000 daily entries with 280-character Cyrillic notes from storage that cannot read over 2 MB', async () => {
  const server = createFakeJournalServer({ pageSize: 1_000 });
  for (let ageDays = 0; ageDays < 4_000; ageDays += 1) {
    server.writeEntry(buildCookEntry({ createdAt: Date.now() - ageDays * MS_PER_DAY, note: 'я'.repeat(280) }));
  }
  const phone = await openJournalPhone(server);
  await phone.setOnline(false);

  await phone.restart();

  expect(phone.getEntries()).toHaveLength(4_000);
});

describe('a month that cannot be read', () => {
  it.each(['{"version":1,"sta', '{"version":2,"state":[]}'])('is not overwritten when it holds %s', async (value) => {
    const phone = await openOfflinePhone();
    phone.storage.values.set(JANUARY_KEY, value);
    await phone.restart();

    expect(await phone.journal.addEntry('ramen', buildCookDetails())).toEqual(failWith('storage_unreadable'));
    expect(phone.storage.values.get(JANUARY_KEY)).toBe(value);
  });

  it('is reported while the other months still save and sync', async () => {
    const phone = await openJournalPhone();
    phone.storage.values.set(DECEMBER_KEY, 'corrupt');
    await phone.restart();

    const entry = await phone.logDish();

    expect(phone.journal.getState().loadError).toEqual({ code: 'storage_unreadable' });
    expect(phone.server.getEntries()).toEqual([entry]);
  });

  it('keeps its entries when a save follows a transient read failure', async () => {
    const phone = await openOfflinePhone();
    await phone.logDish();
    const getItem = jest.spyOn(phone.storage, 'getItem').mockResolvedValue(failWith('storage_unreadable'));
    await phone.restart();
    getItem.mockRestore();

    await phone.journal.addEntry('ramen', buildCookDetails());

    expect(phone.getEntries()).toHaveLength(2);
  });
});

describe('readAllRecords', () => {
  it('returns synced and unsynced entries', async () => {
    const phone = await openJournalPhone();
    const syncedEntry = await phone.logDish();
    await phone.setOnline(false);
    const unsyncedEntry = await phone.logDish();

    expect(await phone.journal.readAllRecords()).toEqual(
      succeed([
        { entry: syncedEntry, isSynced: true },
        { entry: unsyncedEntry, isSynced: false },
      ]),
    );
  });

  it('fails when a month cannot be read', async () => {
    const phone = await openOfflinePhone();
    phone.storage.values.set(DECEMBER_KEY, 'corrupt');
    await phone.restart();

    expect(await phone.journal.readAllRecords()).toEqual(failWith('storage_unreadable'));
  });
});

describe('an entry that is unsynced at sign-out', () => {
  it("is pushed at that user's next sign-in", async () => {
    const phone = await openOfflinePhone();
    const entry = await phone.logDish();
    phone.signOut();
    await phone.setOnline(true);

    await phone.restart('user-a');

    expect(phone.server.getEntries()).toEqual([entry]);
  });

  it('is neither shown to another user nor pushed by them', async () => {
    const phone = await openOfflinePhone();
    await phone.logDish();

    await phone.restart('user-b');
    await phone.setOnline(true);

    expect(phone.getEntries()).toEqual([]);
    expect(phone.service.pushEntry).not.toHaveBeenCalled();
  });
});
