import { callFunction, createInProcessServer } from '../../support/backend/in-process-server';
import { createTestUser, type TestUser } from '../../support/backend/test-users';
import { readDocument } from '../support/documents';

const server = createInProcessServer();
let moderator: TestUser;

beforeAll(async () => {
  moderator = await createTestUser({ isModerator: true }, server);
});

const setUserSuspended = (userId: string, isSuspended: boolean) =>
  callFunction(server.functions.setUserSuspended, { userId, isSuspended }, moderator);

it('suspends a user', async () => {
  const { userId } = await createTestUser({}, server);

  await setUserSuspended(userId, true);

  expect(await readDocument(server.firestore, `users/${userId}`)).toMatchObject({ isSuspended: true });
});

it('reinstates a suspended user', async () => {
  const { userId } = await createTestUser({}, server);
  await setUserSuspended(userId, true);

  await setUserSuspended(userId, false);

  expect(await readDocument(server.firestore, `users/${userId}`)).toMatchObject({ isSuspended: false });
});

it('leaves couples mode available to a suspended user', async () => {
  const user = await createTestUser({}, server);
  await setUserSuspended(user.userId, true);

  const reply = await callFunction(server.functions.createSession, { moodFilter: null, dishIds: ['musaka'] }, user);

  expect(reply.code).toHaveLength(4);
});

it('does not recreate the profile of a deleted account', async () => {
  await setUserSuspended('deleted', true);

  expect(await readDocument(server.firestore, 'users/deleted')).toBeUndefined();
});

it("refuses to change the moderator's own suspension", async () => {
  await expect(setUserSuspended(moderator.userId, false)).rejects.toMatchObject({ details: { reason: 'forbidden' } });
});
