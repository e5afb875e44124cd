import type { Firestore } from 'firebase-admin/firestore';

import { AUTO_HIDE_REPORT_COUNT, type Report } from '@domain/moderation/report';

import { getPostReference } from '../posts/post-store';
import type { DocumentWrittenEvent } from '../shared/document-events';
import type { ServerContext } from '../shared/server-context';
import { queryOpenReportsOfPost } from './report-store';

/** Handles the creation, resolution or deletion of a report. */
export async function recountReports({ firestore }: ServerContext, event: DocumentWrittenEvent): Promise<void> {
  const report = (event.data?.after.data() ?? event.data?.before.data()) as Pick<Report, 'postId'> | undefined;
  if (report) await updateReportCount(firestore, report.postId);
}

/** Stores the number of open reports and hides the post at the threshold. Only a moderator makes it visible again. */
export async function updateReportCount(firestore: Firestore, postId: string): Promise<void> {
  const reference = getPostReference(firestore, postId);
  await firestore.runTransaction(async (transaction) => {
    const post = (await transaction.get(reference)).data();
    if (!post) return;

    const reportCount = (await transaction.get(queryOpenReportsOfPost(firestore, postId).count())).data().count;
    if (post.status === 'visible' && reportCount >= AUTO_HIDE_REPORT_COUNT) {
      transaction.update(reference, { reportCount, status: 'hidden', hiddenReason: 'reports' });
    } else if (reportCount !== post.reportCount) {
      transaction.update(reference, { reportCount });
    }
  });
}
