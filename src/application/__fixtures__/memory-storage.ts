import { failWith, succeed } from '@core/result';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';

/** The size of Android's cursor window. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

export interface MemoryStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
  /** Set it to make every write fail, as on a full disk. */
  isWriteFailing: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const storage: MemoryStorage = {
    values,
    isWriteFailing: false,
    getItem: async (key) => {
      const value = values.get(key) ?? null;
      return Buffer.byteLength(value ?? '') > MAX_READABLE_VALUE_BYTES
        ? failWith('storage_unreadable')
        : succeed(value);
    },
    setItem: async (key, value) => {
      if (storage.isWriteFailing) return failWith('storage_failed');
      values.set(key, value);
      return succeed();
    },
    removeItems: async (keys) => {
      if (storage.isWriteFailing) return failWith('storage_failed');
      keys.forEach((key) => values.delete(key));
      return succeed();
    },
    listKeys: async (prefix) => succeed([...values.keys()].filter((key) => key.startsWith(prefix))),
  };
  return storage;
}
