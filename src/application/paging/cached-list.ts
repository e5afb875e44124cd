import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import type { Result } from '@core/result';
import { createTaskQueue } from '@core/task-queue';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { INITIAL_LIST_STATE, type ListItem, type PaginatedListState } from './paginated-list';

type ItemsUpdate<Item> = (items: readonly Item[]) => readonly Item[];

/** Requests run one at a time, so a refresh cannot overwrite a later change. */
interface CachedList<Item> extends ReadonlyStore<PaginatedListState<Item>> {
  /** The current items stay until `fetchItems` succeeds. */
  readonly refreshItems: (fetchItems: (currentItems: readonly Item[]) => Promise<Result<Item[]>>) => Promise<void>;
  /** Puts `item` first once `sendRequest` has succeeded. */
  readonly addItem: (item: Item, sendRequest: () => Promise<Result>) => Promise<Result>;
  readonly removeItem: (itemId: string, sendRequest: () => Promise<Result>) => Promise<Result>;
  /** Changes the phone's copy without waiting for a running request. */
  readonly updateItems: (update: ItemsUpdate<Item>) => void;
}

interface CachedListOptions<Item> {
  readonly storageKey: string;
  readonly itemSchema: v.GenericSchema<unknown, Item>;
  /** Applied at every change. */
  readonly isItemExcluded?: (item: Item) => boolean;
}

/** A list that loads as a single page and is kept on the phone. `isLoaded` means that the server has confirmed it. */
export function createCachedList<Item extends ListItem>(
  { storage, signal }: UserContext,
  { storageKey, itemSchema, isItemExcluded = () => false }: CachedListOptions<Item>,
): CachedList<Item> {
  const store = createStore<PaginatedListState<Item>>(() => INITIAL_LIST_STATE);
  const cache = createPersistedStore<{ readonly items: readonly Item[] }>(
    { storage, key: storageKey, schema: v.object({ items: v.array(itemSchema) }) },
    { items: [] },
  );
  const enqueueTask = createTaskQueue();

  function applyUpdate(update: ItemsUpdate<Item>): void {
    cache.setState(({ items }) => ({ items: update(items).filter((item) => !isItemExcluded(item)) }));
  }

  function requestChange(sendRequest: () => Promise<Result>, update: ItemsUpdate<Item>): Promise<Result> {
    return enqueueTask(async () => {
      const result = await sendRequest();
      if (result.ok) applyUpdate(update);
      return result;
    });
  }

  cache.subscribe(({ items }) => store.setState({ items }));
  void enqueueTask(() => cache.hydration);

  return {
    ...store,
    refreshItems: (fetchItems) =>
      enqueueTask(async () => {
        if (signal.aborted) return;
        const result = await fetchItems(cache.getState().items);
        if (result.ok) applyUpdate(() => result.value);
        store.setState(
          result.ok ? { isLoaded: true, failure: null } : { failure: { page: 'first', error: result.error } },
        );
      }),
    addItem: (item, sendRequest) => requestChange(sendRequest, (items) => [item, ...omitItem(items, item.id)]),
    removeItem: (itemId, sendRequest) => requestChange(sendRequest, (items) => omitItem(items, itemId)),
    updateItems: (update) => void cache.hydration.then(() => applyUpdate(update)),
  };
}

function omitItem<Item extends ListItem>(items: readonly Item[], itemId: string): Item[] {
  return items.filter(({ id }) => id !== itemId);
}
