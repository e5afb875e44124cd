import type { Unsubscribe } from '@core/abort';
import type { Result } from '@core/result';

export interface Clock {
  /** The phone's own time, which can be wrong or jump. */
  readonly getTimeMs: () => number;
}

/** Returns a globally unique id that is valid as a Firestore document id and as a file name. */
export type CreateId = () => string;

export interface NetworkMonitor {
  /** Reports the current state as soon as it is known, then every change. */
  readonly subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface ForegroundMonitor {
  /** Reports changes only; the app starts in the foreground. */
  readonly subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface SharedFile {
  readonly uri: string;
  readonly mimeType: string;
}

export interface ShareSheet {
  readonly shareText: (text: string) => Promise<Result>;
  readonly shareFile: (file: SharedFile) => Promise<Result>;
}

export interface DeepLinks {
  readonly createUrl: (path: string) => string;
  /** The URL that most recently opened the app. */
  readonly getLatestUrl: () => string | null;
  readonly subscribe: (listener: (url: string) => void) => Unsubscribe;
}

/** Opens this app's page in the system settings. */
export type OpenSettings = () => Promise<Result>;
