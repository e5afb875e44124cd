import type { Result } from '@core/result';

export const PHOTO_SIZE_LIMIT_BYTES = 10 * 1024 * 1024;

export type PhotoSource = 'camera' | 'gallery';

export interface SelectedPhoto {
  readonly uri: string;
  readonly sizeBytes: number;
}

export interface PhotoPicker {
  /** Resolves with no photos when the user cancels. Some pickers ignore `selectionLimit`. */
  readonly pickPhotos: (source: PhotoSource, selectionLimit: number) => Promise<Result<SelectedPhoto[]>>;
  /** Returns, once, the photos of a picker that was open when Android destroyed the app's activity. */
  readonly recoverPhotos: () => Promise<Result<SelectedPhoto[]>>;
}

export interface EncodedPhoto {
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

/** Writes a temporary, upright JPEG without metadata, with no edge longer than `MAX_PHOTO_EDGE_PX`. */
export type EncodePhoto = (sourceUri: string) => Promise<Result<EncodedPhoto>>;

/** The photos of drafts, in a directory that the system does not clear. */
export interface PhotoFiles {
  readonly save: (fileId: string, temporaryUri: string) => Promise<Result>;
  /** Never store the result: iOS can move the directory when the app is updated. */
  readonly getUri: (fileId: string) => string;
  readonly remove: (fileId: string) => Promise<Result>;
}
