import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import type { AppError } from '@core/app-error';
import type { Result } from '@core/result';
import type { CreateId } from '@domain/platform/device';
import type { Post } from '@domain/posts/post';
import { isDraftUntouched, listCleanupFileIds, mayHaveCreatedPost, type PostDraft } from '@domain/posts/post-draft';
import { areFormValuesEqual, postFormValuesSchema, type PostFormValues } from '@domain/posts/post-form';
import { buildBlankFormValues, toFormValues } from '@domain/posts/post-form-mapping';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { startCleanupRunner } from './post-cleanup';
import { createPostOutbox, type OutboxState } from './post-outbox';
import { sendDraft, type SendDraftDependencies } from './send-draft';

interface PublishingDependencies extends SendDraftDependencies {
  readonly createId: CreateId;
}

export type PublishAttempt =
  | { readonly status: 'pending'; readonly uploadedPhotoCount: number; readonly photoCount: number }
  | { readonly status: 'failed'; readonly error: AppError }
  | { readonly status: 'published' };

interface PublishingState extends OutboxState {
  /** The last attempt of each draft, by draft id. A change to the draft clears a failed one. */
  readonly attempts: Readonly<Record<string, PublishAttempt | undefined>>;
}

/** Everything that an author does to their posts. Call its actions only once `isLoaded` is true. */
export interface PublishingStore extends ReadonlyStore<PublishingState> {
  /** False while the app has no `MediaStore`. */
  readonly isAvailable: boolean;
  /** Returns the stored or a fresh draft for `postId`, or for `null` of the new post. Only `saveDraft` stores it. */
  readonly openDraft: (postId: string | null) => PostDraft;
  readonly saveDraft: (draft: PostDraft, values: PostFormValues) => Promise<void>;
  /** Publishes the last saved values. A second call during an attempt joins that attempt. */
  readonly publishDraft: (draft: PostDraft) => Promise<Result<Post>>;
  readonly discardDraft: (draft: PostDraft) => Promise<void>;
  /** Removes the post from every list at once, and from the server with its photos as soon as it is reachable. */
  readonly deletePost: (post: Post) => Promise<'deleted' | 'queued'>;
  /** Resolves after one attempt at each queued deletion. Those that failed stay in `content.cleanups`. */
  readonly runCleanups: () => Promise<void>;
}

