import { createDurableValue } from '@application/platform/durable-value';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { succeed, type Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import type { SessionRecord } from '@domain/couples/session-record';
import { sessionRecordSchema } from '@domain/couples/session-schemas';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import { createStore } from 'zustand/vanilla';

type UpdateRecord = (record: SessionRecord) => SessionRecord;

/** Holds the stored record. An update for a replaced `sessionId` does nothing. */
export interface SessionRecordStore extends ReadonlyStore<SessionRecord | null> {
  readonly loadRecord: () => Promise<Result<unknown>>;
  readonly replace: (createRecord: (previousRecord: SessionRecord | null) => SessionRecord) => Promise<void>;
  /** Takes effect at once, even if storage is slow or fails. For changes that the server can repeat. */
  readonly update: (sessionId: string, updateRecord: UpdateRecord) => Promise<void>;
  /** Takes effect only once it is stored. */
  readonly updateDurably: (updateRecord: UpdateRecord) => Promise<Result>;
}

export function createSessionRecordStore(storage: KeyValueStorage): SessionRecordStore {
  const store = createStore<SessionRecord | null>(() => null);
  const storedRecord = createDurableValue({ storage, key: 'couplesSession', schema: sessionRecordSchema });
  const enqueueTask = createTaskQueue();
  let lastStoredRecord: SessionRecord | null = null;

  async function storeRecord(record: SessionRecord | null): Promise<Result> {
    if (record === lastStoredRecord) return succeed();
    const result = await storedRecord.write(record);
    if (result.ok) lastStoredRecord = record;
    return result;
  }

  return {
    ...store,
    loadRecord: () =>
      enqueueTask(async () => {
        const result = await storedRecord.read();
        if (result.ok) store.setState(result.value, true);
        return result;
      }),
    replace: (createRecord) =>
      enqueueTask(async () => {
        store.setState(createRecord, true);
        await storeRecord(store.getState());
      }),
    update: async (sessionId, updateRecord) => {
      const record = store.getState();
      if (record?.session.id !== sessionId) return;
      store.setState(updateRecord(record), true);
      await enqueueTask(() => storeRecord(store.getState()));
    },
    updateDurably: (updateRecord) =>
      enqueueTask(async () => {
        const record = store.getState();
        if (!record) return succeed();
        const result = await storeRecord(updateRecord(record));
        // Applied again, because `update` may have changed the record during the write.
        if (result.ok) store.setState((currentRecord) => currentRecord && updateRecord(currentRecord), true);
        return result;
      }),
  };
}
