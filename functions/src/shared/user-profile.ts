import { FieldValue, type DocumentReference, type Firestore, type Timestamp } from 'firebase-admin/firestore';

/** The document `users/{uid}`. */
export interface UserProfile {
  readonly displayName: string;
  readonly isModerator: boolean;
  readonly isSuspended: boolean;
  readonly createdAt: Timestamp;
}

export function getProfileReference(firestore: Firestore, userId: string): DocumentReference<UserProfile> {
  return firestore.collection('users').doc(userId) as DocumentReference<UserProfile>;
}

export async function createProfile(firestore: Firestore, userId: string, displayName: string): Promise<void> {
  await getProfileReference(firestore, userId).create({
    displayName,
    isModerator: false,
    isSuspended: false,
    createdAt: FieldValue.serverTimestamp(),
  });
}
