import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { getAdmin } from '../../../tests/support/backend/admin';
import { getBackendAddresses } from '../../../tests/support/backend/backend-addresses';
import { createTestUser } from '../../../tests/support/backend/test-users';
import { createUniquePhoneNumber } from '../../../tests/support/backend/unique-addresses';

function runSetModerator(scriptArguments: string[], projectId = getBackendAddresses().projectId) {
  return promisify(execFile)(
    process.execPath,
    ['--import=tsx', require.resolve('../set-moderator'), ...scriptArguments],
    {
      env: { ...process.env, GOOGLE_CLOUD_PROJECT: projectId },
    },
  );
}

async function readRole(userId: string) {
  const { auth, firestore } = getAdmin();
  return {
    hasClaim: (await auth.getUser(userId)).customClaims?.moderator === true,
    isModerator: (await firestore.doc(`users/${userId}`).get()).get('isModerator'),
  };
}

it('grants the claim and the profile field', async () => {
  const user = await createTestUser();

  await runSetModerator([user.address, 'grant']);

  expect(await readRole(user.userId)).toEqual({ hasClaim: true, isModerator: true });
});

it('revokes the claim and the profile field', async () => {
  const user = await createTestUser({ isModerator: true });

  await runSetModerator([user.address, 'revoke']);

  expect(await readRole(user.userId)).toEqual({ hasClaim: false, isModerator: false });
});

it('finds a user by a phone number in national format', async () => {
  const user = await createTestUser({ address: createUniquePhoneNumber() });

  const { stdout } = await runSetModerator([user.address.replace('+359', '0'), 'grant']);

  expect(stdout).toBe(`${user.address} is now a moderator in demo-hapka.\n`);
});

it.each([
  ['an address without an account', ['nobody@example.test', 'grant'], 'No account in demo-hapka has the address'],
  ['a malformed address', ['nobody', 'grant'], 'address must be an e-mail address or a mobile number'],
  ['an unknown action', ['nobody@example.test', 'promote'], 'Usage:'],
])('fails with a message for %s', async (_case, scriptArguments, expectedMessage) => {
  await expect(runSetModerator(scriptArguments)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

it('prints the usage when no project is named', async () => {
  await expect(runSetModerator(['nobody@example.test', 'grant'], '')).rejects.toMatchObject({
    stderr: expect.stringContaining('Usage: GOOGLE_CLOUD_PROJECT='),
  });
});
