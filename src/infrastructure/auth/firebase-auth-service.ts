import { catchAsResult } from '@core/result';
import type { Account, AuthService } from '@domain/auth/auth-service';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import { onAuthStateChanged, signInWithCustomToken, signOut, type User } from 'firebase/auth';
import * as v from 'valibot';

const requestCodeReplySchema = v.object({ resendAfterSeconds: v.number() });
const verifyCodeReplySchema = v.object({ token: v.string(), isNewUser: v.boolean() });

export function createFirebaseAuthService({ auth, callFunction, runRequest }: FirebaseClient): AuthService {
  return {
    requestCode: (address) => callFunction('requestCode', { address }, requestCodeReplySchema),
    verifyCode: (address, code) => callFunction('verifyCode', { address, code }, verifyCodeReplySchema),
    signInWithToken: (token) => runRequest(async () => toAccount((await signInWithCustomToken(auth, token)).user)),
    signOut: () => catchAsResult('storage_failed', () => signOut(auth)),
    refreshToken: () =>
      runRequest(async () => {
        await auth.currentUser?.getIdToken(true);
      }),
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && toAccount(user))),
  };
}

function toAccount(user: User): Account {
  return { userId: user.uid, address: user.email ?? user.phoneNumber };
}
