import type { DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';

/** Parses the document's fields together with its `id`. Returns `null` for a missing or malformed document. */
export function parseDocument<T>(schema: v.GenericSchema<unknown, T>, snapshot: DocumentSnapshot): T | null {
  const result = v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
  return result.success ? result.output : null;
}
