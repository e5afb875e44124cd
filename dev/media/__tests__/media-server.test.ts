import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { MAX_UPLOAD_BYTES, startMediaServer, type MediaServer } from '../media-server';

let directory: string;
let server: MediaServer;

const startServer = () =>
  startMediaServer({
    host: '127.0.0.1',
    port: 0,
    photoDirectory: path.join(directory, 'photos'),
    dishImageDirectory: directory,
  });

const sendRequest = (method: string, urlPath: string, body: string | null = null) =>
  fetch(`http://127.0.0.1:${server.port}${urlPath}`, { method, body });

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'hapka-media-'));
  server = await startServer();
});

afterEach(async () => {
  await server.stop();
  await rm(directory, { recursive: true });
});

it('serves an uploaded photo after a restart', async () => {
  await sendRequest('PUT', '/photos/photo-1', 'jpeg bytes');

  await server.stop();
  server = await startServer();

  expect(await (await sendRequest('GET', '/photos/photo-1')).text()).toBe('jpeg bytes');
});

it('responds with 404 for a deleted photo', async () => {
  await sendRequest('PUT', '/photos/photo-1', 'jpeg bytes');

  await sendRequest('DELETE', '/photos/photo-1');

  expect((await sendRequest('GET', '/photos/photo-1')).status).toBe(404);
});

it('accepts the deletion of a missing photo', async () => {
  expect((await sendRequest('DELETE', '/photos/photo-1')).status).toBe(204);
});

it.each([
  [MAX_UPLOAD_BYTES, 204],
  [MAX_UPLOAD_BYTES + 1, 413],
])('answers an upload of %i bytes with %i', async (byteCount, expectedStatus) => {
  expect((await sendRequest('PUT', '/photos/photo-1', 'x'.repeat(byteCount))).status).toBe(expectedStatus);
});

it.each(['', 'nested/photo', '..%2Fphoto', '.hidden'])('refuses the file id %j', async (fileId) => {
  expect((await sendRequest('PUT', `/photos/${fileId}`, 'jpeg bytes')).status).toBe(404);
});

it("allows a browser's cross-origin upload", async () => {
  const { headers } = await sendRequest('OPTIONS', '/photos/photo-1');

  expect(Object.fromEntries(headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PUT'),
    'access-control-allow-headers': 'content-type',
  });
});

it('serves a dish image as WebP', async () => {
  await writeFile(path.join(directory, 'banitsa.webp'), 'webp bytes');

  const response = await sendRequest('GET', '/dishes/banitsa.webp');

  expect([response.headers.get('content-type'), await response.text()]).toEqual(['image/webp', 'webp bytes']);
});

it.each(['PUT', 'DELETE'])('refuses %s of a dish image', async (method) => {
  expect((await sendRequest(method, '/dishes/banitsa.webp')).status).toBe(405);
});
