import type { AccountService } from '@domain/account/account-service';
import { emptyReplySchema } from '@infrastructure/firebase/empty-reply-schema';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import * as v from 'valibot';

/** Both functions read every document of the account, so the default timeout is too short for a large one. */
const ACCOUNT_REQUEST_TIMEOUT_MS = 60_000;

const exportReplySchema = v.record(v.string(), v.unknown());

export function createFirebaseAccountService({ callFunction }: FirebaseClient): AccountService {
  return {
    exportAccount: () => callFunction('exportAccount', null, exportReplySchema, ACCOUNT_REQUEST_TIMEOUT_MS),
    deleteAccount: () => callFunction('deleteAccount', null, emptyReplySchema, ACCOUNT_REQUEST_TIMEOUT_MS),
  };
}
