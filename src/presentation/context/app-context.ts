import type { AppScope } from '@application/app-scope';
import type { UserScope } from '@application/user-scope';
import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import type { UiAdapters } from './ui-adapters';

export const AppScopeContext = createContext<AppScope | null>(null);
export const UserScopeContext = createContext<UserScope | null>(null);
export const UiAdaptersContext = createContext<UiAdapters | null>(null);

export function useAppScope(): AppScope {
  return useRequiredContext(AppScopeContext, 'AppScopeContext');
}

/** For components below a `SignInGate` or `SignedInOnly`, which unmount them at sign-out. */
export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}

/** For screens that guests see too. */
export function useOptionalUserScope(): UserScope | null {
  return useStore(useAppScope().auth, (state) => state.userScope);
}

export function useUiAdapters(): UiAdapters {
  return useRequiredContext(UiAdaptersContext, 'UiAdaptersContext');
}

function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
