import { loadAllPages, PAGE_SIZE } from '@domain/paging/page';
import type { Post } from '@domain/posts/post';
import { createFirebaseModerationService } from '@infrastructure/moderation/firebase-moderation-service';
import { deleteApp } from 'firebase/app';
import { connectClient, unwrapResult } from '../../tools/benchmarks/connect-client';
import { createTestPost } from '../support/backend/test-posts';
import { createTestUser } from '../support/backend/test-users';

// These posts are old, so they sort after those that the screen tests look for in the shared queue.
const AUTO_HIDDEN_STATE = { status: 'hidden', hiddenReason: 'reports', createdAt: 1 } as const;

/** Returns the ids of those of `posts` that are in the queue, in its order. */
async function listQueuedIds(posts: readonly Post[]) {
  const { client } = await connectClient(await createTestUser({ isModerator: true }));
  const queue = await loadAllPages(createFirebaseModerationService(client).listReportedPosts);
  await deleteApp(client.app);
  return unwrapResult(queue)
    .map(({ id }) => id)
    .filter((id) => posts.some((post) => post.id === id));
}

it('lists auto-hidden posts first, then reported ones by falling report count', async () => {
  const hiddenPost = await createTestPost(AUTO_HIDDEN_STATE);
  const twiceReportedPost = await createTestPost({ reportCount: 2, createdAt: 2 });
  const onceReportedPost = await createTestPost({ reportCount: 1, createdAt: 3 });
  const unreportedPost = await createTestPost({ createdAt: 4 });

  const queuedIds = await listQueuedIds([unreportedPost, onceReportedPost, twiceReportedPost, hiddenPost]);

  expect(queuedIds).toEqual([hiddenPost.id, twiceReportedPost.id, onceReportedPost.id]);
});

it('loads more than one page of posts by different authors', async () => {
  const posts = await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => createTestPost(AUTO_HIDDEN_STATE)));

  expect(await listQueuedIds(posts)).toHaveLength(PAGE_SIZE + 1);
});
