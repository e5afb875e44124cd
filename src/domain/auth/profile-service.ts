import type { Unsubscribe } from '@core/abort';
import type { Result } from '@core/result';
import * as v from 'valibot';
import type { User } from './user';

export const profileSchema = v.object({ displayName: v.string(), isModerator: v.boolean(), isSuspended: v.boolean() });

/** The fields of the user document that the app displays. */
export type Profile = Pick<User, 'displayName' | 'isModerator' | 'isSuspended'>;

export interface ProfileService {
  /** Reports only what the server has confirmed; `null` means that the user document does not exist. */
  readonly subscribe: (userId: string, listener: (profile: Profile | null) => void) => Unsubscribe;
  readonly updateDisplayName: (userId: string, displayName: string) => Promise<Result>;
}
