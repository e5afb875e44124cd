import type { Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import { readStoredValue, writeStoredValue, type StoredValueLocation } from './stored-value';

/** A stored value that the user created. Operations run in call order, and an unreadable value is never replaced. */
export interface DurableValue<T> {
  readonly read: () => Promise<Result<T | null>>;
  /** `null` removes the key. */
  readonly write: (value: T | null) => Promise<Result>;
}

export function createDurableValue<T>(location: StoredValueLocation<T>): DurableValue<T> {
  const enqueueTask = createTaskQueue();
  let isKnownReadable = false;

  async function readValue(): Promise<Result<T | null>> {
    const result = await readStoredValue(location);
    isKnownReadable = result.ok;
    return result;
  }

  async function writeValue(value: T | null): Promise<Result> {
    if (!isKnownReadable) {
      const result = await readValue();
      if (!result.ok) return result;
    }
    return value === null ? location.storage.removeItems([location.key]) : writeStoredValue(location, value);
  }

  return {
    read: () => enqueueTask(readValue),
    write: (value) => enqueueTask(() => writeValue(value)),
  };
}
