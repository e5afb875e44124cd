import * as logger from 'firebase-functions/logger';

import { deleteSignInRecords } from '../../../functions/src/sign-in/delete-sign-in-records';
import type { MailMessage } from '../../../functions/src/sign-in/sign-in-dependencies';
import { findDocumentPathsContaining, readAllDocuments } from '../../support/backend/scan-database';
import { createSignInClient, EMAIL_ADDRESS, PHONE_NUMBER } from './sign-in-client';

jest.mock('firebase-functions/logger');

it('stores no code', async () => {
  const client = createSignInClient();

  await client.requestCode(EMAIL_ADDRESS);

  expect(await findDocumentPathsContaining(client.server.firestore, 'signInCodes/')).toHaveLength(1);
  expect(await findDocumentPathsContaining(client.server.firestore, client.getLastCode())).toEqual([]);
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

  expect(await findDocumentPathsContaining(client.server.firestore, 'users/')).toHaveLength(1);
  expect(await findDocumentPathsContaining(client.server.firestore, addressPart)).toEqual([]);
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
    const otherDocuments = await readAllDocuments(server.firestore);
    await signIn('georgi@example.test');
    const { uid } = await server.auth.getUserByEmail('georgi@example.test');

    await deleteSignInRecords(server, uid);

    expect(await readAllDocuments(server.firestore)).toMatchObject([...otherDocuments, { path: `users/${uid}` }]);
  });

  it('succeeds for a user who is already deleted', async () => {
    await expect(deleteSignInRecords(createSignInClient().server, 'deleted-user')).resolves.toBeUndefined();
  });
});
