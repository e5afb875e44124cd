import type { Unsubscribe } from '@core/abort';
import type { Result } from '@core/result';

export interface Account {
  readonly userId: string;
  /** The e-mail address or phone number that the user signs in with. */
  readonly address: string | null;
}

export interface VerifiedCode {
  readonly token: string;
  readonly isNewUser: boolean;
}

export interface AuthService {
  readonly requestCode: (address: string) => Promise<Result<{ readonly resendAfterSeconds: number }>>;
  readonly verifyCode: (address: string, code: string) => Promise<Result<VerifiedCode>>;
  readonly signInWithToken: (token: string) => Promise<Result<Account>>;
  readonly signOut: () => Promise<Result>;
  /** Fetches a token with the current custom claims. */
  readonly refreshToken: () => Promise<Result>;
  /** The first report can take a minute on a connection that never answers. */
  readonly subscribe: (listener: (account: Account | null) => void) => Unsubscribe;
}
