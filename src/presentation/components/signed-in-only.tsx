import { useOptionalUserScope, UserScopeContext } from '@presentation/context/app-context';
import type { PropsWithChildren, ReactNode } from 'react';

interface SignedInOnlyProps extends PropsWithChildren {
  /** What a guest sees. */
  readonly fallback?: ReactNode;
}

/** Provides the user scope to `children`. They remount for another user, so no component state carries over. */
export function SignedInOnly({ fallback, children }: SignedInOnlyProps): ReactNode {
  const userScope = useOptionalUserScope();
  if (!userScope) return fallback;
  return (
    <UserScopeContext key={userScope.userId} value={userScope}>
      {children}
    </UserScopeContext>
  );
}
