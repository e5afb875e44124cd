import type { Firestore, Query } from 'firebase-admin/firestore';

import { queryPostsOfAuthor } from '../posts/post-store';
import { getProfileReference } from '../shared/user-profile';

/** The documents that a user has written outside sessions, by collection. Export and deletion both read this list. */
export function queryOwnedDocuments(firestore: Firestore, userId: string): Record<string, Query> {
  const profileReference = getProfileReference(firestore, userId);
  return {
    cookEntries: profileReference.collection('cookEntries'),
    blockedUsers: profileReference.collection('blockedUsers'),
    posts: queryPostsOfAuthor(firestore, userId),
    savedRecipes: firestore.collection('savedRecipes').where('userId', '==', userId),
    reports: firestore.collection('reports').where('reporterId', '==', userId),
  };
}
