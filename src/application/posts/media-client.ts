import { failWith, type Result } from '@core/result';
import { withTimeout } from '@core/timeout';
import type { MediaFile, MediaStore } from '@domain/posts/media-store';
import type { PhotoRef } from '@domain/posts/post';

export const UPLOAD_TIMEOUT_MS = 60_000;
/** The time that an aborted upload gets to settle. */
const ABORT_TIMEOUT_MS = 5_000;
const REMOVAL_TIMEOUT_MS = 15_000;

/** Every request to the `MediaStore` goes through here: each has a timeout, and fails while the app has no store. */
export interface MediaClient {
  readonly isAvailable: boolean;
  readonly upload: (file: MediaFile) => Promise<Result<PhotoRef>>;
  readonly remove: (fileId: string) => Promise<Result>;
}

export function createMediaClient(mediaStore: MediaStore | undefined): MediaClient {
  const uploadsByFileId = new Map<string, Promise<unknown>>();

  async function uploadFile(file: MediaFile): Promise<Result<PhotoRef>> {
    if (!mediaStore) return failWith('media_store_unavailable');
    const controller = new AbortController();
    const upload = mediaStore.upload(file, controller.signal);
    const settlement = withTimeout(upload, UPLOAD_TIMEOUT_MS + ABORT_TIMEOUT_MS);
    uploadsByFileId.set(file.fileId, Promise.all([uploadsByFileId.get(file.fileId), settlement]));
    const result = await withTimeout(upload, UPLOAD_TIMEOUT_MS);
    if (!result.ok) controller.abort();
    return result;
  }

  async function removeFile(fileId: string): Promise<Result> {
    if (!mediaStore) return failWith('media_store_unavailable');
    // An upload can still complete after its timeout, and would restore the file.
    await uploadsByFileId.get(fileId);
    return withTimeout(mediaStore.remove(fileId), REMOVAL_TIMEOUT_MS);
  }

  return { isAvailable: mediaStore !== undefined, upload: uploadFile, remove: removeFile };
}
