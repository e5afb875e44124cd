import type { Auth, CreateRequest, UserRecord } from 'firebase-admin/auth';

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
