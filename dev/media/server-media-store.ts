import { catchAsResult } from '@core/result';
import type { MediaStore } from '@domain/posts/media-store';
import { buildUploadedPhotoUrl, DEV_MEDIA_URL_PREFIX } from './media-url';

type ReadFile = (uri: string) => Promise<Uint8Array<ArrayBuffer>>;

interface MediaServerAddress {
  readonly host: string;
  readonly ports: { readonly media: number };
}

/** Keeps photos on the development media server, so that every phone and browser tab can load them. */
export function createServerMediaStore({ host, ports }: MediaServerAddress, readFile: ReadFile): Required<MediaStore> {
  const resolveUrl = (url: string): string => url.replace(DEV_MEDIA_URL_PREFIX, `http://${host}:${ports.media}/`);

  async function sendRequest(url: string, request: RequestInit): Promise<void> {
    const response = await fetch(resolveUrl(url), request);
    if (!response.ok) throw new Error(`The request for ${url} failed with status ${response.status}`);
  }

  return {
    resolveUrl,
    upload: ({ uri, ...photo }, signal) =>
      catchAsResult('upload_failed', async () => {
        const url = buildUploadedPhotoUrl(photo.fileId);
        await sendRequest(url, {
          method: 'PUT',
          headers: { 'content-type': 'image/jpeg' },
          body: await readFile(uri),
          signal: signal ?? null,
        });
        return { ...photo, url };
      }),
    remove: (fileId) =>
      catchAsResult('offline', () => sendRequest(buildUploadedPhotoUrl(fileId), { method: 'DELETE' })),
  };
}
