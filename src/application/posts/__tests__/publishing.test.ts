import { failWith, succeed } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import type { Post } from '@domain/posts/post';
import { createPostEnvironment, flushPromises } from '../__fixtures__/post-environment';
import { UPLOAD_TIMEOUT_MS } from '../media-client';

/** A saved draft with the photos a, b and c. With `editedPost`, they replace that post's photo. */
async function setUpDraft(editedPost?: Post) {
  const environment = createPostEnvironment(editedPost && [editedPost]);
  const { publishing, posts } = await environment.launchStores();
  if (editedPost) posts.rememberPost(editedPost);
  const draft = publishing.openDraft(editedPost?.id ?? null);
  const values = environment.buildValuesWithPhotos(['a', 'b', 'c']);
  await publishing.saveDraft(draft, values);

  /** The second file reaches the store, but the phone sees a failure. */
  function failSecondUpload() {
    const upload = environment.mediaStore.upload.getMockImplementation()!;
    environment.mediaStore.upload
      .mockImplementationOnce(upload)
      .mockImplementationOnce((file) => upload(file).then(() => failWith('upload_failed')));
  }

  async function readStoredData() {
    await flushPromises();
    return {
      postPhotos: [...environment.serverPosts.values()].map((post) => post.photos.map((photo) => photo.fileId)),
      remoteFiles: [...environment.remoteFileIds],
      localFiles: [...environment.localFileIds],
    };
  }

  return { ...environment, publishing, draft, values, failSecondUpload, readStoredData };
}

const ONE_PUBLISHED_POST = { postPhotos: [['a', 'b', 'c']], remoteFiles: ['a', 'b', 'c'], localFiles: [] };
const NO_DATA = { postPhotos: [], remoteFiles: [], localFiles: [] };

afterEach(() => jest.useRealTimers());

describe('a post that this version of the app cannot parse', () => {
  it('keeps the photos of an edit whose reply was lost when the draft is discarded', async () => {
    const { publishing, draft, postService, loseNextWriteReply, readStoredData } = await setUpDraft(buildPost());
    loseNextWriteReply();
    await publishing.publishDraft(draft);
    postService.getPost.mockResolvedValue(succeed(null));

    await publishing.discardDraft(draft);

    expect(await readStoredData()).toEqual(ONE_PUBLISHED_POST);
  });

  it("is deleted with the photos that the phone's copy lacks", async () => {
    const { launchStores, postService, remoteFileIds } = createPostEnvironment([buildPost()]);
    const { publishing } = await launchStores();
    postService.getPost.mockResolvedValue(succeed(null));

    await publishing.deletePost(buildPost({ photos: [] }));

    expect([...remoteFileIds]).toEqual([]);
  });
});

describe('publishing', () => {
  it('leaves one post, three photos and no orphan after a failed photo, a restart and two retries', async () => {
    const { publishing, draft, failSecondUpload, launchStores, readStoredData } = await setUpDraft();
    failSecondUpload();
    await publishing.publishDraft(draft);

    const restarted = (await launchStores()).publishing;
    const restoredDraft = restarted.openDraft(null);
    await restarted.publishDraft(restoredDraft);
    await restarted.publishDraft(restoredDraft);

    expect(await readStoredData()).toEqual(ONE_PUBLISHED_POST);
  });

  it('does not upload a completed photo again', async () => {
    const { publishing, draft, failSecondUpload, mediaStore } = await setUpDraft();
    failSecondUpload();

    await publishing.publishDraft(draft);
    await publishing.publishDraft(draft);

    expect(mediaStore.upload.mock.calls.map(([file]) => file.fileId)).toEqual(['a', 'b', 'b', 'c']);
  });

  it('writes once when Publish is pressed twice', async () => {
    const { publishing, draft, postService } = await setUpDraft();

    await Promise.all([publishing.publishDraft(draft), publishing.publishDraft(draft)]);

    expect(postService.writePost).toHaveBeenCalledTimes(1);
  });

  it('times out on an upload that never answers, and keeps the draft', async () => {
    const { publishing, draft, values, mediaStore } = await setUpDraft();
    mediaStore.upload.mockReturnValueOnce(new Promise(() => undefined));
    jest.useFakeTimers();

    const result = publishing.publishDraft(draft);
    await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);

    expect(await result).toEqual(failWith('timeout'));
    expect(publishing.openDraft(null)).toMatchObject({ values, isSubmitted: true });
  });

  it('keeps the draft through a refused write and a restart', async () => {
    const { publishing, draft, values, postService, launchStores } = await setUpDraft();
    postService.writePost.mockResolvedValueOnce(failWith('forbidden'));

    await publishing.publishDraft(draft);

    expect((await launchStores()).publishing.openDraft(null)).toMatchObject({ values, isSubmitted: true });
  });

  it('fails at once while offline', async () => {
    const { publishing, draft, device } = await setUpDraft();
    device.networkMonitor.emit(false);

    expect(await publishing.publishDraft(draft)).toEqual(failWith('offline'));
  });

  it('publishes a change whose autosave is still pending', async () => {
    const { publishing, draft, values } = await setUpDraft();

    void publishing.saveDraft(draft, { ...values, text: 'Последна дума' });

    expect(await publishing.publishDraft(draft)).toMatchObject({ value: { text: 'Последна дума' } });
  });

  it('leaves no draft after a pending or a late autosave', async () => {
    const { publishing, draft, values, launchStores } = await setUpDraft();

    void publishing.saveDraft(draft, { ...values, text: 'Преди' });
    await publishing.publishDraft(draft);
    await publishing.saveDraft(draft, { ...values, text: 'След' });

    expect((await launchStores()).publishing.getState().content.drafts).toEqual([]);
  });

  it('removes the photo that an edit replaced', async () => {
    const { publishing, draft, readStoredData } = await setUpDraft(buildPost());

    await publishing.publishDraft(draft);

    expect(await readStoredData()).toEqual(ONE_PUBLISHED_POST);
  });
});

