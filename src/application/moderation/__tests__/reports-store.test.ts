import { flushPromises } from '@application/posts/__fixtures__/post-environment';
import { failWith, succeed } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import { createModerationEnvironment } from '../__fixtures__/moderation-environment';

const SPAM_REPORT = { reason: 'spam', comment: null } as const;

async function setUpStores(reportCount = 0) {
  const post = buildPost({ authorId: 'author', reportCount });
  const environment = createModerationEnvironment([post]);
  return { ...environment, ...(await environment.launchStores()), post };
}

it('keeps a draft through a failed request and a restart', async () => {
  const { reports, reportService, post, launchStores } = await setUpStores();
  reportService.createReport.mockResolvedValue(failWith('timeout'));
  reports.saveDraft(post.id, { comment: 'Реклама' });
  reports.saveDraft(post.id, { reason: 'spam' });
  await reports.sendReport(post, SPAM_REPORT);

  const restartedStores = await launchStores();

  expect(restartedStores.reports.getState().reportsByPostId[post.id]).toEqual({ reason: 'spam', comment: 'Реклама' });
});

it('treats the refused repeat of a report whose reply was lost as sent', async () => {
  const { reports, reportService, post } = await setUpStores();
  reportService.createReport.mockResolvedValue(failWith('forbidden'));
  reportService.hasReported.mockResolvedValue(succeed(true));

  expect(await reports.sendReport(post, SPAM_REPORT)).toEqual(succeed());
  expect(reports.getState().reportsByPostId[post.id]).toBe('sent');
});

it('ignores a keystroke that arrives after the report was sent', async () => {
  const { reports, post } = await setUpStores();
  await reports.sendReport(post, SPAM_REPORT);

  reports.saveDraft(post.id, { comment: 'а' });

  expect(reports.getState().reportsByPostId[post.id]).toBe('sent');
});

it.each([
  { earlierReportCount: 1, expectedPostCount: 1 },
  { earlierReportCount: 2, expectedPostCount: 0 },
])(
  'leaves $expectedPostCount posts in the feed after a report that follows $earlierReportCount others',
  async ({ earlierReportCount, expectedPostCount }) => {
    const { reports, feed, post } = await setUpStores(earlierReportCount);

    await reports.sendReport(post, SPAM_REPORT);

    expect(feed.list.getState().items).toHaveLength(expectedPostCount);
  },
);

it('does not list the post again when an earlier read of it arrives after the third report', async () => {
  const { reports, feed, posts, postService, post } = await setUpStores(2);
  postService.getPost.mockImplementationOnce(() => flushPromises(succeed(post)));

  await Promise.all([posts.refreshPost(post.id), reports.sendReport(post, SPAM_REPORT)]);

  expect(feed.list.getState().items).toEqual([]);
});
