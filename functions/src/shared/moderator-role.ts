import type { ServerContext } from './server-context';
import { getProfileReference } from './user-profile';

/** Sets the `moderator` claim and then `isModerator`, because the app refreshes its token when that field changes. */
export async function setModeratorRole(
  { auth, firestore }: ServerContext,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  await auth.setCustomUserClaims(userId, isModerator ? { moderator: true } : null);
  await getProfileReference(firestore, userId).update({ isModerator });
}
