import type { BlockService } from '@domain/moderation/block-service';
import type { BlockedUser } from '@domain/moderation/blocked-user';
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
  type CollectionReference,
  type WithFieldValue,
} from 'firebase/firestore';
import { parseUserSummary } from './parse-user-summary';

export function createFirebaseBlockService({ firestore, runRequest, writeDocument }: FirebaseClient): BlockService {
  function getBlockCollection(userId: string): CollectionReference {
    return collection(firestore, 'users', userId, 'blockedUsers');
  }

  return {
    listBlockedUsers: (userId) =>
      runRequest(async () => {
        const { docs } = await getDocsFromServer(query(getBlockCollection(userId), orderBy('blockedAt', 'desc')));
        return docs.map(parseUserSummary).filter((user) => user !== null);
      }),
    blockUser: (userId, { id, displayName }) => {
      const reference = doc(getBlockCollection(userId), id);
      const block: WithFieldValue<BlockedUser> = { blockedUserId: id, displayName, blockedAt: serverTimestamp() };
      return writeDocument(reference, () => setDoc(reference, block));
    },
    unblockUser: (userId, blockedUserId) => {
      const reference = doc(getBlockCollection(userId), blockedUserId);
      return writeDocument(reference, () => deleteDoc(reference));
    },
  };
}
