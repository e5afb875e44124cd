import { createFakeDevice } from '@application/__fixtures__/fake-device';
import { openOnboardingStore } from '@application/onboarding/onboarding-store';
import { createApp, type Adapters } from '@bootstrap/create-app';
import { createDeviceAdapters } from '@bootstrap/device-adapters';
import { createFirebaseAdapters } from '@bootstrap/firebase-adapters';
import { createFirebaseClient } from '@infrastructure/firebase/firebase-client';
import { waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { createEmulatorServices } from '../../../dev/app/emulator-services';
import { FakeNotifier } from '../../../dev/app/fake-notifier';
import { FakeMediaStore } from '../../../dev/media/fake-media-store';
import type { TestUser } from '../backend/test-users';
import { startBackendProxy, type ProxyMode } from './backend-proxy';
import { removeAllPhones, setPhoneApp } from './phone-renderer';
import { createScreenDriver } from './screen-driver';
import { createFakeDeepLinks, createFakeShareSheet, createFakeToaster } from './ui-fakes';

/** Long enough for a cold function on a busy machine. */
const TEST_REQUEST_TIMEOUT_MS = 45_000;

/** Under `silent` and `repliesHeld` the phone believes that it is online. */
type NetworkMode = 'online' | 'offline' | 'silent' | 'repliesHeld';

const PROXY_MODES: Record<NetworkMode, ProxyMode> = {
  online: 'open',
  offline: 'stalled',
  silent: 'stalled',
  repliesHeld: 'requestsOnly',
};

export interface LaunchOptions {
  /** Signs this user in before the first render. Later launches restore the sign-in from storage. */
  user?: TestUser;
  /** Leaves onboarding uncompleted. */
  isFreshInstall?: boolean;
  /** Lower it to test a timeout. */
  requestTimeoutMs?: number;
  /** Replaces or wraps adapters. */
  overrideAdapters?: (adapters: Adapters) => Partial<Adapters>;
}

const shutdownCallbacks = new Set<() => Promise<void>>();

// The Firestore emulator can corrupt a gRPC listen stream when a write coincides with a new listener. The phone then
// receives nothing for a minute or more. A retry prints the first failure, so another cause stays visible.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

beforeEach(() => {
  // Listeners and timers update the app outside act(), as they do on a phone.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  removeAllPhones();
  await Promise.all([...shutdownCallbacks].map((shutDown) => shutDown()));
});

/** A phone with its own storage, clock and network, which runs the whole app against the emulators. */
export async function createPhone() {
  const device = {
    ...createFakeDevice(),
    notifier: new FakeNotifier(),
    mediaStore: new FakeMediaStore(),
    shareSheet: createFakeShareSheet(),
    deepLinks: createFakeDeepLinks(),
  };
  const phoneId = device.createId();
  const driver = createScreenDriver(await setPhoneApp(phoneId, null));
  let networkMode: NetworkMode = 'online';
  let runningApp: { proxy: Awaited<ReturnType<typeof startBackendProxy>>; shutDown: () => Promise<void> } | null = null;

  const authPersistence = getReactNativePersistence({
    getItem: async (key) => device.storage.values.get(key) ?? null,
    setItem: async (key, value) => void device.storage.values.set(key, value),
    removeItem: async (key) => void device.storage.values.delete(key),
  });

  async function launch({ user, isFreshInstall, requestTimeoutMs, overrideAdapters }: LaunchOptions = {}) {
    if (!isFreshInstall) (await openOnboardingStore(device.storage)).markCompleted();
    const proxy = await startBackendProxy(PROXY_MODES[networkMode]);
    const services = createEmulatorServices(proxy, authPersistence, phoneId);
    const subscriptions: (() => void)[] = [];
    const shutDown = async () => {
      shutdownCallbacks.delete(shutDown);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      proxy.stop();
      await deleteApp(services.app);
    };
    shutdownCallbacks.add(shutDown);
    runningApp = { proxy, shutDown };

    if (user) await signInWithCustomToken(services.auth, user.customToken);
    // The client subscribes for the life of the process, which shutDown ends.
    const subscribe = (listener: (isOnline: boolean) => void) => {
      const unsubscribe = device.networkMonitor.subscribe(listener);
      subscriptions.push(unsubscribe);
      return unsubscribe;
    };
    const client = createFirebaseClient(services, { subscribe }, requestTimeoutMs ?? TEST_REQUEST_TIMEOUT_MS);
    const adapters: Adapters = {
      ...createDeviceAdapters(),
      ...createFirebaseAdapters(client),
      ...device,
      toaster: createFakeToaster(),
      appVersion: '1.2.3',
      contactEmail: 'kontakt@example.test',
    };
    const root = await setPhoneApp(phoneId, createApp({ ...adapters, ...overrideAdapters?.(adapters) }));
    await waitFor(() => expect(root).not.toBeEmptyElement());
  }

  /** Ends the app as the system would: requests in flight are lost, and storage remains. */
  async function kill() {
    await setPhoneApp(phoneId, null);
    await runningApp?.shutDown();
    runningApp = null;
    device.deepLinks.setUrl(null);
  }

  return {
    ...device,
    ...driver,
    launch,
    kill,
    restart: async (options?: LaunchOptions) => {
      await kill();
      await launch(options);
    },
    setNetwork: (mode: NetworkMode) => {
      networkMode = mode;
      runningApp?.proxy.setMode(PROXY_MODES[mode]);
      if (mode === 'offline') runningApp?.proxy.dropConnections();
      device.networkMonitor.emit(mode !== 'offline');
    },
    setForeground: device.foregroundMonitor.emit,
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;

export async function launchPhone(options?: LaunchOptions) {
  const phone = await createPhone();
  await phone.launch(options);
  return phone;
}
