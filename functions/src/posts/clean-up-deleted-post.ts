import { updateReportCount } from '../moderation/recount-reports';
import { queryReportsOfPost } from '../moderation/report-store';
import { deleteQueryResults } from '../shared/delete-query-results';
import type { ServerContext } from '../shared/server-context';
import { getPostReference } from './post-store';

/** Deletes the reports and saved-recipe links of a deleted post. The author's phone removes the photos. */
export async function cleanUpDeletedPost({ firestore }: ServerContext, postId: string): Promise<void> {
  // The author chooses the id and may have published under it again. That post inherits the reports and links.
  if ((await getPostReference(firestore, postId).get()).exists) {
    await updateReportCount(firestore, postId);
    return;
  }

  await Promise.all([
    deleteQueryResults(queryReportsOfPost(firestore, postId)),
    deleteQueryResults(firestore.collection('savedRecipes').where('postId', '==', postId)),
  ]);
}
