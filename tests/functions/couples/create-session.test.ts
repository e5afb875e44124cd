import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { DISHES } from '@domain/dishes/catalogue/dishes';

import { createCouplesServer, type CouplesServer } from './couples-server';

let server: CouplesServer;

beforeEach(async () => {
  server = await createCouplesServer();
});

it('returns a code of four digits', async () => {
  expect((await server.createSession('host')).code).toMatch(/^\d{4}$/);
});

it('stores a waiting session that expires after 30 minutes', async () => {
  const { sessionId, code } = await server.createSession('host', ['musaka', 'tarator']);

  expect(await server.readSession(sessionId)).toEqual({
    code,
    hostId: 'host',
    hostName: 'Мира',
    guestId: null,
    guestName: null,
    moodFilter: 'comfort',
    dishIds: ['musaka', 'tarator'],
    deckSeed: expect.any(Number),
    status: 'waiting',
    matchedDishId: null,
    leftByUserId: null,
    createdAt: Timestamp.fromMillis(server.getCurrentTimeMs()),
    expiresAt: Timestamp.fromMillis(server.getCurrentTimeMs() + 30 * millisecondsInMinute),
  });
});

it('stores a repeated dish id once', async () => {
  const { sessionId } = await server.createSession('host', ['musaka', 'musaka']);

  expect(await server.readSession(sessionId)).toMatchObject({ dishIds: ['musaka'] });
});

it('accepts 1,000 dish ids that are not in the catalogue', async () => {
  const dishIds = Array.from({ length: 1000 }, (_, index) => `future-dish-${index}`);

  const { sessionId } = await server.createSession('host', dishIds);

  expect(await server.readSession(sessionId)).toMatchObject({ dishIds });
});

it('accepts every dish id of the catalogue', async () => {
  const dishIds = DISHES.map((dish) => dish.id);

  const { sessionId } = await server.createSession('host', dishIds);

  expect(await server.readSession(sessionId)).toMatchObject({ dishIds });
});

it('refuses an empty deck', async () => {
  await expect(server.createSession('host', [])).rejects.toMatchObject({ details: { reason: 'no_common_dishes' } });
});

it.each(['host', 'guest'] as const)('ends the session in which the caller is the %s', async (userId) => {
  const { sessionId } = await server.createJoinedSession();

  await server.createSession(userId);

  expect(await server.readSession(sessionId)).toMatchObject({ status: 'expired', leftByUserId: userId });
});

it('leaves one live session after two simultaneous calls by one user', async () => {
  const replies = await Promise.all([server.createSession('host'), server.createSession('host')]);

  const sessions = await Promise.all(replies.map(({ sessionId }) => server.readSession(sessionId)));
  expect(sessions.map((session) => session?.status).sort()).toEqual(['expired', 'waiting']);
});

it('refuses a call over the rate limit', async () => {
  server = await createCouplesServer({ rateLimits: { sessionsPerUser: { maxCount: 1, windowSeconds: 3600 } } });
  await server.createSession('host');

  await expect(server.createSession('host')).rejects.toMatchObject({
    details: { reason: 'rate_limited', retryAfterSeconds: 3600 },
  });
});
