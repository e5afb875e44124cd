import { useUserScope } from '@presentation/context/app-context';
import { useStore } from 'zustand';

/** Decides only what is shown. The rules and the functions check the role themselves. */
export function useIsModerator(): boolean {
  return useStore(useUserScope().profile, (state) => state.profile?.isModerator ?? false);
}
