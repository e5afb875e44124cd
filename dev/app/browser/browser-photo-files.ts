import { succeed } from '@core/result';
import type { PhotoFiles } from '@domain/posts/device-photos';
import type { MediaStore } from '@domain/posts/media-store';
import { buildUploadedPhotoUrl } from '../../media/media-url';

const getDraftFileId = (fileId: string): string => `draft-${fileId}`;

export async function readBrowserFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** A tab has no document directory and five photos exceed its storage quota, so the media server holds them. */
export function createBrowserPhotoFiles(mediaStore: Required<MediaStore>): PhotoFiles {
  return {
    save: async (fileId, uri) => {
      const result = await mediaStore.upload({ fileId: getDraftFileId(fileId), uri, width: 0, height: 0 });
      return result.ok ? succeed() : result;
    },
    getUri: (fileId) => mediaStore.resolveUrl(buildUploadedPhotoUrl(getDraftFileId(fileId))),
    remove: (fileId) => mediaStore.remove(getDraftFileId(fileId)),
  };
}
