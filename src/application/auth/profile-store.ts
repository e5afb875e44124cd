import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import { subscribeToSyncTriggers, type UserContext } from '@application/platform/user-context';
import { runOnAbort, type Unsubscribe } from '@core/abort';
import type { Result } from '@core/result';
import type { AuthService } from '@domain/auth/auth-service';
import { profileSchema, type Profile, type ProfileService } from '@domain/auth/profile-service';
import * as v from 'valibot';

export interface ProfilePorts {
  readonly profileService: ProfileService;
  readonly authService: Pick<AuthService, 'refreshToken'>;
}

interface ProfileState {
  /** `null` until this phone has read the profile once. */
  readonly profile: Profile | null;
  /** The server has no profile for this user: the deletion of the account has started or is complete. */
  readonly isDeleted: boolean;
}

export interface ProfileStore extends ReadonlyStore<ProfileState> {
  readonly updateDisplayName: (displayName: string) => Promise<Result>;
}

const profileStateSchema = v.object({ profile: v.nullable(profileSchema), isDeleted: v.boolean() });

export function createProfileStore(context: UserContext, { profileService, authService }: ProfilePorts): ProfileStore {
  const store = createPersistedStore<ProfileState>(
    { storage: context.storage, key: 'profile', schema: profileStateSchema },
    { profile: null, isDeleted: false },
  );
  let hasModeratorToken = false;
  let unsubscribe: Unsubscribe | undefined;

  async function applyProfile(profile: Profile | null): Promise<void> {
    store.setState(profile ? { profile, isDeleted: false } : { isDeleted: true });
    // The rules check the claim, and a token keeps its old claims for up to an hour.
    if (profile && profile.isModerator !== hasModeratorToken && (await authService.refreshToken()).ok) {
      hasModeratorToken = profile.isModerator;
    }
  }

  // An error ends a listener permanently, so each sync trigger replaces it. The new listener is attached first:
  // it then shares the healthy one's query and costs no read.
  function renewListener(): void {
    const unsubscribePrevious = unsubscribe;
    unsubscribe = profileService.subscribe(context.userId, (profile) => void applyProfile(profile));
    unsubscribePrevious?.();
  }

  void store.hydration.then(() => subscribeToSyncTriggers(context, renewListener));
  runOnAbort(context.signal, () => unsubscribe?.());

  return {
    ...store,
    updateDisplayName: (displayName) => profileService.updateDisplayName(context.userId, displayName),
  };
}
