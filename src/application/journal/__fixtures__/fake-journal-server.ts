import { failWith, succeed } from '@core/result';
import type { CookEntry } from '@domain/journal/cook-entry';
import { compareCursors, type JournalService, type PullCursor } from '@domain/journal/journal-service';

const WRITE_INTERVAL_MICROS = 3_000_000;

/** One user's collection, with the security rule that `updatedAt` never decreases. */
export function createFakeJournalServer({ pageSize = 3 } = {}) {
  const documents = new Map<string, { entry: CookEntry; cursor: PullCursor }>();
  let serverTimeMicros = 0;

  function writeEntry(entry: CookEntry, syncedAtMicros = (serverTimeMicros += WRITE_INTERVAL_MICROS)) {
    documents.set(entry.id, { entry, cursor: { syncedAtMicros, entryId: entry.id } });
  }

  const service: JournalService = {
    pushEntry: async (entry) => {
      const storedEntry = documents.get(entry.id)?.entry;
      if (storedEntry && storedEntry.updatedAt > entry.updatedAt) return failWith('forbidden');
      writeEntry(entry);
      return succeed();
    },
    fetchEntry: async (_userId, entryId) => succeed(documents.get(entryId)?.entry ?? null),
    fetchPage: async (_userId, startCursor) => {
      const page = [...documents.values()]
        .filter(({ cursor }) => startCursor === null || compareCursors(cursor, startCursor) > 0)
        .sort((first, second) => compareCursors(first.cursor, second.cursor))
        .slice(0, pageSize);
      return succeed({
        entries: page.map(({ entry }) => entry),
        endCursor: page.at(-1)?.cursor ?? null,
        hasNextPage: page.length === pageSize,
      });
    },
  };

  return { service, writeEntry, getEntries: () => [...documents.values()].map(({ entry }) => entry) };
}
