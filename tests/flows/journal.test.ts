import { failWith, succeed } from '@core/result';
import { waitFor } from '@testing-library/react-native';
import { getAdmin } from '../support/backend/admin';
import { createTestUser, type TestUser } from '../support/backend/test-users';
import { launchPhone } from '../support/phone/phone';
import { signOutOnScreen } from '../support/steps/account-steps';
import { launchJournal, openCookLog, readServerEntries } from '../support/steps/journal-steps';

const FIVE_ENTRIES = ['banitsa', 'banitsa', 'banitsa', 'ramen', 'sushi'].map((dishId) => ({ dishId }));

/** Writes a later version of the first seeded entry, as another phone would. */
async function writeServerNote({ userId }: TestUser, note: string) {
  const entryReference = getAdmin().firestore.doc(`users/${userId}/cookEntries/seed-0`);
  await entryReference.update({ note, updatedAt: Date.now() + 1_000, syncedAt: new Date() });
}

describe('the entries', () => {
  it('give the top mood and the top dishes', async () => {
    const { phone } = await launchJournal(FIVE_ENTRIES);

    for (const label of ['Любимо настроение: Българско', 'Баница: 3 пъти', 'Рамен: 1 път', 'Суши: 1 път']) {
      expect(phone.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('include one for a dish that this app version lacks, which can still be edited', async () => {
    const { phone, user } = await launchJournal([{ dishId: 'future-dish', mood: 'fancy' }]);

    await phone.press(/^Ястие от по-нова версия/);
    await phone.press('5 звезди', 'radio');
    await phone.press('Запази');

    await waitFor(async () =>
      expect(await readServerEntries(user)).toMatchObject([{ dishId: 'future-dish', mood: 'fancy', rating: 5 }]),
    );
  });

  it("show another phone's edit after a press of the Refresh button", async () => {
    const { phone, user } = await launchJournal([{ dishId: 'banitsa', note: 'С праз' }]);
    await writeServerNote(user, 'С тиква');

    await phone.press('Обнови');

    expect(await phone.findByText('С тиква')).toBeOnTheScreen();
  });

  it('get no new version from saving an unchanged form', async () => {
    const { phone } = await launchJournal([{ dishId: 'banitsa' }]);
    phone.setNetwork('offline');
    await phone.press(/^Баница/);

    await phone.press('Запази');

    await phone.findByText('Записът е запазен');
    expect(phone.queryByText('Чака синхронизация')).toBeNull();
  });

  it('get a deleted one back on Undo, in the version that was pulled while its sheet was open', async () => {
    const { phone, user } = await launchJournal([{ dishId: 'banitsa', note: 'С праз' }]);
    await phone.press('Баница, С праз');
    phone.setForeground(false);
    await writeServerNote(user, 'С тиква');
    phone.setForeground(true);
    await phone.findByText('С тиква', { includeHiddenElements: true });
    await phone.press('Изтрий');

    await phone.press('Върни');

    expect(await phone.findByRole('button', { name: 'Баница, С тиква' })).toBeOnTheScreen();
  });

  it('get a deleted one back on a second Undo after the first has failed', async () => {
    const { phone } = await launchJournal([{ dishId: 'banitsa', note: 'С праз' }]);
    await phone.press('Баница, С праз');
    await phone.press('Изтрий');
    await phone.findByText('Още нищо не е сготвено');
    phone.storage.isWriteFailing = true;
    await phone.press('Върни');
    await phone.findByText(/Не успяхме да го запишем/);
    phone.storage.isWriteFailing = false;

    await phone.press('Върни');

    expect(await phone.findByRole('button', { name: 'Баница, С праз' })).toBeOnTheScreen();
  });

  it('are not reported as absent when storage cannot be read', async () => {
    const { phone, user } = await launchJournal();
    phone.storage.values.set(`${user.userId}/journal/months/2026-12`, 'corrupt');

    await phone.restart();
    await phone.openTab('Дневник');

    expect(await phone.findByText(/Не успяхме да прочетем/)).toBeOnTheScreen();
    expect(phone.queryByText('Още нищо не е сготвено')).toBeNull();
  });
});

describe('sync with Firestore', () => {
  it('restores a journal of more than one page on a new phone', async () => {
    const { phone } = await launchJournal(Array.from({ length: 310 }, (_, ageDays) => ({ dishId: 'ramen', ageDays })));

    expect(await phone.findByLabelText('Рамен: 310 пъти')).toBeOnTheScreen();
  });

  it('removes a cleared note from a second phone and keeps the date', async () => {
    const { phone, user } = await launchJournal([{ dishId: 'banitsa', ageDays: 40, note: 'С праз' }]);
    const [originalEntry] = await readServerEntries(user);
    const secondPhone = await launchPhone({ user });
    await secondPhone.openTab('Дневник');
    await secondPhone.findByText('С праз');
    secondPhone.setForeground(false);

    await phone.press('Баница, С праз');
    await phone.fill('Бележка', '');
    await phone.press('Запази');
    await phone.findByText('Записът е запазен');
    await phone.findByLabelText('Баница, Българско');
    secondPhone.setForeground(true);

    expect(await secondPhone.findByLabelText('Баница, Българско')).toBeOnTheScreen();
    expect(await readServerEntries(user)).toMatchObject([{ note: null, cookedOn: originalEntry?.cookedOn }]);
  });

  it("shows the server's later version after the rules refuse an offline edit", async () => {
    const { phone, user } = await launchJournal([{ dishId: 'banitsa' }]);
    phone.setNetwork('offline');
    await phone.press(/^Баница/);
    await phone.fill('Бележка', 'По-ранна');
    await phone.press('Запази');
    await phone.findByText('Записът е запазен');
    await writeServerNote(user, 'По-късна');

    phone.setNetwork('online');

    expect(await phone.findByRole('button', { name: 'Баница, По-късна' })).toBeOnTheScreen();
  });

  async function launchWithFailedRestore() {
    const fetchPage = jest.fn().mockResolvedValue(failWith('timeout'));
    const phone = await launchPhone({
      user: await createTestUser(),
      overrideAdapters: ({ journalService }) => ({ journalService: { ...journalService, fetchPage } }),
    });
    await phone.openTab('Дневник');
    await phone.findByText(/записи от друг телефон/);
    return { phone, fetchPage };
  }

  it('does not say that nothing is cooked after a failed restore', async () => {
    const { phone } = await launchWithFailedRestore();

    expect(phone.getByText('Дневникът още не е зареден')).toBeOnTheScreen();
    expect(phone.queryByText('Още нищо не е сготвено')).toBeNull();
  });

  it('does not show the personality as locked in Profile before the restore', async () => {
    const { phone } = await launchWithFailedRestore();

    await phone.openTab('Профил');

    expect(await phone.findByLabelText(/^Кулинарната ти личност/)).toHaveAccessibleName(/щом заредим дневника$/);
  });

  it('explains a failed restore until a retry succeeds', async () => {
    const { phone, fetchPage } = await launchWithFailedRestore();

    fetchPage.mockResolvedValue(succeed({ entries: [], endCursor: null, hasNextPage: false }));
    await phone.press('Опитай пак');

    await waitFor(() => expect(phone.queryAllByText(/записи от друг телефон/).length).toBe(0));
  });

  async function launchWithUnsyncedEntry() {
    const { phone, user } = await launchJournal();
    phone.setNetwork('offline');
    await openCookLog(phone, 'Баница');
    await phone.press('Запази');
    await phone.findByText('Записано в дневника');
    return { phone, user };
  }

  it('names an unsynced entry at sign-out', async () => {
    const { phone } = await launchWithUnsyncedEntry();
    await phone.openTab('Профил');

    await phone.press('Излез');

    expect(await phone.findByText(/^1 промяна в дневника още не е синхронизирана/)).toBeOnTheScreen();
  });

  it('pushes an entry that was unsynced at sign-out after the next sign-in', async () => {
    const { phone, user } = await launchWithUnsyncedEntry();
    await signOutOnScreen(phone);

    phone.setNetwork('online');
    await phone.restart({ user });

    await waitFor(async () => expect(await readServerEntries(user)).toMatchObject([{ dishId: 'banitsa' }]));
  });
});

describe('the story card', () => {
  it("opens from Profile with the type, the mood shares, the top dishes and the app's name", async () => {
    const { phone } = await launchJournal(FIVE_ENTRIES);
    await phone.openTab('Профил');

    await phone.press('Кулинарната ти личност: Българска душа');

    await phone.findByText('Моята кулинарна личност');
    for (const text of ['Българска душа', 'Българско', '60%', 'Баница', 'Рамен', 'Суши', 'Хапка']) {
      expect(phone.getByText(text)).toBeOnTheScreen();
    }
  });

  it('is one image to a screen reader, with the dishes in rank order', async () => {
    const { phone } = await launchJournal(FIVE_ENTRIES);

    await phone.press(/^Кулинарната ти личност/);

    const expectedLabel = /Българска душа.* Баница: 3 пъти, Рамен: 1 път, Суши: 1 път\. Българско: 60%/;
    expect(await phone.findByRole('img', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('shows an error and shares nothing when the capture fails', async () => {
    const { phone } = await launchJournal(FIVE_ENTRIES, {
      overrideAdapters: () => ({ captureView: async () => failWith('share_failed') }),
    });
    await phone.press(/^Кулинарната ти личност/);

    await phone.press('Сподели картичката');

    expect(await phone.findByRole('alert', { name: /Споделянето не се получи/ })).toBeOnTheScreen();
    expect(phone.shareSheet.shareFile).not.toHaveBeenCalled();
  });
});
