import { flushPromises } from '@application/posts/__fixtures__/post-environment';
import { failWith, succeed } from '@core/result';
import { buildPost, SAMPLE_RECIPE } from '@domain/posts/__fixtures__/posts';
import { createModerationEnvironment } from '../__fixtures__/moderation-environment';

const SPAMMER = { id: 'spammer', displayName: 'Боян' };
const SPAM_POST = buildPost({ id: 'spam-post', authorId: SPAMMER.id, recipe: SAMPLE_RECIPE, createdAt: 2 });
const OTHER_POST = buildPost({ id: 'other-post', authorId: 'other', createdAt: 1 });

async function setUpStores() {
  const environment = createModerationEnvironment([SPAM_POST, OTHER_POST]);
  environment.savedPostIds.add(SPAM_POST.id);
  return { ...environment, ...(await environment.launchStores()) };
}

it("removes a blocked author's posts from the stored feed and saved recipes", async () => {
  const { blocks, device } = await setUpStores();
  const listKeysWithSpam = () =>
    [...device.storage.values].filter(([, value]) => value.includes(SPAM_POST.id)).map(([key]) => key);
  expect(listKeysWithSpam().sort()).toEqual(['user-a/feed', 'user-a/savedRecipes']);

  await blocks.blockUser(SPAMMER);
  await flushPromises();

  expect(listKeysWithSpam()).toEqual([]);
});

it('loads the next page when a block removes every loaded post', async () => {
  const { blocks, feed, postService } = await setUpStores();
  const loadNextPage = async () => succeed({ items: [OTHER_POST], loadNextPage: null });
  postService.listPosts.mockResolvedValue(succeed({ items: [SPAM_POST], loadNextPage }));
  await feed.list.refreshItems();

  await blocks.blockUser(SPAMMER);
  await flushPromises();

  expect(feed.list.getState().items).toEqual([OTHER_POST]);
});

it("does not list a blocked author's post again when it is refreshed", async () => {
  const { blocks, feed, posts } = await setUpStores();
  await blocks.blockUser(SPAMMER);

  await posts.refreshPost(SPAM_POST.id);

  expect(feed.list.getState().items).toEqual([OTHER_POST]);
});

it('applies the stored blocks when the server does not return them', async () => {
  const { blocks, blockService, launchStores } = await setUpStores();
  await blocks.blockUser(SPAMMER);
  blockService.listBlockedUsers.mockResolvedValue(failWith('timeout'));

  const { feed } = await launchStores();

  expect(feed.list.getState().items).toEqual([OTHER_POST]);
});

it('applies a block from another phone on return to the foreground', async () => {
  const { blockService, device, feed } = await setUpStores();
  blockService.listBlockedUsers.mockResolvedValue(succeed([SPAMMER]));

  device.foregroundMonitor.emit(false);
  device.foregroundMonitor.emit(true);
  await flushPromises();

  expect(feed.list.getState().items).toEqual([OTHER_POST]);
});

it('brings the saved recipes back after an unblock', async () => {
  const { blocks, savedRecipes } = await setUpStores();
  await blocks.blockUser(SPAMMER);

  await blocks.unblockUser(SPAMMER.id);
  await flushPromises();

  expect(savedRecipes.getState().items).toEqual([SPAM_POST]);
});

it('blocks nobody when the request fails', async () => {
  const { blocks, blockService } = await setUpStores();
  blockService.blockUser.mockResolvedValue(failWith('offline'));

  expect(await blocks.blockUser(SPAMMER)).toEqual(failWith('offline'));
  expect(blocks.getState().items).toEqual([]);
});

it("answers post_not_found when the author's account was deleted meanwhile", async () => {
  const { blocks, blockService } = await setUpStores();
  blockService.blockUser.mockResolvedValue(failWith('forbidden'));

  expect(await blocks.blockUser(SPAMMER)).toEqual(failWith('post_not_found'));
});
