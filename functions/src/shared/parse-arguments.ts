import * as v from 'valibot';

import { createRefusal } from './refusal';

/** Returns a callable's `data` as parsed by `schema`, or refuses with `invalid_argument`. */
export function parseArguments<Schema extends v.GenericSchema>(schema: Schema, data: unknown): v.InferOutput<Schema> {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) throw createRefusal('invalid_argument');
  return result.output;
}
