import type { CallableFunction } from 'firebase-functions/https';
import { declaredParams } from 'firebase-functions/params';

import { readBackendVariable } from '../../dev/backend/backend-environment';
import manifest from '../../functions/package.json';
import * as productionFunctions from '../../functions/src';
import packageLock from '../../package-lock.json';
import { callFunction, createInProcessServer } from '../support/backend/in-process-server';
import { receiveMessage, receiveSignInCode } from '../support/backend/inbox';
import { createUniqueEmailAddress, createUniquePhoneNumber } from '../support/backend/unique-addresses';
import { startSmsGateway, type SmsGateway } from './sign-in/sms-gateway';

const { requestCode, verifyCode, ...otherFunctions } = productionFunctions;

let gateway: SmsGateway;

beforeEach(async () => {
  gateway = await startSmsGateway();
  Object.assign(process.env, {
    SIGN_IN_CODE_HASH_KEY: 'test-code-hash-key',
    SMTP_URL: readBackendVariable('INBOX_SMTP_URL'),
    MAIL_FROM_ADDRESS: 'sender@example.test',
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TOKEN: 'gateway-token',
    SMS_COUNTRIES: 'DE, BG',
  });
});

afterEach(() => {
  gateway.stop();
  jest.restoreAllMocks();
});

function getDeclaredSecrets({ __endpoint }: Pick<CallableFunction<unknown, unknown>, '__endpoint'>): Set<string> {
  return new Set(__endpoint.secretEnvironmentVariables?.map(({ key }) => key));
}

/** The emulator gives every secret to every function, so a missing declaration would otherwise fail only in production. */
async function recordSecretReads(operation: () => Promise<unknown>): Promise<Set<string>> {
  const secrets = declaredParams.filter((parameter) => parameter.constructor.name === 'SecretParam');
  const spies = secrets.map((secret) => ({ name: secret.name, spy: jest.spyOn(secret, 'value') }));
  await operation();
  return new Set(spies.filter(({ spy }) => spy.mock.calls.length > 0).map(({ name }) => name));
}

describe('secrets', () => {
  it('declares for requestCode exactly those that it reads', async () => {
    const readSecrets = await recordSecretReads(async () => {
      await callFunction(requestCode, { address: createUniqueEmailAddress() });
      await callFunction(requestCode, { address: createUniquePhoneNumber() });
    });

    expect(readSecrets).toEqual(new Set(['SIGN_IN_CODE_HASH_KEY', 'SMTP_URL', 'SMS_GATEWAY_TOKEN']));
    expect(getDeclaredSecrets(requestCode)).toEqual(readSecrets);
  });

  it('declares for verifyCode exactly those that it reads', async () => {
    const address = createUniqueEmailAddress();
    await callFunction(requestCode, { address });
    const code = await receiveSignInCode(address);

    const readSecrets = await recordSecretReads(() => callFunction(verifyCode, { address, code }));

    expect(readSecrets).toEqual(new Set(['SIGN_IN_CODE_HASH_KEY']));
    expect(getDeclaredSecrets(verifyCode)).toEqual(readSecrets);
  });

  it('declares none for the other functions', () => {
    expect(Object.values(otherFunctions).flatMap((cloudFunction) => [...getDeclaredSecrets(cloudFunction)])).toEqual(
      [],
    );
  });
});

it('sends mail from MAIL_FROM_ADDRESS through SMTP_URL', async () => {
  const address = createUniqueEmailAddress();

  await callFunction(requestCode, { address });

  expect((await receiveMessage(address)).from).toEqual([{ name: 'Хапка', address: 'sender@example.test' }]);
});

it('sends an SMS to SMS_GATEWAY_URL with SMS_GATEWAY_TOKEN', async () => {
  const address = createUniquePhoneNumber();

  await callFunction(requestCode, { address });

  expect(gateway.requests).toMatchObject([
    { headers: { authorization: 'Bearer gateway-token' }, body: expect.stringContaining(address) },
  ]);
});

it('exports every function that createFunctions returns', () => {
  expect(Object.keys(productionFunctions).sort()).toEqual(Object.keys(createInProcessServer().functions).sort());
});

it('deploys with the library versions that the tests run', () => {
  expect(manifest.dependencies).toEqual({
    'firebase-admin': packageLock.packages['node_modules/firebase-admin'].version,
    'firebase-functions': packageLock.packages['node_modules/firebase-functions'].version,
  });
});