export function createPublishingStore(context: UserContext, dependencies: PublishingDependencies): PublishingStore {
  const { createId, mediaClient, photoFiles, posts } = dependencies;
  const outbox = createPostOutbox(context, photoFiles);
  const runCleanups = startCleanupRunner(context, { ...dependencies, outbox });
  const store = createStore<PublishingState>(() => ({ ...outbox.getState(), attempts: {} }));
  outbox.subscribe((outboxState) => store.setState(outboxState));

  // Running and successful attempts. Only a failed one is repeated.
  const resultsByDraftId = new Map<string, Promise<Result<Post>>>();
  // An editor can report one more change while it closes, which must not store its draft again.
  const closedDraftIds = new Set<string>();

  function findDraft(isMatch: (draft: PostDraft) => boolean): PostDraft | undefined {
    return outbox.getState().content.drafts.find(isMatch);
  }

  function getLatestVersion(draft: PostDraft): PostDraft {
    return findDraft(({ id }) => id === draft.id) ?? draft;
  }

  function setAttempt(draft: PostDraft, attempt: PublishAttempt | undefined): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [draft.id]: attempt } }));
  }

  function openDraft(postId: string | null): PostDraft {
    const storedDraft = findDraft((draft) => (postId === null ? draft.isNewPost : draft.postId === postId));
    if (storedDraft) return storedDraft;
    const post = postId === null ? null : posts.getState().postsById[postId];
    const values = post ? toFormValues(post) : buildBlankFormValues(outbox.getState().content.lastCity);
    return {
      id: createId(),
      postId: postId ?? createId(),
      isNewPost: postId === null,
      initialValues: values,
      values,
      uploads: {},
      isSubmitted: false,
      isWriteStarted: false,
    };
  }

  async function updateDraft(draft: PostDraft, changes: Partial<PostDraft>): Promise<void> {
    if (closedDraftIds.has(draft.id)) return;
    const updatedDraft = { ...getLatestVersion(draft), ...changes };
    await outbox.update(({ drafts }) => {
      const otherDrafts = drafts.filter(({ id }) => id !== draft.id);
      return { drafts: isDraftUntouched(updatedDraft) ? otherDrafts : [updatedDraft, ...otherDrafts] };
    });
  }

  async function saveDraft(draft: PostDraft, values: PostFormValues): Promise<void> {
    if (areFormValuesEqual(values, getLatestVersion(draft).values)) return;
    if (store.getState().attempts[draft.id]?.status === 'failed') setAttempt(draft, undefined);
    // Parsing copies the values, which the form library changes in place.
    await updateDraft(draft, { values: v.parse(postFormValuesSchema, values), isSubmitted: false });
  }

  async function closeDraft(draft: PostDraft, { shouldDeletePost }: { shouldDeletePost: boolean }): Promise<void> {
    const cleanup = { postId: draft.postId, shouldDeletePost, fileIds: listCleanupFileIds(getLatestVersion(draft)) };
    closedDraftIds.add(draft.id);
    await outbox.update(({ drafts, cleanups }) => ({
      drafts: drafts.filter(({ id }) => id !== draft.id),
      cleanups: cleanup.fileIds.length > 0 ? [...cleanups, cleanup] : cleanups,
    }));
    void runCleanups();
  }

  async function runAttempt(draft: PostDraft): Promise<Result<Post>> {
    const photoCount = draft.values.photos.length;
    const onProgress = (uploadedPhotoCount: number): void =>
      setAttempt(draft, { status: 'pending', uploadedPhotoCount, photoCount });
    const saveChanges = (changes: Partial<PostDraft>): Promise<void> => updateDraft(draft, changes);

    onProgress(0);
    await saveChanges({ isSubmitted: true });
    const result = await sendDraft(context, dependencies, { draft, saveChanges, onProgress });
    if (result.ok) {
      await closeDraft(draft, { shouldDeletePost: false });
      if (draft.isNewPost) await outbox.update(() => ({ lastCity: toFormValues(result.value).city }));
    } else {
      resultsByDraftId.delete(draft.id);
    }
    setAttempt(draft, result.ok ? { status: 'published' } : { status: 'failed', error: result.error });
    return result;
  }

  function publishDraft(draft: PostDraft): Promise<Result<Post>> {
    const result = resultsByDraftId.get(draft.id) ?? runAttempt(getLatestVersion(draft));
    resultsByDraftId.set(draft.id, result);
    return result;
  }

  async function discardDraft(draft: PostDraft): Promise<void> {
    // A running attempt can still start uploads, which the draft's cleanup must include.
    await resultsByDraftId.get(draft.id);
    if (closedDraftIds.has(draft.id)) return;
    await closeDraft(draft, { shouldDeletePost: mayHaveCreatedPost(getLatestVersion(draft)) });
  }

  async function deletePost(post: Post): Promise<'deleted' | 'queued'> {
    const cleanup = { postId: post.id, shouldDeletePost: true, fileIds: post.photos.map((photo) => photo.fileId) };
    await outbox.update(({ cleanups }) => ({ cleanups: [...cleanups, cleanup] }));
    const draft = findDraft(({ postId }) => postId === post.id);
    if (draft) await discardDraft(draft);
    await runCleanups();
    return outbox.getState().content.cleanups.some(({ postId }) => postId === post.id) ? 'queued' : 'deleted';
  }

  return {
    ...store,
    isAvailable: mediaClient.isAvailable,
    openDraft,
    saveDraft,
    publishDraft,
    discardDraft,
    deletePost,
    runCleanups,
  };
}
