import { canSync } from '@application/platform/connection-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import { failWith, succeed, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import type { PostService } from '@domain/posts/post-service';
import type { MediaClient } from './media-client';
import type { PostCleanup, PostOutbox } from './post-outbox';
import type { PostStore } from './post-store';

interface CleanupDependencies {
  readonly postService: PostService;
  readonly mediaClient: MediaClient;
  readonly posts: PostStore;
  readonly outbox: PostOutbox;
}

/** Runs the outbox's cleanups at every sync trigger, and returns a function that runs them at once. */
export function startCleanupRunner(
  context: UserContext,
  { postService, mediaClient, posts, outbox }: CleanupDependencies,
): () => Promise<void> {
  const enqueueTask = createTaskQueue();

  // The phone's copy of the post may be stale, and after the deletion only the outbox can name its files.
  async function addServerFileIds(cleanup: PostCleanup): Promise<Result<PostCleanup>> {
    const serverFileIds = await postService.listFileIdsOfPost(cleanup.postId);
    if (!serverFileIds.ok) return serverFileIds;
    const updatedCleanup = { ...cleanup, fileIds: [...new Set([...cleanup.fileIds, ...serverFileIds.value])] };
    await outbox.update(({ cleanups }) => ({
      cleanups: cleanups.map((other) => (other === cleanup ? updatedCleanup : other)),
    }));
    return context.signal.aborted ? failWith('unauthenticated') : succeed(updatedCleanup);
  }

  // Only the server knows whether an edit with a lost reply was applied, and so which photos are in use.
  async function listUsedFileIds(postId: string): Promise<Result<string[]>> {
    const post = await posts.refreshPost(postId);
    if (!post.ok) return post;
    // `null` does not prove a deletion: it also stands for a refused read and for a post that cannot be parsed.
    return post.value ? succeed(post.value.photos.map(({ fileId }) => fileId)) : postService.listFileIdsOfPost(postId);
  }

  async function runCleanup({ postId, shouldDeletePost, fileIds }: PostCleanup): Promise<Result> {
    const write = await (shouldDeletePost ? postService.deletePost(postId) : postService.waitForWrites(postId));
    if (!write.ok) return write;
    const usedFileIds = await listUsedFileIds(postId);
    if (!usedFileIds.ok) return usedFileIds;
    if (context.signal.aborted) return failWith('unauthenticated');
    const unusedFileIds = fileIds.filter((fileId) => !usedFileIds.value.includes(fileId));
    const removals = await Promise.all(unusedFileIds.map(mediaClient.remove));
    return removals.find((removal) => !removal.ok) ?? succeed();
  }

  async function runPendingCleanups(): Promise<void> {
    for (const queuedCleanup of outbox.getState().content.cleanups) {
      if (context.signal.aborted || !canSync(context.connection.getState())) return;
      const cleanup = queuedCleanup.shouldDeletePost ? await addServerFileIds(queuedCleanup) : succeed(queuedCleanup);
      if (!cleanup.ok) continue;
      const result = await runCleanup(cleanup.value);
      if (!result.ok) continue;
      await outbox.update(({ cleanups }) => ({ cleanups: cleanups.filter((other) => other !== cleanup.value) }));
    }
  }

  outbox.subscribe(({ content }, previousState) => {
    const addedCleanups = content.cleanups.filter((cleanup) => !previousState.content.cleanups.includes(cleanup));
    for (const { postId, shouldDeletePost } of addedCleanups) {
      if (shouldDeletePost) posts.markDeleted(postId);
    }
  });

  const runCleanups = (): Promise<void> => enqueueTask(runPendingCleanups);
  void outbox.hydration.then(() => subscribeToSyncTriggers(context, () => void runCleanups()));
  return runCleanups;
}
