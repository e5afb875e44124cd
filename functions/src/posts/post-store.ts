import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import type { PostModerationState } from '@domain/posts/post';

/** Typed with the fields that the server reads and changes. */
export function getPostReference(
  firestore: Firestore,
  postId: string,
): DocumentReference<PostModerationState, PostModerationState> {
  return firestore.collection('posts').doc(postId) as DocumentReference<PostModerationState, PostModerationState>;
}

export function queryPostsOfAuthor(firestore: Firestore, authorId: string): Query {
  return firestore.collection('posts').where('authorId', '==', authorId);
}
