import type { Post } from './post';

export interface PostChange {
  readonly postId: string;
  /** `null` when the post is deleted, or hidden from this user. */
  readonly post: Post | null;
}

/** Replaces or removes the changed post. It adds nothing to `posts`. */
export function applyPostChange(posts: readonly Post[], change: PostChange): Post[] {
  return posts.flatMap((post) => (post.id === change.postId ? (change.post ?? []) : post));
}

/** Returns each post once, newest first. Of two versions of a post, the one in `preferredPosts` is kept. */
export function mergePosts(posts: readonly Post[], preferredPosts: readonly Post[]): Post[] {
  const postsById = new Map([...posts, ...preferredPosts].map((post) => [post.id, post]));
  return [...postsById.values()].sort((first, second) => second.createdAt - first.createdAt);
}
