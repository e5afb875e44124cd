import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from '../backend/project-paths';
import { StartupError } from '../backend/startup-error';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const FAILURE_EXIT_CODE = 1;

/**
 * Runs `main` and exits with the code that it returns. Ctrl-C aborts `abortSignal` instead of ending the process, so
 * that `main` can stop what it started.
 */
export function runScript(main: (abortSignal: AbortSignal) => Promise<number>): void {
  const abortController = new AbortController();
  for (const signal of TERMINATION_SIGNALS) process.on(signal, () => abortController.abort());

  main(abortController.signal).then(
    (exitCode) => process.exit(exitCode),
    (error: unknown) => {
      console.error(error instanceof StartupError ? error.message : error);
      process.exit(FAILURE_EXIT_CODE);
    },
  );
}

/** Runs a Node program in this terminal until it exits or `abortSignal` terminates it, and returns its exit code. */
export async function runNodeProgram(
  programArguments: readonly string[],
  environment: Readonly<Record<string, string>>,
  abortSignal: AbortSignal,
): Promise<number> {
  if (abortSignal.aborted) return FAILURE_EXIT_CODE;
  const childProcess = spawn(process.execPath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  abortSignal.addEventListener('abort', () => childProcess.kill());
  await once(childProcess, 'exit');
  return childProcess.exitCode ?? FAILURE_EXIT_CODE;
}
