import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import type { AppError } from '@core/app-error';
import type { LoadPage } from '@domain/paging/page';
import { createStore } from 'zustand/vanilla';

export interface ListItem {
  readonly id: string;
}

type PageKind = 'first' | 'next';
type ItemsUpdate<Item> = (items: readonly Item[], hasNextPage: boolean) => readonly Item[];

export interface PaginatedListState<Item> {
  readonly items: readonly Item[];
  /** The first page has arrived since the list was created or reset. */
  readonly isLoaded: boolean;
  readonly pendingPage: PageKind | null;
  /** The outcome of the last request, if it failed. */
  readonly failure: { readonly page: PageKind; readonly error: AppError } | null;
}

export const INITIAL_LIST_STATE: PaginatedListState<never> = {
  items: [],
  isLoaded: false,
  pendingPage: null,
  failure: null,
};

export interface PaginatedList<Item> extends ReadonlyStore<PaginatedListState<Item>> {
  /** Loads the first page. The current items stay until it arrives, and after a failure. */
  readonly refreshItems: () => Promise<void>;
  /** Does nothing during another request and after the last page. */
  readonly loadMore: () => Promise<void>;
  /** Starts over after the query has changed, showing `placeholderItems` until the first page arrives. */
  readonly resetItems: (placeholderItems: readonly Item[]) => Promise<void>;
  /** `update` must be idempotent: it is applied again to a page that was already requested. */
  readonly updateItems: (update: ItemsUpdate<Item>) => void;
}

interface PaginatedListOptions<Item> {
  readonly loadFirstPage: LoadPage<Item>;
  /** Drops loaded items. When it drops a whole page, the next one is loaded. */
  readonly isItemExcluded?: (item: Item) => boolean;
}

/** A list that loads by cursor, ignores superseded replies and repeats a failed request after a reconnect. */
export function createPaginatedList<Item extends ListItem>(
  context: UserContext,
  { loadFirstPage, isItemExcluded = () => false }: PaginatedListOptions<Item>,
): PaginatedList<Item> {
  const store = createStore<PaginatedListState<Item>>(() => INITIAL_LIST_STATE);
  let loadNextPage: LoadPage<Item> | null = null;
  let currentRequest: { readonly missedUpdates: ItemsUpdate<Item>[] } | null = null;

  async function requestPage(page: PageKind, loadPage: LoadPage<Item>): Promise<void> {
    const request = { missedUpdates: new Array<ItemsUpdate<Item>>() };
    currentRequest = request;
    store.setState({ pendingPage: page });
    const result = await loadPage();
    if (currentRequest !== request || context.signal.aborted) return;
    currentRequest = null;
    if (!result.ok) {
      store.setState({ pendingPage: null, failure: { page, error: result.error } });
      return;
    }

    const keptItems = page === 'first' ? [] : store.getState().items;
    const keptIds = new Set(keptItems.map((item) => item.id));
    const newItems = result.value.items.filter((item) => !keptIds.has(item.id) && !isItemExcluded(item));
    if (newItems.length === 0 && result.value.loadNextPage) {
      await requestPage(page, result.value.loadNextPage);
      return;
    }

    loadNextPage = result.value.loadNextPage;
    let items: readonly Item[] = [...keptItems, ...newItems];
    for (const update of request.missedUpdates) items = update(items, loadNextPage !== null);
    store.setState({ items, isLoaded: true, pendingPage: null, failure: null });
  }

  function refreshItems(): Promise<void> {
    return requestPage('first', loadFirstPage);
  }

  async function loadMore(): Promise<void> {
    if (loadNextPage && !currentRequest) await requestPage('next', loadNextPage);
  }

  function resetItems(placeholderItems: readonly Item[]): Promise<void> {
    loadNextPage = null;
    store.setState({ items: placeholderItems.filter((item) => !isItemExcluded(item)), isLoaded: false, failure: null });
    return refreshItems();
  }

  function updateItems(update: ItemsUpdate<Item>): void {
    currentRequest?.missedUpdates.push(update);
    store.setState(({ items }) => ({ items: update(items, loadNextPage !== null) }));
    // A list that has lost every loaded item is not empty while the server has more.
    if (store.getState().items.length === 0 && loadNextPage) void resetItems([]);
  }

  subscribeToSyncTriggers(context, () => {
    const { failure } = store.getState();
    if (failure) void (failure.page === 'first' ? refreshItems() : loadMore());
  });

  return { ...store, refreshItems, loadMore, resetItems, updateItems };
}
