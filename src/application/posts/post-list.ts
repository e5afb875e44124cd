import { createPaginatedList, type PaginatedList } from '@application/paging/paginated-list';
import type { UserContext } from '@application/platform/user-context';
import { matchesSelector, type PostSelector } from '@domain/posts/feed-filter';
import type { Post } from '@domain/posts/post';
import { applyPostChange, mergePosts } from '@domain/posts/post-change';
import type { PostService } from '@domain/posts/post-service';
import type { PostStore } from './post-store';

export interface PostListDependencies {
  readonly postService: Pick<PostService, 'listPosts'>;
  readonly posts: PostStore;
}

/** The selected posts, newest first. A post that is published, edited or deleted changes the list without a query. */
export function createPostList(
  context: UserContext,
  { postService, posts }: PostListDependencies,
  getSelector: () => PostSelector,
): PaginatedList<Post> {
  const list = createPaginatedList(context, {
    loadFirstPage: () => postService.listPosts(getSelector()),
    isItemExcluded: posts.isPostExcluded,
  });

  posts.subscribeToChanges(({ postId, post }) =>
    list.updateItems((items, hasNextPage) => {
      const isListed = post !== null && !posts.isPostExcluded(post) && matchesSelector(post, getSelector());
      if (!isListed) return applyPostChange(items, { postId, post: null });
      const isOnLaterPage = hasNextPage && post.createdAt < (items.at(-1)?.createdAt ?? 0);
      return isOnLaterPage ? items : mergePosts(items, [post]);
    }),
  );
  posts.subscribeToBlocks(() => list.updateItems((items) => items.filter((post) => !posts.isPostExcluded(post))));
  posts.subscribeToUnblocks(() => {
    if (list.getState().isLoaded) void list.refreshItems();
  });

  return list;
}
