export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that runs tasks one at a time, in call order. A rejected task does not stop later ones. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const outcome = lastTask.then(task);
    lastTask = outcome.catch(() => undefined);
    return outcome;
  };
}
