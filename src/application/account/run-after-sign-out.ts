import type { AuthService } from '@domain/auth/auth-service';

/** Runs `task` once Auth no longer has the user. `UserContext.signal` also aborts when the app merely closes. */
export function runAfterSignOut(
  authService: Pick<AuthService, 'subscribe'>,
  userId: string,
  task: () => unknown,
): void {
  const unsubscribe = authService.subscribe((account) => {
    if (account?.userId === userId) return;
    unsubscribe();
    task();
  });
}
