import { spawnSync } from 'node:child_process';

import { StartupError } from './startup-error';

const PREREQUISITES = [
  {
    checkCommand: 'command -v firebase',
    message: 'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".',
  },
  {
    // macOS has a `java` on PATH even when no JDK is installed, so the check runs it.
    checkCommand: 'java -version',
    message: 'Java is not on PATH. The Firestore emulator needs JDK 17 or newer (21 with Firebase CLI 15).',
  },
];

export function assertPrerequisitesInstalled(): void {
  for (const { checkCommand, message } of PREREQUISITES) {
    if (spawnSync(checkCommand, { shell: true }).status !== 0) throw new StartupError(message);
  }
}
