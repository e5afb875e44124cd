import { failWith, succeed } from '@core/result';
import { concatenatePages, loadAllPages, mapPages, type LoadPage } from '../page';

function createLoader(items: number[], ...laterPages: number[][]): LoadPage<number> {
  const [nextItems, ...remainingPages] = laterPages;
  return async () => succeed({ items, loadNextPage: nextItems ? createLoader(nextItems, ...remainingPages) : null });
}

const failWithTimeout = async () => failWith('timeout');

describe('concatenatePages', () => {
  it('returns every page of the first list before the second', async () => {
    const loadPage = concatenatePages(createLoader([1], [2]), createLoader([3], [4]));

    expect(await loadAllPages(loadPage)).toEqual(succeed([1, 2, 3, 4]));
  });

  it('starts the second list on the last page of the first', async () => {
    const loadPage = concatenatePages(createLoader([1]), createLoader([2]));

    expect(await loadPage()).toEqual(succeed({ items: [1, 2], loadNextPage: null }));
  });

  it('fails instead of omitting the second list', async () => {
    expect(await concatenatePages(createLoader([1]), failWithTimeout)()).toEqual(failWith('timeout'));
  });
});

describe('mapPages', () => {
  it('converts the later pages too', async () => {
    const loadPage = mapPages(createLoader([1], [2]), async (items) => succeed(items.map(String)));

    expect(await loadAllPages(loadPage)).toEqual(succeed(['1', '2']));
  });

  it('fails a page whose conversion fails', async () => {
    expect(await mapPages(createLoader([1]), failWithTimeout)()).toEqual(failWith('timeout'));
  });
});

it('loadAllPages fails instead of returning a part', async () => {
  const loadPage = async () => succeed({ items: [1], loadNextPage: failWithTimeout });

  expect(await loadAllPages(loadPage)).toEqual(failWith('timeout'));
});
