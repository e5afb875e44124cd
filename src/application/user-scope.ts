import type { Result } from '@core/result';
import type { AuthService } from '@domain/auth/auth-service';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import type { Notifier } from '@domain/platform/notifier';
import { createAccountDeletionStore, type AccountDeletionStore } from './account/account-deletion-store';
import { exportAccount, type ExportPorts } from './account/export-account';
import { runAfterSignOut } from './account/run-after-sign-out';
import { createProfileStore, type ProfilePorts, type ProfileStore } from './auth/profile-store';
import { createCouplesStore, type CouplesPorts, type CouplesStore } from './couples/couples-store';
import { createJournalStore, type JournalPorts, type JournalStore } from './journal/journal-store';
import { createBlocksStore, type BlocksPorts, type BlocksStore } from './moderation/blocks-store';
import { createModerationStore, type ModerationPorts, type ModerationStore } from './moderation/moderation-store';
import { createReportsStore, type ReportsPorts, type ReportsStore } from './moderation/reports-store';
import type { ConnectionStore } from './platform/connection-store';
import { registerNotifier } from './platform/register-notifier';
import type { UserContext } from './platform/user-context';
import { createUserStorage } from './platform/user-storage';
import { createPostStores, type PostPorts, type PostStores } from './posts/post-stores';

export interface UserScopePorts
  extends ProfilePorts, JournalPorts, CouplesPorts, PostPorts, ReportsPorts, BlocksPorts, ModerationPorts, ExportPorts {
  readonly authService: AuthService;
  readonly storage: KeyValueStorage;
  readonly notifier?: Notifier;
}

/** The stores of one signed-in user. Sign-out disposes them together, so none can show or store another's data. */
export interface UserScope extends PostStores {
  readonly userId: string;
  readonly profile: ProfileStore;
  readonly journal: JournalStore;
  readonly couples: CouplesStore;
  readonly reports: ReportsStore;
  readonly blocks: BlocksStore;
  readonly moderation: ModerationStore;
  readonly accountDeletion: AccountDeletionStore;
  readonly exportAccount: () => Promise<Result>;
  readonly dispose: () => void;
}

export function createUserScope(userId: string, ports: UserScopePorts, connection: ConnectionStore): UserScope {
  const controller = new AbortController();
  const { signal } = controller;
  const context: UserContext = {
    userId,
    signal,
    connection,
    storage: createUserStorage(ports.storage, userId, signal),
  };

  if (ports.notifier) registerNotifier(context, ports.notifier);
  runAfterSignOut(ports.authService, userId, ports.exportFile.remove);

  const profile = createProfileStore(context, ports);
  const journal = createJournalStore(context, ports);
  const postStores = createPostStores(context, ports);
  const { posts, publishing, mediaClient } = postStores;

  return {
    userId,
    profile,
    journal,
    couples: createCouplesStore(context, ports),
    ...postStores,
    reports: createReportsStore(context, ports, posts),
    blocks: createBlocksStore(context, ports, posts),
    moderation: createModerationStore(context, ports, posts),
    accountDeletion: createAccountDeletionStore(context, { ...ports, profile, publishing, mediaClient }),
    exportAccount: () => exportAccount(context, { ...ports, journal, publishing }),
    dispose: () => controller.abort(),
  };
}
