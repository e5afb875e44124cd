import { createConnectionStore } from '@application/platform/connection-store';
import type { UserContext } from '@application/platform/user-context';
import { createUserStorage } from '@application/platform/user-storage';
import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from './memory-storage';

function createFakeMonitor() {
  const listeners = new Set<(value: boolean) => void>();
  let currentValue = true;
  return {
    subscribe: (listener: (value: boolean) => void) => {
      listeners.add(listener);
      listener(currentValue);
      return () => void listeners.delete(listener);
    },
    emit: (value: boolean) => {
      currentValue = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Runs at real speed from an adjustable starting point. */
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    setTime: (time: string | number) => void (offsetMs = new Date(time).getTime() - Date.now()),
    advanceTime: (durationMs: number) => void (offsetMs += durationMs),
  };
}

/** The platform ports of one phone. They outlive a restart of the app. */
export function createFakeDevice() {
  return {
    storage: createMemoryStorage(),
    clock: createAdjustableClock(),
    networkMonitor: createFakeMonitor(),
    foregroundMonitor: createFakeMonitor(),
    createId: (): string => randomUUID(),
    getRandom: Math.random,
  };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** The context of a user whom Auth has confirmed, for testing one store on its own. */
export function createUserContext(device: FakeDevice, userId = 'user-a'): UserContext & { dispose: () => void } {
  const controller = new AbortController();
  const { signal } = controller;
  const connection = createConnectionStore(device, signal);
  connection.markAuthResolved();
  const storage = createUserStorage(device.storage, userId, signal);
  return { userId, signal, connection, storage, dispose: () => controller.abort() };
}
