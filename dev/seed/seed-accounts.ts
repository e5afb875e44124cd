import type { ServerContext } from '../../functions/src/shared/server-context';
import { createAccount } from './create-account';
import { TEST_LOGINS } from './test-logins';

export async function seedAccounts(context: ServerContext): Promise<void> {
  await Promise.all(Object.values(TEST_LOGINS).map((account) => createAccount(context, account)));
}
