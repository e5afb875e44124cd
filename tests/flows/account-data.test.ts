import { failWith } from '@core/result';
import { SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { seedMediaConfig } from '../../dev/seed/seed-media-config';
import { getProfileReference } from '../../functions/src/shared/user-profile';
import { getAdmin } from '../support/backend/admin';
import { findDocumentPathsContaining } from '../support/backend/scan-database';
import { createTestPost, createUniqueCity } from '../support/backend/test-posts';
import { createTestReport } from '../support/backend/test-reports';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone, type Phone } from '../support/phone/phone';
import { openSignIn, signOutOnScreen } from '../support/steps/account-steps';
import { launchCouple, swipeCards, waitForLikeCount } from '../support/steps/couples-steps';
import { openCookLog } from '../support/steps/journal-steps';
import { blockAuthor, findModeratedPost, openModeration, sendSpamReport } from '../support/steps/moderation-steps';
import { fillRequiredFields, filterFeedByCity, openNewPost } from '../support/steps/post-steps';

const DELETED_TOAST = 'Профилът ти е изтрит';

beforeAll(() => seedMediaConfig(getAdmin()));

async function logCook(phone: Phone) {
  await phone.openTab('Дневник');
  await openCookLog(phone, 'Таратор');
  await phone.press('Запази');
  await phone.findByText('Сготвено по седмици');
}

async function exportData(phone: Phone) {
  await phone.openTab('Профил');
  await phone.press('Изтегли данните си');
  await waitFor(() => expect(phone.shareSheet.shareFile).toHaveBeenCalled());
  return phone.shareSheet.shareFile.mock.calls[0]![0];
}

async function confirmDeletion(phone: Phone) {
  await phone.openTab('Профил');
  await phone.press('Изтрий профила');
  await phone.press('Изтрий профила ми');
  await phone.press('Изтрий всичко');
}

async function hasAuthUser(uid: string) {
  return (await getAdmin().auth.getUsers([{ uid }])).users.length > 0;
}

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
}

function findStorageKeysContaining(phone: Phone, text: string) {
  return [...phone.storage.values].filter((entry) => entry.join().includes(text)).map(([key]) => key);
}

/** Names every collection, directory and storage key that holds `userId`. The media store's directory is `photos`. */
async function scanForUser(phone: Phone, userId: string) {
  const documentPaths = await findDocumentPathsContaining(getAdmin().firestore, userId);
  const files = [Paths.document, Paths.cache]
    .flatMap(listFiles)
    .filter((file) => (file.uri + file.textSync()).includes(userId));
  return {
    collections: [...new Set(documentPaths.map((path) => path.split('/').at(-2)))].sort(),
    directories: files.map((file) => file.parentDirectory.name).sort(),
    storageKeys: findStorageKeysContaining(phone, userId),
    hasAuthUser: await hasAuthUser(userId),
  };
}

async function launchUserOfEveryFeature() {
  const { host: phone, guest } = await launchCouple();
  await swipeCards(phone, 'like');
  await waitForLikeCount(phone, 1);
  await guest.kill();
  await phone.press('Назад');
  await logCook(phone);

  await openNewPost(phone);
  await fillRequiredFields(phone);
  await phone.press('Публикувай');
  await phone.findByLabelText('Редактирай публикацията');
  await phone.press('Назад');

  const city = createUniqueCity();
  await createTestPost({ ...city, authorId: guest.userId, dishName: 'Гювеч', recipe: SAMPLE_RECIPE });
  await filterFeedByCity(phone, city.city);
  await phone.press('Гювеч');
  await phone.press('Запази рецептата');
  await phone.press('Подай сигнал или блокирай');
  await sendSpamReport(phone);
  await blockAuthor(phone);
  await getAdmin()
    .firestore.doc(`users/${guest.userId}/blockedUsers/${phone.userId}`)
    .set({ blockedUserId: phone.userId });

  await openNewPost(phone);
  await fillRequiredFields(phone);
  await phone.restart();
  await exportData(phone);
  return phone;
}

