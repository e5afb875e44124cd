import { millisecondsInHour } from 'date-fns/constants';
import type { ScheduledEvent } from 'firebase-functions/scheduler';

import { findDocumentPathsContaining } from '../support/backend/scan-database';
import { createCouplesServer, type CouplesServer } from './couples/couples-server';
import { listDocumentIds, writeSwipe } from './support/documents';

let server: CouplesServer;

beforeEach(async () => {
  server = await createCouplesServer();
});

const runSchedule = () => server.functions.deleteExpiredDocuments.run({} as ScheduledEvent);

it.each(['sessionCodes', 'latestSessions', 'signInCodes', 'rateLimits'])(
  'deletes only the expired %s',
  async (collectionName) => {
    await server.firestore.doc(`${collectionName}/expired`).set({ expiresAt: new Date(server.getCurrentTimeMs()) });
    await server.firestore.doc(`${collectionName}/valid`).set({ expiresAt: new Date(server.getCurrentTimeMs() + 1) });

    await runSchedule();

    expect(await listDocumentIds(server.firestore, collectionName)).toEqual(['valid']);
  },
);

it('keeps a session for a day after its expiry', async () => {
  const { sessionId } = await server.createJoinedSession();
  server.advanceClock(26 * millisecondsInHour - 1);

  await runSchedule();

  expect(await listDocumentIds(server.firestore, 'sessions')).toEqual([sessionId]);
});

it('deletes a session with its swipes, heartbeats and code a day after its expiry', async () => {
  const { sessionId } = await server.createJoinedSession();
  await writeSwipe(server.firestore, sessionId, 'host', 'musaka');
  await server.firestore.doc(`sessions/${sessionId}/presence/guest`).set({ swipeCount: 0 });
  server.advanceClock(26 * millisecondsInHour);

  await runSchedule();

  expect(await findDocumentPathsContaining(server.firestore, sessionId)).toEqual([]);
});
