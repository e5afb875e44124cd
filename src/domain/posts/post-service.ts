import type { Result } from '@core/result';
import type { Page } from '../paging/page';
import type { PostSelector } from './feed-filter';
import type { Post, PostContent } from './post';

export interface PostWrite {
  readonly postId: string;
  /** Without it, a missing post fails with `post_not_found` instead of being created. */
  readonly isNewPost: boolean;
  readonly authorId: string;
  readonly content: PostContent;
}

/** The writes to one post are applied in call order, and each is safe to repeat. */
export interface PostService {
  /** Newest first. A malformed document is skipped. */
  readonly listPosts: (selector: PostSelector) => Promise<Result<Page<Post>>>;
  /** Resolves with `null` for a post that is deleted, malformed or hidden from this user. */
  readonly getPost: (postId: string) => Promise<Result<Post | null>>;
  /** The files that a post uses, whatever its other fields hold. Only a missing post has none: an unreadable one fails. */
  readonly listFileIdsOfPost: (postId: string) => Promise<Result<string[]>>;
  /** The files of all of an author's posts, also of those that `listPosts` skips, if their photos are readable. */
  readonly listFileIdsOfAuthor: (authorId: string) => Promise<Result<string[]>>;
  readonly writePost: (write: PostWrite) => Promise<Result>;
  readonly deletePost: (postId: string) => Promise<Result>;
  /** Succeeds once no timed-out write to the post can still commit. */
  readonly waitForWrites: (postId: string) => Promise<Result>;
}
