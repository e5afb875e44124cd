import { succeed, type Result } from '@core/result';
import type { AnonymousReport, ModeratedPost, ModerationService } from '@domain/moderation/moderation-service';
import { REPORT_REASONS } from '@domain/moderation/report';
import { concatenatePages, mapPages, type LoadPage } from '@domain/paging/page';
import type { HiddenReason, Post } from '@domain/posts/post';
import { emptyReplySchema } from '@infrastructure/firebase/empty-reply-schema';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { parseDocument } from '@infrastructure/firebase/parse-document';
import { timestampMsSchema } from '@infrastructure/firebase/timestamp-schema';
import { loadQueryPage } from '@infrastructure/paging/load-query-page';
import { parsePost } from '@infrastructure/posts/parse-post';
import { collection, documentId, getDocsFromServer, orderBy, query, where, type Query } from 'firebase/firestore';
import * as v from 'valibot';
import { parseUserSummary } from './parse-user-summary';

const reportDocumentSchema = v.object({
  postId: v.string(),
  // A newer version of the app may know more reasons.
  reason: v.fallback(v.picklist(REPORT_REASONS), 'other'),
  comment: v.nullable(v.string()),
  createdAt: timestampMsSchema,
});

export function createFirebaseModerationService(client: FirebaseClient): ModerationService {
  const { firestore, runRequest, callFunction } = client;
  const postCollection = collection(firestore, 'posts');
  const userCollection = collection(firestore, 'users');
  const suspendedUsersQuery = query(userCollection, where('isSuspended', '==', true), orderBy('displayName'));
  const visibleReportedPostsQuery = query(
    postCollection,
    where('hiddenReason', '==', null),
    where('reportCount', '>', 0),
    orderBy('reportCount', 'desc'),
    orderBy('createdAt', 'desc'),
  );

  function queryHiddenPosts(hiddenReason: HiddenReason): Query {
    return query(postCollection, where('hiddenReason', '==', hiddenReason), orderBy('createdAt', 'desc'));
  }

  async function readOpenReports(postIds: readonly string[]): Promise<AnonymousReport[]> {
    const { docs } = await getDocsFromServer(
      query(collection(firestore, 'reports'), where('postId', 'in', postIds), where('status', '==', 'open')),
    );
    return docs
      .map((snapshot) => parseDocument(reportDocumentSchema, snapshot))
      .filter((report) => report !== null)
      .sort((first, second) => first.createdAt - second.createdAt);
  }

  async function readSuspendedUserIds(userIds: readonly string[]): Promise<string[]> {
    const { docs } = await getDocsFromServer(query(userCollection, where(documentId(), 'in', userIds)));
    return docs.filter((snapshot) => snapshot.get('isSuspended') === true).map((snapshot) => snapshot.id);
  }

  // An "in" filter takes 1 to 30 values, so `posts` must be one page.
  async function addModerationDetails(posts: readonly Post[]): Promise<Result<ModeratedPost[]>> {
    if (posts.length === 0) return succeed([]);
    return runRequest(async () => {
      const [reports, suspendedUserIds] = await Promise.all([
        readOpenReports(posts.map((post) => post.id)),
        readSuspendedUserIds([...new Set(posts.map((post) => post.authorId))]),
      ]);
      return posts.map((post) => ({
        ...post,
        openReports: reports.filter((report) => report.postId === post.id),
        isAuthorSuspended: suspendedUserIds.includes(post.authorId),
      }));
    });
  }

  function createPageLoader(postQuery: Query): LoadPage<ModeratedPost> {
    return mapPages(() => loadQueryPage(client, postQuery, parsePost), addModerationDetails);
  }

  return {
    listReportedPosts: concatenatePages(
      createPageLoader(queryHiddenPosts('reports')),
      createPageLoader(visibleReportedPostsQuery),
    ),
    listHiddenPosts: createPageLoader(queryHiddenPosts('moderator')),
    listSuspendedUsers: () => loadQueryPage(client, suspendedUsersQuery, parseUserSummary),
    moderatePost: (postId, action) => callFunction('moderatePost', { postId, action }, emptyReplySchema),
    setUserSuspended: (userId, isSuspended) =>
      callFunction('setUserSuspended', { userId, isSuspended }, emptyReplySchema),
  };
}
