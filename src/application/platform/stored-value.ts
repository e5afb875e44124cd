import { catchAsResult, succeed, type Result } from '@core/result';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';

export interface StoredValueLocation<T> {
  readonly storage: KeyValueStorage;
  readonly key: string;
  readonly schema: v.GenericSchema<unknown, T>;
}

/** Every stored value is the JSON of `{ version, state }`. Raising the version needs a migration in `readStoredValue`. */
const STORAGE_FORMAT_VERSION = 1;

/** Resolves with `null` for a missing key, and with `storage_unreadable` for another version or shape. */
export async function readStoredValue<T>({ storage, key, schema }: StoredValueLocation<T>): Promise<Result<T | null>> {
  const result = await storage.getItem(key);
  if (!result.ok) return result;
  const json = result.value;
  if (json === null) return succeed(null);
  const envelopeSchema = v.object({ version: v.literal(STORAGE_FORMAT_VERSION), state: v.unknown() });
  return catchAsResult('storage_unreadable', () => v.parse(schema, v.parse(envelopeSchema, JSON.parse(json)).state));
}

export function writeStoredValue<T>({ storage, key }: StoredValueLocation<T>, state: T): Promise<Result> {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, state }));
}
