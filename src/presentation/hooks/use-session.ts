import type { SessionView } from '@domain/couples/session-view';
import { useUserScope } from '@presentation/context/app-context';
import { useStore } from 'zustand';

export function useSession(): SessionView | null {
  return useStore(useUserScope().couples, (state) => state.session);
}
