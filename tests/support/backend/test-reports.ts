import { getReportId, type Report } from '@domain/moderation/report';
import { randomUUID } from 'node:crypto';
import { queryReportsOfPost } from '../../../functions/src/moderation/report-store';
import { getAdmin } from './admin';

export async function createTestReport(postId: string, overrides: Partial<Report> = {}, admin = getAdmin()) {
  const report = { postId, reporterId: randomUUID(), reason: 'spam', comment: null, status: 'open', ...overrides };
  const reference = admin.firestore.doc(`reports/${getReportId(postId, report.reporterId)}`);
  await reference.set({ ...report, createdAt: new Date(overrides.createdAt ?? Date.now()) });
  return reference;
}

export async function readReportsOfPost(postId: string) {
  const { docs } = await queryReportsOfPost(getAdmin().firestore, postId).get();
  return docs.map((snapshot) => snapshot.data());
}
