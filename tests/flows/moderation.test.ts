import { failWith } from '@core/result';
import { SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';
import type { Post } from '@domain/posts/post';
import { DeviceEventEmitter } from 'react-native';
import { seedMediaConfig } from '../../dev/seed/seed-media-config';
import { setModeratorRole } from '../../functions/src/shared/moderator-role';
import { getProfileReference } from '../../functions/src/shared/user-profile';
import { getAdmin } from '../support/backend/admin';
import {
  createTestPost,
  createTestSavedRecipe,
  createUniqueCity,
  getPostReference,
} from '../support/backend/test-posts';
import { createTestReport, readReportsOfPost } from '../support/backend/test-reports';
import { createTestUser, type TestUser } from '../support/backend/test-users';
import { launchPhone, type LaunchOptions } from '../support/phone/phone';
import {
  blockAuthor,
  findModeratedPost,
  openModeration,
  openReportSheet,
  sendSpamReport,
} from '../support/steps/moderation-steps';
import { filterFeedByCity, openNewPost, openProfileList } from '../support/steps/post-steps';

const SUSPENSION_TEXT = /нарушение на правилата не можеш да публикуваш.*kontakt@example.test/;
const AUTO_HIDDEN_STATE = { status: 'hidden', hiddenReason: 'reports' } as const;
const MODERATOR_HIDDEN_STATE = { status: 'hidden', hiddenReason: 'moderator' } as const;

const getUserReference = ({ userId }: TestUser) => getProfileReference(getAdmin().firestore, userId);
const readPost = async ({ id }: Post) => (await getPostReference(id).get()).data();

/** Shows a feed whose only post is Георги's Мусака, which the user has saved. */
async function launchReader() {
  const user = await createTestUser();
  const city = createUniqueCity();
  const { userId: authorId } = await createTestUser({ displayName: 'Георги' });
  const post = await createTestPost({ ...city, authorId, authorName: 'Георги', recipe: SAMPLE_RECIPE });
  await createTestSavedRecipe(user.userId, post.id);
  const phone = await launchPhone({ user });
  await filterFeedByCity(phone, city.city);
  await phone.findByText('Мусака');
  return { user, post, phone };
}

async function launchModerator() {
  const user = await createTestUser({ isModerator: true });
  const phone = await launchPhone({ user });
  await openModeration(phone);
  return { user, phone };
}

/** Opens the user's Мусака in the editor and renames it to Гювеч. */
async function launchWithUnsentEdit(user: TestUser, options: LaunchOptions = {}) {
  const phone = await launchPhone({ ...options, user });
  await openProfileList(phone, 'Моите публикации');
  await phone.press('Мусака');
  await phone.press('Редактирай публикацията');
  await phone.fill('Ястие', 'Гювеч');
  return phone;
}

const queuedPosts: Post[] = [];

async function createQueuedPost(overrides: Partial<Post>) {
  const post = await createTestPost(overrides);
  queuedPosts.push(post);
  return post;
}

// The moderation lists are shared with other test files and render only their first rows.
afterEach(() => Promise.all(queuedPosts.splice(0).map(({ id }) => getPostReference(id).delete())));

describe('reporting', () => {
  it('stores the reason and the trimmed comment', async () => {
    const { phone, post, user } = await launchReader();
    await openReportSheet(phone);
    await phone.fill('Коментар (по желание)', '  Реклама  ');

    await sendSpamReport(phone);

    expect(await readReportsOfPost(post.id)).toMatchObject([
      { reporterId: user.userId, reason: 'spam', comment: 'Реклама', status: 'open' },
    ]);
  });

  it('marks the post as reported', async () => {
    const { phone } = await launchReader();
    await openReportSheet(phone);

    await sendSpamReport(phone);
    await phone.press('Готово');

    expect(await phone.findByText('Получихме сигнала ти за тази публикация.')).toBeOnTheScreen();
  });

  it('asks for a reason', async () => {
    const { phone } = await launchReader();
    await openReportSheet(phone);

    await phone.press('Изпрати сигнала');

    // Beside the reasons and beside the button.
    expect(await phone.findAllByText('Избери причина.')).toHaveLength(2);
  });

  it('hides the reasons while the keyboard is open, and keeps the choice', async () => {
    const { phone } = await launchReader();
    await openReportSheet(phone);
    await phone.press('Не е за храна', 'radio');

    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } });
    await phone.waitUntilAbsent('Не е за храна');
    DeviceEventEmitter.emit('keyboardDidHide', {});

    expect(await phone.findByRole('radio', { name: 'Не е за храна' })).toBeChecked();
  });

  it('offers no form for a post that was reported on another phone', async () => {
    const { phone, post, user } = await launchReader();
    await createTestReport(post.id, { reporterId: user.userId });

    await openReportSheet(phone);

    await phone.findByText('Благодарим ти');
    expect(phone.queryByText('Изпрати сигнала')).toBeNull();
  });

  it('says that the post is gone when it was hidden while the sheet was open', async () => {
    const { phone, post } = await launchReader();
    await getPostReference(post.id).update({ text: 'Нов текст' });
    await phone.press('Мусака');
    await phone.findByText('Нов текст');
    await phone.press('Подай сигнал или блокирай');
    await getPostReference(post.id).update({ status: 'hidden' });

    await phone.press('Друга причина', 'radio');
    await phone.press('Изпрати сигнала');

    expect(await phone.findByRole('alert')).toHaveTextContent('Тази публикация вече я няма.');
  });
});

