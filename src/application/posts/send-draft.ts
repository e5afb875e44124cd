import { canSync } from '@application/platform/connection-store';
import type { UserContext } from '@application/platform/user-context';
import { failWith, succeed, type Result } from '@core/result';
import type { PhotoFiles } from '@domain/posts/device-photos';
import { MAX_PHOTO_COUNT, type PhotoRef, type Post } from '@domain/posts/post';
import { mergeDraftPhotos, type PostDraft } from '@domain/posts/post-draft';
import { postFormSchema, type FormPhoto } from '@domain/posts/post-form';
import { toPostContent } from '@domain/posts/post-form-mapping';
import type { PostService } from '@domain/posts/post-service';
import * as v from 'valibot';
import type { MediaClient } from './media-client';
import type { PostStore } from './post-store';

export interface SendDraftDependencies {
  readonly postService: PostService;
  readonly mediaClient: MediaClient;
  readonly photoFiles: PhotoFiles;
  readonly posts: PostStore;
}

interface SendDraftRequest {
  readonly draft: PostDraft;
  /** Awaited before each request, so that after a crash the draft names everything that the server may hold. */
  readonly saveChanges: (changes: Partial<PostDraft>) => Promise<void>;
  readonly onProgress: (uploadedPhotoCount: number) => void;
}

/** Uploads the photos that are still missing, writes the post and reads it back. It is safe to repeat. */
export async function sendDraft(
  { userId, signal, connection }: UserContext,
  { postService, mediaClient, photoFiles, posts }: SendDraftDependencies,
  { draft, saveChanges, onProgress }: SendDraftRequest,
): Promise<Result<Post>> {
  const { postId, isNewPost } = draft;
  let { uploads } = draft;

  function recordUpload(fileId: string, photo: PhotoRef | null): Promise<void> {
    uploads = { ...uploads, [fileId]: photo };
    return saveChanges({ uploads });
  }

  async function uploadPhoto({ url, ...photo }: FormPhoto): Promise<Result<PhotoRef>> {
    const uploadedPhoto = url === null ? uploads[photo.fileId] : { ...photo, url };
    if (uploadedPhoto) return succeed(uploadedPhoto);
    await recordUpload(photo.fileId, null);
    const result = await mediaClient.upload({ ...photo, uri: photoFiles.getUri(photo.fileId) });
    if (result.ok) await recordUpload(photo.fileId, result.value);
    return result;
  }

  // An edit can start from a cached copy of the post, or stay a draft while another phone changes the post.
  async function mergeWithServerPhotos(): Promise<Result<readonly FormPhoto[]>> {
    const serverPost = await postService.getPost(postId);
    if (!serverPost.ok) return serverPost;
    if (!serverPost.value) return failWith('post_not_found');
    const mergedPhotos = mergeDraftPhotos(draft, serverPost.value.photos);
    // Recording a photo that does not fit adds its file to the draft's cleanup.
    for (const { fileId } of mergedPhotos.slice(MAX_PHOTO_COUNT)) await recordUpload(fileId, null);
    return succeed(mergedPhotos.slice(0, MAX_PHOTO_COUNT));
  }

  const form = v.safeParse(postFormSchema, draft.values);
  if (!form.success) return failWith('invalid_argument');
  if (!canSync(connection.getState())) return failWith('offline');

  const formPhotos = isNewPost ? succeed(form.output.photos) : await mergeWithServerPhotos();
  if (!formPhotos.ok) return formPhotos;

  const photos: PhotoRef[] = [];
  for (const photo of formPhotos.value) {
    const upload = await uploadPhoto(photo);
    if (!upload.ok) return upload;
    if (signal.aborted) return failWith('unauthenticated');
    photos.push(upload.value);
    onProgress(photos.length);
  }

  await saveChanges({ isWriteStarted: true });
  const content = toPostContent(form.output, photos);
  const write = await postService.writePost({ postId, isNewPost, authorId: userId, content });
  if (!write.ok) return write;

  const post = await posts.refreshPost(postId);
  if (!post.ok) return post;
  return post.value ? succeed(post.value) : failWith('post_not_found');
}
