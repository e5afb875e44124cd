import { Timestamp } from 'firebase-admin/firestore';

import { callFunction, createInProcessServer, type InProcessServer } from '../../support/backend/in-process-server';
import { createTestPost, createTestSavedRecipe } from '../../support/backend/test-posts';
import { createTestReport } from '../../support/backend/test-reports';
import { createTestUser, type TestUser } from '../../support/backend/test-users';
import { writeSwipe } from '../support/documents';

const DISH_IDS = ['musaka'];

/** Creates two users, `mira` and `ivo`, each of whom has used every feature with or on the other. */
export async function createPopulatedAccounts() {
  const server = createInProcessServer();
  const mira = await createTestUser({ userId: 'mira-id', address: 'mira@example.test', displayName: 'Мира' }, server);
  const ivo = await createTestUser({ userId: 'ivo-id', address: '+359888123456', displayName: 'Иво' }, server);
  await createTestPost({ id: 'mira-post', authorId: mira.userId }, server);
  await createTestPost({ id: 'ivo-post', authorId: ivo.userId }, server);
  await writeActivity(server, mira, ivo, 'ivo-post');
  await writeActivity(server, ivo, mira, 'mira-post');
  return { server, mira, ivo };
}

async function writeActivity(server: InProcessServer, user: TestUser, other: TestUser, otherPostId: string) {
  const { firestore, functions } = server;
  await callFunction(functions.requestCode, { address: user.address });
  await firestore
    .doc(`users/${user.userId}/cookEntries/entry`)
    .set({ userId: user.userId, createdAt: 1000, syncedAt: new Date('2027-01-04T10:00:00Z') });
  await firestore.doc(`users/${user.userId}/blockedUsers/${other.userId}`).set({ blockedUserId: other.userId });
  await createTestSavedRecipe(user.userId, otherPostId, server);
  await createTestReport(otherPostId, { reporterId: user.userId }, server);

  const { sessionId, code } = await callFunction(
    functions.createSession,
    { moodFilter: null, dishIds: DISH_IDS },
    user,
  );
  await callFunction(functions.joinSession, { code, dishIds: DISH_IDS }, other);
  for (const { userId } of [user, other]) {
    await writeSwipe(firestore, sessionId, userId, 'musaka');
    await firestore.doc(`sessions/${sessionId}/presence/${userId}`).set({ lastSeenAt: Timestamp.now(), swipeCount: 1 });
  }
}