describe('blocking', () => {
  it('removes the author from the feed and the saved recipes', async () => {
    const { phone } = await launchReader();
    await openReportSheet(phone);

    await blockAuthor(phone);

    expect(await phone.findByText(/Тук още няма публикации/)).toBeOnTheScreen();
    await openProfileList(phone, 'Запазени рецепти');
    expect(await phone.findByText('Още нямаш запазени рецепти')).toBeOnTheScreen();
  });

  it('is reversed from the list in Profile', async () => {
    const { phone } = await launchReader();
    await openReportSheet(phone);
    await blockAuthor(phone);
    await openProfileList(phone, 'Блокирани потребители');

    await phone.press('Отблокирай: Георги');

    await phone.findByText('Нямаш блокирани потребители');
    await phone.press('Назад');
    await phone.openTab('Публикации');
    expect(await phone.findByText('Мусака')).toBeOnTheScreen();
  });
});

describe('a moderator', () => {
  it("sees a report's reason, comment and age", async () => {
    const post = await createQueuedPost(AUTO_HIDDEN_STATE);
    await createTestReport(post.id, { reason: 'not_food', comment: 'Котка', createdAt: Date.now() - 7_200_000 });

    const card = await findModeratedPost((await launchModerator()).phone, post.id);

    expect(card.getAllByText(/^(Не е за храна|„Котка“|преди 2 часа)$/)).toHaveLength(3);
  });

  it('hides a post, which leaves the queue', async () => {
    const post = await createQueuedPost(AUTO_HIDDEN_STATE);
    const { phone } = await launchModerator();

    await (await findModeratedPost(phone, post.id)).press('Скрий');

    await phone.findByText('Публикацията е скрита');
    expect(phone.queryByTestId(`moderated-post-${post.id}`)).toBeNull();
    expect(await readPost(post)).toMatchObject(MODERATOR_HIDDEN_STATE);
  });

  it('restores a post from the list of hidden ones', async () => {
    const post = await createQueuedPost(MODERATOR_HIDDEN_STATE);
    const { phone } = await launchModerator();
    await phone.press('Скрити', 'radio');

    await (await findModeratedPost(phone, post.id)).press('Възстанови');

    await phone.findByText('Публикацията се вижда от всички');
    expect(await readPost(post)).toMatchObject({ status: 'visible', hiddenReason: null });
  });

  it('suspends an author after a confirmation', async () => {
    const author = await createTestUser();
    const post = await createQueuedPost({ ...AUTO_HIDDEN_STATE, authorId: author.userId });
    const card = await findModeratedPost((await launchModerator()).phone, post.id);

    await card.press('Спри автора');
    await card.press('Спри');

    await card.findByText('Авторът е спрян');
    expect((await getUserReference(author).get()).get('isSuspended')).toBe(true);
  });

  it('sees that an author is already suspended', async () => {
    const author = await createTestUser();
    await getUserReference(author).update({ isSuspended: true });
    const post = await createQueuedPost({ ...AUTO_HIDDEN_STATE, authorId: author.userId });

    const card = await findModeratedPost((await launchModerator()).phone, post.id);

    expect(card.getByRole('button', { name: 'Авторът е спрян' })).toBeDisabled();
  });

  it('reinstates a user from the list of suspended ones', async () => {
    const author = await createTestUser({ displayName: `Ана ${Date.now()}` });
    await getUserReference(author).update({ isSuspended: true });
    const { phone } = await launchModerator();
    await phone.press('Спрени', 'radio');

    await phone.press(`Пусни пак: ${author.displayName}`);

    await phone.waitUntilAbsent(author.displayName);
    expect((await getUserReference(author).get()).get('isSuspended')).toBe(false);
  });

  it('loses the queue and its row in Profile when the role is revoked', async () => {
    const { phone, user } = await launchModerator();

    await setModeratorRole(getAdmin(), user.userId, false);

    await phone.findByText('Само за модератори');
    await phone.press('Назад');
    await phone.findByText('Блокирани потребители');
    expect(phone.queryByText('Модерация')).toBeNull();
  });
});

