import { failWith, succeed } from '@core/result';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';

/** Returns a view of `storage` whose keys start with `userId`, and that refuses writes once `signal` aborts. */
export function createUserStorage(storage: KeyValueStorage, userId: string, signal: AbortSignal): KeyValueStorage {
  const userPrefix = `${userId}/`;
  const addUserPrefix = (key: string): string => userPrefix + key;
  return {
    getItem: (key) => storage.getItem(addUserPrefix(key)),
    setItem: async (key, value) =>
      signal.aborted ? failWith('unauthenticated') : storage.setItem(addUserPrefix(key), value),
    removeItems: async (keys) =>
      signal.aborted ? failWith('unauthenticated') : storage.removeItems(keys.map(addUserPrefix)),
    listKeys: async (prefix) => {
      const result = await storage.listKeys(addUserPrefix(prefix));
      return result.ok ? succeed(result.value.map((key) => key.slice(userPrefix.length))) : result;
    },
  };
}
