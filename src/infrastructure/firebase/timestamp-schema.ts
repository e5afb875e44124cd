import { Timestamp } from 'firebase/firestore';
import * as v from 'valibot';

/** Parses a Firestore timestamp field to milliseconds since the epoch. */
export const timestampMsSchema = v.pipe(
  v.instance(Timestamp),
  v.transform((timestamp) => timestamp.toMillis()),
);
