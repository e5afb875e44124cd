import { createPersistedStore } from '@application/platform/persisted-store';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import { createUserStorage } from '@application/platform/user-storage';
import type { MediaClient } from '@application/posts/media-client';
import type { PostPorts } from '@application/posts/post-stores';
import type { PublishingStore } from '@application/posts/publishing-store';
import type { AppError } from '@core/app-error';
import { failWith, type Result } from '@core/result';
import type { AccountService } from '@domain/account/account-service';
import type { AuthService } from '@domain/auth/auth-service';
import type { KeyValueStorage } from '@domain/platform/key-value-storage';
import { listLocalFileIds } from '@domain/posts/post-draft';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { listUploadedFileIds, removeUploadedFiles } from './account-photos';
import { runAfterSignOut } from './run-after-sign-out';

interface AccountDeletionDependencies extends Pick<PostPorts, 'postService' | 'photoFiles'> {
  readonly accountService: Pick<AccountService, 'deleteAccount'>;
  readonly authService: Pick<AuthService, 'subscribe'>;
  /** The whole phone's storage, because the user's view of it refuses removals after sign-out. */
  readonly storage: KeyValueStorage;
  readonly profile: ReadonlyStore<{ readonly isDeleted: boolean }>;
  readonly publishing: PublishingStore;
  readonly mediaClient: MediaClient;
}

interface AccountDeletionState {
  /** Part of the account is gone, by a deletion on this phone or another. It survives a restart. */
  readonly isStarted: boolean;
  readonly isPending: boolean;
  /** The failure of the last attempt, until the next one starts. */
  readonly error: AppError | null;
}

export interface AccountDeletionStore extends ReadonlyStore<AccountDeletionState> {
  /** Starts or resumes the deletion, or joins the running attempt. The caller signs out after a success. */
  readonly deleteAccount: () => Promise<Result>;
}

const progressSchema = v.object({ isStarted: v.boolean(), arePhotosRemoved: v.boolean() });

export function createAccountDeletionStore(
  context: UserContext,
  dependencies: AccountDeletionDependencies,
): AccountDeletionStore {
  const { userId, signal } = context;
  const { accountService, authService, postService, mediaClient, photoFiles, profile, publishing } = dependencies;
  const store = createStore<AccountDeletionState>(() => ({ isStarted: false, isPending: false, error: null }));
  const progress = createPersistedStore(
    { storage: context.storage, key: 'accountDeletion', schema: progressSchema },
    { isStarted: false, arePhotosRemoved: false },
  );
  let runningAttempt: Promise<Result> | null = null;

  function updateIsStarted(): void {
    store.setState({ isStarted: progress.getState().isStarted || profile.getState().isDeleted });
  }

  async function removePhoneCopies(): Promise<Result> {
    const draftFileIds = publishing.getState().content.drafts.flatMap(listLocalFileIds);
    const fileRemovals = await Promise.all(draftFileIds.map((fileId) => photoFiles.remove(fileId)));
    const userStorage = createUserStorage(dependencies.storage, userId, new AbortController().signal);
    const keys = await userStorage.listKeys('');
    const keyRemoval = keys.ok ? await userStorage.removeItems(keys.value) : keys;
    return fileRemovals.find((removal) => !removal.ok) ?? keyRemoval;
  }

  async function deleteEverything(): Promise<Result> {
    await progress.hydration;
    // This step only reads, so a phone without a connection keeps a usable account.
    const fileIds = await listUploadedFileIds(userId, postService, publishing);
    if (!fileIds.ok) return fileIds;

    progress.setState({ isStarted: true });
    // Before the posts, which hold the only record of these file ids.
    const photoRemoval = await removeUploadedFiles(mediaClient, fileIds.value);
    if (!photoRemoval.ok) return photoRemoval;
    progress.setState({ arePhotosRemoved: true });

    // The callable deletes the user on the current token, who after a sign-out can be another one.
    if (signal.aborted) return failWith('unauthenticated');
    const deletion = await accountService.deleteAccount();
    return deletion.ok ? removePhoneCopies() : deletion;
  }

  async function runAttempt(): Promise<Result> {
    store.setState({ isPending: true, error: null });
    const result = await deleteEverything();
    runningAttempt = null;
    store.setState({ isPending: false, error: result.ok ? null : result.error });
    return result;
  }

  progress.subscribe(updateIsStarted);
  profile.subscribe(updateIsStarted);
  // Caches are written until sign-out, and Auth signs a deleted user out by itself, even before an attempt has succeeded.
  runAfterSignOut(authService, userId, async () => {
    await progress.hydration;
    // Until the photos are removed the account exists, and only the phone names the uploads of its drafts.
    if (progress.getState().arePhotosRemoved || profile.getState().isDeleted) await removePhoneCopies();
  });

  return { ...store, deleteAccount: () => (runningAttempt ??= runAttempt()) };
}
