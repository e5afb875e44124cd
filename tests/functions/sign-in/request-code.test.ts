import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { callFunction } from '../../support/backend/in-process-server';
import { createTestUser } from '../../support/backend/test-users';
import { createSignInClient, EMAIL_ADDRESS, PHONE_NUMBER } from './sign-in-client';

jest.mock('firebase-functions/logger');

const ONE_AN_HOUR = { maxCount: 1, windowSeconds: 3600 };
const ACCEPTED = { resendAfterSeconds: 30 };
const RATE_LIMITED = { details: { reason: 'rate_limited' } };

it('gives the same reply for an address with and without an account', async () => {
  const client = createSignInClient();
  await createTestUser({ address: 'known@example.test' }, client.server);

  const replies = [await client.requestCode('known@example.test'), await client.requestCode('unknown@example.test')];

  expect(replies).toEqual([ACCEPTED, ACCEPTED]);
});

it('creates no account', async () => {
  const client = createSignInClient();

  await client.requestCode(EMAIL_ADDRESS);

  expect((await client.server.auth.listUsers()).users).toEqual([]);
});

it.each([null, EMAIL_ADDRESS, {}, { address: 359888123456 }, { address: [EMAIL_ADDRESS] }])(
  'refuses the arguments %j',
  async (data) => {
    const { server } = createSignInClient();

    await expect(callFunction(server.functions.requestCode, data)).rejects.toMatchObject({
      details: { reason: 'invalid_argument' },
    });
  },
);

describe('SMS countries', () => {
  it('refuses a mobile number of a country that is not configured', async () => {
    await expect(createSignInClient().requestCode('+49 151 23456789')).rejects.toMatchObject({
      details: { reason: 'invalid_address', cause: 'unsupported_country' },
    });
  });

  it('sends to every configured country', async () => {
    const client = createSignInClient({ getSmsCountries: () => ['BG', 'DE'] });

    await client.requestCode('+49 151 23456789');

    expect(client.server.sentMessages).toMatchObject([{ to: '+4915123456789' }]);
  });
});

describe('a failed delivery', () => {
  const createSenderThatFailsOnce = () => ({ send: jest.fn().mockRejectedValueOnce(new Error('Connection refused')) });

  it('is refused with delivery_failed', async () => {
    const client = createSignInClient({ smsSender: createSenderThatFailsOnce() });

    await expect(client.requestCode(PHONE_NUMBER)).rejects.toMatchObject({ details: { reason: 'delivery_failed' } });
  });

  it('can be retried at once', async () => {
    const client = createSignInClient({ mailSender: createSenderThatFailsOnce() });
    await expect(client.requestCode(EMAIL_ADDRESS)).rejects.toThrow();

    await expect(client.requestCode(EMAIL_ADDRESS)).resolves.toEqual(ACCEPTED);
  });

  it.each([
    ['mailSender', EMAIL_ADDRESS],
    ['smsSender', PHONE_NUMBER],
  ] as const)('by %s leaves the previous code valid', async (senderName, address) => {
    const client = createSignInClient();
    await client.requestCode(address);
    jest.spyOn(client.server[senderName], 'send').mockRejectedValue(new Error('Connection refused'));
    await expect(client.resendCode(address)).rejects.toThrow();

    await expect(client.verifyCode(address, client.getLastCode())).resolves.toHaveProperty('token');
  });
});

describe('the resend interval', () => {
  it('refuses a second code after 29 seconds', async () => {
    const client = createSignInClient();
    await client.requestCode(EMAIL_ADDRESS);

    client.server.advanceClock(29 * millisecondsInSecond);

    await expect(client.requestCode(EMAIL_ADDRESS)).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterSeconds: 1 },
    });
  });

  it('sends a second code after 30 seconds', async () => {
    const client = createSignInClient();
    await client.requestCode(EMAIL_ADDRESS);

    client.server.advanceClock(30 * millisecondsInSecond);

    await expect(client.requestCode(EMAIL_ADDRESS)).resolves.toEqual(ACCEPTED);
  });

  it('sends one message for 10 simultaneous requests', async () => {
    const client = createSignInClient();

    await Promise.allSettled(Array.from({ length: 10 }, () => client.requestCode(EMAIL_ADDRESS)));

    expect(client.server.sentMessages).toHaveLength(1);
  });
});

describe('the hourly limit of an address', () => {
  async function requestFiveCodesInTwoMinutes() {
    const client = createSignInClient();
    await client.requestCode(EMAIL_ADDRESS);
    for (let resendCount = 0; resendCount < 4; resendCount += 1) await client.resendCode(EMAIL_ADDRESS);
    return client;
  }

  it('refuses the sixth code for the rest of the hour', async () => {
    const client = await requestFiveCodesInTwoMinutes();

    await expect(client.requestCode(EMAIL_ADDRESS)).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterSeconds: 58 * 60 },
    });
  });

  it('sends a code again an hour after the first', async () => {
    const client = await requestFiveCodesInTwoMinutes();

    client.server.advanceClock(58 * millisecondsInMinute);

    await expect(client.requestCode(EMAIL_ADDRESS)).resolves.toEqual(ACCEPTED);
  });

  it('does not count a request that another limit refused', async () => {
    const client = createSignInClient({ rateLimits: { codesPerAddress: { maxCount: 2, windowSeconds: 3600 } } });
    await client.requestCode(EMAIL_ADDRESS);
    await expect(client.requestCode(EMAIL_ADDRESS)).rejects.toMatchObject(RATE_LIMITED);

    await expect(client.resendCode(EMAIL_ADDRESS)).resolves.toEqual(ACCEPTED);
  });
});

describe('the per-IP limit', () => {
  it.each([
    ['one IPv4 address', '203.0.113.7', '203.0.113.7'],
    ['one peer, whatever it put in X-Forwarded-For', '192.0.2.1, 203.0.113.7', '192.0.2.2, 203.0.113.7'],
    ['one IPv6 /64', '2001:db8::1', '2001:db8:0:0:a:b:c:d'],
  ])('counts together the requests of %s', async (_case, firstHeader, secondHeader) => {
    const client = createSignInClient({ rateLimits: { codesPerIp: ONE_AN_HOUR } });
    await client.requestCode('first@example.test', firstHeader);

    await expect(client.requestCode('second@example.test', secondHeader)).rejects.toMatchObject(RATE_LIMITED);
  });

  it.each([
    ['from another IPv4 address', '203.0.113.7', '203.0.113.8'],
    ['from another IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['without an IP address', '', ''],
  ])('accepts a second request %s', async (_case, firstHeader, secondHeader) => {
    const client = createSignInClient({ rateLimits: { codesPerIp: ONE_AN_HOUR } });
    await client.requestCode('first@example.test', firstHeader);

    await expect(client.requestCode('second@example.test', secondHeader)).resolves.toEqual(ACCEPTED);
  });
});

describe('the daily SMS limit', () => {
  async function exhaustSmsLimit() {
    const client = createSignInClient({ rateLimits: { smsPerDay: { maxCount: 1, windowSeconds: 86_400 } } });
    await client.requestCode(PHONE_NUMBER);
    return client;
  }

  it('counts all numbers together', async () => {
    const client = await exhaustSmsLimit();

    await expect(client.requestCode('+359878123456')).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterSeconds: 86_400 },
    });
  });

  it('does not apply to e-mail', async () => {
    const client = await exhaustSmsLimit();

    await expect(client.requestCode(EMAIL_ADDRESS)).resolves.toEqual(ACCEPTED);
  });
});
