import { Timestamp, type DocumentData, type Firestore } from 'firebase-admin/firestore';

import { getSwipeId } from '@domain/couples/swipe';

export async function writeSwipe(
  firestore: Firestore,
  sessionId: string,
  userId: string,
  dishId: string,
  liked = true,
) {
  const reference = firestore.doc(`sessions/${sessionId}/swipes/${getSwipeId(userId, dishId)}`);
  await reference.set({ sessionId, userId, dishId, liked, at: Timestamp.now() });
  return reference;
}

/** Writes `data` to the documents `0000`, `0001` and so on of a collection. */
export async function writeNumberedDocuments(
  firestore: Firestore,
  collectionPath: string,
  count: number,
  data: DocumentData,
) {
  const batch = firestore.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(firestore.collection(collectionPath).doc(String(index).padStart(4, '0')), data);
  }
  await batch.commit();
}

export async function readDocument(firestore: Firestore, documentPath: string) {
  return (await firestore.doc(documentPath).get()).data();
}

export async function listDocumentIds(firestore: Firestore, collectionPath: string) {
  return (await firestore.collection(collectionPath).get()).docs.map((document) => document.id);
}
