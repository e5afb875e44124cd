import type { Change, DocumentSnapshot, FirestoreEvent } from 'firebase-functions/firestore';

/** Delivery is at-least-once and unordered, so a handler computes its writes from the current documents. */
export type DocumentWrittenEvent = Pick<FirestoreEvent<Change<DocumentSnapshot> | undefined>, 'data'>;
