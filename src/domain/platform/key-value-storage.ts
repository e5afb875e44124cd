import type { Result } from '@core/result';

/** Durable storage on the phone. Android cannot read a value larger than about 2 MB. */
export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<Result<string | null>>;
  readonly setItem: (key: string, value: string) => Promise<Result>;
  readonly removeItems: (keys: readonly string[]) => Promise<Result>;
  readonly listKeys: (prefix: string) => Promise<Result<string[]>>;
}
