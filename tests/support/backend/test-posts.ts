import { resolveCity } from '@domain/cities/city';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import type { Post } from '@domain/posts/post';
import { getSavedRecipeId } from '@domain/saved-recipes/saved-recipe';
import { randomUUID } from 'node:crypto';
import { getAdmin } from './admin';

/** A free-text city that no other test uses, to filter the shared feed by. */
export function createUniqueCity() {
  return resolveCity({ name: `Село ${randomUUID()}`, geoId: null });
}

export async function createTestPost(overrides: Partial<Post> = {}, admin = getAdmin()): Promise<Post> {
  const post = buildPost({ id: randomUUID(), authorId: randomUUID(), createdAt: Date.now(), ...overrides });
  const { id, createdAt, ...fields } = post;
  await getPostReference(id, admin).set({ ...fields, createdAt: new Date(createdAt), updatedAt: new Date(createdAt) });
  return post;
}

export function getPostReference(postId: string, admin = getAdmin()) {
  return admin.firestore.doc(`posts/${postId}`);
}

export async function readPostsOfAuthor(authorId: string) {
  const { docs } = await getAdmin().firestore.collection('posts').where('authorId', '==', authorId).get();
  return docs.map((snapshot) => snapshot.data() as Omit<Post, 'id'>);
}

export async function readSavedPostIds(userId: string): Promise<string[]> {
  const { docs } = await getAdmin().firestore.collection('savedRecipes').where('userId', '==', userId).get();
  return docs.map((snapshot) => snapshot.get('postId'));
}

export async function createTestSavedRecipe(userId: string, postId: string, admin = getAdmin()): Promise<void> {
  await admin.firestore
    .doc(`savedRecipes/${getSavedRecipeId(userId, postId)}`)
    .set({ userId, postId, savedAt: new Date() });
}
