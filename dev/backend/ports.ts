import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { LOOPBACK_HOST } from './backend-settings';
import { StartupError } from './startup-error';

// Below the ephemeral range, from which the system could assign a port to another socket before its service starts.
const MIN_PORT = 20_000;
const MAX_PORT = 32_767;

/** Returns a different free loopback port for each name. `reservedPorts` are chosen but not yet listened on. */
export async function findFreePorts<Name extends string>(
  names: readonly Name[],
  reservedPorts: readonly number[] = [],
): Promise<Record<Name, number>> {
  const ports: number[] = [];
  while (ports.length < names.length) {
    const port = randomInt(MIN_PORT, MAX_PORT + 1);
    const isReserved = ports.includes(port) || reservedPorts.includes(port);
    if (!isReserved && (await isPortFree(LOOPBACK_HOST, port))) ports.push(port);
  }
  return Object.fromEntries(names.map((name, index) => [name, ports[index]])) as Record<Name, number>;
}

export async function assertPortsFree(host: string, ports: Readonly<Record<string, number>>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new StartupError(`Port ${port} (${name}) is in use. Stop the process that listens on it and try again.`);
    }
  }
}

async function isPortFree(host: string, port: number): Promise<boolean> {
  // An open connection, such as that of an app that is waiting for the backend, would block close().
  const server = createServer((socket) => socket.destroy()).listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}
