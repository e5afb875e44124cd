import type { Result } from '@core/result';
import type { PhotoRef } from './post';

/** A JPEG on the phone. */
export interface MediaFile {
  /** `<userId>_<random id>.jpg`. The app chooses it, so it can repeat or undo an upload whose reply was lost. */
  readonly fileId: string;
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

/** Holds the photos of published posts. docs/feed.md describes how to connect one. */
export interface MediaStore {
  /** Stores the file under its `fileId`, replacing an earlier upload. `signal` cancels the transfer. */
  readonly upload: (file: MediaFile, signal?: AbortSignal) => Promise<Result<PhotoRef>>;
  /** Succeeds for a missing file too. */
  readonly remove: (fileId: string) => Promise<Result>;
  /** Maps a stored `PhotoRef.url` to the address to load. Only a store without a fixed host needs it. */
  readonly resolveUrl?: (url: string) => string;
}

export function buildPhotoFileId(userId: string, uniqueId: string): string {
  return `${userId}_${uniqueId}.jpg`;
}
