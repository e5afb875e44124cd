import { FirebaseAuthError, type Auth, type CreateRequest, type UserRecord } from 'firebase-admin/auth';

import type { Address } from './address';

export async function findAuthUser(auth: Auth, address: Address): Promise<UserRecord | undefined> {
  const identifier = address.kind === 'email' ? { email: address.value } : { phoneNumber: address.value };
  const { users } = await auth.getUsers([identifier]);
  return users[0];
}

/** Creates the Auth user of a verified address. Auth is the only place that stores the address. */
export function createAuthUser(
  auth: Auth,
  address: Pick<Address, 'kind' | 'value'>,
  options: Pick<CreateRequest, 'uid'> = {},
): Promise<UserRecord> {
  const addressProperties =
    address.kind === 'email' ? { email: address.value, emailVerified: true } : { phoneNumber: address.value };
  return auth.createUser({ ...options, ...addressProperties });
}

export function getSignInAddress(user: UserRecord): string | undefined {
  return user.email ?? user.phoneNumber;
}

export async function deleteAuthUserIfExists(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted = error instanceof FirebaseAuthError && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}
