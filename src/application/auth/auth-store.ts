import type { ConnectionStore } from '@application/platform/connection-store';
import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserScope } from '@application/user-scope';
import { runOnAbort } from '@core/abort';
import { isConnectionError } from '@core/app-error';
import { succeed, type Result } from '@core/result';
import type { Account, AuthService, VerifiedCode } from '@domain/auth/auth-service';
import { SIGN_IN_CODE_RESEND_INTERVAL_SECONDS } from '@domain/auth/sign-in-code';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

interface AuthStoreDependencies {
  readonly authService: AuthService;
  readonly storage: KeyValueStorage;
  readonly connection: ConnectionStore;
  readonly signal: AbortSignal;
  readonly createUserScope: (userId: string) => UserScope;
}

interface AuthState {
  readonly userScope: UserScope | null;
  /** `null` until Auth has reported the account. */
  readonly address: string | null;
}

export interface AuthStore extends ReadonlyStore<AuthState> {
  readonly requestCode: AuthService['requestCode'];
  /** Requests a code, and also succeeds when the server refuses because this phone has just requested one. */
  readonly ensureCodeSent: AuthService['requestCode'];
  readonly signIn: (address: string, code: string) => Promise<Result<{ readonly isNewUser: boolean }>>;
  readonly signOut: () => void;
  /** Deletes the account that `signIn` has just created, so its address counts as new again, and signs out. */
  readonly discardNewAccount: () => Promise<Result>;
}

const storedAuthSchema = v.object({ lastUserId: v.nullable(v.string()), isSignOutPending: v.boolean() });

/** Owns the user scope. It opens the last user's scope without waiting for Auth, then follows what Auth reports. */
export async function openAuthStore(dependencies: AuthStoreDependencies): Promise<AuthStore> {
  const { authService, storage, connection, signal, createUserScope } = dependencies;
  const store = createStore<AuthState>(() => ({ userScope: null, address: null }));
  const storedAuth = createPersistedStore(
    { storage, key: 'auth', schema: storedAuthSchema },
    { lastUserId: null, isSignOutPending: false },
  );
  // A code works once, so a retry after a failed token exchange must reuse the token.
  let unusedVerification: (VerifiedCode & { readonly address: string; readonly code: string }) | null = null;
  // The address to which a code that is still unused was sent, or may have been if the reply was lost.
  let pendingCodeAddress: string | null = null;

  function switchUser(userId: string | null): void {
    const { userScope } = store.getState();
    if (signal.aborted || (userScope?.userId ?? null) === userId) return;
    userScope?.dispose();
    store.setState({ userScope: userId === null ? null : createUserScope(userId), address: null });
    storedAuth.setState({ lastUserId: userId });
  }

  function applyAccount(account: Account | null): void {
    storedAuth.setState({ isSignOutPending: false });
    switchUser(account?.userId ?? null);
    store.setState({ address: account?.address ?? null });
    connection.markAuthResolved();
  }

  function handleAuthReport(account: Account | null): void {
    if (account && storedAuth.getState().isSignOutPending) {
      void authService.signOut();
    } else {
      applyAccount(account);
    }
  }

  async function ensureCodeSent(address: string): ReturnType<AuthService['requestCode']> {
    const result = await authService.requestCode(address);
    if (result.ok || isConnectionError(result.error)) {
      pendingCodeAddress = address;
      return result;
    }
    const { code, retryAfterSeconds = Infinity } = result.error;
    const isWithinResendInterval = code === 'rate_limited' && retryAfterSeconds <= SIGN_IN_CODE_RESEND_INTERVAL_SECONDS;
    return isWithinResendInterval && address === pendingCodeAddress
      ? succeed({ resendAfterSeconds: retryAfterSeconds })
      : result;
  }

  async function signIn(address: string, code: string): Promise<Result<{ readonly isNewUser: boolean }>> {
    if (unusedVerification?.address !== address || unusedVerification.code !== code) {
      const verification = await authService.verifyCode(address, code);
      if (!verification.ok) return verification;
      pendingCodeAddress = null;
      unusedVerification = { ...verification.value, address, code };
    }
    const { token, isNewUser } = unusedVerification;
    storedAuth.setState({ isSignOutPending: false });
    const account = await authService.signInWithToken(token);
    if (!account.ok) return account;
    unusedVerification = null;
    applyAccount(account.value);
    return succeed({ isNewUser });
  }

  // Auth queues a sign-out behind its start-up request. The stored flag completes it even after a restart.
  function signOut(): void {
    storedAuth.setState({ isSignOutPending: true });
    switchUser(null);
    void authService.signOut();
  }

  // A failed deletion leaves only an empty account, so it does not prevent another sign-in.
  async function discardNewAccount(): Promise<Result> {
    await store.getState().userScope?.accountDeletion.deleteAccount();
    signOut();
    return succeed();
  }

  await storedAuth.hydration;
  switchUser(storedAuth.getState().lastUserId);
  runOnAbort(signal, authService.subscribe(handleAuthReport));
  runOnAbort(signal, () => store.getState().userScope?.dispose());

  return { ...store, requestCode: authService.requestCode, ensureCodeSent, signIn, signOut, discardNewAccount };
}
