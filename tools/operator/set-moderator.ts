import { initializeApp } from 'firebase-admin/app';

import { setModeratorRole } from '../../functions/src/shared/moderator-role';
import { createServerContext } from '../../functions/src/shared/server-context';
import { parseAddress, type Address } from '../../functions/src/sign-in/address';
import { findAuthUser } from '../../functions/src/sign-in/auth-users';

const USAGE = 'Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run set-moderator -- <address> grant|revoke';

async function main([addressInput, action, ...extraArguments]: string[]): Promise<void> {
  const environment: Partial<Record<string, string>> = process.env;
  const projectId = environment.GOOGLE_CLOUD_PROJECT;
  const isKnownAction = action === 'grant' || action === 'revoke';
  if (!projectId || !addressInput || !isKnownAction || extraArguments.length > 0) throw new Error(USAGE);

  const address = parseAddressArgument(addressInput);
  const context = createServerContext(initializeApp({ projectId }));
  const user = await findAuthUser(context.auth, address);
  if (!user)
    throw new Error(`No account in ${projectId} has the address ${address.value}. The user must sign in first.`);

  await setModeratorRole(context, user.uid, action === 'grant');
  console.log(`${address.value} is ${action === 'grant' ? 'now' : 'no longer'} a moderator in ${projectId}.`);
}

function parseAddressArgument(input: string): Address {
  try {
    return parseAddress(input);
  } catch {
    throw new Error(`address must be an e-mail address or a mobile number, received "${input}"`);
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
