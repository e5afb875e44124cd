import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createBackendEnvironment } from './backend-environment';
import { DEV_PROJECT_ID, LOOPBACK_HOST, type BackendPorts } from './backend-settings';
import { writeEmulatorProject } from './emulator-project';
import { StartupError } from './startup-error';

const READY_FILE_NAME = 'ready';
const READY_POLL_INTERVAL_MS = 100;

// `emulators:exec` runs this command once the emulators are up, and shuts them down when it exits. It exits when its
// stdin closes, which also happens if this process is killed. The CLI gets no signal, since a second one orphans Java.
const KEEP_ALIVE_COMMAND = `node --eval "fs.writeFileSync('${READY_FILE_NAME}', ''); process.stdin.resume()"`;

interface EmulatorOptions {
  readonly host: string;
  readonly ports: BackendPorts;
  /** A directory for this suite alone: its project directory, `TMPDIR` and `XDG_CONFIG_HOME`. */
  readonly workingDirectory: string;
  /** Data is imported from here at the start and exported on exit. Null keeps it in memory only. */
  readonly exportDirectory: string | null;
  readonly logPath: string;
}

interface Emulators {
  readonly stop: () => Promise<void>;
}

/** Starts the Auth, Firestore and Functions emulators. There is no timeout: the first start downloads an emulator. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  await writeEmulatorProject(options.workingDirectory, options.host, options.ports);
  await writeCliConfig(options.workingDirectory);

  const cliProcess = spawnCli(options);
  const exitEvent = once(cliProcess, 'exit');
  const stop = async (): Promise<void> => {
    cliProcess.stdin?.destroy();
    await exitEvent;
  };

  try {
    await waitUntilReady(cliProcess, options);
    await assertFunctionsLoaded(options);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}

/** A recent `motd.fetched` makes the CLI skip its start-up request. */
async function writeCliConfig(configDirectory: string): Promise<void> {
  const configPath = path.join(configDirectory, 'configstore/firebase-tools.json');
  await mkdir(path.dirname(configPath));
  await writeFile(configPath, JSON.stringify({ motd: { fetched: Date.now() } }));
}

function spawnCli({ ports, workingDirectory, exportDirectory, logPath }: EmulatorOptions): ChildProcess {
  const cliArguments = [
    'emulators:exec',
    KEEP_ALIVE_COMMAND,
    '--only=auth,firestore,functions',
    `--project=${DEV_PROJECT_ID}`,
  ];
  if (exportDirectory !== null) cliArguments.push(`--import=${exportDirectory}`, '--export-on-exit');

  const logDescriptor = openSync(logPath, 'w');
  const cliProcess = spawn('firebase', cliArguments, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      ...createBackendEnvironment(ports, logPath),
      TMPDIR: workingDirectory,
      XDG_CONFIG_HOME: workingDirectory,
    },
    // The download's progress bar is written to stderr.
    stdio: ['pipe', logDescriptor, 'inherit'],
    // In its own process group, the CLI does not receive the terminal's Ctrl-C.
    detached: true,
  });
  closeSync(logDescriptor);
  return cliProcess;
}

async function waitUntilReady(cliProcess: ChildProcess, { workingDirectory, logPath }: EmulatorOptions): Promise<void> {
  while (!existsSync(path.join(workingDirectory, READY_FILE_NAME))) {
    const hasExited = cliProcess.exitCode !== null || cliProcess.signalCode !== null;
    if (hasExited) throw await createErrorWithLog('The Firebase emulators did not start.', logPath);
    await sleep(READY_POLL_INTERVAL_MS);
  }
}

/** The CLI reports the emulators as ready even when the functions bundle threw while loading. */
async function assertFunctionsLoaded({ ports, logPath }: EmulatorOptions): Promise<void> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.functions}/backends`);
  const { backends } = (await response.json()) as { backends: { functionTriggers: unknown[] }[] };
  if (!backends.some((backend) => backend.functionTriggers.length > 0)) {
    throw await createErrorWithLog('The Functions emulator loaded no function.', logPath);
  }
}

async function createErrorWithLog(message: string, logPath: string): Promise<StartupError> {
  return new StartupError(`${message} Output of the Firebase CLI:\n${await readFile(logPath, 'utf8')}`);
}
