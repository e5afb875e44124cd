import * as v from 'valibot';
import type { PhotoRef } from './post';
import { areFormValuesEqual, postFormValuesSchema, type FormPhoto } from './post-form';
import { photoRefSchema } from './post-schema';

export const postDraftSchema = v.object({
  id: v.string(),
  /** Chosen with the draft, so that every attempt to publish writes the same document. */
  postId: v.string(),
  isNewPost: v.boolean(),
  initialValues: postFormValuesSchema,
  values: postFormValuesSchema,
  /** By file id. `null` marks an upload that started and may or may not have completed. */
  uploads: v.record(v.string(), v.nullable(photoRefSchema)),
  /** The user pressed Publish and has changed nothing since. */
  isSubmitted: v.boolean(),
  /** A write was started, so the server may have the post even though publishing failed. */
  isWriteStarted: v.boolean(),
});

/** A new post or an edit that is not published yet. */
export type PostDraft = Readonly<v.InferOutput<typeof postDraftSchema>>;

/** True when dropping the draft loses no input and leaves nothing on the server. */
export function isDraftUntouched({ values, initialValues, uploads, isWriteStarted }: PostDraft): boolean {
  const hasServerData = isWriteStarted || Object.keys(uploads).length > 0;
  return !hasServerData && areFormValuesEqual(values, initialValues);
}

/** Discarding such a draft must delete its post too. */
export function mayHaveCreatedPost({ isNewPost, isWriteStarted }: PostDraft): boolean {
  return isNewPost && isWriteStarted;
}

export function listLocalFileIds({ values }: PostDraft): string[] {
  return values.photos.filter((photo) => photo.url === null).map((photo) => photo.fileId);
}

/** The files that the media store may hold for this draft: the edited post's photos and every started upload. */
function listRemoteFileIds({ initialValues, uploads }: PostDraft): string[] {
  return [...initialValues.photos.map((photo) => photo.fileId), ...Object.keys(uploads)];
}

/** The files that closing the draft may leave unused. Only a write can have replaced the edited post's photos. */
export function listCleanupFileIds(draft: PostDraft): string[] {
  return draft.isWriteStarted ? listRemoteFileIds(draft) : Object.keys(draft.uploads);
}

/**
 * Applies to an edit's photos the changes that the post has had since the draft was opened: a photo that was removed
 * no longer has a file, and one that was added goes last. The result can exceed `MAX_PHOTO_COUNT`.
 */
export function mergeDraftPhotos(draft: PostDraft, serverPhotos: readonly PhotoRef[]): readonly FormPhoto[] {
  const serverFileIds = serverPhotos.map((photo) => photo.fileId);
  const knownFileIds = listRemoteFileIds(draft);
  const photos = [
    ...draft.values.photos.filter((photo) => photo.url === null || serverFileIds.includes(photo.fileId)),
    ...serverPhotos.filter((photo) => !knownFileIds.includes(photo.fileId)),
  ];
  return photos.length > 0 ? photos : serverPhotos;
}
