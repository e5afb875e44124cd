import { readStoredValue, writeStoredValue } from '@application/platform/stored-value';
import { hasErrorCode, succeed, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import { cookEntrySchema, type CookEntry } from '@domain/journal/cook-entry';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';

const MONTH_KEY_PREFIX = 'journal/months/';

export interface JournalRecord {
  readonly entry: CookEntry;
  /** The server has this version of the entry. */
  readonly isSynced: boolean;
}

/** Returns the record to store for `entry`. Returning `storedRecord` itself changes nothing. */
type ResolveRecord = (entry: CookEntry, storedRecord: JournalRecord | undefined) => JournalRecord;

type RecordsById = ReadonlyMap<string, JournalRecord>;

/** The phone's copy of the journal. Operations run in call order, and a change is visible only once it is durable. */
export interface JournalStorage {
  /** Reads the months that are not in memory yet. After a failure the readable months are still available. */
  readonly loadRecords: () => Promise<Result>;
  /** The records in memory, tombstones included. */
  readonly getRecords: () => JournalRecord[];
  readonly updateRecords: (entries: readonly CookEntry[], resolveRecord: ResolveRecord) => Promise<Result>;
}

const monthSchema = v.array(v.object({ entry: cookEntrySchema, isSynced: v.boolean() }));

/** One stored value a month keeps a save small, and every value far below the 2 MB that Android can read. */
export function createJournalStorage(
  storage: KeyValueStorage,
  onChange: (records: readonly JournalRecord[]) => void,
): JournalStorage {
  const enqueueTask = createTaskQueue();
  const monthsByKey = new Map<string, RecordsById>();
  let isFullyLoaded = false;
  let hasUnreportedChange = false;

  function getRecords(): JournalRecord[] {
    return [...monthsByKey.values()].flatMap((month) => [...month.values()]);
  }

  function cacheMonth(key: string, month: RecordsById): void {
    monthsByKey.set(key, month);
    hasUnreportedChange = true;
  }

  async function readMonth(key: string): Promise<Result<RecordsById>> {
    const cachedMonth = monthsByKey.get(key);
    if (cachedMonth) return succeed(cachedMonth);
    const records = await readStoredValue({ storage, key, schema: monthSchema });
    if (!records.ok) return records;
    const month = new Map(records.value?.map((record) => [record.entry.id, record]));
    cacheMonth(key, month);
    return succeed(month);
  }

  async function loadMonths(): Promise<Result> {
    if (isFullyLoaded) return succeed();
    const keys = await storage.listKeys(MONTH_KEY_PREFIX);
    if (!keys.ok) return keys;
    const months = await Promise.all(keys.value.map(readMonth));
    const failure = months.find((month) => !month.ok);
    isFullyLoaded = !failure;
    return failure ?? succeed();
  }

  // The month is read first, so a value that cannot be read is never replaced.
  async function updateMonth(key: string, entries: CookEntry[], resolveRecord: ResolveRecord): Promise<Result> {
    const storedMonth = await readMonth(key);
    if (!storedMonth.ok) return storedMonth;
    const month = new Map(storedMonth.value);
    for (const entry of entries) month.set(entry.id, resolveRecord(entry, month.get(entry.id)));
    if (entries.every(({ id }) => month.get(id) === storedMonth.value.get(id))) return succeed();

    const result = await writeStoredValue({ storage, key, schema: monthSchema }, [...month.values()]);
    if (result.ok) cacheMonth(key, month);
    return result;
  }

  /** A month that cannot be read does not block the others. A failed write ends the update. */
  async function updateMonths(entries: readonly CookEntry[], resolveRecord: ResolveRecord): Promise<Result> {
    let outcome: Result = succeed();
    for (const [key, monthEntries] of groupByMonthKey(entries)) {
      const result = await updateMonth(key, monthEntries, resolveRecord);
      if (hasErrorCode(result, 'storage_unreadable')) outcome = result;
      else if (!result.ok) return result;
    }
    return outcome;
  }

  /** Calls `onChange` at most once, however many months `operation` reads or writes. */
  function runOperation(operation: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      const result = await operation();
      if (hasUnreportedChange) onChange(getRecords());
      hasUnreportedChange = false;
      return result;
    });
  }

  return {
    getRecords,
    loadRecords: () => runOperation(loadMonths),
    updateRecords: (entries, resolveRecord) => runOperation(() => updateMonths(entries, resolveRecord)),
  };
}

/** Uses the UTC month of `createdAt`, so neither an edit nor a new time zone moves an entry to another key. */
function groupByMonthKey(entries: readonly CookEntry[]): Map<string, CookEntry[]> {
  const entriesByKey = new Map<string, CookEntry[]>();
  for (const entry of entries) {
    const key = MONTH_KEY_PREFIX + new Date(entry.createdAt).toISOString().slice(0, 'YYYY-MM'.length);
    entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), entry]);
  }
  return entriesByKey;
}
