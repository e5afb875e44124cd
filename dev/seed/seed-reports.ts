import { AUTO_HIDE_REPORT_COUNT, getReportId, type ReportReason } from '@domain/moderation/report';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ServerContext } from '../../functions/src/shared/server-context';
import type { SamplePost } from './sample-posts';
import { buildPostDocument, getSeedPostId } from './seed-posts';
import { TEST_LOGINS } from './test-logins';

interface ReportedSamplePost extends SamplePost {
  /** Newest first. */
  readonly reports: readonly [reporter: keyof typeof TEST_LOGINS, reason: ReportReason, comment: string | null][];
}

const POST_AGE_MS = 9 * millisecondsInHour;
const REPORT_INTERVAL_MS = 50 * millisecondsInMinute;

/** The first is hidden by its reports. One more report, such as Мира's, hides the second. */
const REPORTED_POSTS: readonly ReportedSamplePost[] = [
  {
    author: 'boyan',
    dishIds: ['pizza-pepperoni', 'pileshki-kriltsa'],
    rating: 5,
    location: ['София', 'Пица „Светкавица“'],
    text: 'САМО ДНЕС!!! Две пици на цената на една с код BOYAN50. Пиши ми на лично и за крипто съвети.',
    reports: [
      ['radost', 'other', 'Какво е крипто и става ли за ядене?'],
      ['nikola', 'spam', null],
      ['elitsa', 'spam', 'Пуска същия код всеки ден.'],
    ],
  },
  {
    author: 'nikola',
    dishIds: ['hot-dog'],
    rating: 1,
    location: ['Бургас', 'Павилион „Вълна“'],
    text: 'Студен кренвирш в стара питка. Продавачът не става и за миене на чинии, а клиентите му са още по-зле.',
    reports: [
      ['georgi', 'offensive', null],
      ['radost', 'offensive', 'Може да не ти хареса, без да обиждаш хората.'],
    ],
  },
];

export async function seedReports({ firestore }: ServerContext): Promise<void> {
  const batch = firestore.batch();
  for (const sample of REPORTED_POSTS) {
    const postId = getSeedPostId(sample.dishIds[0]);
    const reportCount = sample.reports.length;
    batch.set(firestore.doc(`posts/${postId}`), {
      ...buildPostDocument(sample, new Date(Date.now() - POST_AGE_MS)),
      reportCount,
      ...(reportCount >= AUTO_HIDE_REPORT_COUNT && { status: 'hidden', hiddenReason: 'reports' }),
    });
    for (const [index, [reporter, reason, comment]] of sample.reports.entries()) {
      const reporterId = TEST_LOGINS[reporter].userId;
      const createdAt = new Date(Date.now() - (index + 1) * REPORT_INTERVAL_MS);
      const report = { postId, reporterId, reason, comment, status: 'open', createdAt };
      batch.set(firestore.doc(`reports/${getReportId(postId, reporterId)}`), report);
    }
  }
  await batch.commit();
}
