import { profileSchema, type ProfileService } from '@domain/auth/profile-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { doc, onSnapshot, updateDoc } from 'firebase/firestore';
import * as v from 'valibot';

export function createFirebaseProfileService({ firestore, writeDocument }: FirebaseClient): ProfileService {
  return {
    subscribe: (userId, listener) =>
      onSnapshot(
        doc(firestore, 'users', userId),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
          const profile = v.safeParse(v.nullish(profileSchema, null), snapshot.data());
          if (profile.success) listener(profile.output);
        },
        // The store keeps the last profile and subscribes again at the next sync trigger.
        () => undefined,
      ),
    updateDisplayName: (userId, displayName) => {
      const reference = doc(firestore, 'users', userId);
      return writeDocument(reference, () => updateDoc(reference, { displayName }));
    },
  };
}
