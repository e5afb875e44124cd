import { getSavedRecipeId, type SavedRecipe } from '@domain/saved-recipes/saved-recipe';
import type { SavedRecipeService } from '@domain/saved-recipes/saved-recipe-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import {
  collection,
  deleteDoc,
  doc,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type WithFieldValue,
} from 'firebase/firestore';
import * as v from 'valibot';

export function createFirebaseSavedRecipeService({
  firestore,
  runRequest,
  writeDocument,
}: FirebaseClient): SavedRecipeService {
  const savedRecipes = collection(firestore, 'savedRecipes');
  return {
    listSavedPostIds: (userId) =>
      runRequest(async () => {
        const { docs } = await getDocsFromServer(
          query(savedRecipes, where('userId', '==', userId), orderBy('savedAt', 'desc')),
        );
        return docs.map((snapshot) => v.parse(v.string(), snapshot.get('postId')));
      }),
    saveRecipe: (userId, postId) => {
      const reference = doc(savedRecipes, getSavedRecipeId(userId, postId));
      const savedRecipe: WithFieldValue<SavedRecipe> = { userId, postId, savedAt: serverTimestamp() };
      return writeDocument(reference, () => setDoc(reference, savedRecipe));
    },
    removeRecipe: (userId, postId) => {
      const reference = doc(savedRecipes, getSavedRecipeId(userId, postId));
      return writeDocument(reference, () => deleteDoc(reference));
    },
  };
}
