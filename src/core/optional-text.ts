import * as v from 'valibot';

/** Trims a text that the user may leave blank, and turns a blank one into `null`. */
export function createOptionalTextSchema(maxLength: number): v.GenericSchema<string, string | null> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength),
    v.transform((text) => (text === '' ? null : text)),
  );
}
