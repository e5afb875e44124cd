import { createUserContext } from '@application/__fixtures__/fake-device';
import { createPostEnvironment, flushPromises } from '@application/posts/__fixtures__/post-environment';
import { createPostStores } from '@application/posts/post-stores';
import { succeed } from '@core/result';
import type { Post } from '@domain/posts/post';
import { createBlocksStore } from '../blocks-store';
import { createModerationStore } from '../moderation-store';
import { createReportsStore } from '../reports-store';

const mockSuccess = (value?: unknown) => jest.fn().mockResolvedValue(succeed(value));

/** The post and moderation stores of one phone. Every moderation request succeeds unless a test changes its mock. */
export function createModerationEnvironment(posts: Post[]) {
  const environment = createPostEnvironment(posts);
  const page = { items: posts, loadNextPage: null };
  const ports = {
    reportService: { createReport: mockSuccess(), hasReported: mockSuccess(false) },
    blockService: { listBlockedUsers: mockSuccess([]), blockUser: mockSuccess(), unblockUser: mockSuccess() },
    moderationService: {
      listReportedPosts: mockSuccess(page),
      listHiddenPosts: mockSuccess(page),
      listSuspendedUsers: mockSuccess({ ...page, items: [] }),
      moderatePost: mockSuccess(),
      setUserSuspended: mockSuccess(),
    },
  };
  let context: ReturnType<typeof createUserContext> | undefined;

  /** Starts the stores and loads the feed. A second call is a restart. */
  async function launchStores() {
    await flushPromises();
    context?.dispose();
    context = createUserContext(environment.device);
    const postStores = createPostStores(context, environment);
    const stores = {
      ...postStores,
      reports: createReportsStore(context, ports, postStores.posts),
      blocks: createBlocksStore(context, ports, postStores.posts),
      moderation: createModerationStore(context, ports, postStores.posts),
    };
    await stores.feed.loadPosts();
    await flushPromises();
    return stores;
  }

  return { ...environment, ...ports, launchStores };
}
