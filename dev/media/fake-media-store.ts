import { catchAsResult, type Result } from '@core/result';
import type { MediaFile, MediaStore } from '@domain/posts/media-store';
import type { PhotoRef } from '@domain/posts/post';
import { File, Paths } from 'expo-file-system';
import { buildUploadedPhotoUrl, DEV_MEDIA_URL_PREFIX } from './media-url';

function getStoredFile(url: string): File {
  return new File(Paths.document, 'fake-media', url.replace(DEV_MEDIA_URL_PREFIX, ''));
}

/** Keeps uploaded photos on the device, so no other phone can load them. */
export class FakeMediaStore implements MediaStore {
  readonly upload = ({ uri, ...photo }: MediaFile): Promise<Result<PhotoRef>> =>
    catchAsResult('upload_failed', async () => {
      const url = buildUploadedPhotoUrl(photo.fileId);
      const storedFile = getStoredFile(url);
      storedFile.parentDirectory.create({ idempotent: true, intermediates: true });
      await new File(uri).copy(storedFile, { overwrite: true });
      return { ...photo, url };
    });

  readonly remove = (fileId: string): Promise<Result> =>
    catchAsResult('storage_failed', () => {
      const storedFile = getStoredFile(buildUploadedPhotoUrl(fileId));
      if (storedFile.exists) storedFile.delete();
    });

  readonly resolveUrl = (url: string): string => getStoredFile(url).uri;
}
