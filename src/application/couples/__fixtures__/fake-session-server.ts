import { failWith, succeed, type Result } from '@core/result';
import type { CoupleSession, Presence } from '@domain/couples/session';
import { isSessionLive, JOINED_SESSION_LIFETIME_MS, WAITING_SESSION_LIFETIME_MS } from '@domain/couples/session-expiry';
import { getSwipeId, type Swipe } from '@domain/couples/swipe';
import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';

interface ServerState {
  session: CoupleSession | null;
  swipes: Record<string, Swipe>;
  presences: Record<string, Presence>;
}

/** The latest session of the users `host` and `guest`, in memory. It refuses the swipes that the rules refuse. */
export function createFakeSessionServer() {
  const store = createStore<ServerState>(() => ({ session: null, swipes: {}, presences: {} }));
  const getSwipes = () => Object.values(store.getState().swipes);

  function updateSession(change: Partial<CoupleSession>): Result<CoupleSession> {
    const { session } = store.getState();
    if (!session) return failWith('session_expired');
    store.setState({ session: { ...session, ...change } });
    return succeed({ ...session, ...change });
  }

  function createSession(dishIds: readonly string[]): Result<CoupleSession> {
    const session: CoupleSession = {
      id: randomUUID(),
      code: '0042',
      hostId: 'host',
      hostName: 'Мира',
      guestId: null,
      guestName: null,
      moodFilter: null,
      dishIds,
      deckSeed: 7,
      status: 'waiting',
      matchedDishId: null,
      leftByUserId: null,
      createdAt: Date.now(),
      expiresAt: Date.now() + WAITING_SESSION_LIFETIME_MS,
    };
    store.setState({ session, swipes: {}, presences: {} });
    return succeed(session);
  }

  function writeSwipe(swipe: Omit<Swipe, 'at'>): Result {
    const { session, swipes } = store.getState();
    const swipeId = getSwipeId(swipe.userId, swipe.dishId);
    if (!session || !isSessionLive(session, Date.now())) return failWith('forbidden');
    if (swipes[swipeId]?.liked && !swipe.liked) return failWith('forbidden');
    store.setState({ swipes: { ...swipes, [swipeId]: { ...swipe, at: Date.now() } } });
    return succeed();
  }

  function writeHeartbeat(heartbeat: Omit<Presence, 'lastSeenAt'>): Result {
    const presence = { ...heartbeat, lastSeenAt: Date.now() };
    store.setState(({ presences }) => ({ presences: { ...presences, [presence.userId]: presence } }));
    return succeed();
  }

  return {
    subscribe: store.subscribe,
    getSwipes,
    getDocuments: () => ({
      session: store.getState().session,
      likes: getSwipes().filter((swipe) => swipe.liked),
      presences: Object.values(store.getState().presences),
    }),
    createSession,
    updateSession,
    addGuest: () =>
      updateSession({
        guestId: 'guest',
        guestName: 'Георги',
        status: 'active',
        expiresAt: Date.now() + JOINED_SESSION_LIFETIME_MS,
      }),
    deleteSession: () => store.setState(store.getInitialState()),
    writeSwipe,
    writeHeartbeat,
  };
}

export type FakeSessionServer = ReturnType<typeof createFakeSessionServer>;
