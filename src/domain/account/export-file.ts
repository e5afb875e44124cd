import type { Result } from '@core/result';

export const EXPORT_MIME_TYPE = 'application/json';

/** The one temporary file that carries an export to the share sheet. */
export interface ExportFile {
  /** Replaces the previous export and resolves with the file's URI. */
  readonly write: (json: string) => Promise<Result<string>>;
  /** Succeeds for a missing file too. */
  readonly remove: () => Promise<Result>;
}
