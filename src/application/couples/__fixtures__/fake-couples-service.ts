import { failWith, type Result } from '@core/result';
import type { CouplesService } from '@domain/couples/couples-service';
import { deriveMatches } from '@domain/couples/matches';
import type { Swipe } from '@domain/couples/swipe';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FakeSessionServer } from './fake-session-server';

const LATENCY_MS = 10;
const REQUEST_TIMEOUT_MS = 12_000;

/** Under `silent` and `repliesLost` the phone believes that it is online. */
export type NetworkMode = 'online' | 'offline' | 'silent' | 'repliesLost';

const waitMs = (durationMs: number) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** One phone's connection to `server`. */
export function createFakeCouplesService(
  server: FakeSessionServer,
  userId: string,
  network: StoreApi<NetworkMode>,
): CouplesService {
  const pendingSwipes = createStore<Omit<Swipe, 'at'>[]>(() => []);

  async function sendRequest<T>(handleRequest: () => Result<T>): Promise<Result<T>> {
    const mode = network.getState();
    if (mode === 'offline') return failWith('offline');
    await waitMs(LATENCY_MS);
    if (mode === 'online') return handleRequest();
    if (mode === 'repliesLost') handleRequest();
    await waitMs(REQUEST_TIMEOUT_MS);
    return failWith('timeout');
  }

  function resumeSession() {
    const [firstMatch] = deriveMatches(server.getDocuments().likes);
    return server.updateSession({ status: 'active', matchedDishId: firstMatch?.dishId ?? null });
  }

  async function sendSwipe(swipe: Omit<Swipe, 'at'>) {
    pendingSwipes.setState((swipes) => [...swipes, swipe], true);
    const result = await sendRequest(() => server.writeSwipe(swipe));
    pendingSwipes.setState((swipes) => swipes.filter((pendingSwipe) => pendingSwipe !== swipe), true);
    return result;
  }

  function getSnapshot() {
    const documents = server.getDocuments();
    const pendingDishIds = pendingSwipes.getState().flatMap(({ dishId, liked }) => (liked ? dishId : []));
    const likes = documents.likes.filter((like) => like.userId !== userId || !pendingDishIds.includes(like.dishId));
    return { ...documents, likes, hasPendingLikes: pendingDishIds.length > 0 };
  }

  return {
    createSession: (_moodFilter, dishIds) => sendRequest(() => server.createSession(dishIds)),
    joinSession: () => sendRequest(server.addGuest),
    resumeSession: () => sendRequest(resumeSession),
    leaveSession: () => sendRequest(() => server.updateSession({ status: 'expired', leftByUserId: userId })),
    sendSwipe,
    sendHeartbeat: (_sessionId, heartbeat) => sendRequest(() => server.writeHeartbeat(heartbeat)),
    subscribe: (sessionId, listener) => {
      function deliverSnapshot() {
        const snapshot = getSnapshot();
        const isOtherSession = snapshot.session !== null && snapshot.session.id !== sessionId;
        if (network.getState() === 'online' && !isOtherSession) listener(snapshot);
      }
      const subscriptions = [server, network, pendingSwipes].map((source) => source.subscribe(deliverSnapshot));
      const firstSnapshotTimer = setTimeout(deliverSnapshot, LATENCY_MS);
      return () => {
        clearTimeout(firstSnapshotTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
