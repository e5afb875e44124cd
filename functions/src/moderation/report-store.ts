import type { Firestore, Query } from 'firebase-admin/firestore';

export function queryReportsOfPost(firestore: Firestore, postId: string): Query {
  return firestore.collection('reports').where('postId', '==', postId);
}

export function queryOpenReportsOfPost(firestore: Firestore, postId: string): Query {
  return queryReportsOfPost(firestore, postId).where('status', '==', 'open');
}
