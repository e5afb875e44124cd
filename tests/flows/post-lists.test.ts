import { failWith, succeed } from '@core/result';
import { buildPost, SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';
import type { Post } from '@domain/posts/post';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedMediaConfig } from '../../dev/seed/seed-media-config';
import { getAdmin } from '../support/backend/admin';
import {
  createTestPost,
  createTestSavedRecipe,
  createUniqueCity,
  getPostReference,
  readSavedPostIds,
} from '../support/backend/test-posts';
import { createTestUser } from '../support/backend/test-users';
import { launchPhone, type Phone } from '../support/phone/phone';
import { filterFeedByCity, openProfileList } from '../support/steps/post-steps';

const OFFLINE_BANNER = 'Нямаш връзка. Виждаш последно зареденото.';
const HIDDEN_STATE = { status: 'hidden', hiddenReason: 'reports' };

beforeAll(() => seedMediaConfig(getAdmin()));

/** Shows a feed whose only post is Мусака, with a recipe. */
async function launchFeed({ isAuthor = false, isSaved = false } = {}, overrides: Partial<Post> = {}) {
  const user = await createTestUser();
  const city = createUniqueCity();
  const post = await createTestPost({
    ...city,
    recipe: SAMPLE_RECIPE,
    ...(isAuthor && { authorId: user.userId }),
    ...overrides,
  });
  if (isSaved) await createTestSavedRecipe(user.userId, post.id);
  const phone = await launchPhone({ user });
  await filterFeedByCity(phone, city.city);
  await phone.findByText('Мусака');
  return { user, city, post, phone };
}

/** Starts on the feed. Returns how often the feed, My posts and Saved recipes show `dishName`. */
async function countDishInEveryList(phone: Phone, dishName: string): Promise<number[]> {
  await phone.findByLabelText('Търси по град');
  const counts = [phone.queryAllByText(dishName).length];
  for (const title of ['Моите публикации', 'Запазени рецепти'] as const) {
    await openProfileList(phone, title);
    await phone.findByRole('heading', { name: title });
    counts.push(phone.queryAllByText(dishName).length);
    await phone.press('Назад');
  }
  return counts;
}

