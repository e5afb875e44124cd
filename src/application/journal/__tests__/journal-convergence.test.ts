import { failWith, succeed } from '@core/result';
import type { CookEntry } from '@domain/journal/cook-entry';
import fc from 'fast-check';
import { createFakeJournalServer } from '../__fixtures__/fake-journal-server';
import { flushTasks, openJournalPhone, type JournalPhone } from '../__fixtures__/journal-phone';

const REQUEST_TIMEOUT_MS = 12_000;

/** What the user wrote. The test computes `updatedAt` itself, so the model does not depend on the store's answer. */
type Write = Pick<CookEntry, 'id' | 'note' | 'isDeleted' | 'updatedAt'>;

const ACTIONS = ['save', 'edit', 'delete', 'disconnect', 'reconnect', 'restart', 'loseReply', 'skewClock'] as const;

interface Step {
  readonly action: (typeof ACTIONS)[number];
  readonly phoneIndex: 0 | 1;
  readonly entryIndex: number;
  readonly skewMs: number;
  readonly delayMs: number;
}

const stepArbitrary = fc.record<Step>({
  action: fc.constantFrom(...ACTIONS),
  phoneIndex: fc.constantFrom(0, 1),
  // Few targets and frequent zero delays make conflicts and equal timestamps common.
  entryIndex: fc.nat(1),
  skewMs: fc.constantFrom(-40 * 86_400_000, -600_000, -1, 1, 600_000, 40 * 86_400_000),
  delayMs: fc.constantFrom(0, 0, 1, 3_000, 60_000),
});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** The next push commits, but stays in flight until it times out. */
function loseNextReply({ service, server }: JournalPhone) {
  service.pushEntry.mockImplementationOnce(async (entry) => {
    await server.service.pushEntry(entry);
    await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
    return failWith('timeout');
  });
}

/** Edits the note, or deletes the entry when `note` is null. */
async function changeEntry(phone: JournalPhone, entry: CookEntry, note: string | null): Promise<Write> {
  const updatedAt = Math.max(phone.clock.getTimeMs(), entry.updatedAt + 1);
  const isDeleted = note === null;
  const result = await (isDeleted
    ? phone.journal.deleteEntry(entry)
    : phone.journal.editEntry(entry, { ...entry, note }));
  expect(result).toEqual(succeed());
  return { id: entry.id, note, isDeleted, updatedAt };
}

/** In the order of saving, because the ids are random and a seed must reproduce its sequence. */
function listSavedIds(writes: readonly Write[]) {
  return [...new Set(writes.map(({ id }) => id))];
}

async function runStep(phone: JournalPhone, { action, entryIndex, skewMs }: Step, writes: Write[]) {
  const note = `write ${writes.length}`;
  const entry = listSavedIds(writes).flatMap((savedId) => phone.getEntries().filter(({ id }) => id === savedId))[
    entryIndex
  ];
  const runners = {
    save: async () => {
      const { id } = await phone.logDish({ note });
      writes.push({ id, note, isDeleted: false, updatedAt: phone.clock.getTimeMs() });
    },
    edit: async () => entry && writes.push(await changeEntry(phone, entry, note)),
    delete: async () => entry && writes.push(await changeEntry(phone, entry, null)),
    disconnect: () => phone.setOnline(false),
    reconnect: () => phone.setOnline(true),
    restart: () => phone.restart(),
    loseReply: () => loseNextReply(phone),
    skewClock: () => phone.clock.advanceTime(skewMs),
  };
  await runners[action]();
}

/** Uses only the automatic triggers: a reconnect, the retries, then a return to the foreground. */
async function settlePhones(phones: readonly JournalPhone[]) {
  for (const phone of phones) await phone.setOnline(true);
  await jest.runAllTimersAsync();
  for (const phone of phones) {
    phone.foregroundMonitor.emit(false);
    phone.foregroundMonitor.emit(true);
  }
  await flushTasks();
}

/** Several writes are last when they share the greatest `updatedAt`. */
function findLastWrites(writes: readonly Write[], entryId: string) {
  const entryWrites = writes.filter(({ id }) => id === entryId);
  const lastUpdatedAt = Math.max(...entryWrites.map(({ updatedAt }) => updatedAt));
  return entryWrites.filter(({ updatedAt }) => updatedAt === lastUpdatedAt);
}

it('converges two phones on the last write of every saved entry', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    jest.setSystemTime(new Date('2027-01-31T23:58:00Z'));
    const server = createFakeJournalServer();
    const phones = [await openJournalPhone(server), await openJournalPhone(server)] as const;
    const writes: Write[] = [];

    for (const step of steps) {
      await runStep(phones[step.phoneIndex], step, writes);
      await jest.advanceTimersByTimeAsync(step.delayMs);
    }
    await settlePhones(phones);

    const serverEntries = server.getEntries();
    expect(new Set(serverEntries.map(({ id }) => id))).toEqual(new Set(listSavedIds(writes)));
    for (const { id, note, isDeleted, updatedAt } of serverEntries) {
      expect(findLastWrites(writes, id)).toContainEqual({ id, note, isDeleted, updatedAt });
    }
    for (const phone of phones) {
      expect(new Set(phone.getEntries())).toEqual(new Set(serverEntries.filter((entry) => !entry.isDeleted)));
      expect(phone.journal.getState().unsyncedEntryIds.size).toBe(0);
    }
  });

  await fc.assert(property, { seed: 20270104, numRuns: 400 });
});
