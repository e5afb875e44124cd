import { catchAsResult } from '@core/result';
import type { PhotoFiles } from '@domain/posts/device-photos';
import { File, Paths } from 'expo-file-system';

function getFile(fileId: string): File {
  return new File(Paths.document, 'draft-photos', fileId);
}

export const photoFiles: PhotoFiles = {
  save: (fileId, temporaryUri) =>
    catchAsResult('storage_failed', async () => {
      const file = getFile(fileId);
      file.parentDirectory.create({ idempotent: true });
      await new File(temporaryUri).move(file);
    }),
  getUri: (fileId) => getFile(fileId).uri,
  remove: (fileId) =>
    catchAsResult('storage_failed', () => {
      const file = getFile(fileId);
      if (file.exists) file.delete();
    }),
};
