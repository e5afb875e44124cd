import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { getBackendAddresses } from '../backend/backend-addresses';

/** `stalled` holds all traffic and `requestsOnly` holds the replies. Held data is delivered once the mode is `open`. */
export type ProxyMode = 'open' | 'stalled' | 'requestsOnly';

/** A loopback TCP proxy between one phone and the emulators, so a fault reaches Auth, Firestore and callables alike. */
export async function startBackendProxy(initialMode: ProxyMode) {
  const { host, ports } = getBackendAddresses();
  const connections = new Set<{ phoneSocket: Socket; backendSocket: Socket }>();
  const servers: Server[] = [];
  let mode = initialMode;

  function applyMode() {
    for (const { phoneSocket, backendSocket } of connections) {
      phoneSocket[mode === 'stalled' ? 'pause' : 'resume']();
      backendSocket[mode === 'open' ? 'resume' : 'pause']();
    }
  }

  function forwardData(source: Socket, destination: Socket) {
    source.setNoDelay();
    source.on('data', (data) => destination.write(data));
    source.on('close', () => destination.end());
    source.on('error', () => destination.destroy());
  }

  async function proxyPort(backendPort: number) {
    const server = createServer((phoneSocket) => {
      const connection = { phoneSocket, backendSocket: connect(backendPort, host) };
      connections.add(connection);
      forwardData(phoneSocket, connection.backendSocket);
      forwardData(connection.backendSocket, phoneSocket);
      applyMode();
    });
    servers.push(server.listen(0, host));
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  /** Discards the held data too. */
  function dropConnections() {
    for (const { phoneSocket, backendSocket } of connections) {
      phoneSocket.destroy();
      backendSocket.destroy();
    }
    connections.clear();
  }

  return {
    host,
    ports: {
      ...ports,
      auth: await proxyPort(ports.auth),
      firestore: await proxyPort(ports.firestore),
      functions: await proxyPort(ports.functions),
    },
    dropConnections,
    setMode: (newMode: ProxyMode) => {
      mode = newMode;
      applyMode();
    },
    stop: () => {
      servers.forEach((server) => server.close());
      dropConnections();
    },
  };
}
