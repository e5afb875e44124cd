import type { Result } from '@core/result';
import type { CookEntry } from './cook-entry';

/** A position in the server's `(syncedAt, id)` order. */
export interface PullCursor {
  /** Server timestamps have microsecond precision; a rounded cursor would read its own entry again. */
  readonly syncedAtMicros: number;
  /** `null` is the position before every entry with this `syncedAt`. */
  readonly entryId: string | null;
}

export interface EntryPage {
  readonly entries: readonly CookEntry[];
  /** The position of the last entry, or `null` for an empty page. */
  readonly endCursor: PullCursor | null;
  readonly hasNextPage: boolean;
}

export interface JournalService {
  /** Fails with `forbidden` when the server's version has a greater `updatedAt`. */
  readonly pushEntry: (entry: CookEntry) => Promise<Result>;
  readonly fetchEntry: (userId: string, entryId: string) => Promise<Result<CookEntry | null>>;
  /** Reads the entries after `cursor`, tombstones included. `null` starts at the first. */
  readonly fetchPage: (userId: string, cursor: PullCursor | null) => Promise<Result<EntryPage>>;
}

export function compareCursors(first: PullCursor, second: PullCursor): number {
  if (first.syncedAtMicros !== second.syncedAtMicros) return first.syncedAtMicros - second.syncedAtMicros;
  if (first.entryId === second.entryId) return 0;
  return (first.entryId ?? '') < (second.entryId ?? '') ? -1 : 1;
}
