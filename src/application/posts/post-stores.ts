import type { PaginatedList } from '@application/paging/paginated-list';
import type { UserContext } from '@application/platform/user-context';
import { createSavedRecipesStore, type SavedRecipesStore } from '@application/saved-recipes/saved-recipes-store';
import { buildAuthorSelector } from '@domain/posts/feed-filter';
import type { MediaStore } from '@domain/posts/media-store';
import type { Post } from '@domain/posts/post';
import type { PostService } from '@domain/posts/post-service';
import type { SavedRecipeService } from '@domain/saved-recipes/saved-recipe-service';
import { createFeedStore, type FeedStore } from './feed-store';
import { createMediaClient, type MediaClient } from './media-client';
import { createPhotoImporter, type PhotoImporter, type PhotoImporterPorts } from './photo-importer';
import { createPostList } from './post-list';
import { createPostStore, type PostStore } from './post-store';
import { createPublishingStore, type PublishingStore } from './publishing-store';

export interface PostPorts extends PhotoImporterPorts {
  readonly postService: PostService;
  readonly savedRecipeService: SavedRecipeService;
  readonly mediaStore?: MediaStore | undefined;
}

/** The part of the user scope that reads and writes posts. */
export interface PostStores {
  readonly posts: PostStore;
  readonly feed: FeedStore;
  readonly myPosts: PaginatedList<Post>;
  readonly savedRecipes: SavedRecipesStore;
  readonly publishing: PublishingStore;
  readonly photoImporter: PhotoImporter;
  readonly mediaClient: MediaClient;
}

export function createPostStores(context: UserContext, ports: PostPorts): PostStores {
  const posts = createPostStore(ports.postService);
  const mediaClient = createMediaClient(ports.mediaStore);
  const dependencies = { ...ports, posts, mediaClient };
  return {
    posts,
    feed: createFeedStore(context, dependencies),
    myPosts: createPostList(context, dependencies, () => buildAuthorSelector(context.userId)),
    savedRecipes: createSavedRecipesStore(context, dependencies),
    publishing: createPublishingStore(context, dependencies),
    photoImporter: createPhotoImporter(context.userId, ports),
    mediaClient,
  };
}
