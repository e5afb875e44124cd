import * as v from 'valibot';

/** An argument that becomes a segment of a document path: no `/`, and not `__name__`, which Firestore reserves. */
export const documentIdSchema = v.pipe(v.string(), v.regex(/^(?!__)[\w-]{1,128}$/));
