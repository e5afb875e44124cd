import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { readStoredValue, writeStoredValue, type StoredValueLocation } from './stored-value';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored state is loaded. Await it before the first `setState`, or the load overwrites it. */
  readonly hydration: Promise<void>;
}

/**
 * Creates a store for a preference or a cache: an unreadable value gives `initialState`, and writes are not awaited.
 * Data that the user created belongs in a `DurableValue`.
 */
export function createPersistedStore<State extends object>(
  location: StoredValueLocation<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: location.key,
      skipHydration: true,
      storage: {
        getItem: async () => {
          const result = await readStoredValue(location);
          return result.ok && result.value !== null ? { state: result.value } : null;
        },
        setItem: (_key, { state }) => writeStoredValue(location, state),
        removeItem: (key) => location.storage.removeItems([key]),
      },
    }),
  );
  return { ...store, hydration: Promise.resolve(store.persist.rehydrate()) };
}
