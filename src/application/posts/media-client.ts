import { failWith, type Result } from '@core/result';
import { withTimeout } from '@core/timeout';
import type { MediaFile, MediaStore } from '@domain/posts/media-store';
import type { PhotoRef } from '@domain/posts/post';

export const UPLOAD_TIMEOUT_MS = 60_000;
const REMOVAL_TIMEOUT_MS = 15_000;

/** Every request to the `MediaStore` goes through here: each has a timeout, and fails while the app has no store. */
export interface MediaClient extends Pick<MediaStore, 'upload' | 'remove'> {
  readonly isAvailable: boolean;
}

export function createMediaClient(mediaStore: MediaStore | undefined): MediaClient {
  const uploadsByFileId = new Map<string, Promise<unknown>>();

  async function uploadFile(file: MediaFile): Promise<Result<PhotoRef>> {
    if (!mediaStore) return failWith('media_store_unavailable');
    const upload = mediaStore.upload(file);
    uploadsByFileId.set(file.fileId, Promise.all([uploadsByFileId.get(file.fileId), upload]));
    return upload;
  }

  async function removeFile(fileId: string): Promise<Result> {
    if (!mediaStore) return failWith('media_store_unavailable');
    // An upload that timed out is still running and would restore the file.
    await uploadsByFileId.get(fileId);
    return mediaStore.remove(fileId);
  }

  return {
    isAvailable: mediaStore !== undefined,
    upload: (file) => withTimeout(uploadFile(file), UPLOAD_TIMEOUT_MS),
    remove: (fileId) => withTimeout(removeFile(fileId), REMOVAL_TIMEOUT_MS),
  };
}
