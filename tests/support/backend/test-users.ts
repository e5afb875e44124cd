import { randomBytes } from 'node:crypto';

import { createAccount, type Account } from '../../../dev/seed/create-account';
import type { ServerContext } from '../../../functions/src/shared/server-context';
import { getAdmin } from './admin';
import { createUniqueEmailAddress } from './unique-addresses';

export interface TestUser extends Account {
  /** For `signInWithCustomToken`. */
  readonly customToken: string;
}

/** Creates an Auth user with a profile, for tests that are not about signing in. */
export async function createTestUser(
  overrides: Partial<Account> = {},
  admin: ServerContext = getAdmin(),
): Promise<TestUser> {
  const account: Account = {
    userId: randomBytes(14).toString('hex'),
    address: createUniqueEmailAddress(),
    displayName: 'Мира',
    isModerator: false,
    ...overrides,
  };
  await createAccount(admin, account);
  return { ...account, customToken: await admin.auth.createCustomToken(account.userId) };
}
