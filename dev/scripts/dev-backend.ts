import path from 'node:path';

import { DEV_PORTS } from '../backend/backend-settings';
import { PROJECT_DIRECTORY } from '../backend/project-paths';
import { startBackend, type Backend, type ListenHost } from '../backend/start-backend';
import { seedBackend } from '../seed/seed-backend';
import { TEST_LOGINS } from '../seed/test-logins';

const DATA_DIRECTORY = 'dev/.data';
const ADDRESS_COLUMN_WIDTH = 26;

/** Runs `operation` while the seeded backend listens on the development ports, then saves its data and stops it. */
export async function withDevBackend<T>(host: ListenHost, operation: () => Promise<T>): Promise<T> {
  console.log('Starting the backend. The first start downloads the Firestore emulator.');
  const backend = await startBackend({
    host,
    ports: DEV_PORTS,
    dataDirectory: path.join(PROJECT_DIRECTORY, DATA_DIRECTORY),
  });
  try {
    await seedBackend(backend);
    printSummary(backend);
    return await operation();
  } finally {
    console.log(`Saving the data to ${DATA_DIRECTORY} and stopping the backend.`);
    await backend.stop();
  }
}

function printSummary({ environment }: Backend): void {
  const loginLines = Object.values(TEST_LOGINS).map(
    ({ address, displayName, isModerator }) =>
      `  ${address.padEnd(ADDRESS_COLUMN_WIDTH)}${displayName}${isModerator ? ' (moderator)' : ''}`,
  );
  console.log(`
Backend ready
Inbox with the sign-in codes, e-mail and SMS: ${environment.INBOX_URL}
Emulator and function logs: ${path.relative(PROJECT_DIRECTORY, environment.EMULATOR_LOG_PATH)}
Test logins (any other address creates an account):
${loginLines.join('\n')}
`);
}
