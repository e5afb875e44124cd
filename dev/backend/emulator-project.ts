import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import { buildFunctions } from '../../functions/build-functions';
import { LOOPBACK_HOST, type BackendPorts } from './backend-settings';
import { findFreePorts } from './ports';
import { PROJECT_DIRECTORY } from './project-paths';

/** Writes a Firebase project with the repository's rules, the dev functions and the given ports to `directory`. */
export async function writeEmulatorProject(directory: string, host: string, ports: BackendPorts): Promise<void> {
  await writeFunctionsPackage(path.join(directory, firebaseConfig.functions.source));

  // The CLI starts these too. Left to choose their ports, two suites that start together choose the same ones.
  const internalPorts = await findFreePorts(
    ['hub', 'logging', 'eventarc', 'tasks', 'firestoreWebSocket'],
    Object.values(ports),
  );
  const config = {
    firestore: { rules: path.join(PROJECT_DIRECTORY, firebaseConfig.firestore.rules) },
    functions: firebaseConfig.functions,
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: internalPorts.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: internalPorts.hub },
      logging: { host: LOOPBACK_HOST, port: internalPorts.logging },
      eventarc: { host: LOOPBACK_HOST, port: internalPorts.eventarc },
      tasks: { host: LOOPBACK_HOST, port: internalPorts.tasks },
      ui: { enabled: false },
      // Tests isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(directory, 'firebase.json'), JSON.stringify(config));
}

async function writeFunctionsPackage(packageDirectory: string): Promise<void> {
  await mkdir(packageDirectory);
  await copyFile(path.join(PROJECT_DIRECTORY, 'functions/package.json'), path.join(packageDirectory, 'package.json'));
  await symlink(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(packageDirectory, 'node_modules'));
  await buildFunctions({ entryPath: path.join(PROJECT_DIRECTORY, 'dev/functions/index.ts'), packageDirectory });
}