describe('export', () => {
  it("shares one JSON file with the server's data, unsynced entries and drafts", async () => {
    const user = await createTestUser();
    await createTestPost({ authorId: user.userId, dishName: 'Баница' });
    const phone = await launchPhone({ user });
    await openNewPost(phone);
    await fillRequiredFields(phone);
    await phone.restart({
      overrideAdapters: ({ journalService }) => ({
        journalService: { ...journalService, pushEntry: async () => failWith('timeout') },
      }),
    });
    await logCook(phone);

    const { uri, mimeType } = await exportData(phone);

    expect(mimeType).toBe('application/json');
    expect(JSON.parse(new File(uri).textSync())).toMatchObject({
      signInAddress: user.address,
      lastSignInAt: expect.stringMatching(/^\d{4}-.+Z$/),
      posts: [{ dishName: 'Баница' }],
      cookEntries: [],
      unsyncedCookEntries: [{ dishId: 'tarator' }],
      postDrafts: [{ dishName: 'Мусака' }],
    });
  });

  it('removes the file at sign-out', async () => {
    const phone = await launchPhone({ user: await createTestUser() });
    const { uri } = await exportData(phone);

    await signOutOnScreen(phone);

    await waitFor(() => expect(new File(uri).exists).toBe(false));
  });
});

describe('account deletion', () => {
  it('leaves the id of an account that used every feature nowhere', async () => {
    const phone = await launchUserOfEveryFeature();
    expect(await scanForUser(phone, phone.userId)).toEqual({
      collections: [
        'blockedUsers',
        'cookEntries',
        'latestSessions',
        'posts',
        'presence',
        'reports',
        'savedRecipes',
        'sessions',
        'swipes',
        'users',
      ],
      directories: ['cache', 'draft-photos', 'photos'],
      storageKeys: expect.arrayContaining(['auth', `${phone.userId}/profile`]),
      hasAuthUser: true,
    });

    await confirmDeletion(phone);

    await phone.findByText(DELETED_TOAST);
    expect(await scanForUser(phone, phone.userId)).toEqual({
      collections: [],
      directories: [],
      storageKeys: [],
      hasAuthUser: false,
    });
  }, 240_000);

  it('resumes after a failure and a restart, and ends on Home', async () => {
    const user = await createTestUser();
    const phone = await launchPhone({
      user,
      overrideAdapters: ({ accountService }) => ({
        accountService: { ...accountService, deleteAccount: async () => failWith('timeout') },
      }),
    });
    await confirmDeletion(phone);
    await phone.findByText(/Сървърът се бави/);

    await phone.restart();
    await phone.press('Довърши изтриването');

    await phone.findByText('Какво ти се хапва?');
    expect(await hasAuthUser(user.userId)).toBe(false);
  });

  it('finishes a deletion that another phone started', async () => {
    const user = await createTestUser();
    const phone = await launchPhone({ user });
    await phone.openTab('Дневник');
    await phone.findByText('Още нищо не е сготвено');

    await getProfileReference(getAdmin().firestore, user.userId).delete();
    await phone.press('Довърши изтриването');

    await phone.findByText(DELETED_TOAST);
    expect(await hasAuthUser(user.userId)).toBe(false);
  });

  it("leaves a moderation queue that loads without the reported author's post", async () => {
    const author = await createTestUser();
    const hiddenState = { status: 'hidden', hiddenReason: 'reports' } as const;
    const otherPost = await createTestPost(hiddenState);
    const post = await createTestPost({ ...hiddenState, authorId: author.userId });
    await createTestReport(post.id);
    const authorPhone = await launchPhone({ user: author });
    await confirmDeletion(authorPhone);
    await authorPhone.findByText(DELETED_TOAST);

    const moderatorPhone = await launchPhone({ user: await createTestUser({ isModerator: true }) });
    await openModeration(moderatorPhone);

    await findModeratedPost(moderatorPhone, otherPost.id);
    expect(moderatorPhone.queryByTestId(`moderated-post-${post.id}`)).toBeNull();
  });
});

describe('About', () => {
  async function openAboutAsGuest() {
    const phone = await launchPhone();
    await phone.openTab('Профил');
    await phone.press('За Хапка');
    return phone;
  }

  it('shows a guest the rules, the privacy notice, the credits and the version', async () => {
    const phone = await openAboutAsGuest();

    for (const text of ['Правила на общността', 'Поверителност', /GeoNames.*CC BY 4.0/, 'Версия 1.2.3']) {
      expect(await phone.findByText(text)).toBeOnTheScreen();
    }
  });

  it('starts an e-mail to the configured address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    const phone = await openAboutAsGuest();

    await phone.press('Пиши ни');

    expect(openUrl).toHaveBeenCalledWith('mailto:kontakt@example.test');
  });

  it('opens the rules and the privacy notice from sign-in', async () => {
    const phone = await launchPhone();
    await openSignIn(phone);

    await phone.press(/С влизането приемаш/, 'link');

    expect(await phone.findAllByText(/^(Правила на общността|Поверителност)$/)).toHaveLength(2);
  });
});
