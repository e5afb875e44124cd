import { readFile } from 'node:fs/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@core/functions-region';

import { readBackendVariable } from '../../../dev/backend/backend-environment';
import { getBackendAddresses } from '../../support/backend/backend-addresses';
import { extractSignInCode, receiveMessage, receiveSignInCode } from '../../support/backend/inbox';
import { createTestUser } from '../../support/backend/test-users';
import { createUniqueEmailAddress, createUniquePhoneNumber } from '../../support/backend/unique-addresses';

const { projectId, host, ports } = getBackendAddresses();
const app = initializeApp({ projectId, apiKey: 'test-api-key' });
const auth = getAuth(app);
const functions = getFunctions(app, FUNCTIONS_REGION);
connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFunctionsEmulator(functions, host, ports.functions);

const requestCode = httpsCallable(functions, 'requestCode');
const verifyCode = httpsCallable<unknown, { token: string }>(functions, 'verifyCode');

afterAll(() => deleteApp(app));

async function signIn(address: string) {
  await requestCode({ address });
  const code = await receiveSignInCode(address);
  const { data } = await verifyCode({ address, code });
  const { user } = await signInWithCustomToken(auth, data.token);
  return { user, code };
}

it('delivers a Bulgarian e-mail with the code', async () => {
  const address = createUniqueEmailAddress();

  await requestCode({ address });

  const message = await receiveMessage(address);
  const code = extractSignInCode(message.text);
  expect(message).toMatchObject({
    from: [{ name: 'Хапка' }],
    subject: `${code} е кодът ти за вход в Хапка`,
    text: expect.stringContaining('Важи 10 минути'),
    html: expect.stringContaining(code),
  });
});

it('signs in with the code from an e-mail', async () => {
  const address = createUniqueEmailAddress();

  const { user } = await signIn(address);

  expect(user.email).toBe(address);
});

it('signs in with the code from an SMS', async () => {
  const address = createUniquePhoneNumber();

  const { user } = await signIn(address);

  expect(user.phoneNumber).toBe(address);
});

it("puts the moderator claim on a moderator's token", async () => {
  const moderator = await createTestUser({ isModerator: true });

  const { user } = await signIn(moderator.address);

  expect((await user.getIdTokenResult()).claims.moderator).toBe(true);
});

it('passes the details of a refusal to the client SDK', async () => {
  await expect(requestCode({ address: '02 981 2345' })).rejects.toMatchObject({
    details: { reason: 'invalid_address', cause: 'landline' },
  });
});

describe("the functions' log after a sign-in", () => {
  const address = createUniqueEmailAddress();
  let code: string;
  let log: string;

  beforeAll(async () => {
    ({ code } = await signIn(address));
    log = await readFile(readBackendVariable('EMULATOR_LOG_PATH'), 'utf8');
  });

  it('records the call of verifyCode', () => {
    expect(log).toContain('Beginning execution of "europe-west1-verifyCode"');
  });

  it('does not hold the code', () => {
    // The emulator logs durations with six decimal places, such as 12.345678ms.
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('does not hold the address', () => {
    expect(log).not.toContain(address);
  });
});
