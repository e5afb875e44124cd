import type { Result } from '@core/result';

export interface AccountService {
  /** Everything that the server stores about the signed-in user, as JSON values. */
  readonly exportAccount: () => Promise<Result<Record<string, unknown>>>;
  /** Deletes all of it except the photos. It is safe to repeat, also after a failure midway. */
  readonly deleteAccount: () => Promise<Result>;
}
