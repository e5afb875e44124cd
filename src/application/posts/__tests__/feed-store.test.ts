import { failWith, succeed } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import { createPostEnvironment, flushPromises } from '../__fixtures__/post-environment';

const PIZZA = buildPost({ id: 'pizza', cuisine: 'italian', createdAt: 3 });
const SUSHI = buildPost({ id: 'sushi', cuisine: 'japanese', createdAt: 2 });

async function setUpLoadedFeed() {
  const environment = createPostEnvironment([PIZZA, SUSHI]);
  const stores = await environment.launchStores();
  await stores.feed.loadPosts();

  async function restartWithoutServer() {
    environment.postService.listPosts.mockResolvedValue(failWith('timeout'));
    const { feed } = await environment.launchStores();
    await feed.loadPosts();
    return feed;
  }

  return { ...environment, ...stores, restartWithoutServer };
}

it('shows Japanese when the Italian response arrives after it', async () => {
  const { feed, postService } = await setUpLoadedFeed();
  postService.listPosts.mockImplementationOnce(() => flushPromises(succeed({ items: [PIZZA], loadNextPage: null })));

  await Promise.all([feed.loadPosts({ cuisine: 'italian' }), feed.loadPosts({ cuisine: 'japanese' })]);

  expect(feed.list.getState().items).toEqual([SUSHI]);
});

it('keeps the cached page through launches on which the query times out', async () => {
  const { restartWithoutServer } = await setUpLoadedFeed();

  await restartWithoutServer();
  const feed = await restartWithoutServer();

  expect(feed.list.getState()).toMatchObject({ items: [PIZZA, SUSHI], failure: { error: { code: 'timeout' } } });
});

it('keeps the cached page after a search without results', async () => {
  const { feed, restartWithoutServer } = await setUpLoadedFeed();

  await feed.loadPosts({ cuisine: 'greek' });

  expect((await restartWithoutServer()).list.getState().items).toEqual([PIZZA, SUSHI]);
});

it('filters the cached posts while offline', async () => {
  const feed = await (await setUpLoadedFeed()).restartWithoutServer();

  await feed.loadPosts({ cuisine: 'japanese' });

  expect(feed.list.getState().items).toEqual([SUSHI]);
});

it('removes a deleted post from a cached page that is not on screen', async () => {
  const { feed, publishing, restartWithoutServer } = await setUpLoadedFeed();
  await feed.loadPosts({ cuisine: 'japanese' });

  await publishing.deletePost(PIZZA);

  expect((await restartWithoutServer()).list.getState().items).toEqual([SUSHI]);
});

it('hides a post whose deletion is still queued, also after a restart', async () => {
  const { publishing, postService, launchStores } = await setUpLoadedFeed();
  postService.deletePost.mockResolvedValue(failWith('timeout'));
  await publishing.deletePost(PIZZA);

  const { feed } = await launchStores();
  await feed.loadPosts();

  expect(feed.list.getState().items).toEqual([SUSHI]);
});

it('drops an edited post that no longer matches the filter', async () => {
  const { feed, posts, serverPosts } = await setUpLoadedFeed();
  await feed.loadPosts({ cuisine: 'italian' });
  serverPosts.set(PIZZA.id, { ...PIZZA, cuisine: 'american' });

  await posts.refreshPost(PIZZA.id);

  expect(feed.list.getState().items).toEqual([]);
});

it('does not insert a changed post that belongs to a later page', async () => {
  const { feed, posts, postService } = await setUpLoadedFeed();
  postService.listPosts.mockResolvedValueOnce(succeed({ items: [PIZZA], loadNextPage: jest.fn() }));
  await feed.list.refreshItems();

  await posts.refreshPost(SUSHI.id);

  expect(feed.list.getState().items).toEqual([PIZZA]);
});