describe('an author', () => {
  it('cannot take a hidden post out of the queue by editing it', async () => {
    await seedMediaConfig(getAdmin());
    const user = await createTestUser();
    const post = await createQueuedPost({ ...AUTO_HIDDEN_STATE, authorId: user.userId });
    const phone = await launchWithUnsentEdit(user);

    await phone.press('Запази промените');

    await phone.findByRole('heading', { name: 'Гювеч' });
    expect(await readPost(post)).toMatchObject({ ...AUTO_HIDDEN_STATE, dishName: 'Гювеч' });
  });

  it("sees a moderator's decision and the contact address", async () => {
    const user = await createTestUser();
    await createQueuedPost({ ...MODERATOR_HIDDEN_STATE, authorId: user.userId });
    const phone = await launchPhone({ user });
    await openProfileList(phone, 'Моите публикации');

    await phone.press('Мусака');

    expect(await phone.findByText(/Модератор скри публикацията.*kontakt@example.test/)).toBeOnTheScreen();
  });
});

describe('a suspended user', () => {
  it.each([
    ['New post', openNewPost],
    ['the report sheet', openReportSheet],
  ])('is told why in %s', async (_screenName, openScreen) => {
    const { phone, user } = await launchReader();
    await getUserReference(user).update({ isSuspended: true });

    await openScreen(phone);

    expect(await phone.findByText(SUSPENSION_TEXT)).toBeOnTheScreen();
  });

  it('is told why beside an unsent edit on Post detail', async () => {
    const user = await createTestUser();
    await createTestPost({ authorId: user.userId });
    const phone = await launchWithUnsentEdit(user);
    await getUserReference(user).update({ isSuspended: true });
    await phone.findByText('Публикуването ти е спряно');

    await phone.press('Назад');

    await phone.findByRole('button', { name: 'Редактирай публикацията' });
    expect(phone.getByText(SUSPENSION_TEXT)).toBeOnTheScreen();
  });

  it('reads on the card of a refused draft that posting is suspended, in place of Retry', async () => {
    const user = await createTestUser();
    await createTestPost({ authorId: user.userId });
    // The refusal is fixed, because it must arrive before the suspension replaces the editor.
    const phone = await launchWithUnsentEdit(user, {
      overrideAdapters: ({ postService }) => ({
        postService: { ...postService, writePost: async () => failWith('forbidden') },
      }),
    });
    await phone.press('Запази промените');
    await phone.findByText(/^Нямаш права/);
    await getUserReference(user).update({ isSuspended: true });
    await phone.findByText(SUSPENSION_TEXT);

    await phone.press('Назад');

    expect(await phone.findByRole('alert')).toHaveTextContent('Публикуването ти е спряно');
    expect(phone.queryByText('Опитай пак')).toBeNull();
  });
});
