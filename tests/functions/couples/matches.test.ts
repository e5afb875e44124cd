import { millisecondsInMinute } from 'date-fns/constants';

import { writeSwipe } from '../support/documents';
import { deliverEvent } from '../support/trigger-events';
import { createCouplesServer, type CouplesServer } from './couples-server';

const SESSION_EXPIRED = { details: { reason: 'session_expired' } };

let server: CouplesServer;
let sessionId: string;

beforeEach(async () => {
  server = await createCouplesServer();
  ({ sessionId } = await server.createJoinedSession());
});

/** Writes a swipe and returns its undelivered event. */
async function createSwipeEvent(userId: string, dishId: string, liked = true) {
  const reference = await writeSwipe(server.firestore, sessionId, userId, dishId, liked);
  return { data: { after: await reference.get() } };
}

async function createMatchEvent(dishId: string) {
  await createSwipeEvent('host', dishId);
  return createSwipeEvent('guest', dishId);
}

const runTrigger = (event: Awaited<ReturnType<typeof createSwipeEvent>>) =>
  deliverEvent(server.functions.recordFirstMatch, event);

describe('recordFirstMatch', () => {
  it('records a mutual like', async () => {
    await runTrigger(await createMatchEvent('musaka'));

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'matched', matchedDishId: 'musaka' });
  });

  it('ignores a like of a dish that the partner skipped', async () => {
    await createSwipeEvent('host', 'musaka', false);

    await runTrigger(await createSwipeEvent('guest', 'musaka'));

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'active', matchedDishId: null });
  });

  it('records the match when both partners like a dish at once', async () => {
    await Promise.all(['host', 'guest'].map(async (userId) => runTrigger(await createSwipeEvent(userId, 'musaka'))));

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'matched', matchedDishId: 'musaka' });
  });

  it('records only one of two matches that were completed at once', async () => {
    const [musakaEvent, taratorEvent] = await Promise.all([createMatchEvent('musaka'), createMatchEvent('tarator')]);
    await runTrigger(musakaEvent);

    await runTrigger(taratorEvent);

    expect(await server.readSession(sessionId)).toMatchObject({ matchedDishId: 'musaka' });
  });

  it('does not reactivate a session that was left', async () => {
    const event = await createMatchEvent('musaka');
    await server.leaveSession('host', sessionId);

    await runTrigger(event);

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'expired' });
  });

  it('does not recreate a deleted session', async () => {
    const event = await createMatchEvent('musaka');
    await server.firestore.doc(`sessions/${sessionId}`).delete();

    await runTrigger(event);

    expect(await server.readSession(sessionId)).toBeUndefined();
  });
});

describe('resumeSession', () => {
  it('returns a matched session to active', async () => {
    await runTrigger(await createMatchEvent('musaka'));

    await server.resumeSession('guest', sessionId);

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'active', matchedDishId: 'musaka' });
  });

  it('is not undone by a trigger that arrives afterwards', async () => {
    const event = await createMatchEvent('musaka');
    await server.resumeSession('host', sessionId);

    await runTrigger(event);

    expect(await server.readSession(sessionId)).toMatchObject({ status: 'active', matchedDishId: 'musaka' });
  });

  it('does not activate a session without a guest', async () => {
    const waiting = await server.createSession('third');

    await server.resumeSession('third', waiting.sessionId);

    expect(await server.readSession(waiting.sessionId)).toMatchObject({ status: 'waiting' });
  });

  it('answers session_expired after 2 hours', async () => {
    server.advanceClock(120 * millisecondsInMinute);

    await expect(server.resumeSession('host', sessionId)).rejects.toMatchObject(SESSION_EXPIRED);
  });

  it('answers session_expired after the partner has left', async () => {
    await server.leaveSession('guest', sessionId);

    await expect(server.resumeSession('host', sessionId)).rejects.toMatchObject(SESSION_EXPIRED);
  });

  it('refuses a third user', async () => {
    await expect(server.resumeSession('third', sessionId)).rejects.toMatchObject({ details: { reason: 'forbidden' } });
  });
});
