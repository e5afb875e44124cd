import { createDurableValue } from '@application/platform/durable-value';
import type { ReadonlyStore } from '@application/platform/readonly-store';
import type { UserContext } from '@application/platform/user-context';
import type { AppError } from '@core/app-error';
import { createTaskQueue } from '@core/task-queue';
import type { PhotoFiles } from '@domain/posts/device-photos';
import { listLocalFileIds, postDraftSchema, type PostDraft } from '@domain/posts/post-draft';
import { postFormValuesSchema } from '@domain/posts/post-form';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

const cleanupSchema = v.object({ postId: v.string(), shouldDeletePost: v.boolean(), fileIds: v.array(v.string()) });

const contentSchema = v.object({
  drafts: v.array(postDraftSchema),
  cleanups: v.array(cleanupSchema),
  lastCity: v.nullable(postFormValuesSchema.entries.city),
});

/** Server work that outlives a restart: delete the post if asked, then those of `fileIds` that it does not use. */
export type PostCleanup = v.InferOutput<typeof cleanupSchema>;

type OutboxContent = v.InferOutput<typeof contentSchema>;

const EMPTY_CONTENT: OutboxContent = { drafts: [], cleanups: [], lastCity: null };

export interface OutboxState {
  readonly content: OutboxContent;
  readonly isLoaded: boolean;
  /** Set while `content` is in memory only, because storage refused it. */
  readonly storageError: AppError | null;
}

/** Drafts and cleanups are one stored value, so replacing a draft with its cleanup is atomic. */
export interface PostOutbox extends ReadonlyStore<OutboxState> {
  /** Resolves once the stored content is loaded. `update` must not be called earlier. */
  readonly hydration: Promise<void>;
  /** Changes the state at once, and resolves after storage has accepted or refused it. */
  readonly update: (getChanges: (content: OutboxContent) => Partial<OutboxContent>) => Promise<void>;
}

export function createPostOutbox({ storage }: UserContext, photoFiles: PhotoFiles): PostOutbox {
  const durableValue = createDurableValue({ storage, key: 'postOutbox', schema: contentSchema });
  const enqueueTask = createTaskQueue();
  const store = createStore<OutboxState>(() => ({ content: EMPTY_CONTENT, isLoaded: false, storageError: null }));
  // Every photo file that a draft has used since launch and that is not deleted yet.
  const localFileIds = new Set<string>();
  // `null` until a read has succeeded.
  let storedContent: OutboxContent | null = null;

  store.subscribe(({ content }) =>
    content.drafts.flatMap(listLocalFileIds).forEach((fileId) => localFileIds.add(fileId)),
  );

  async function loadContent(): Promise<void> {
    const result = await durableValue.read();
    if (!result.ok) {
      store.setState({ isLoaded: true, storageError: result.error });
      return;
    }
    storedContent = result.value ?? EMPTY_CONTENT;
    const content = mergeContent(store.getState().content, storedContent);
    store.setState({ content, isLoaded: true, storageError: null });
  }

  // It writes the latest content, so the keystrokes that arrive during one write share the next.
  async function writeContent(): Promise<void> {
    // After a failed read, a write would replace drafts that were never loaded.
    if (storedContent === null) await loadContent();
    const { content } = store.getState();
    if (storedContent === null || content === storedContent) return;
    const result = await durableValue.write(content);
    store.setState({ storageError: result.ok ? null : result.error });
    if (!result.ok) return;
    storedContent = content;
    await removeUnusedFiles([...content.drafts, ...store.getState().content.drafts]);
  }

  async function removeUnusedFiles(drafts: readonly PostDraft[]): Promise<void> {
    const usedFileIds = drafts.flatMap(listLocalFileIds);
    const unusedFileIds = [...localFileIds].filter((fileId) => !usedFileIds.includes(fileId));
    unusedFileIds.forEach((fileId) => localFileIds.delete(fileId));
    await Promise.all(unusedFileIds.map((fileId) => photoFiles.remove(fileId)));
  }

  return {
    ...store,
    hydration: enqueueTask(loadContent),
    update: (getChanges) => {
      store.setState(({ content }) => ({ content: { ...content, ...getChanges(content) } }));
      return enqueueTask(writeContent);
    },
  };
}

function mergeContent(newer: OutboxContent, older: OutboxContent): OutboxContent {
  return {
    drafts: [...newer.drafts, ...older.drafts],
    cleanups: [...older.cleanups, ...newer.cleanups],
    lastCity: newer.lastCity ?? older.lastCity,
  };
}
