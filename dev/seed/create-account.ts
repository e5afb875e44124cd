import { setModeratorRole } from '../../functions/src/shared/moderator-role';
import type { ServerContext } from '../../functions/src/shared/server-context';
import { createProfile } from '../../functions/src/shared/user-profile';
import { createAuthUser } from '../../functions/src/sign-in/auth-users';

export interface Account {
  readonly userId: string;
  /** A lower-case e-mail address, or a mobile number in E.164 format. */
  readonly address: string;
  readonly displayName: string;
  readonly isModerator: boolean;
}

/** Creates the Auth user and the profile that a first sign-in would, under a given user id. */
export async function createAccount(context: ServerContext, account: Account): Promise<void> {
  const { userId, address, displayName, isModerator } = account;
  await createAuthUser(
    context.auth,
    { kind: address.includes('@') ? 'email' : 'phone', value: address },
    { uid: userId },
  );
  await createProfile(context.firestore, userId, displayName);
  if (isModerator) await setModeratorRole(context, userId, true);
}
