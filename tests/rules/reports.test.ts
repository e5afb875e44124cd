import { getReportId } from '@domain/moderation/report';

import { buildHiddenPost, buildPost, buildReport } from './support/documents';
import { setUpRulesEnvironment } from './support/rules-environment';

const OWN_PATH = `reports/${getReportId('partner-post', 'owner')}`;
const FOREIGN_PATH = `reports/${getReportId('partner-post', 'other')}`;

const rules = setUpRulesEnvironment('demo-rules-reports');

describe('reporting a post', () => {
  it.each([
    ["is the reporter's own", buildPost({ authorId: 'owner' })],
    ['is hidden', buildHiddenPost({ authorId: 'partner' })],
    ['is missing', null],
  ])('is denied when the post %s', async (_description, post) => {
    await rules.seed({ 'posts/partner-post': post });

    expect(await rules.setAs('owner', OWN_PATH, buildReport())).toBe('denied');
  });

  it.each([
    ['an unknown reason', { reason: 'boring' }],
    ['the status resolved', { status: 'resolved' }],
    ["the phone's time", { createdAt: new Date(0) }],
    ['an unknown field', { weight: 3 }],
  ])('is denied with %s', async (_description, overrides) => {
    expect(await rules.setAs('owner', OWN_PATH, buildReport(overrides))).toBe('denied');
  });

  it('is denied under a second document id', async () => {
    expect(await rules.setAs('owner', 'reports/second_owner', buildReport())).toBe('denied');
  });

  it('is denied again after the first report was resolved', async () => {
    await rules.seed({ [OWN_PATH]: buildReport({ status: 'resolved' }) });

    expect(await rules.setAs('owner', OWN_PATH, buildReport())).toBe('denied');
  });
});

describe('reading a report', () => {
  it("is denied to the post's author", async () => {
    await rules.seed({ [OWN_PATH]: buildReport() });

    expect(await rules.getAs('partner', OWN_PATH)).toBe('denied');
  });

  it("is allowed for one's own missing report", async () => {
    expect(await rules.getAs('owner', OWN_PATH)).toBe('allowed');
  });

  it("is denied for another user's missing report, which would reveal who has reported", async () => {
    expect(await rules.getAs('owner', FOREIGN_PATH)).toBe('denied');
  });
});
