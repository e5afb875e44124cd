import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { succeed } from '@core/result';
import type { Profile } from '@domain/auth/profile-service';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createProfileStore } from '../profile-store';

const PROFILE = { displayName: 'Мира', isModerator: false, isSuspended: false };

async function openStore(device = createFakeDevice()) {
  const context = createUserContext(device);
  const unsubscribe = jest.fn();
  const subscribe = jest.fn().mockReturnValue(unsubscribe);
  const refreshToken = jest.fn().mockResolvedValue(succeed());
  const store = createProfileStore(context, {
    profileService: { subscribe, updateDisplayName: jest.fn() },
    authService: { refreshToken },
  });
  await flushPromises();
  const reportProfile = (profile: Profile | null) => flushPromises(subscribe.mock.calls[0][1](profile));
  return { device, context, store, unsubscribe, refreshToken, reportProfile };
}

it('shows the stored profile before the server answers', async () => {
  const { device, reportProfile } = await openStore();
  await reportProfile(PROFILE);

  expect((await openStore(device)).store.getState().profile).toEqual(PROFILE);
});

it('refreshes the token once for each change of isModerator', async () => {
  const { refreshToken, reportProfile } = await openStore();

  for (const isModerator of [false, true, true, false]) await reportProfile({ ...PROFILE, isModerator });

  expect(refreshToken).toHaveBeenCalledTimes(2);
});

it('marks the account as deleted when the server has no profile', async () => {
  const { store, reportProfile } = await openStore();

  await reportProfile(null);

  expect(store.getState().isDeleted).toBe(true);
});

it('stops listening at sign-out', async () => {
  const { context, unsubscribe } = await openStore();

  context.dispose();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});
