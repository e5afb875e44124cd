import type { AuthService } from '@domain/auth/auth-service';
import { openAuthStore, type AuthStore } from './auth/auth-store';
import { openDishPreferencesStore, type DishPreferencesStore } from './dishes/dish-preferences-store';
import { openSuggestionStore, type SuggestionPorts, type SuggestionStore } from './dishes/suggestion-store';
import { openOnboardingStore, type OnboardingStore } from './onboarding/onboarding-store';
import { createConnectionStore, type ConnectionPorts, type ConnectionStore } from './platform/connection-store';
import { createUserScope, type UserScopePorts } from './user-scope';

export interface AppScopePorts extends ConnectionPorts, SuggestionPorts, UserScopePorts {
  readonly authService: AuthService;
}

/** The stores that exist with or without an account. */
export interface AppScope {
  readonly connection: ConnectionStore;
  readonly onboarding: OnboardingStore;
  readonly dishPreferences: DishPreferencesStore;
  readonly suggestions: SuggestionStore;
  readonly auth: AuthStore;
}

/** Waits for local storage only, never for the network. Aborting `signal` disposes every store. */
export async function openAppScope(ports: AppScopePorts, signal: AbortSignal): Promise<AppScope> {
  const { authService, storage } = ports;
  const connection = createConnectionStore(ports, signal);
  const [onboarding, dishPreferences, auth] = await Promise.all([
    openOnboardingStore(storage),
    openDishPreferencesStore(storage),
    openAuthStore({
      authService,
      storage,
      connection,
      signal,
      createUserScope: (userId) => createUserScope(userId, ports, connection),
    }),
  ]);
  // A user who closed the app on the name step of onboarding is already signed in.
  if (auth.getState().userScope) onboarding.markCompleted();
  const suggestions = await openSuggestionStore(ports, dishPreferences);
  return { connection, onboarding, dishPreferences, suggestions, auth };
}
