import { callFunction, createInProcessServer, type InProcessServer } from '../../support/backend/in-process-server';
import { createTestPost } from '../../support/backend/test-posts';
import { createTestReport } from '../../support/backend/test-reports';
import { createTestUser, type TestUser } from '../../support/backend/test-users';
import { readDocument } from '../support/documents';
import { deliverEvent } from '../support/trigger-events';

let server: InProcessServer;
let moderator: TestUser;

beforeEach(async () => {
  server = createInProcessServer();
  moderator = await createTestUser({ isModerator: true }, server);
  await createTestPost({ id: 'post' }, server);
});

const readPost = () => readDocument(server.firestore, 'posts/post');
const moderatePost = (action: string, postId = 'post') =>
  callFunction(server.functions.moderatePost, { postId, action }, moderator);

/** Writes a report and returns its undelivered event. */
async function createReportEvent(reporterId: string) {
  const reference = await createTestReport('post', { reporterId }, server);
  return { data: { after: await reference.get() } };
}

async function reportPost(...reporterIds: string[]) {
  for (const reporterId of reporterIds) {
    await deliverEvent(server.functions.recountReports, await createReportEvent(reporterId));
  }
}

async function deleteReports(...reporterIds: string[]) {
  for (const reporterId of reporterIds) {
    const before = await server.firestore.doc(`reports/post_${reporterId}`).get();
    await before.ref.delete();
    await deliverEvent(server.functions.recountReports, { data: { before, after: await before.ref.get() } });
  }
}

describe('recountReports', () => {
  it('keeps a post visible at 2 reports', async () => {
    await reportPost('a', 'b');

    expect(await readPost()).toMatchObject({ status: 'visible', hiddenReason: null, reportCount: 2 });
  });

  it('hides a post at 3 simultaneous reports', async () => {
    await Promise.all([reportPost('a'), reportPost('b'), reportPost('c')]);

    expect(await readPost()).toMatchObject({ status: 'hidden', hiddenReason: 'reports', reportCount: 3 });
  });

  it('counts a report once when its event is delivered twice', async () => {
    const event = await createReportEvent('a');

    await deliverEvent(server.functions.recountReports, event);
    await deliverEvent(server.functions.recountReports, event);

    expect(await readPost()).toMatchObject({ reportCount: 1 });
  });

  it("does not count another post's reports", async () => {
    await createTestReport('other-post', {}, server);

    await reportPost('a');

    expect(await readPost()).toMatchObject({ reportCount: 1 });
  });

  it('keeps a post hidden and in the queue after its reports are deleted', async () => {
    await reportPost('a', 'b', 'c');

    await deleteReports('a', 'b', 'c');

    expect(await readPost()).toMatchObject({ status: 'hidden', hiddenReason: 'reports', reportCount: 0 });
  });

  it('does not undo Restore when an event arrives late', async () => {
    await reportPost('a', 'b');
    const lateEvent = await createReportEvent('c');
    await moderatePost('restore');

    await deliverEvent(server.functions.recountReports, lateEvent);

    expect(await readPost()).toMatchObject({ status: 'visible', reportCount: 0 });
  });

  it('does not recreate a deleted post', async () => {
    await server.firestore.doc('posts/post').delete();

    await reportPost('a');

    expect(await readPost()).toBeUndefined();
  });
});

describe('moderatePost', () => {
  it('hides a post and takes it out of the queue', async () => {
    await reportPost('a', 'b', 'c');

    await moderatePost('hide');

    expect(await readPost()).toMatchObject({ status: 'hidden', hiddenReason: 'moderator', reportCount: 0 });
  });

  it('restores a post that a moderator hid', async () => {
    await moderatePost('hide');

    await moderatePost('restore');

    expect(await readPost()).toMatchObject({ status: 'visible', hiddenReason: null, reportCount: 0 });
  });

  it.each(['hide', 'restore'])('resolves the open reports on %s', async (action) => {
    await reportPost('a');

    await moderatePost(action);

    expect(await readDocument(server.firestore, 'reports/post_a')).toMatchObject({ status: 'resolved' });
  });

  it('restarts the count after Restore', async () => {
    await reportPost('a', 'b', 'c');
    await moderatePost('restore');

    await reportPost('d');

    expect(await readPost()).toMatchObject({ status: 'visible', reportCount: 1 });
  });

  it('answers post_not_found for a deleted post', async () => {
    await expect(moderatePost('hide', 'deleted')).rejects.toMatchObject({ details: { reason: 'post_not_found' } });
  });
});
