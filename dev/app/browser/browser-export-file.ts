import { catchAsResult } from '@core/result';
import { EXPORT_MIME_TYPE, type ExportFile } from '@domain/account/export-file';

/** Keeps the export in memory, under an object URL that the share stand-in downloads. */
export function createBrowserExportFile(): ExportFile {
  let objectUrl = '';
  return {
    write: (json) =>
      catchAsResult('storage_failed', () => {
        URL.revokeObjectURL(objectUrl);
        objectUrl = URL.createObjectURL(new Blob([json], { type: EXPORT_MIME_TYPE }));
        return objectUrl;
      }),
    remove: () => catchAsResult('storage_failed', () => URL.revokeObjectURL(objectUrl)),
  };
}