describe('the feed', () => {
  it('shows a newer post after pull to refresh', async () => {
    const { phone, city } = await launchFeed();
    await createTestPost({ ...city, dishName: 'Таратор' });

    fireEvent(phone.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await phone.findByText('Таратор')).toBeOnTheScreen();
  });

  it('loads the 21st post when it is scrolled to the end', async () => {
    const { phone, city } = await launchFeed({}, { createdAt: 1 });
    await Promise.all(Array.from({ length: 20 }, () => createTestPost({ ...city, dishName: 'Таратор', createdAt: 2 })));
    fireEvent(phone.UNSAFE_getByType(RefreshControl), 'refresh');
    await phone.waitUntilAbsent('Мусака');

    fireEvent.scroll(phone.getByTestId('remote-list'), { nativeEvent: { contentOffset: { x: 0, y: 1300 } } });

    expect(await phone.findByText('Мусака')).toBeOnTheScreen();
  });

  it('shows the cached page and the offline banner when the query never answers', async () => {
    const { phone, city } = await launchFeed();
    phone.setNetwork('silent');

    await phone.restart({ requestTimeoutMs: 300 });
    await filterFeedByCity(phone, city.city);

    expect(await phone.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
    expect(await phone.findByText('Мусака')).toBeOnTheScreen();
  });
});

describe('a list that fails to load', () => {
  const LAST_PAGE = succeed({ items: [buildPost({ id: 'last', dishName: 'Таратор' })], loadNextPage: null });
  const createLoaderFailingOnce = () =>
    jest.fn().mockResolvedValueOnce(failWith('unexpected')).mockResolvedValue(LAST_PAGE);

  async function openFeed(listPosts: jest.Mock) {
    const phone = await launchPhone({
      user: await createTestUser(),
      overrideAdapters: ({ postService }) => ({ postService: { ...postService, listPosts } }),
    });
    await phone.openTab('Публикации');
    return phone;
  }

  it('shows an error, and loads on Retry', async () => {
    const phone = await openFeed(createLoaderFailingOnce());
    await phone.findByText('Списъкът не се зареди');

    await phone.press('Опитай пак');

    expect(await phone.findByText('Таратор')).toBeOnTheScreen();
  });

  it('keeps its posts when the next page fails, and appends that page on Retry', async () => {
    const firstPage = succeed({ items: [buildPost()], loadNextPage: createLoaderFailingOnce() });
    const phone = await openFeed(jest.fn().mockResolvedValue(firstPage));

    await phone.press('Опитай пак');

    await phone.findByText('Таратор');
    expect(phone.getByText('Мусака')).toBeOnTheScreen();
  });

  it('says that it is offline, and loads after a reconnect', async () => {
    const phone = await openFeed(createLoaderFailingOnce());
    await phone.findByText('Списъкът не се зареди');

    phone.setNetwork('offline');
    await phone.findByText('Ще заредим списъка, щом връзката се върне.');
    phone.setNetwork('online');

    expect(await phone.findByText('Таратор')).toBeOnTheScreen();
  });
});

describe('Post detail', () => {
  it('counts the photos as they are swiped', async () => {
    const photos = ['a', 'b', 'c'].map((name) => ({
      fileId: name,
      url: `dev-media://photos/${name}.jpg`,
      width: 800,
      height: 600,
    }));
    const { phone } = await launchFeed({}, { photos });
    await phone.press('Мусака');
    fireEvent(await phone.findByLabelText('Снимки'), 'layout', { nativeEvent: { layout: { width: 300 } } });

    fireEvent.scroll(phone.getByTestId('photo-carousel'), { nativeEvent: { contentOffset: { x: 300 } } });

    expect(await phone.findByText('2 от 3')).toBeOnTheScreen();
  });

  it("offers neither edit nor delete on another user's post", async () => {
    const { phone } = await launchFeed();

    await phone.press('Мусака');

    await phone.findByText('1 кг картофи');
    expect(phone.queryByLabelText(/Редактирай|Изтрий/)).toBeNull();
  });

  it('says that a post is gone when it was hidden after the feed loaded', async () => {
    const { phone, post } = await launchFeed();
    await getPostReference(post.id).update(HIDDEN_STATE);

    await phone.press('Мусака');

    expect(await phone.findByText('Тази публикация вече я няма')).toBeOnTheScreen();
  });
});

describe('an author', () => {
  it('sees an edit in every list without another query', async () => {
    const { phone } = await launchFeed({ isAuthor: true, isSaved: true });
    await phone.press('Мусака');
    await phone.findByText('Махни от запазените');
    await phone.press('Редактирай публикацията');
    await phone.fill('Ястие', 'Гювеч');

    await phone.press('Запази промените');
    await phone.findByRole('heading', { name: 'Гювеч' });
    phone.setNetwork('offline');
    await phone.press('Назад');

    expect(await countDishInEveryList(phone, 'Гювеч')).toEqual([1, 1, 1]);
  });

  it('sees a deletion in every list at once, even offline', async () => {
    const { phone } = await launchFeed({ isAuthor: true, isSaved: true });
    await phone.press('Мусака');
    await phone.findByText('Махни от запазените');
    phone.setNetwork('offline');

    await phone.press('Изтрий публикацията');
    await phone.press('Изтрий');

    await phone.findByText('Ще изтрием публикацията, щом имаш връзка');
    expect(await countDishInEveryList(phone, 'Мусака')).toEqual([0, 0, 0]);
  });

  it('deletes a post with its photos and its saved-recipe links', async () => {
    const { phone, post, user } = await launchFeed({ isAuthor: true, isSaved: true });
    const removeFile = jest.spyOn(phone.mediaStore, 'remove');
    await phone.press('Мусака');

    await phone.press('Изтрий публикацията');
    await phone.press('Изтрий');

    await phone.findByText('Публикацията е изтрита');
    expect((await getPostReference(post.id).get()).exists).toBe(false);
    expect(removeFile).toHaveBeenCalledWith('published.jpg');
    await waitFor(async () => expect(await readSavedPostIds(user.userId)).toEqual([]));
  });

  it('sees their hidden post marked as under review', async () => {
    const { phone, post } = await launchFeed({ isAuthor: true });
    await getPostReference(post.id).update(HIDDEN_STATE);

    await openProfileList(phone, 'Моите публикации');

    expect(await phone.findByText('В процес на проверка')).toBeOnTheScreen();
  });
});

describe('Saved recipes', () => {
  it('opens a saved recipe after an offline restart', async () => {
    const { phone } = await launchFeed();
    await phone.press('Мусака');
    await phone.press('Запази рецептата');
    await phone.findByText('Махни от запазените');
    phone.setNetwork('offline');

    await phone.restart();
    await openProfileList(phone, 'Запазени рецепти');
    await phone.press('Мусака');

    expect(await phone.findByText('1 кг картофи')).toBeOnTheScreen();
  });

  it('removes a recipe by a swipe', async () => {
    const { phone, user } = await launchFeed({ isSaved: true });
    await openProfileList(phone, 'Запазени рецепти');

    fireEvent(await phone.findByText('от Мира'), 'swipeableOpen');

    await phone.findByText('Махнахме от запазените: Мусака');
    expect(await readSavedPostIds(user.userId)).toEqual([]);
  });

  it('restores with Undo a recipe that its button removed', async () => {
    const { phone, user, post } = await launchFeed({ isSaved: true });
    await openProfileList(phone, 'Запазени рецепти');
    await phone.press('Махни от запазените: Мусака');
    await phone.findByText('Още нямаш запазени рецепти');

    await phone.press('Върни');

    expect(await phone.findByText('Мусака')).toBeOnTheScreen();
    expect(await readSavedPostIds(user.userId)).toEqual([post.id]);
  });

  it('lists the other recipes when one saved post is hidden and one is deleted', async () => {
    const { phone, user, post } = await launchFeed();
    const hiddenPost = await createTestPost({ dishName: 'Таратор', recipe: SAMPLE_RECIPE, status: 'hidden' });
    await Promise.all([post.id, hiddenPost.id, 'deleted'].map((postId) => createTestSavedRecipe(user.userId, postId)));

    await openProfileList(phone, 'Запазени рецепти');

    expect(await phone.findByLabelText('Махни от запазените: Мусака')).toBeOnTheScreen();
    expect(phone.queryByText('Таратор')).toBeNull();
  });
});
