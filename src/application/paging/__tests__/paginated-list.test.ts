import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { failWith, succeed, type Result } from '@core/result';
import type { LoadPage, Page } from '@domain/paging/page';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createPaginatedList, type ListItem } from '../paginated-list';

/** Each request stays pending until the test replies to it by its index. */
function setUpList(excludedIds: string[] = []) {
  const device = createFakeDevice();
  const requests: ((result: Result<Page<ListItem>>) => void)[] = [];
  const loadPage: LoadPage<ListItem> = () => new Promise((resolve) => requests.push(resolve));
  const list = createPaginatedList(createUserContext(device), {
    loadFirstPage: loadPage,
    isItemExcluded: ({ id }) => excludedIds.includes(id),
  });
  void list.refreshItems();
  return {
    device,
    list,
    requests,
    getIds: () => list.getState().items.map(({ id }) => id),
    sendPage: (requestIndex: number, ids: string[], { isLast = false } = {}) => {
      requests[requestIndex]!(succeed({ items: ids.map((id) => ({ id })), loadNextPage: isLast ? null : loadPage }));
      return flushPromises();
    },
    sendTimeout: (requestIndex: number) => {
      requests[requestIndex]!(failWith('timeout'));
      return flushPromises();
    },
  };
}

it('appends the next page without repeating an item', async () => {
  const { list, sendPage, getIds } = setUpList();
  await sendPage(0, ['a', 'b']);

  void list.loadMore();
  await sendPage(1, ['b', 'c']);

  expect(getIds()).toEqual(['a', 'b', 'c']);
});

it('requests the next page once while it is pending', async () => {
  const { list, sendPage, requests } = setUpList();
  await sendPage(0, ['a']);

  void list.loadMore();
  void list.loadMore();

  expect(requests).toHaveLength(2);
});

it('requests nothing after the last page', async () => {
  const { list, sendPage, requests } = setUpList();
  await sendPage(0, ['a'], { isLast: true });

  await list.loadMore();

  expect(requests).toHaveLength(1);
});

it('ignores a next page that arrives after a refresh', async () => {
  const { list, sendPage, getIds } = setUpList();
  await sendPage(0, ['a']);
  void list.loadMore();
  void list.refreshItems();

  await sendPage(2, ['new']);
  await sendPage(1, ['b']);

  expect(getIds()).toEqual(['new']);
});

it('keeps its items when a refresh fails', async () => {
  const { list, sendPage, sendTimeout } = setUpList();
  await sendPage(0, ['a']);

  void list.refreshItems();
  await sendTimeout(1);

  expect(list.getState()).toMatchObject({ items: [{ id: 'a' }], failure: { page: 'first' }, pendingPage: null });
});

it('requests a failed first page again after a reconnect', async () => {
  const { device, sendPage, sendTimeout, getIds } = setUpList();
  await sendTimeout(0);

  device.networkMonitor.emit(false);
  device.networkMonitor.emit(true);
  await sendPage(1, ['a']);

  expect(getIds()).toEqual(['a']);
});

it('requests a failed next page again after a reconnect', async () => {
  const { device, list, sendPage, sendTimeout, getIds } = setUpList();
  await sendPage(0, ['a']);
  void list.loadMore();
  await sendTimeout(1);

  device.networkMonitor.emit(false);
  device.networkMonitor.emit(true);
  await sendPage(2, ['b']);

  expect(getIds()).toEqual(['a', 'b']);
});

it('loads the next page when a whole page is excluded', async () => {
  const { sendPage, getIds } = setUpList(['a', 'b']);

  await sendPage(0, ['a', 'b']);
  await sendPage(1, ['c']);

  expect(getIds()).toEqual(['c']);
});

it('applies an update to a page that was requested before it', async () => {
  const { list, sendPage, getIds } = setUpList();

  list.updateItems((items) => items.filter(({ id }) => id !== 'a'));
  await sendPage(0, ['a', 'b']);

  expect(getIds()).toEqual(['b']);
});
