import { failWith, hasErrorCode, succeed, type Result } from '@core/result';
import { loadAllPages } from '@domain/paging/page';
import { buildAuthorSelector } from '@domain/posts/feed-filter';
import { INITIAL_MODERATION_STATE, type Post } from '@domain/posts/post';
import type { PostService, PostWrite } from '@domain/posts/post-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { loadQueryPage } from '@infrastructure/paging/load-query-page';
import { doc, getDocFromServer, serverTimestamp, type DocumentReference } from 'firebase/firestore';
import { parseFileIds, parsePost } from './parse-post';
import { buildPostQuery } from './post-query';

/** Writes use `commitOnce`: the SDK would queue a plain write and send it after the user has discarded the draft. */
export function createFirebasePostService(client: FirebaseClient): PostService {
  const { firestore, runRequest, writeDocument, commitOnce } = client;
  const getReference = (postId: string): DocumentReference => doc(firestore, 'posts', postId);

  async function getPost(postId: string): Promise<Result<Post | null>> {
    const result = await runRequest(async () => parsePost(await getDocFromServer(getReference(postId))));
    // The rules refuse to read another user's hidden post.
    return hasErrorCode(result, 'forbidden') ? succeed(null) : result;
  }

  async function listFileIdsOfPost(postId: string): Promise<Result<string[]>> {
    const snapshot = await runRequest(() => getDocFromServer(getReference(postId)));
    if (!snapshot.ok) return snapshot;
    const fileIds = snapshot.value.exists() ? parseFileIds(snapshot.value) : [];
    return fileIds ? succeed(fileIds) : failWith('unexpected');
  }

  async function listFileIdsOfAuthor(authorId: string): Promise<Result<string[]>> {
    const postQuery = buildPostQuery(firestore, buildAuthorSelector(authorId));
    const fileIdLists = await loadAllPages(() => loadQueryPage(client, postQuery, parseFileIds));
    return fileIdLists.ok ? succeed(fileIdLists.value.flat()) : fileIdLists;
  }

  async function writePost({ postId, isNewPost, authorId, content }: PostWrite): Promise<Result> {
    const reference = getReference(postId);
    let outcome: Result = succeed();
    const commit = await commitOnce(reference, async (transaction) => {
      const [post, profile] = await Promise.all([
        transaction.get(reference),
        transaction.get(doc(firestore, 'users', authorId)),
      ]);
      // The rules accept only the current display name, which the phone's copy of the profile may not have.
      const authorName: unknown = profile.get('displayName');
      const fields = { ...content, authorName, updatedAt: serverTimestamp() };
      // A new post exists already when the reply to an earlier attempt was lost.
      if (post.exists()) {
        transaction.update(reference, fields);
      } else if (isNewPost) {
        transaction.set(reference, { ...fields, ...INITIAL_MODERATION_STATE, authorId, createdAt: serverTimestamp() });
      } else {
        outcome = failWith('post_not_found');
      }
    });
    return commit.ok ? outcome : commit;
  }

  function deletePost(postId: string): Promise<Result> {
    const reference = getReference(postId);
    return commitOnce(reference, (transaction) => transaction.delete(reference));
  }

  return {
    listPosts: (selector) => loadQueryPage(client, buildPostQuery(firestore, selector), parsePost),
    getPost,
    listFileIdsOfPost,
    listFileIdsOfAuthor,
    writePost,
    deletePost,
    // writeDocument starts this empty write only after the previous one has settled.
    waitForWrites: (postId) => writeDocument(getReference(postId), () => Promise.resolve()),
  };
}
