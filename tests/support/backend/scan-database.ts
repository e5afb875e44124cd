import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns the path of every document under `parent`, orphans included, whose path or content has any of `texts`. */
export async function findDocumentPathsContaining(
  parent: Firestore | DocumentReference,
  ...texts: string[]
): Promise<string[]> {
  const collections = await parent.listCollections();
  // Unlike a query, listDocuments also returns a deleted document that still has subcollections.
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const pathLists = await Promise.all(
    references.map(async (reference) => {
      const snapshot = await reference.get();
      const content = JSON.stringify([reference.path, snapshot.data()]);
      const isMatch = snapshot.exists && texts.some((text) => content.includes(text));
      return [...(isMatch ? [reference.path] : []), ...(await findDocumentPathsContaining(reference, ...texts))];
    }),
  );
  return pathLists.flat();
}
