import { Timestamp, type DocumentData, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

interface StoredDocument {
  readonly path: string;
  readonly data: DocumentData;
}

/** Returns every document under `parent`, orphans included. */
export async function readAllDocuments(parent: Firestore | DocumentReference): Promise<StoredDocument[]> {
  const collections = await parent.listCollections();
  // Unlike a query, listDocuments also returns a deleted document that still has subcollections.
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const documentLists = await Promise.all(
    references.map(async (reference) => {
      const data = (await reference.get()).data();
      return [...(data ? [{ path: reference.path, data }] : []), ...(await readAllDocuments(reference))];
    }),
  );
  return documentLists.flat();
}

/** Returns the path of every document whose path or content has any of `texts`. */
export async function findDocumentPathsContaining(firestore: Firestore, ...texts: string[]): Promise<string[]> {
  return (await readAllDocuments(firestore))
    .filter((document) => texts.some((text) => serializeDocument(document).includes(text)))
    .map(({ path }) => path);
}

/** Omits timestamps, whose digits could match a numeric text by chance. */
function serializeDocument(document: StoredDocument): string {
  return JSON.stringify(document, (_key, value: unknown) => (value instanceof Timestamp ? null : value));
}
