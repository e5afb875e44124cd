import { once } from 'node:events';
import { startBackend, type Backend } from '../dev/backend/start-backend';
import { runScript } from '../dev/scripts/run-script';

/** Runs `task` as the whole script, with a private backend whose addresses are in `process.env`, as in tests. */
export function runWithBackend(task: (backend: Backend) => Promise<void>): void {
  runScript(async (abortSignal) => {
    const interruption = once(abortSignal, 'abort');
    const backend = await startBackend();
    Object.assign(process.env, backend.environment);
    try {
      await Promise.race([task(backend), interruption]);
    } finally {
      await backend.stop();
    }
    return abortSignal.aborted ? 1 : 0;
  });
}
