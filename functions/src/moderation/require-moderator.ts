import type { CallableRequest } from 'firebase-functions/https';

import { requireCaller, type Caller } from '../shared/caller';
import { createRefusal } from '../shared/refusal';
import type { ServerContext } from '../shared/server-context';

export async function requireModerator(context: ServerContext, request: CallableRequest<unknown>): Promise<Caller> {
  const caller = await requireCaller(context, request);
  if (!caller.isModerator) throw createRefusal('forbidden');
  return caller;
}
