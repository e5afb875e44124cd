import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { deleteSignInRecords } from '../../../functions/src/sign-in/delete-sign-in-records';
import type { MailMessage } from '../../../functions/src/sign-in/sign-in-dependencies';
import { createSignInClient, EMAIL_ADDRESS, PHONE_NUMBER } from './sign-in-client';

jest.mock('firebase-functions/logger');

async function listDocuments(firestore: Firestore) {
  const snapshots = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) => docs.map((document) => ({ path: document.ref.path, ...document.data() })));
}

/** Omits timestamps, whose digits could match a code by chance. */
async function serializeDatabase(firestore: Firestore): Promise<string> {
  return JSON.stringify(await listDocuments(firestore), (_key, value) => (value instanceof Timestamp ? null : value));
}

it('stores no code', async () => {
  const client = createSignInClient();

  await client.requestCode(EMAIL_ADDRESS);

  const database = await serializeDatabase(client.server.firestore);
  expect(database).toContain('signInCodes/');
  expect(database).not.toContain(client.getLastCode());
});

it('cannot verify a stored code without the hash key', async () => {
  let codeHashKey = 'first key';
  const client = createSignInClient({ getCodeHashKey: () => codeHashKey });
  await client.requestCode(EMAIL_ADDRESS);

  codeHashKey = 'second key';

  await expect(client.verifyCode(EMAIL_ADDRESS, client.getLastCode())).rejects.toMatchObject({
    details: { reason: 'wrong_code' },
  });
});

it.each([
  [EMAIL_ADDRESS, 'example.test'],
  [PHONE_NUMBER, '888123456'],
])('stores %s in no document', async (address, addressPart) => {
  const client = createSignInClient();

  await client.signIn(address);

  const database = await serializeDatabase(client.server.firestore);
  expect(database).toContain('users/');
  expect(database).not.toContain(addressPart);
});

it('redacts the code and the address from a logged delivery error', async () => {
  const mailSender = { send: ({ to, subject }: MailMessage) => Promise.reject(new Error(`550 ${to}: ${subject}`)) };

  await expect(createSignInClient({ mailSender }).requestCode(EMAIL_ADDRESS)).rejects.toThrow();

  expect(jest.mocked(logger.error).mock.calls).toEqual([
    [
      'Sign-in code delivery failed',
      { addressKind: 'email', error: 'Error: 550 [address]: [code] е кодът ти за вход в Хапка' },
    ],
  ]);
});

describe('deleteSignInRecords', () => {
  it("deletes the code record and the rate limits of that user's address only", async () => {
    const { server, requestCode, signIn } = createSignInClient();
    await requestCode(EMAIL_ADDRESS);
    const otherDocuments = await listDocuments(server.firestore);
    await signIn('georgi@example.test');
    const { uid } = await server.auth.getUserByEmail('georgi@example.test');

    await deleteSignInRecords(server, uid);

    expect(await listDocuments(server.firestore)).toMatchObject([...otherDocuments, { path: `users/${uid}` }]);
  });

  it('succeeds for a user who is already deleted', async () => {
    await expect(deleteSignInRecords(createSignInClient().server, 'deleted-user')).resolves.toBeUndefined();
  });
});
