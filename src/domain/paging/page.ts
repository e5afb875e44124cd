import { succeed, type Result } from '@core/result';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  readonly items: readonly Item[];
  /** Holds the cursor after this page. `null` on the last page. */
  readonly loadNextPage: LoadPage<Item> | null;
}

export type LoadPage<Item> = () => Promise<Result<Page<Item>>>;

/** Joins two lists. The last page of the first list also holds the first page of the second. */
export function concatenatePages<Item>(loadFirstList: LoadPage<Item>, loadSecondList: LoadPage<Item>): LoadPage<Item> {
  return async () => {
    const page = await loadFirstList();
    if (!page.ok) return page;
    const { items, loadNextPage } = page.value;
    if (loadNextPage) return succeed({ items, loadNextPage: concatenatePages(loadNextPage, loadSecondList) });
    const secondPage = await loadSecondList();
    return secondPage.ok ? succeed({ ...secondPage.value, items: [...items, ...secondPage.value.items] }) : secondPage;
  };
}

/** Converts the items of every page. A failure of `mapItems` fails that page. */
export function mapPages<Item, MappedItem>(
  loadPage: LoadPage<Item>,
  mapItems: (items: readonly Item[]) => Promise<Result<readonly MappedItem[]>>,
): LoadPage<MappedItem> {
  return async () => {
    const page = await loadPage();
    if (!page.ok) return page;
    const items = await mapItems(page.value.items);
    if (!items.ok) return items;
    const { loadNextPage } = page.value;
    return succeed({ items: items.value, loadNextPage: loadNextPage && mapPages(loadNextPage, mapItems) });
  };
}

export async function loadAllPages<Item>(loadPage: LoadPage<Item> | null): Promise<Result<Item[]>> {
  if (loadPage === null) return succeed([]);
  const page = await loadPage();
  if (!page.ok) return page;
  const laterItems = await loadAllPages(page.value.loadNextPage);
  return laterItems.ok ? succeed([...page.value.items, ...laterItems.value]) : laterItems;
}
