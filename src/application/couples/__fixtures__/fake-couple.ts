import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { succeed } from '@core/result';
import type { Notifier } from '@domain/platform/notifier';
import { createStore } from 'zustand/vanilla';
import { createCouplesStore } from '../couples-store';
import { createFakeCouplesService, type NetworkMode } from './fake-couples-service';
import { createFakeSessionServer, type FakeSessionServer } from './fake-session-server';

// Every function here needs jest.useFakeTimers().

export const DISH_IDS = ['banitsa', 'musaka', 'ramen', 'sushi'];

/** Advances the time by several round trips, which is far less than one heartbeat interval. */
export async function settleRequests<T>(operation?: Promise<T>) {
  await jest.advanceTimersByTimeAsync(100);
  return operation;
}

/** A couples store with its own storage, clock and network. */
export function createFakePhone(server: FakeSessionServer, userId: 'host' | 'guest') {
  const device = createFakeDevice();
  const network = createStore<NetworkMode>(() => 'online');
  const couplesService = createFakeCouplesService(server, userId, network);
  const notifier: Notifier = { register: async () => succeed(), send: jest.fn(async () => succeed()) };

  function launchApp() {
    const context = createUserContext(device, userId);
    return { context, store: createCouplesStore(context, { ...device, couplesService, notifier }) };
  }
  let app = launchApp();

  function getSession() {
    const { session } = app.store.getState();
    if (!session) throw new Error(`The store of ${userId} has no session`);
    return session;
  }

  return {
    ...device,
    couplesService,
    notifier,
    getSession,
    getStore: () => app.store,
    swipeCards: async (...choices: ('like' | 'skip')[]) => {
      for (const choice of choices) {
        const { deck, swipeCount } = getSession();
        await app.store.swipeDish(deck[swipeCount]!, choice === 'like');
      }
    },
    setNetwork: (mode: NetworkMode) => {
      network.setState(mode);
      device.networkMonitor.emit(mode !== 'offline');
    },
    signOut: () => app.context.dispose(),
    restart: async () => {
      app.context.dispose();
      app = launchApp();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;

export async function createWaitingHost(dishIds = DISH_IDS) {
  const server = createFakeSessionServer();
  const host = createFakePhone(server, 'host');
  await settleRequests(host.getStore().createSession(null, dishIds));
  return { server, host };
}

export async function createCouple(dishIds = DISH_IDS) {
  const { server, host } = await createWaitingHost(dishIds);
  const guest = createFakePhone(server, 'guest');
  await settleRequests(guest.getStore().joinSession('0042', dishIds));
  return { server, host, guest, deck: host.getSession().deck };
}
