import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import { createSignInClient, EMAIL_ADDRESS } from './sign-in-client';

const FOUR_WRONG_CODES = ['wrong_code', 'wrong_code', 'wrong_code', 'wrong_code'];

let client: ReturnType<typeof createSignInClient>;

beforeEach(async () => {
  client = createSignInClient();
  await client.requestCode(EMAIL_ADDRESS);
});

it('locks the address at the fifth wrong code', async () => {
  expect(await client.submitWrongCodes(EMAIL_ADDRESS, 5)).toEqual([...FOUR_WRONG_CODES, 'address_locked']);
});

it('accepts the correct code after 4 wrong codes', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 4);

  await expect(client.verifyCode(EMAIL_ADDRESS, client.getLastCode())).resolves.toHaveProperty('token');
});

it('refuses the correct code for 15 minutes after 4 wrong codes, a new code and 1 more wrong code', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 4);
  await client.resendCode(EMAIL_ADDRESS);
  await client.submitWrongCode(EMAIL_ADDRESS);

  await expect(client.verifyCode(EMAIL_ADDRESS, client.getLastCode())).rejects.toMatchObject({
    details: { reason: 'address_locked', retryAfterSeconds: 15 * 60 },
  });
});

it('keeps one wrong-attempt count for every spelling of an address', async () => {
  await client.submitWrongCodes(' Mira@Example.TEST ', 4);

  expect(await client.submitWrongCode('mira@example.test')).toBe('address_locked');
});

it('refuses a new code in the last second of the lock', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 5);

  client.server.advanceClock(15 * millisecondsInMinute - millisecondsInSecond);

  await expect(client.requestCode(EMAIL_ADDRESS)).rejects.toMatchObject({
    details: { reason: 'address_locked', retryAfterSeconds: 1 },
  });
});

it('unlocks the address after 15 minutes', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 5);

  client.server.advanceClock(15 * millisecondsInMinute);
  await client.requestCode(EMAIL_ADDRESS);

  await expect(client.verifyCode(EMAIL_ADDRESS, client.getLastCode())).resolves.toHaveProperty('token');
});

it('resets the wrong-attempt count when the lock ends', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 5);

  client.server.advanceClock(15 * millisecondsInMinute);
  await client.requestCode(EMAIL_ADDRESS);

  expect(await client.submitWrongCodes(EMAIL_ADDRESS, 4)).toEqual(FOUR_WRONG_CODES);
});

it('resets the wrong-attempt count at a successful sign-in', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 4);

  await client.verifyCode(EMAIL_ADDRESS, client.getLastCode());
  await client.resendCode(EMAIL_ADDRESS);

  expect(await client.submitWrongCodes(EMAIL_ADDRESS, 4)).toEqual(FOUR_WRONG_CODES);
});

it('leaves other addresses unlocked', async () => {
  await client.submitWrongCodes(EMAIL_ADDRESS, 5);

  await expect(client.signIn('georgi@example.test')).resolves.toHaveProperty('token');
});

it('evaluates exactly 5 of 30 simultaneous wrong codes', async () => {
  const reasons = await Promise.all(Array.from({ length: 30 }, () => client.submitWrongCode(EMAIL_ADDRESS)));

  const records = await client.server.firestore.collection('signInCodes').get();
  expect(records.docs.map((record) => record.get('wrongAttemptCount'))).toEqual([5]);
  expect(reasons.filter((reason) => reason !== 'address_locked')).toEqual(FOUR_WRONG_CODES);
});
