import { createFakeDevice } from '@application/__fixtures__/fake-device';
import { createConnectionStore } from '@application/platform/connection-store';
import type { UserScope } from '@application/user-scope';
import { failWith, succeed } from '@core/result';
import type { Account } from '@domain/auth/auth-service';
import { openAuthStore } from '../auth-store';

const MIRA = { userId: 'mira', address: 'mira@example.test' };
const IVO = { userId: 'ivo', address: 'ivo@example.test' };

/** Auth reports nothing until the test calls `reportAccount`. */
async function launchStore(device = createFakeDevice()) {
  const { signal } = new AbortController();
  const connection = createConnectionStore(device, signal);
  const authService = {
    requestCode: jest.fn(),
    verifyCode: jest.fn().mockResolvedValue(succeed({ token: 'token', isNewUser: true })),
    signInWithToken: jest.fn().mockResolvedValue(succeed(MIRA)),
    signOut: jest.fn(),
    refreshToken: jest.fn(),
    subscribe: jest.fn(),
  };
  const accountDeletion = { deleteAccount: jest.fn() };
  const createUserScope = (userId: string) => ({ userId, accountDeletion, dispose: jest.fn() }) as unknown as UserScope;
  const auth = await openAuthStore({ authService, storage: device.storage, connection, signal, createUserScope });
  const reportAccount: (account: Account | null) => void = authService.subscribe.mock.calls[0][0];
  return { device, auth, authService, accountDeletion, connection, reportAccount };
}

async function relaunchAsMira() {
  const { device, reportAccount } = await launchStore();
  reportAccount(MIRA);
  return launchStore(device);
}

it("opens the last user's scope before Auth reports", async () => {
  const { auth } = await relaunchAsMira();

  expect(auth.getState().userScope?.userId).toBe('mira');
});

it('allows sync only after Auth reports', async () => {
  const { connection, reportAccount } = await relaunchAsMira();
  expect(connection.getState().isAuthResolved).toBe(false);

  reportAccount(MIRA);

  expect(connection.getState().isAuthResolved).toBe(true);
});

it('keeps the open scope when Auth confirms its user', async () => {
  const { auth, reportAccount } = await relaunchAsMira();
  const { userScope } = auth.getState();

  reportAccount(MIRA);

  expect(auth.getState().userScope).toBe(userScope);
});

it.each([null, IVO])('disposes the scope when Auth reports %j', async (account) => {
  const { auth, reportAccount } = await relaunchAsMira();
  const { userScope } = auth.getState();

  reportAccount(account);

  expect(userScope?.dispose).toHaveBeenCalledTimes(1);
  expect(auth.getState().userScope?.userId).toBe(account?.userId);
});

it('completes a sign-out that Auth had not processed before a restart', async () => {
  const previousLaunch = await relaunchAsMira();
  previousLaunch.auth.signOut();
  const { auth, authService, reportAccount } = await launchStore(previousLaunch.device);

  reportAccount(MIRA);

  expect(auth.getState().userScope).toBeNull();
  expect(authService.signOut).toHaveBeenCalledTimes(1);
});

it('retries a failed token exchange without verifying the used code again', async () => {
  const { auth, authService } = await launchStore();
  authService.signInWithToken.mockResolvedValueOnce(failWith('timeout'));
  await auth.signIn(MIRA.address, '123456');

  expect(await auth.signIn(MIRA.address, '123456')).toEqual(succeed({ isNewUser: true }));
  expect(authService.verifyCode).toHaveBeenCalledTimes(1);
});

it("discards a new account through its scope's deletion, which also removes the phone's copies", async () => {
  const { auth, accountDeletion } = await launchStore();
  await auth.signIn(MIRA.address, '123456');

  await auth.discardNewAccount();

  expect(accountDeletion.deleteAccount).toHaveBeenCalledTimes(1);
});

it('signs out of a discarded account even when its deletion fails', async () => {
  const { auth, accountDeletion } = await launchStore();
  accountDeletion.deleteAccount.mockResolvedValue(failWith('timeout'));
  await auth.signIn(MIRA.address, '123456');

  await auth.discardNewAccount();

  expect(auth.getState().userScope).toBeNull();
});

describe('ensureCodeSent', () => {
  const CODE_SENT = succeed({ resendAfterSeconds: 30 });
  const RESEND_REFUSAL = failWith('rate_limited', { retryAfterSeconds: 17 });

  async function launchAfterRequest(firstReply: unknown, nextReply: unknown = RESEND_REFUSAL) {
    const { auth, authService } = await launchStore();
    authService.requestCode.mockResolvedValueOnce(firstReply).mockResolvedValue(nextReply);
    await auth.ensureCodeSent(MIRA.address);
    return auth;
  }

  it.each([CODE_SENT, failWith('timeout')])('succeeds within the resend interval after %j', async (firstReply) => {
    const auth = await launchAfterRequest(firstReply);

    expect(await auth.ensureCodeSent(MIRA.address)).toEqual(succeed({ resendAfterSeconds: 17 }));
  });

  it('returns the refusal for another address', async () => {
    const auth = await launchAfterRequest(CODE_SENT);

    expect(await auth.ensureCodeSent(IVO.address)).toEqual(RESEND_REFUSAL);
  });

  it('returns the refusal once the code is used', async () => {
    const auth = await launchAfterRequest(CODE_SENT);
    await auth.signIn(MIRA.address, '123456');

    expect(await auth.ensureCodeSent(MIRA.address)).toEqual(RESEND_REFUSAL);
  });

  it('returns the refusal of a longer rate limit', async () => {
    const hourlyLimitRefusal = failWith('rate_limited', { retryAfterSeconds: 1_800 });
    const auth = await launchAfterRequest(failWith('offline'), hourlyLimitRefusal);

    expect(await auth.ensureCodeSent(MIRA.address)).toEqual(hourlyLimitRefusal);
  });
});
