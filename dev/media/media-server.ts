import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

// Neither pattern admits a slash or a leading dot, so a captured name cannot leave its directory.
const PHOTO_PATH_PATTERN = /^\/photos\/([\w-]{1,128}(?:\.jpg)?)$/;
const DISH_IMAGE_PATH_PATTERN = /^\/dishes\/([\w-]{1,128}\.webp)$/;

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT, DELETE',
  'access-control-allow-headers': 'content-type',
};

interface MediaServerOptions {
  readonly host: string;
  /** 0 selects a free port. */
  readonly port: number;
  readonly photoDirectory: string;
  readonly dishImageDirectory: string;
}

export interface MediaServer {
  readonly port: number;
  readonly stop: () => Promise<void>;
}

interface MediaResponse {
  readonly status: number;
  readonly headers?: Record<string, string>;
  readonly body?: Buffer | string;
}

/**
 * Starts the development photo store. It has no authentication.
 *
 * - `PUT`, `GET` and `DELETE /photos/<fileId>`: an uploaded JPEG. `PUT` and `DELETE` are idempotent.
 * - `GET /dishes/<name>.webp`: a bundled dish image, for the seeded posts.
 */
export async function startMediaServer(options: MediaServerOptions): Promise<MediaServer> {
  await mkdir(options.photoDirectory, { recursive: true });
  const server = createServer((request, response) => {
    void routeRequest(request, options)
      .catch((error: unknown): MediaResponse => ({ status: 500, body: String(error) }))
      .then(({ status, headers, body }) => response.writeHead(status, { ...CORS_HEADERS, ...headers }).end(body));
  });
  await once(server.listen(options.port, options.host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function routeRequest(request: IncomingMessage, options: MediaServerOptions): Promise<MediaResponse> {
  if (request.method === 'OPTIONS') return { status: 204 };
  const [pathname = ''] = (request.url ?? '').split('?');

  const fileId = PHOTO_PATH_PATTERN.exec(pathname)?.[1];
  if (fileId !== undefined) return handlePhotoRequest(request, path.join(options.photoDirectory, fileId));

  const imageName = DISH_IMAGE_PATH_PATTERN.exec(pathname)?.[1];
  if (imageName === undefined) return { status: 404 };
  if (request.method !== 'GET') return { status: 405 };
  return readImage(path.join(options.dishImageDirectory, imageName), 'image/webp');
}

async function handlePhotoRequest(request: IncomingMessage, filePath: string): Promise<MediaResponse> {
  switch (request.method) {
    case 'GET':
      return readImage(filePath, 'image/jpeg');
    case 'PUT':
      return writePhoto(request, filePath);
    case 'DELETE':
      await rm(filePath, { force: true });
      return { status: 204 };
    default:
      return { status: 405 };
  }
}

async function readImage(filePath: string, contentType: string): Promise<MediaResponse> {
  if (!existsSync(filePath)) return { status: 404 };
  return { status: 200, headers: { 'content-type': contentType }, body: await readFile(filePath) };
}

async function writePhoto(request: IncomingMessage, filePath: string): Promise<MediaResponse> {
  const contentLength = request.headers['content-length'];
  if (contentLength === undefined) return { status: 411 };
  if (Number(contentLength) > MAX_UPLOAD_BYTES) return { status: 413 };
  // Buffering the body first means that an interrupted upload leaves no partial file.
  await writeFile(filePath, await buffer(request));
  return { status: 204 };
}
