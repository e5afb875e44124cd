import { failWith, succeed } from '../result';
import { withTimeout } from '../timeout';

beforeEach(() => jest.useFakeTimers());

it('fails with timeout when the operation never settles', async () => {
  const result = withTimeout(new Promise(() => undefined), 1_000);

  await jest.advanceTimersByTimeAsync(1_000);

  expect(await result).toEqual(failWith('timeout'));
});

it('leaves no timer after the operation settles', async () => {
  await withTimeout(Promise.resolve(succeed()), 1_000);

  expect(jest.getTimerCount()).toBe(0);
});
