import { failWith, succeed } from '@core/result';
import { buildCookEntries, buildCookEntry } from '@domain/journal/__fixtures__/cook-entries';
import { createFakeJournalServer } from '../__fixtures__/fake-journal-server';
import { flushTasks, openJournalPhone } from '../__fixtures__/journal-phone';
import { PULL_OVERLAP_MS } from '../journal-sync';

const MS_PER_WEEK = 7 * 86_400_000;

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') }));
afterEach(() => void jest.useRealTimers());

/** Two phones of one user that both have `entry`. */
async function openSyncedPhones() {
  const firstPhone = await openJournalPhone();
  const entry = await firstPhone.logDish({ cookedOn: '2026-03-03', note: 'Първа версия' });
  return { firstPhone, secondPhone: await openJournalPhone(firstPhone.server), entry };
}

describe('a second phone', () => {
  it.each([
    ['Нова бележка', 'Нова бележка'],
    ['', null],
  ])('receives the note %j of an old entry with cookedOn unchanged', async (note, expectedNote) => {
    const { firstPhone, secondPhone, entry } = await openSyncedPhones();
    await firstPhone.journal.editEntry(entry, { ...entry, note });
    await flushTasks();

    await secondPhone.journal.refreshEntries();

    expect(secondPhone.getEntries()).toMatchObject([{ cookedOn: '2026-03-03', note: expectedNote }]);
  });

  it('drops an entry that was deleted offline before a restart', async () => {
    const { firstPhone, secondPhone, entry } = await openSyncedPhones();
    await firstPhone.setOnline(false);
    await firstPhone.journal.deleteEntry(entry);
    await firstPhone.restart();

    await firstPhone.setOnline(true);
    await secondPhone.journal.refreshEntries();

    expect([firstPhone.getEntries(), secondPhone.getEntries()]).toEqual([[], []]);
  });

  it('receives the old entries of a phone that was offline for a week', async () => {
    const { firstPhone, secondPhone } = await openSyncedPhones();
    await firstPhone.setOnline(false);
    const oldEntry = await firstPhone.logDish();
    jest.advanceTimersByTime(MS_PER_WEEK);
    await secondPhone.logDish();

    await firstPhone.setOnline(true);
    await secondPhone.journal.refreshEntries();

    expect(secondPhone.getEntries()).toContainEqual(oldEntry);
  });

  it('replaces its offline edit with a later edit that the server already has', async () => {
    const { firstPhone, secondPhone, entry } = await openSyncedPhones();
    await secondPhone.setOnline(false);
    await secondPhone.journal.editEntry(entry, { ...entry, note: 'По-ранна' });
    jest.advanceTimersByTime(1_000);
    await firstPhone.journal.editEntry(entry, { ...entry, note: 'По-късна' });
    await flushTasks();

    await secondPhone.setOnline(true);

    expect(secondPhone.journal.getState()).toMatchObject({ entries: [{ note: 'По-късна' }], syncError: null });
  });
});

describe('an edit of the rating in a form that was opened before a pull', () => {
  it('keeps the note that the pull brought', async () => {
    const { firstPhone, secondPhone, entry } = await openSyncedPhones();
    await firstPhone.journal.editEntry(entry, { ...entry, note: 'Втора версия' });
    await flushTasks();
    await secondPhone.journal.refreshEntries();

    await secondPhone.journal.editEntry(entry, { ...entry, rating: 5 });

    expect(secondPhone.getEntries()).toMatchObject([{ note: 'Втора версия', rating: 5 }]);
  });

  it('restores the entry with its note if the pull deleted it', async () => {
    const { firstPhone, secondPhone, entry } = await openSyncedPhones();
    await firstPhone.journal.deleteEntry(entry);
    await flushTasks();
    await secondPhone.journal.refreshEntries();

    await secondPhone.journal.editEntry(entry, { ...entry, rating: 5 });

    expect(secondPhone.getEntries()).toMatchObject([{ note: 'Първа версия', rating: 5 }]);
  });
});

