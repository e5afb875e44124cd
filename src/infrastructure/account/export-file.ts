import { catchAsResult } from '@core/result';
import type { ExportFile } from '@domain/account/export-file';
import { File, Paths } from 'expo-file-system';

// iOS takes the shared type from the extension, and neither platform backs up the cache directory.
function getFile(): File {
  return new File(Paths.cache, 'hapka-danni.json');
}

export const exportFile: ExportFile = {
  write: (json) =>
    catchAsResult('storage_failed', () => {
      const file = getFile();
      file.write(json);
      return file.uri;
    }),
  remove: () =>
    catchAsResult('storage_failed', () => {
      const file = getFile();
      if (file.exists) file.delete();
    }),
};
