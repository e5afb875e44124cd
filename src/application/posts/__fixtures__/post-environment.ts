import { createFakeDevice, createUserContext } from '@application/__fixtures__/fake-device';
import { failWith, succeed, type Result } from '@core/result';
import type { Page } from '@domain/paging/page';
import { buildFormValues, buildPost } from '@domain/posts/__fixtures__/posts';
import type { EncodedPhoto, SelectedPhoto } from '@domain/posts/device-photos';
import { matchesSelector, type PostSelector } from '@domain/posts/feed-filter';
import type { MediaFile } from '@domain/posts/media-store';
import type { PhotoRef, Post } from '@domain/posts/post';
import type { PostFormValues } from '@domain/posts/post-form';
import type { PostWrite } from '@domain/posts/post-service';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createPostStores, type PostStores } from '../post-stores';

export { flushPromises };

async function applyWrite(write: () => unknown): Promise<Result> {
  write();
  return succeed();
}

const listFileIds = (post?: Post): string[] => post?.photos.map((photo) => photo.fileId) ?? [];

/** The post stores of one phone over in-memory ports. Each port method is a mock, so a test can make one call fail. */
export function createPostEnvironment(initialPosts: Post[] = []) {
  const device = createFakeDevice();
  const serverPosts = new Map(initialPosts.map((post) => [post.id, post]));
  const savedPostIds = new Set<string>();
  const remoteFileIds = new Set(initialPosts.flatMap(listFileIds));
  const localFileIds = new Set<string>();
  let context: ReturnType<typeof createUserContext> | undefined;

  const ports = {
    createId: device.createId,
    postService: {
      listPosts: jest.fn(async (selector: PostSelector): Promise<Result<Page<Post>>> =>
        succeed({
          items: [...serverPosts.values()].filter((post) => matchesSelector(post, selector)),
          loadNextPage: null,
        }),
      ),
      getPost: jest.fn(async (postId: string): Promise<Result<Post | null>> =>
        succeed(serverPosts.get(postId) ?? null),
      ),
      listFileIdsOfPost: async (postId: string) => succeed(listFileIds(serverPosts.get(postId))),
      listFileIdsOfAuthor: jest.fn(async (): Promise<Result<string[]>> =>
        succeed([...serverPosts.values()].flatMap(listFileIds)),
      ),
      writePost: jest.fn(({ postId, content }: PostWrite) =>
        applyWrite(() =>
          serverPosts.set(
            postId,
            buildPost({ id: postId, createdAt: Date.now(), ...serverPosts.get(postId), ...content }),
          ),
        ),
      ),
      deletePost: jest.fn((postId: string) => applyWrite(() => serverPosts.delete(postId))),
      waitForWrites: async () => succeed(),
    },
    savedRecipeService: {
      listSavedPostIds: jest.fn(async (): Promise<Result<string[]>> => succeed([...savedPostIds].reverse())),
      saveRecipe: jest.fn((_userId: string, postId: string) => applyWrite(() => savedPostIds.add(postId))),
      removeRecipe: jest.fn((_userId: string, postId: string) => applyWrite(() => savedPostIds.delete(postId))),
    },
    mediaStore: {
      upload: jest.fn(async ({ fileId, width, height }: MediaFile): Promise<Result<PhotoRef>> => {
        remoteFileIds.add(fileId);
        return succeed({ fileId, url: `remote/${fileId}`, width, height });
      }),
      remove: jest.fn((fileId: string) => applyWrite(() => remoteFileIds.delete(fileId))),
    },
    photoFiles: {
      save: (fileId: string) => applyWrite(() => localFileIds.add(fileId)),
      getUri: (fileId: string) => `local/${fileId}`,
      remove: (fileId: string) => applyWrite(() => localFileIds.delete(fileId)),
    },
    photoPicker: {
      pickPhotos: jest.fn(async (): Promise<Result<SelectedPhoto[]>> => succeed([])),
      recoverPhotos: async () => succeed([]),
    },
    encodePhoto: jest.fn(async (uri: string): Promise<Result<EncodedPhoto>> =>
      succeed({ uri, width: 800, height: 600 }),
    ),
  };

  /** A second call is a restart. */
  async function launchStores(): Promise<PostStores> {
    await flushPromises();
    context?.dispose();
    context = createUserContext(device);
    const stores = createPostStores(context, ports);
    await flushPromises();
    return stores;
  }

  /** Valid values whose photos are files on this phone. */
  function buildValuesWithPhotos(fileIds: string[], overrides: Partial<PostFormValues> = {}): PostFormValues {
    fileIds.forEach((fileId) => localFileIds.add(fileId));
    return buildFormValues({
      photos: fileIds.map((fileId) => ({ fileId, url: null, width: 800, height: 600 })),
      ...overrides,
    });
  }

  function loseNextWriteReply(): void {
    const writePost = ports.postService.writePost.getMockImplementation()!;
    ports.postService.writePost.mockImplementationOnce((write) => writePost(write).then(() => failWith('timeout')));
  }

  function delayNextUpload(delayMs: number): void {
    const upload = ports.mediaStore.upload.getMockImplementation()!;
    ports.mediaStore.upload.mockImplementationOnce(
      (file) => new Promise((resolve) => setTimeout(() => resolve(upload(file)), delayMs)),
    );
  }

  return {
    ...ports,
    device,
    serverPosts,
    savedPostIds,
    remoteFileIds,
    localFileIds,
    launchStores,
    buildValuesWithPhotos,
    loseNextWriteReply,
    delayNextUpload,
  };
}
