import { failWith } from '@core/result';
import { buildPost } from '@domain/posts/__fixtures__/posts';
import { createPostEnvironment, flushPromises } from '../__fixtures__/post-environment';

function buildPostWithPhotos(fileIds: string[]) {
  return buildPost({ photos: fileIds.map((fileId) => ({ fileId, url: `remote/${fileId}`, width: 800, height: 600 })) });
}

/** The phone's copy of the post has the photos `phoneFileIds`, and the server's newer version has `serverFileIds`. */
async function setUpStalePost({ phoneFileIds, serverFileIds }: { phoneFileIds: string[]; serverFileIds: string[] }) {
  const environment = createPostEnvironment([buildPostWithPhotos(serverFileIds)]);
  const { publishing, posts } = await environment.launchStores();
  const stalePost = buildPostWithPhotos(phoneFileIds);
  posts.rememberPost(stalePost);

  async function publishEdit({ addedFileIds = [] as string[], removedFileId = '' } = {}) {
    const draft = publishing.openDraft(stalePost.id);
    const photos = [
      ...draft.values.photos.filter((photo) => photo.fileId !== removedFileId),
      ...environment.buildValuesWithPhotos(addedFileIds).photos,
    ];
    await publishing.saveDraft(draft, { ...draft.values, photos, text: 'Поправено' });
    return publishing.publishDraft(draft);
  }

  async function readFileIds() {
    await flushPromises();
    return {
      post: environment.serverPosts.get(stalePost.id)?.photos.map((photo) => photo.fileId),
      mediaStore: [...environment.remoteFileIds],
    };
  }

  return { ...environment, publishing, stalePost, publishEdit, readFileIds };
}

describe('editing a stale copy of a post', () => {
  it('keeps the photo changes of the newer version', async () => {
    const { publishEdit, readFileIds } = await setUpStalePost({ phoneFileIds: ['a', 'b'], serverFileIds: ['a', 'c'] });

    await publishEdit();

    expect(await readFileIds()).toEqual({ post: ['a', 'c'], mediaStore: ['a', 'c'] });
  });

  it('keeps the last photo when each version removed another one', async () => {
    const { publishEdit, readFileIds } = await setUpStalePost({ phoneFileIds: ['a', 'b'], serverFileIds: ['b'] });

    await publishEdit({ removedFileId: 'b' });

    expect(await readFileIds()).toEqual({ post: ['b'], mediaStore: ['b'] });
  });

  it('removes the file of a sixth photo', async () => {
    const { publishEdit, readFileIds } = await setUpStalePost({ phoneFileIds: ['a'], serverFileIds: ['a', 'f'] });

    await publishEdit({ addedFileIds: ['b', 'c', 'd', 'e'] });

    expect(await readFileIds()).toEqual({ post: ['a', 'b', 'c', 'd', 'e'], mediaStore: ['a', 'b', 'c', 'd', 'e'] });
  });

  it('uploads nothing for a deleted post', async () => {
    const { publishEdit, serverPosts, mediaStore } = await setUpStalePost({ phoneFileIds: ['a'], serverFileIds: [] });
    serverPosts.clear();

    expect(await publishEdit({ addedFileIds: ['b'] })).toEqual(failWith('post_not_found'));
    expect(mediaStore.upload).not.toHaveBeenCalled();
  });
});

describe('deleting a stale copy of a post', () => {
  it('removes the photos of the newer version', async () => {
    const { publishing, stalePost, remoteFileIds } = await setUpStalePost({
      phoneFileIds: ['a'],
      serverFileIds: ['b'],
    });

    await publishing.deletePost(stalePost);

    expect([...remoteFileIds]).toEqual([]);
  });

  it('repeats their failed removal after a restart', async () => {
    const environment = await setUpStalePost({ phoneFileIds: ['a'], serverFileIds: ['b'] });
    environment.mediaStore.remove.mockResolvedValueOnce(failWith('offline')).mockResolvedValueOnce(failWith('offline'));
    await environment.publishing.deletePost(environment.stalePost);

    await environment.launchStores();

    expect([...environment.remoteFileIds]).toEqual([]);
  });
});
