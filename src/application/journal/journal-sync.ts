import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import { failWith, hasErrorCode, succeed, type Result } from '@core/result';
import type { CookEntry } from '@domain/journal/cook-entry';
import { compareCursors, type JournalService, type PullCursor } from '@domain/journal/journal-service';
import type { Clock } from '@domain/platform/device';
import * as v from 'valibot';
import { shallow } from 'zustand/vanilla/shallow';
import type { JournalRecord, JournalStorage } from './journal-storage';

/** A write can become visible after one with a later `syncedAt`, so a pull starts this far before its cursor. */
export const PULL_OVERLAP_MS = 5_000;

const MICROS_PER_MS = 1_000;

export interface JournalSyncPorts {
  readonly journalService: JournalService;
  readonly clock: Clock;
}

interface PullCheckpoint {
  /** The last position that this phone has stored. */
  readonly cursor: PullCursor | null;
  /** The phone's time after which no write can appear before `cursor`; `null` once a pull has started after it. */
  readonly overlapEndMs: number | null;
  readonly hasCompletedPull: boolean;
}

interface JournalSync {
  readonly checkpoint: ReadonlyStore<PullCheckpoint>;
  /** Pushes, then pulls. Two calls must not overlap. */
  readonly exchangeEntries: () => Promise<Result>;
}

const checkpointSchema = v.object({
  cursor: v.nullable(v.object({ syncedAtMicros: v.number(), entryId: v.nullable(v.string()) })),
  overlapEndMs: v.nullable(v.number()),
  hasCompletedPull: v.boolean(),
});

export function createJournalSync(
  { userId, storage, signal }: UserContext,
  { journalService, clock }: JournalSyncPorts,
  journalStorage: JournalStorage,
): JournalSync {
  const checkpoint = createPersistedStore<PullCheckpoint>(
    { storage, key: 'journal/checkpoint', schema: checkpointSchema },
    { cursor: null, overlapEndMs: null, hasCompletedPull: false },
  );

  function storeServerEntries(entries: readonly CookEntry[]): Promise<Result> {
    return journalStorage.updateRecords(entries, mergeServerEntry);
  }

  async function pushEntry(entry: CookEntry): Promise<Result> {
    const pushResult = await journalService.pushEntry(entry);
    // Merging acknowledges only the version that was sent: an edit made meanwhile is newer and stays unsynced.
    if (pushResult.ok) return storeServerEntries([entry]);
    if (!hasErrorCode(pushResult, 'forbidden') || signal.aborted) return pushResult;

    const fetchResult = await journalService.fetchEntry(userId, entry.id);
    if (!fetchResult.ok) return fetchResult;
    const serverEntry = fetchResult.value;
    return serverEntry && serverEntry.updatedAt >= entry.updatedAt ? storeServerEntries([serverEntry]) : pushResult;
  }

  /** A refused entry does not block the others. Any other failure ends the push. */
  async function pushEntries(): Promise<Result> {
    let outcome: Result = succeed();
    for (const { entry } of journalStorage.getRecords().filter((record) => !record.isSynced)) {
      if (signal.aborted) return failWith('unauthenticated');
      const result = await pushEntry(entry);
      if (hasErrorCode(result, 'forbidden')) outcome = result;
      else if (!result.ok) return result;
    }
    return outcome;
  }

  function advanceCheckpoint(endCursor: PullCursor): void {
    const { cursor } = checkpoint.getState();
    if (cursor && compareCursors(endCursor, cursor) <= 0) return;
    checkpoint.setState({ cursor: endCursor, overlapEndMs: clock.getTimeMs() + PULL_OVERLAP_MS });
  }

  /** After an unreadable month the later pages are still stored, but the checkpoint stays before the skipped entry. */
  async function pullPages(startCursor: PullCursor | null): Promise<Result> {
    let cursor = startCursor;
    let outcome: Result = succeed();
    while (!signal.aborted) {
      const page = await journalService.fetchPage(userId, cursor);
      if (!page.ok) return page;
      const result = await storeServerEntries(page.value.entries);
      if (hasErrorCode(result, 'storage_unreadable')) outcome = result;
      else if (!result.ok) return result;

      cursor = page.value.endCursor;
      if (cursor && outcome.ok) advanceCheckpoint(cursor);
      if (!page.value.hasNextPage) return outcome;
    }
    return failWith('unauthenticated');
  }

  async function pullEntries(): Promise<Result> {
    const startTimeMs = clock.getTimeMs();
    const result = await pullPages(getStartCursor(checkpoint.getState()));
    if (!result.ok) return result;
    const { overlapEndMs } = checkpoint.getState();
    const isOverlapNeeded = overlapEndMs !== null && startTimeMs < overlapEndMs;
    checkpoint.setState({ hasCompletedPull: true, overlapEndMs: isOverlapNeeded ? overlapEndMs : null });
    return result;
  }

  async function exchangeEntries(): Promise<Result> {
    await checkpoint.hydration;
    const pushResult = await pushEntries();
    if (!pushResult.ok && !hasErrorCode(pushResult, 'forbidden')) return pushResult;
    const pullResult = await pullEntries();
    return pullResult.ok ? pushResult : pullResult;
  }

  return { checkpoint, exchangeEntries };
}

/** Last write wins. On equal `updatedAt` the server's copy wins, so that all phones keep the same one. */
function mergeServerEntry(serverEntry: CookEntry, storedRecord: JournalRecord | undefined): JournalRecord {
  if (storedRecord && storedRecord.entry.updatedAt > serverEntry.updatedAt) return storedRecord;
  if (storedRecord?.isSynced && shallow(storedRecord.entry, serverEntry)) return storedRecord;
  return { entry: serverEntry, isSynced: true };
}

function getStartCursor({ cursor, overlapEndMs }: PullCheckpoint): PullCursor | null {
  if (cursor === null || overlapEndMs === null) return cursor;
  return { syncedAtMicros: cursor.syncedAtMicros - PULL_OVERLAP_MS * MICROS_PER_MS, entryId: null };
}