describe('discarding', () => {
  it('removes completed and unconfirmed uploads', async () => {
    const { publishing, draft, failSecondUpload, readStoredData } = await setUpDraft();
    failSecondUpload();
    await publishing.publishDraft(draft);

    await publishing.discardDraft(draft);

    expect(await readStoredData()).toEqual(NO_DATA);
  });

  it('removes a timed-out upload that completes after the discard', async () => {
    const { publishing, draft, delayNextUpload, readStoredData } = await setUpDraft();
    jest.useFakeTimers();
    delayNextUpload(UPLOAD_TIMEOUT_MS + 1_000);
    void publishing.publishDraft(draft);
    await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);

    await publishing.discardDraft(draft);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(await readStoredData()).toEqual(NO_DATA);
  });

  it('removes the uploads that a running attempt starts after the discard', async () => {
    const { publishing, draft, failSecondUpload, readStoredData } = await setUpDraft();
    failSecondUpload();

    await Promise.all([publishing.publishDraft(draft), publishing.discardDraft(draft)]);

    expect(await readStoredData()).toEqual(NO_DATA);
  });

  it('deletes a post whose reply was lost, also offline and across a restart', async () => {
    const { publishing, draft, device, loseNextWriteReply, launchStores, readStoredData } = await setUpDraft();
    loseNextWriteReply();
    await publishing.publishDraft(draft);
    device.networkMonitor.emit(false);

    await publishing.discardDraft(draft);
    await launchStores();
    device.networkMonitor.emit(true);

    expect(await readStoredData()).toEqual(NO_DATA);
  });

  it('keeps the photos of an edit that was applied although its reply was lost', async () => {
    const { publishing, draft, loseNextWriteReply, readStoredData } = await setUpDraft(buildPost());
    loseNextWriteReply();
    await publishing.publishDraft(draft);

    await publishing.discardDraft(draft);

    expect(await readStoredData()).toEqual(ONE_PUBLISHED_POST);
  });

  it('keeps the original post of a refused edit', async () => {
    const { publishing, draft, postService, readStoredData } = await setUpDraft(buildPost());
    postService.writePost.mockResolvedValueOnce(failWith('forbidden'));
    await publishing.publishDraft(draft);

    await publishing.discardDraft(draft);

    expect(await readStoredData()).toEqual({
      postPhotos: [['published.jpg']],
      remoteFiles: ['published.jpg'],
      localFiles: [],
    });
  });
});

describe('deleting a post', () => {
  it('removes its photos and its draft', async () => {
    const { publishing, readStoredData } = await setUpDraft(buildPost());

    await publishing.deletePost(buildPost());

    expect(await readStoredData()).toEqual(NO_DATA);
    expect(publishing.getState().content).toMatchObject({ drafts: [], cleanups: [] });
  });

  it('removes the photos of an edit that was still uploading', async () => {
    const { publishing, draft, mediaStore, readStoredData } = await setUpDraft(buildPost());
    const upload = mediaStore.upload.getMockImplementation()!;
    mediaStore.upload.mockImplementation((file) => flushPromises(file).then(upload));

    await Promise.all([publishing.publishDraft(draft), publishing.deletePost(buildPost())]);

    expect(await readStoredData()).toEqual(NO_DATA);
  });

  it('stays queued, with the photos intact, while the server does not answer', async () => {
    const { publishing, postService, readStoredData } = await setUpDraft(buildPost());
    postService.deletePost.mockResolvedValue(failWith('timeout'));

    expect(await publishing.deletePost(buildPost())).toBe('queued');
    expect((await readStoredData()).remoteFiles).toEqual(['published.jpg']);
  });

  it('repeats a failed photo removal after a restart', async () => {
    const { mediaStore, remoteFileIds, launchStores } = createPostEnvironment([buildPost()]);
    mediaStore.remove.mockResolvedValueOnce(failWith('offline'));
    await (await launchStores()).publishing.deletePost(buildPost());

    await launchStores();

    expect([...remoteFileIds]).toEqual([]);
  });
});
