import { copyFile } from 'node:fs/promises';

import { startBackend } from '../backend/start-backend';
import { runNodeProgram, runScript } from './run-script';

const FAILED_RUN_LOG_PATH = 'test-emulators.log';

runScript(async (abortSignal) => {
  const backend = await startBackend();
  try {
    const jestArguments = [require.resolve('jest/bin/jest'), ...process.argv.slice(2)];
    const exitCode = await runNodeProgram(jestArguments, backend.environment, abortSignal);
    if (exitCode !== 0) {
      await copyFile(backend.environment.EMULATOR_LOG_PATH, FAILED_RUN_LOG_PATH);
      console.error(`The output of the emulators and the functions is in ${FAILED_RUN_LOG_PATH}.`);
    }
    return exitCode;
  } finally {
    await backend.stop();
  }
});
