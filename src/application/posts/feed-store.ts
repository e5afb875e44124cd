import type { PaginatedList } from '@application/paging/paginated-list';
import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import { PAGE_SIZE } from '@domain/paging/page';
import {
  buildFeedSelector,
  EMPTY_FEED_FILTER,
  isFeedFilterEmpty,
  matchesSelector,
  type FeedFilter,
} from '@domain/posts/feed-filter';
import type { Post } from '@domain/posts/post';
import { applyPostChange, mergePosts } from '@domain/posts/post-change';
import { postSchema } from '@domain/posts/post-schema';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createPostList, type PostListDependencies } from './post-list';

export interface FeedStore extends ReadonlyStore<FeedFilter> {
  readonly list: PaginatedList<Post>;
  /** Applies `filterChanges`, shows the cached posts that match, and replaces them with the server's first page. */
  readonly loadPosts: (filterChanges?: Partial<FeedFilter>) => Promise<void>;
}

/** The two pages are separate, so a search without results does not leave the offline feed empty. */
interface FeedCache {
  readonly unfilteredPage: readonly Post[];
  readonly filteredPage: readonly Post[];
}

const feedCacheSchema = v.object({ unfilteredPage: v.array(postSchema), filteredPage: v.array(postSchema) });

export function createFeedStore(context: UserContext, dependencies: PostListDependencies): FeedStore {
  const { posts } = dependencies;
  const filter = createStore<FeedFilter>(() => EMPTY_FEED_FILTER);
  const list = createPostList(context, dependencies, () => buildFeedSelector(filter.getState()));
  const cache = createPersistedStore<FeedCache>(
    { storage: context.storage, key: 'feed', schema: feedCacheSchema },
    { unfilteredPage: [], filteredPage: [] },
  );

  function getCachedPosts(): readonly Post[] {
    const { unfilteredPage, filteredPage } = cache.getState();
    const candidates = isFeedFilterEmpty(filter.getState()) ? unfilteredPage : mergePosts(filteredPage, unfilteredPage);
    const selector = buildFeedSelector(filter.getState());
    return candidates.filter((post) => matchesSelector(post, selector));
  }

  async function loadPosts(filterChanges: Partial<FeedFilter> = {}): Promise<void> {
    await cache.hydration;
    filter.setState(filterChanges);
    await list.resetItems(getCachedPosts());
  }

  async function updateCache(updatePage: (page: readonly Post[]) => readonly Post[]): Promise<void> {
    await cache.hydration;
    const { unfilteredPage, filteredPage } = cache.getState();
    cache.setState({ unfilteredPage: updatePage(unfilteredPage), filteredPage: updatePage(filteredPage) });
  }

  list.subscribe(({ items, isLoaded }, previousState) => {
    if (!isLoaded || items === previousState.items) return;
    const page = items.slice(0, PAGE_SIZE);
    cache.setState(isFeedFilterEmpty(filter.getState()) ? { unfilteredPage: page } : { filteredPage: page });
  });

  posts.subscribeToChanges((change) => void updateCache((page) => applyPostChange(page, change)));
  posts.subscribeToBlocks(() => void updateCache((page) => page.filter((post) => !posts.isPostExcluded(post))));

  return { ...filter, list, loadPosts };
}
