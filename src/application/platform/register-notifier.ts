import type { Notifier } from '@domain/platform/notifier';
import { subscribeToSyncTriggers, type UserContext } from './user-context';

/** Registers this phone for the user's notifications, and tries again at the next sync trigger after a failure. */
export function registerNotifier(context: UserContext, notifier: Notifier): void {
  let isRegistrationNeeded = true;
  subscribeToSyncTriggers(context, () => {
    if (!isRegistrationNeeded) return;
    isRegistrationNeeded = false;
    void notifier.register().then((result) => {
      isRegistrationNeeded = !result.ok;
    });
  });
}
