import { flushPromises } from '@application/posts/__fixtures__/post-environment';
import { failWith } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import { createModerationEnvironment } from '../__fixtures__/moderation-environment';

const POST = buildPost({ authorId: 'author', reportCount: 1 });

async function setUpLoadedQueue() {
  const environment = createModerationEnvironment([POST]);
  const stores = await environment.launchStores();
  await stores.moderation.reportedPosts.refreshItems();

  async function hidePost() {
    environment.serverPosts.set(POST.id, { ...POST, status: 'hidden', hiddenReason: 'moderator' });
    await stores.moderation.moderatePost(POST.id, 'hide');
    await flushPromises();
  }

  return { ...environment, ...stores, hidePost };
}

it("removes a hidden post from the moderator's own feed", async () => {
  const { feed, hidePost } = await setUpLoadedQueue();

  await hidePost();

  expect(feed.list.getState().items).toEqual([]);
});

it("omits a hidden post from the moderator's cached feed", async () => {
  const { hidePost, postService, launchStores } = await setUpLoadedQueue();
  await hidePost();
  postService.listPosts.mockResolvedValue(failWith('offline'));

  const { feed } = await launchStores();

  expect(feed.list.getState().items).toEqual([]);
});

it.each([
  { errorCode: 'timeout', expectedPostCount: 1 },
  { errorCode: 'post_not_found', expectedPostCount: 0 },
] as const)(
  'leaves $expectedPostCount posts in the queue after $errorCode',
  async ({ errorCode, expectedPostCount }) => {
    const { moderation, moderationService } = await setUpLoadedQueue();
    moderationService.moderatePost.mockResolvedValue(failWith(errorCode));

    await moderation.moderatePost(POST.id, 'hide');

    expect(moderation.reportedPosts.getState().items).toHaveLength(expectedPostCount);
  },
);
