import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { buildCookDetails } from '@domain/journal/__fixtures__/cook-entries';
import type { CookDetails } from '@domain/journal/cook-entry';
import { createJournalStore } from '../journal-store';
import { createFakeJournalServer } from './fake-journal-server';

/** Lets every load and sync that waits for no timer finish. It needs fake timers. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(0);
}

/** A journal store on a fake device. `service` spies on the requests to `server`, and can make them fail. */
export async function openJournalPhone(server = createFakeJournalServer()) {
  const device = createFakeDevice();
  const service = {
    pushEntry: jest.fn(server.service.pushEntry),
    fetchEntry: jest.fn(server.service.fetchEntry),
    fetchPage: jest.fn(server.service.fetchPage),
  };
  const ports = { ...device, journalService: service };
  let context = createUserContext(device);

  const phone = {
    ...device,
    server,
    service,
    journal: createJournalStore(context, ports),
    getEntries: () => phone.journal.getState().entries,
    signOut: () => context.dispose(),
    /** Opens a new store on the same storage. */
    restart: async (userId?: string) => {
      context.dispose();
      context = createUserContext(device, userId);
      phone.journal = createJournalStore(context, ports);
      await flushTasks();
    },
    setOnline: async (isOnline: boolean) => {
      device.networkMonitor.emit(isOnline);
      await flushTasks();
    },
    /** Saves an entry, lets the sync after it run, and returns the entry. */
    logDish: async (overrides: Partial<CookDetails> = {}) => {
      const previousIds = phone.getEntries().map(({ id }) => id);
      const result = await phone.journal.addEntry('banitsa', buildCookDetails(overrides));
      const entry = phone.getEntries().find(({ id }) => !previousIds.includes(id));
      if (!entry) throw new Error(`addEntry listed no new entry and returned ${JSON.stringify(result)}`);
      await flushTasks();
      return entry;
    },
  };
  await flushTasks();
  return phone;
}

export type JournalPhone = Awaited<ReturnType<typeof openJournalPhone>>;
