import { useOptionalUserScope } from '@presentation/context/app-context';
import { useSyncExternalStore } from 'react';

/** True while the signed-in account is partly deleted, and false for a guest. */
export function useIsDeletionStarted(): boolean {
  const accountDeletion = useOptionalUserScope()?.accountDeletion;
  return useSyncExternalStore(
    (listener) => accountDeletion?.subscribe(listener) ?? (() => undefined),
    () => accountDeletion?.getState().isStarted ?? false,
  );
}
