import { deleteRateLimits } from '../shared/rate-limiter';
import type { ServerContext } from '../shared/server-context';
import { getSignInAddress } from './auth-users';
import { deleteCodeRecord } from './code-store';

/** Deletes the documents keyed by a user's address. Call it before deleting the Auth user, which holds that address. */
export async function deleteSignInRecords(context: ServerContext, userId: string): Promise<void> {
  const [user] = (await context.auth.getUsers([{ uid: userId }])).users;
  const address = user && getSignInAddress(user);
  if (address === undefined) return;
  await Promise.all([deleteCodeRecord(context, { value: address }), deleteRateLimits(context, address)]);
}
