import type { ServerContext } from './server-context';
import { getProfileReference } from './user-profile';

/** Writes both halves of the role. The claim is first, because the app refreshes its token when the field changes. */
export async function setModeratorRole(
  { auth, firestore }: ServerContext,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  await auth.setCustomUserClaims(userId, isModerator ? { moderator: true } : null);
  await getProfileReference(firestore, userId).update({ isModerator });
}
