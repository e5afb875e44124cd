import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export type SmsGateway = Awaited<ReturnType<typeof startSmsGateway>>;

/** Starts a loopback HTTP server that records each request and answers it with `sendResponse`. */
export async function startSmsGateway(sendResponse: (response: ServerResponse) => void = (response) => response.end()) {
  const requests: object[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, path: request.url, headers: request.headers, body: await text(request) });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/messages`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
