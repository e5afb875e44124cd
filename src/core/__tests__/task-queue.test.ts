import { setTimeout as sleep } from 'node:timers/promises';
import { createTaskQueue } from '../task-queue';

it('starts a task only after the previous one has finished', async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  await Promise.all([
    enqueueTask(async () => events.push(await sleep(10, 'slow'))),
    enqueueTask(async () => events.push('fast')),
  ]);

  expect(events).toEqual(['slow', 'fast']);
});

it('runs the next task after a rejection', async () => {
  const enqueueTask = createTaskQueue();

  await expect(enqueueTask(() => Promise.reject(new Error('first')))).rejects.toThrow('first');
  await expect(enqueueTask(async () => 'second')).resolves.toBe('second');
});
