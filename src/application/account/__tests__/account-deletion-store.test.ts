import { createUserContext } from '@application/__fixtures__/fake-device';
import { createPostEnvironment, flushPromises } from '@application/posts/__fixtures__/post-environment';
import { UPLOAD_TIMEOUT_MS } from '@application/posts/media-client';
import { createPostStores } from '@application/posts/post-stores';
import { failWith, succeed } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import { createStore } from 'zustand/vanilla';
import { createAccountDeletionStore } from '../account-deletion-store';

const POST = buildPost();

/** The user has one published photo, and a draft with one photo on the phone. */
async function setUpAccount() {
  const environment = createPostEnvironment([POST]);
  const { storage } = environment.device;
  const context = createUserContext(environment.device);
  const { publishing, mediaClient } = createPostStores(context, environment);
  const dependencies = {
    ...environment,
    storage,
    publishing,
    mediaClient,
    profile: createStore(() => ({ isDeleted: false })),
    authService: { subscribe: jest.fn().mockReturnValue(jest.fn()) },
    accountService: { deleteAccount: jest.fn().mockResolvedValue(succeed()) },
  };
  const deletion = createAccountDeletionStore(context, dependencies);
  await flushPromises();
  const draft = publishing.openDraft(null);
  await publishing.saveDraft(draft, environment.buildValuesWithPhotos(['draft.jpg']));

  async function signOut() {
    context.dispose();
    dependencies.authService.subscribe.mock.calls[0][0](null);
    await flushPromises();
  }

  const listPhoneData = () => [...storage.values.keys(), ...environment.localFileIds];
  return { ...dependencies, deletion, draft, signOut, listPhoneData };
}

afterEach(() => jest.useRealTimers());

it('changes nothing when the server is unreachable', async () => {
  const { deletion, postService, remoteFileIds } = await setUpAccount();
  postService.listFileIdsOfAuthor.mockResolvedValue(failWith('offline'));

  await deletion.deleteAccount();

  expect(deletion.getState()).toEqual({ isStarted: false, isPending: false, error: { code: 'offline' } });
  expect([...remoteFileIds]).toEqual(['published.jpg']);
});

it('keeps the posts, which name the photos, until every photo is removed', async () => {
  const { deletion, mediaStore, accountService } = await setUpAccount();
  mediaStore.remove.mockResolvedValueOnce(failWith('timeout'));

  expect(await deletion.deleteAccount()).toEqual(failWith('photo_removal_failed'));
  expect(accountService.deleteAccount).not.toHaveBeenCalled();
});

it('is completed by a retry after a failure at each step', async () => {
  const { deletion, mediaStore, accountService, storage, remoteFileIds, listPhoneData } = await setUpAccount();
  mediaStore.remove.mockResolvedValueOnce(failWith('timeout'));
  accountService.deleteAccount.mockResolvedValueOnce(failWith('timeout'));
  storage.isWriteFailing = true;
  expect(await deletion.deleteAccount()).toEqual(failWith('photo_removal_failed'));
  expect(await deletion.deleteAccount()).toEqual(failWith('timeout'));
  expect(await deletion.deleteAccount()).toEqual(failWith('storage_failed'));
  storage.isWriteFailing = false;

  expect(await deletion.deleteAccount()).toEqual(succeed());
  expect([...remoteFileIds, ...listPhoneData()]).toEqual([]);
});

it('removes the photo that a running publish attempt uploads', async () => {
  const { deletion, publishing, draft, postService, mediaStore, remoteFileIds } = await setUpAccount();
  postService.writePost.mockResolvedValue(failWith('timeout'));

  await Promise.all([publishing.publishDraft(draft), deletion.deleteAccount()]);

  expect(mediaStore.upload).toHaveBeenCalledTimes(1);
  expect([...remoteFileIds]).toEqual([]);
});

it('removes a timed-out upload that completes during the deletion', async () => {
  const { deletion, publishing, draft, delayNextUpload, remoteFileIds } = await setUpAccount();
  jest.useFakeTimers();
  delayNextUpload(UPLOAD_TIMEOUT_MS + 1_000);
  void publishing.publishDraft(draft);
  await jest.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);

  void deletion.deleteAccount();
  await jest.advanceTimersByTimeAsync(1_000);

  expect([...remoteFileIds]).toEqual([]);
});

it('removes the photos of a deleted post whose cleanup is still queued', async () => {
  const { deletion, publishing, mediaStore, remoteFileIds } = await setUpAccount();
  mediaStore.remove.mockResolvedValueOnce(failWith('timeout'));
  await publishing.deletePost(POST);

  await deletion.deleteAccount();

  expect([...remoteFileIds]).toEqual([]);
});

it('sends one request for two simultaneous calls', async () => {
  const { deletion, accountService } = await setUpAccount();

  await Promise.all([deletion.deleteAccount(), deletion.deleteAccount()]);

  expect(accountService.deleteAccount).toHaveBeenCalledTimes(1);
});

it('sends no request after sign-out, when the token may belong to another user', async () => {
  const { deletion, accountService, signOut } = await setUpAccount();

  await Promise.all([deletion.deleteAccount(), signOut()]);

  expect(accountService.deleteAccount).not.toHaveBeenCalled();
});

it("keeps another user's data on the phone", async () => {
  const { deletion, storage, listPhoneData } = await setUpAccount();
  storage.values.set('user-ab/profile', '{}');

  await deletion.deleteAccount();

  expect(listPhoneData()).toEqual(['user-ab/profile']);
});

describe("the phone's copies", () => {
  it('are removed when Auth signs the user out after a lost reply', async () => {
    const { deletion, accountService, signOut, listPhoneData } = await setUpAccount();
    accountService.deleteAccount.mockResolvedValue(failWith('timeout'));
    await deletion.deleteAccount();

    await signOut();

    expect(listPhoneData()).toEqual([]);
  });

  it('are removed at sign-out after another phone has deleted the profile', async () => {
    const { profile, signOut, listPhoneData } = await setUpAccount();
    profile.setState({ isDeleted: true });

    await signOut();

    expect(listPhoneData()).toEqual([]);
  });

  it('are kept at a sign-out before the photos are removed, so the next sign-in can finish the deletion', async () => {
    const { deletion, mediaStore, signOut, listPhoneData } = await setUpAccount();
    mediaStore.remove.mockResolvedValue(failWith('timeout'));
    await deletion.deleteAccount();

    await signOut();

    expect(listPhoneData()).toEqual(expect.arrayContaining(['user-a/accountDeletion', 'user-a/postOutbox']));
  });

  it('are kept at an ordinary sign-out', async () => {
    const { signOut, listPhoneData } = await setUpAccount();

    await signOut();

    expect(listPhoneData()).toEqual(expect.arrayContaining(['user-a/postOutbox', 'draft.jpg']));
  });
});
