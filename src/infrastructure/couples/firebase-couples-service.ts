import { failWith, succeed, type Result } from '@core/result';
import type { CouplesService } from '@domain/couples/couples-service';
import type { CoupleSession } from '@domain/couples/session';
import { getSwipeId } from '@domain/couples/swipe';
import { emptyReplySchema } from '@infrastructure/firebase/empty-reply-schema';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { doc, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import * as v from 'valibot';
import { getPresenceCollection, getSessionReference, getSwipeCollection, parseSession } from './session-documents';
import { subscribeToSession } from './subscribe-to-session';

const sessionReplySchema = v.object({ sessionId: v.string() });

export function createFirebaseCouplesService(client: FirebaseClient): CouplesService {
  const { firestore, callFunction, runRequest, writeDocument } = client;

  async function requestSession(functionName: string, data: object): Promise<Result<CoupleSession>> {
    const reply = await callFunction(functionName, data, sessionReplySchema);
    if (!reply.ok) return reply;
    const document = await runRequest(() => getDocFromServer(getSessionReference(firestore, reply.value.sessionId)));
    if (!document.ok) return document;
    const session = parseSession(document.value);
    return session ? succeed(session) : failWith('unexpected');
  }

  return {
    createSession: (moodFilter, dishIds) => requestSession('createSession', { moodFilter, dishIds }),
    joinSession: (code, dishIds) => requestSession('joinSession', { code, dishIds }),
    resumeSession: (sessionId) => callFunction('resumeSession', { sessionId }, emptyReplySchema),
    leaveSession: (sessionId) => callFunction('leaveSession', { sessionId }, emptyReplySchema),
    sendSwipe: (swipe) => {
      const reference = doc(getSwipeCollection(firestore, swipe.sessionId), getSwipeId(swipe.userId, swipe.dishId));
      return writeDocument(reference, () => setDoc(reference, { ...swipe, at: serverTimestamp() }));
    },
    sendHeartbeat: (sessionId, { userId, swipeCount }) => {
      const reference = doc(getPresenceCollection(firestore, sessionId), userId);
      return writeDocument(reference, () => setDoc(reference, { swipeCount, lastSeenAt: serverTimestamp() }));
    },
    subscribe: (sessionId, onSnapshot, onError) => subscribeToSession(firestore, sessionId, onSnapshot, onError),
  };
}
