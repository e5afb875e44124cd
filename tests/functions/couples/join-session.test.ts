import { millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';

import { createCouplesServer, type CouplesServer } from './couples-server';

const CODE_NOT_FOUND = { details: { reason: 'code_not_found' } };

let server: CouplesServer;
let sessionId: string;
let code: string;
let unknownCode: string;

beforeEach(async () => {
  server = await createCouplesServer();
  ({ sessionId, code } = await server.createSession('host', ['banitsa', 'musaka', 'tarator']));
  unknownCode = code === '0000' ? '0001' : '0000';
});

describe('a successful join', () => {
  it('activates the session with the guest', async () => {
    await server.joinSession('guest', code);

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'active', guestId: 'guest', guestName: 'Иво' });
  });

  it('keeps the dishes that both partners sent', async () => {
    await server.joinSession('guest', code, ['tarator', 'sushi', 'banitsa']);

    expect(await server.readSession(sessionId)).toMatchObject({ dishIds: ['banitsa', 'tarator'] });
  });

  it('moves the expiry to 2 hours after the creation', async () => {
    const expiresAt = Timestamp.fromMillis(server.getCurrentTimeMs() + 120 * millisecondsInMinute);
    server.advanceClock(30 * millisecondsInMinute - 1);

    await server.joinSession('guest', code);

    expect(await server.readSession(sessionId)).toMatchObject({ expiresAt });
  });

  it("ends the guest's previous session", async () => {
    const previous = await server.createSession('guest');

    await server.joinSession('guest', code);

    expect(await server.readSession(previous.sessionId)).toMatchObject({ status: 'expired', leftByUserId: 'guest' });
  });

  it('returns the same session when repeated', async () => {
    await server.joinSession('guest', code);

    expect(await server.joinSession('guest', code, ['musaka'])).toEqual({ sessionId });
  });

  it('changes nothing when repeated', async () => {
    await server.joinSession('guest', code);
    const expectedSession = await server.readSession(sessionId);

    await server.joinSession('guest', code, ['musaka']);

    expect(await server.readSession(sessionId)).toEqual(expectedSession);
  });
});

describe('a refused join', () => {
  it('answers code_not_found for an unknown code', async () => {
    await expect(server.joinSession('guest', unknownCode)).rejects.toMatchObject(CODE_NOT_FOUND);
  });

  it('answers code_not_found after 30 minutes of waiting', async () => {
    server.advanceClock(30 * millisecondsInMinute);

    await expect(server.joinSession('guest', code)).rejects.toMatchObject(CODE_NOT_FOUND);
  });

  it('answers code_not_found after the host has cancelled', async () => {
    await server.leaveSession('host', sessionId);

    await expect(server.joinSession('guest', code)).rejects.toMatchObject(CODE_NOT_FOUND);
  });

  it("answers code_not_found for the caller's own ended session while the caller is a guest in another", async () => {
    const endedSession = await server.createSession('guest');
    await server.joinSession('guest', code);

    await expect(server.joinSession('guest', endedSession.code)).rejects.toMatchObject(CODE_NOT_FOUND);
  });

  it('answers own_code to the host', async () => {
    await expect(server.joinSession('host', code)).rejects.toMatchObject({ details: { reason: 'own_code' } });
  });

  it('by the host leaves the session unchanged', async () => {
    const expectedSession = await server.readSession(sessionId);

    await expect(server.joinSession('host', code)).rejects.toThrow();

    expect(await server.readSession(sessionId)).toEqual(expectedSession);
  });

  it('answers session_full to a third user', async () => {
    await server.joinSession('guest', code);

    await expect(server.joinSession('third', code)).rejects.toMatchObject({ details: { reason: 'session_full' } });
  });

  it('answers no_common_dishes when the two dish lists are disjoint', async () => {
    await expect(server.joinSession('guest', code, ['sushi'])).rejects.toMatchObject({
      details: { reason: 'no_common_dishes' },
    });
  });

  it('leaves the code usable', async () => {
    await expect(server.joinSession('guest', code, ['sushi'])).rejects.toThrow();

    expect(await server.joinSession('guest', code, ['musaka'])).toEqual({ sessionId });
  });

  it("keeps the guest's previous session", async () => {
    const previous = await server.createSession('guest');

    await expect(server.joinSession('guest', code, ['sushi'])).rejects.toThrow();

    expect(await server.readSession(previous.sessionId)).toMatchObject({ status: 'waiting' });
  });
});

describe('simultaneous joins', () => {
  it('admit one of two guests and tell the other that the session is full', async () => {
    const results = await Promise.allSettled([server.joinSession('guest', code), server.joinSession('third', code)]);

    expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'session_full' } } },
    ]);
  });

  it("give one shared session to two hosts who enter each other's code", async () => {
    const otherCode = (await server.createSession('guest')).code;

    const [first, second] = await Promise.all([
      server.joinSession('guest', code),
      server.joinSession('host', otherCode),
    ]);

    const liveSessions = await server.firestore.collection('sessions').where('status', '!=', 'expired').get();
    expect(second).toEqual(first);
    expect(liveSessions.docs.map((session) => session.id)).toEqual([first.sessionId]);
  });
});

describe('the rate limit', () => {
  const guessCodes = (guessCount: number) =>
    Promise.all(
      Array.from({ length: guessCount }, () =>
        server.joinSession('guest', unknownCode).catch((error) => error.details.reason),
      ),
    );

  it('refuses the correct code after 10 failures', async () => {
    await guessCodes(10);

    await expect(server.joinSession('guest', code)).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterSeconds: 600 },
    });
  });

  it('ends after 10 minutes', async () => {
    await guessCodes(10);
    server.advanceClock(10 * millisecondsInMinute);

    expect(await server.joinSession('guest', code)).toEqual({ sessionId });
  });

  it('evaluates exactly 10 of 15 simultaneous guesses', async () => {
    const reasons = await guessCodes(15);

    expect(reasons.filter((reason) => reason === 'code_not_found')).toHaveLength(10);
  });

  it('does not count a successful join', async () => {
    await guessCodes(9);
    await server.joinSession('guest', code);

    expect(await guessCodes(1)).toEqual(['code_not_found']);
  });
});
