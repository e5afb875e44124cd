import { millisecondsInMinute } from 'date-fns/constants';

import { createCouplesServer, type CouplesServer } from './couples-server';

let server: CouplesServer;
let sessionId: string;

beforeEach(async () => {
  server = await createCouplesServer();
  ({ sessionId } = await server.createJoinedSession());
});

it.each(['host', 'guest'] as const)('records that the %s left', async (userId) => {
  await server.leaveSession(userId, sessionId);

  expect(await server.readSession(sessionId)).toMatchObject({ status: 'expired', leftByUserId: userId });
});

it('keeps the partner who left first when the other leaves too', async () => {
  await server.leaveSession('guest', sessionId);

  await server.leaveSession('host', sessionId);

  expect(await server.readSession(sessionId)).toMatchObject({ leftByUserId: 'guest' });
});

it('records a timeout when expiresAt has already passed', async () => {
  server.advanceClock(120 * millisecondsInMinute);

  await server.leaveSession('host', sessionId);

  expect(await server.readSession(sessionId)).toMatchObject({ status: 'expired', leftByUserId: null });
});

it('refuses a third user', async () => {
  await expect(server.leaveSession('third', sessionId)).rejects.toMatchObject({ details: { reason: 'forbidden' } });
});

it('answers session_expired for a deleted session', async () => {
  await expect(server.leaveSession('host', 'deleted')).rejects.toMatchObject({
    details: { reason: 'session_expired' },
  });
});
