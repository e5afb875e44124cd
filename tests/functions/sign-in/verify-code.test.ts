import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { callFunction } from '../../support/backend/in-process-server';
import { createTestUser } from '../../support/backend/test-users';
import { readDocument } from '../support/documents';
import { createSignInClient, EMAIL_ADDRESS } from './sign-in-client';

const SIGNED_IN = { token: expect.any(String) };
const CODE_EXPIRED = { details: { reason: 'code_expired' } };
const WRONG_CODE = { details: { reason: 'wrong_code' } };

let client: ReturnType<typeof createSignInClient>;

beforeEach(() => {
  client = createSignInClient();
});

it.each([
  null,
  { address: EMAIL_ADDRESS },
  { code: '123456' },
  { address: EMAIL_ADDRESS, code: 123456 },
  { address: EMAIL_ADDRESS, code: '12345' },
])('refuses the arguments %j', async (data) => {
  await expect(callFunction(client.server.functions.verifyCode, data)).rejects.toMatchObject({
    details: { reason: 'invalid_argument' },
  });
});

it.each([
  ['has an account', 'known@example.test'],
  ['has no account', 'unknown@example.test'],
])('answers code_expired without a requested code when the address %s', async (_description, address) => {
  await createTestUser({ address: 'known@example.test' }, client.server);

  await expect(client.verifyCode(address, '123456')).rejects.toMatchObject(CODE_EXPIRED);
});

describe('the account', () => {
  it('gets a profile with a Cyrillic default name and no role', async () => {
    await client.signIn(EMAIL_ADDRESS);

    const { uid } = await client.server.auth.getUserByEmail(EMAIL_ADDRESS);
    expect(await readDocument(client.server.firestore, `users/${uid}`)).toEqual({
      displayName: expect.stringMatching(/^[А-Яа-я ]+$/),
      isModerator: false,
      isSuspended: false,
      createdAt: expect.any(Timestamp),
    });
  });

  it('is new at the first sign-in only', async () => {
    const replies = [await client.signIn(EMAIL_ADDRESS), await client.signIn(EMAIL_ADDRESS)];

    expect(replies).toMatchObject([{ isNewUser: true }, { isNewUser: false }]);
  });

  it('keeps its profile at a later sign-in', async () => {
    const user = await createTestUser({ displayName: 'Десислава', isModerator: true }, client.server);

    await client.signIn(user.address);

    const profile = await readDocument(client.server.firestore, `users/${user.userId}`);
    expect(profile).toMatchObject({ displayName: 'Десислава', isModerator: true });
  });

  it('gets a profile when an interrupted sign-in left only the Auth user', async () => {
    const { uid } = await client.server.auth.createUser({ email: EMAIL_ADDRESS });

    await client.signIn(EMAIL_ADDRESS);

    expect(await readDocument(client.server.firestore, `users/${uid}`)).toBeDefined();
  });

  it('is the same for every spelling of an e-mail address', async () => {
    await client.signIn(' Mira@Example.TEST ');
    await client.signIn('mira@example.test');

    expect((await client.server.auth.listUsers()).users).toMatchObject([{ email: 'mira@example.test' }]);
  });

  it('is the same for every spelling of a phone number', async () => {
    await client.signIn('0888 123 456');
    await client.signIn('00359888123456');
    await client.signIn('+359 (0)888 123 456');

    expect((await client.server.auth.listUsers()).users).toMatchObject([{ phoneNumber: '+359888123456' }]);
  });
});

describe('a requested code', () => {
  let code: string;

  beforeEach(async () => {
    await client.requestCode(EMAIL_ADDRESS);
    code = client.getLastCode();
  });

  it('is accepted when pasted with a space', async () => {
    const pastedCode = `${code.slice(0, 3)} ${code.slice(3)}`;

    await expect(client.verifyCode(EMAIL_ADDRESS, pastedCode)).resolves.toMatchObject(SIGNED_IN);
  });

  it('is accepted 1 ms before 10 minutes have passed', async () => {
    client.server.advanceClock(10 * millisecondsInMinute - 1);

    await expect(client.verifyCode(EMAIL_ADDRESS, code)).resolves.toMatchObject(SIGNED_IN);
  });

  it('expires at 10 minutes', async () => {
    client.server.advanceClock(10 * millisecondsInMinute);

    await expect(client.verifyCode(EMAIL_ADDRESS, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  it('answers code_expired once it has been used', async () => {
    await client.verifyCode(EMAIL_ADDRESS, code);

    await expect(client.verifyCode(EMAIL_ADDRESS, code)).rejects.toMatchObject(CODE_EXPIRED);
  });

  it('yields one token for 10 simultaneous requests', async () => {
    const outcomes = await Promise.allSettled(Array.from({ length: 10 }, () => client.verifyCode(EMAIL_ADDRESS, code)));

    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it('is refused after a newer code was sent', async () => {
    await client.resendCode(EMAIL_ADDRESS);

    await expect(client.verifyCode(EMAIL_ADDRESS, code)).rejects.toMatchObject(WRONG_CODE);
  });

  it('is refused for another address', async () => {
    await client.requestCode('georgi@example.test');

    await expect(client.verifyCode('georgi@example.test', code)).rejects.toMatchObject(WRONG_CODE);
  });
});