describe('a pull that starts with an entry of an unreadable month', () => {
  const DECEMBER_KEY = 'user-a/journal/months/2026-12';

  async function pullWithUnreadableDecember() {
    const phone = await openJournalPhone(createFakeJournalServer({ pageSize: 3 }));
    phone.storage.values.set(DECEMBER_KEY, 'corrupt');
    const decemberEntry = buildCookEntry({ createdAt: Date.parse('2026-12-24') });
    for (const entry of [decemberEntry, ...buildCookEntries({ comfort: 7 })]) phone.server.writeEntry(entry);
    await phone.restart();
    return { phone, decemberEntry };
  }

  it('stores the entries of the other months, on every page', async () => {
    const { phone } = await pullWithUnreadableDecember();

    expect(phone.getEntries()).toHaveLength(7);
  });

  it('reads that entry again once the month is readable', async () => {
    const { phone, decemberEntry } = await pullWithUnreadableDecember();
    phone.storage.values.delete(DECEMBER_KEY);

    await phone.journal.refreshEntries();

    expect(phone.getEntries()).toContainEqual(decemberEntry);
  });
});

describe('a push', () => {
  it('is followed by an edit that was made while it was in flight', async () => {
    const phone = await openJournalPhone();
    phone.service.pushEntry.mockImplementationOnce(async (entry) => {
      await phone.journal.editEntry(entry, { ...entry, note: 'Междувременно' });
      return phone.server.service.pushEntry(entry);
    });

    await phone.logDish();

    expect(phone.server.getEntries()).toMatchObject([{ note: 'Междувременно' }]);
  });

  it('that is refused keeps its entry unsynced and does not block the next entry', async () => {
    const phone = await openJournalPhone();
    await phone.setOnline(false);
    const refusedEntry = await phone.logDish();
    const acceptedEntry = await phone.logDish();
    phone.service.pushEntry.mockResolvedValueOnce(failWith('forbidden'));

    await phone.setOnline(true);

    expect(phone.server.getEntries()).toEqual([acceptedEntry]);
    expect(phone.journal.getState().unsyncedEntryIds).toEqual(new Set([refusedEntry.id]));
  });

  it('is the last request when the user signs out during it', async () => {
    const phone = await openJournalPhone();
    await phone.setOnline(false);
    await phone.logDish();
    await phone.logDish();
    phone.service.fetchPage.mockClear();
    phone.service.pushEntry.mockImplementationOnce(async () => {
      phone.signOut();
      return succeed();
    });

    await phone.setOnline(true);

    expect(phone.service.pushEntry).toHaveBeenCalledTimes(1);
    expect(phone.service.fetchPage).not.toHaveBeenCalled();
  });
});

describe('a pull', () => {
  it('restores every page of entries that share one syncedAt', async () => {
    const server = createFakeJournalServer({ pageSize: 3 });
    for (const entry of buildCookEntries({ comfort: 7 })) server.writeEntry(entry, 1_000);

    const phone = await openJournalPhone(server);

    expect(phone.getEntries()).toHaveLength(7);
  });

  it('reads a page again after it could not be stored', async () => {
    const phone = await openJournalPhone();
    for (const entry of buildCookEntries({ comfort: 3 })) phone.server.writeEntry(entry);
    phone.storage.isWriteFailing = true;
    await phone.journal.refreshEntries();
    phone.storage.isWriteFailing = false;

    await phone.journal.refreshEntries();

    expect(phone.getEntries()).toHaveLength(3);
  });

  it('finds a write that became visible behind the cursor', async () => {
    const server = createFakeJournalServer();
    server.writeEntry(buildCookEntry(), 60_000_000);
    const phone = await openJournalPhone(server);
    await phone.journal.refreshEntries();
    const lateEntry = buildCookEntry();
    server.writeEntry(lateEntry, 59_000_000);
    jest.advanceTimersByTime(MS_PER_WEEK);

    await phone.restart();

    expect(phone.getEntries()).toContainEqual(lateEntry);
  });

  it('reads no entry once a pull after the overlap interval has found nothing new', async () => {
    const phone = await openJournalPhone();
    await phone.logDish();
    jest.advanceTimersByTime(PULL_OVERLAP_MS);
    await phone.journal.refreshEntries();
    phone.service.fetchPage.mockClear();

    await phone.restart();

    expect(await phone.service.fetchPage.mock.results[0]?.value).toMatchObject(succeed({ entries: [] }));
  });

  it('is remembered as completed after an offline restart', async () => {
    const phone = await openJournalPhone();
    await phone.setOnline(false);

    await phone.restart();

    expect(phone.journal.getState().isRestored).toBe(true);
  });
});
