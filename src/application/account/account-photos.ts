import type { MediaClient } from '@application/posts/media-client';
import type { PublishingStore } from '@application/posts/publishing-store';
import { failWith, succeed, type Result } from '@core/result';
import { listCleanupFileIds } from '@domain/posts/post-draft';
import type { PostService } from '@domain/posts/post-service';

const REMOVAL_BATCH_SIZE = 10;

/** Every file that the media store may hold for the user: those of the posts, the drafts and the queued deletions. */
export async function listUploadedFileIds(
  userId: string,
  postService: Pick<PostService, 'listFileIdsOfAuthor'>,
  publishing: PublishingStore,
): Promise<Result<string[]>> {
  await waitForPublishAttempts(publishing);
  const publishedFileIds = await postService.listFileIdsOfAuthor(userId);
  if (!publishedFileIds.ok) return publishedFileIds;
  const { drafts, cleanups } = publishing.getState().content;
  const fileIds = new Set([
    ...publishedFileIds.value,
    ...drafts.flatMap(listCleanupFileIds),
    ...cleanups.flatMap((cleanup) => cleanup.fileIds),
  ]);
  return succeed([...fileIds]);
}

/** A running attempt can still upload files. `publishDraft` joins it and starts no other. */
async function waitForPublishAttempts(publishing: PublishingStore): Promise<void> {
  const { content, attempts } = publishing.getState();
  const pendingDrafts = content.drafts.filter((draft) => attempts[draft.id]?.status === 'pending');
  await Promise.all(pendingDrafts.map((draft) => publishing.publishDraft(draft)));
}

export async function removeUploadedFiles(mediaClient: MediaClient, fileIds: readonly string[]): Promise<Result> {
  for (let startIndex = 0; startIndex < fileIds.length; startIndex += REMOVAL_BATCH_SIZE) {
    const batch = fileIds.slice(startIndex, startIndex + REMOVAL_BATCH_SIZE);
    const removals = await Promise.all(batch.map(mediaClient.remove));
    if (removals.some((removal) => !removal.ok)) return failWith('photo_removal_failed');
  }
  return succeed();
}
