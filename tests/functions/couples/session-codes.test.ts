import { millisecondsInMinute } from 'date-fns/constants';

import { generateDigits } from '../../../functions/src/shared/generate-digits';
import { callFunction } from '../../support/backend/in-process-server';
import { createCouplesServer, type CouplesServer } from './couples-server';

// Every candidate is the same code, which forces the collision that chance would rarely produce.
jest.mock('../../../functions/src/shared/generate-digits', () => ({ generateDigits: jest.fn(() => '0042') }));

const NO_CODE_AVAILABLE = { details: { reason: 'no_code_available' } };

let server: CouplesServer;

beforeEach(async () => {
  server = await createCouplesServer();
  jest.mocked(generateDigits).mockClear();
});

it('tries one candidate when that one is free', async () => {
  await server.createSession('host');

  expect(generateDigits).toHaveBeenCalledTimes(1);
});

it('tries enough candidates to succeed in 99.9% of the calls with 90% of the codes in use', async () => {
  await server.createSession('host');
  jest.mocked(generateDigits).mockClear();

  await expect(server.createSession('third')).rejects.toMatchObject(NO_CODE_AVAILABLE);

  expect(0.9 ** jest.mocked(generateDigits).mock.calls.length).toBeLessThan(0.001);
});

it('gives a code to only one of two simultaneous hosts', async () => {
  const results = await Promise.allSettled([server.createSession('host'), server.createSession('third')]);

  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([{ reason: NO_CODE_AVAILABLE }]);
});

it("keeps a joined session's code reserved beyond 30 minutes", async () => {
  await server.createJoinedSession();
  server.advanceClock(119 * millisecondsInMinute);

  await expect(server.createSession('third')).rejects.toMatchObject(NO_CODE_AVAILABLE);
});

it('reuses the code of a session that timed out', async () => {
  await server.createSession('host');
  server.advanceClock(30 * millisecondsInMinute);

  expect((await server.createSession('third')).code).toBe('0042');
});

it('reuses the code of a session that was left', async () => {
  const { sessionId } = await server.createSession('host');
  await server.leaveSession('host', sessionId);

  expect((await server.createSession('third')).code).toBe('0042');
});

describe('a reused code', () => {
  let oldSessionId: string;
  let newSessionId: string;

  beforeEach(async () => {
    oldSessionId = (await server.createSession('host')).sessionId;
    server.advanceClock(30 * millisecondsInMinute);
    newSessionId = (await server.createSession('third')).sessionId;
  });

  it('leads to its new session after the old one is left', async () => {
    await server.leaveSession('host', oldSessionId);

    expect(await server.joinSession('guest', '0042')).toEqual({ sessionId: newSessionId });
  });

  it('leads to its new session after the old one is deleted', async () => {
    await callFunction(server.functions.deleteAccount, null, { userId: 'host' });

    expect(await server.joinSession('guest', '0042')).toEqual({ sessionId: newSessionId });
  });
});
