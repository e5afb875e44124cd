import type { CallableRequest } from 'firebase-functions/https';
import * as v from 'valibot';

import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from '@domain/auth/sign-in-code';

import { parseArguments } from '../shared/parse-arguments';
import { createProfile, getProfileReference } from '../shared/user-profile';
import { parseAddress } from './address';
import { createAuthUser, findAuthUser } from './auth-users';
import { consumeCode } from './code-store';
import { generateDisplayName } from './default-display-name';
import type { SignInDependencies } from './sign-in-dependencies';

const argumentsSchema = v.object({
  address: v.string(),
  code: v.pipe(v.string(), v.transform(normalizeSignInCode), v.length(SIGN_IN_CODE_LENGTH)),
});

interface VerifyCodeResponse {
  /** A custom token for `signInWithCustomToken`. */
  readonly token: string;
  readonly isNewUser: boolean;
}

/** Exchanges a valid code for a token, creating the account at the first sign-in. */
export async function verifyCode(
  dependencies: SignInDependencies,
  request: CallableRequest<unknown>,
): Promise<VerifyCodeResponse> {
  const { auth, firestore } = dependencies;
  const { address: addressInput, code } = parseArguments(argumentsSchema, request.data);
  const address = parseAddress(addressInput);
  await consumeCode(dependencies, address, code);

  const { uid: userId } = (await findAuthUser(auth, address)) ?? (await createAuthUser(auth, address));
  const isNewUser = !(await getProfileReference(firestore, userId).get()).exists;
  if (isNewUser) await createProfile(firestore, userId, generateDisplayName());
  return { token: await auth.createCustomToken(userId), isNewUser };
}
