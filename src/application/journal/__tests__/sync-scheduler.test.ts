import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { failWith, succeed, type Result } from '@core/result';
import { flushTasks } from '../__fixtures__/journal-phone';
import { startSyncScheduler } from '../sync-scheduler';

beforeEach(() => void jest.useFakeTimers({ now: 0 }));
afterEach(() => void jest.useRealTimers());

async function startScheduler(result: Result) {
  const device = createFakeDevice();
  const context = createUserContext(device);
  const runTimesSeconds: number[] = [];
  const requestRun = startSyncScheduler(context, async () => {
    runTimesSeconds.push(Date.now() / 1_000);
    return result;
  });
  await flushTasks();
  return { device, context, requestRun, runTimesSeconds };
}

it.each([
  ['reconnect', 'networkMonitor'],
  ['return to the foreground', 'foregroundMonitor'],
] as const)('runs at the start and after a %s', async (_description, monitorName) => {
  const { device, runTimesSeconds } = await startScheduler(succeed());
  device[monitorName].emit(false);
  await jest.advanceTimersByTimeAsync(60_000);

  device[monitorName].emit(true);
  await flushTasks();

  expect(runTimesSeconds).toEqual([0, 60]);
});

it('doubles the retry delay from 2 seconds up to 5 minutes', async () => {
  const { runTimesSeconds } = await startScheduler(failWith('timeout'));

  await jest.advanceTimersByTimeAsync(1_200_000);

  expect(runTimesSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1_110]);
});

it('does not retry while offline', async () => {
  const { device, runTimesSeconds } = await startScheduler(failWith('timeout'));

  device.networkMonitor.emit(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runTimesSeconds).toEqual([0]);
});

it('leaves no timer after sign-out', async () => {
  const { context } = await startScheduler(failWith('timeout'));

  context.dispose();

  expect(jest.getTimerCount()).toBe(0);
});

it('serves simultaneous requests with one run', async () => {
  const { requestRun, runTimesSeconds } = await startScheduler(succeed());
  await jest.advanceTimersByTimeAsync(1_000);

  await Promise.all([requestRun(), requestRun(), requestRun()]);

  expect(runTimesSeconds).toEqual([0, 1]);
});
