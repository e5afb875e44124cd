import { Timestamp, type DocumentData, type Firestore } from 'firebase-admin/firestore';

import { getSwipeId } from '@domain/couples/swipe';
import { getReportId } from '@domain/moderation/report';
import { INITIAL_MODERATION_STATE } from '@domain/posts/post';
import { getSavedRecipeId } from '@domain/saved-recipes/saved-recipe';

// The write helpers store what a phone would, with only the fields that the functions use.

export async function writePost(firestore: Firestore, postId: string, fields: DocumentData = {}) {
  await firestore
    .doc(`posts/${postId}`)
    .set({ authorId: 'author', authorName: 'Мира', ...INITIAL_MODERATION_STATE, ...fields });
}

export async function writeReport(firestore: Firestore, postId: string, reporterId: string) {
  const reference = firestore.doc(`reports/${getReportId(postId, reporterId)}`);
  await reference.set({ postId, reporterId, status: 'open' });
  return reference;
}

export async function writeSavedRecipe(firestore: Firestore, userId: string, postId: string) {
  await firestore.doc(`savedRecipes/${getSavedRecipeId(userId, postId)}`).set({ userId, postId });
}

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
