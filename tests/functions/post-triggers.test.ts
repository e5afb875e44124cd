import { createProfile } from '../../functions/src/shared/user-profile';
import { createInProcessServer, type InProcessServer } from '../support/backend/in-process-server';
import {
  listDocumentIds,
  readDocument,
  writeNumberedDocuments,
  writePost,
  writeReport,
  writeSavedRecipe,
} from './support/documents';
import { deliverEvent } from './support/trigger-events';

let firestore: InProcessServer['firestore'];
let functions: InProcessServer['functions'];

beforeEach(() => {
  ({ firestore, functions } = createInProcessServer());
});

describe('cleanUpDeletedPost', () => {
  const deliverDeletion = (postId: string) => deliverEvent(functions.cleanUpDeletedPost, { params: { postId } });

  it("deletes only that post's reports", async () => {
    await writeReport(firestore, 'deleted', 'reader');
    await writeReport(firestore, 'kept', 'reader');

    await deliverDeletion('deleted');

    expect(await listDocumentIds(firestore, 'reports')).toEqual(['kept_reader']);
  });

  it("deletes only that post's saved-recipe links, more than one batch of them", async () => {
    await writeNumberedDocuments(firestore, 'savedRecipes', 501, { postId: 'deleted' });
    await writeSavedRecipe(firestore, 'reader', 'kept');

    await deliverDeletion('deleted');

    expect(await listDocumentIds(firestore, 'savedRecipes')).toEqual(['reader_kept']);
  });

  it('hides a reported post that was published again under its id before the clean-up', async () => {
    await Promise.all(['a', 'b', 'c'].map((reporterId) => writeReport(firestore, 'post', reporterId)));
    await writePost(firestore, 'post');

    await deliverDeletion('post');

    expect(await readDocument(firestore, 'posts/post')).toMatchObject({ status: 'hidden', reportCount: 3 });
  });
});

describe('copyAuthorName', () => {
  beforeEach(async () => {
    await createProfile(firestore, 'author', 'Мира');
    await writePost(firestore, 'post', { authorId: 'author', authorName: 'Мира' });
  });

  /** Renames the author and returns the undelivered event. */
  async function createRenameEvent(displayName: string) {
    const before = await firestore.doc('users/author').get();
    await before.ref.update({ displayName });
    return { data: { before, after: await before.ref.get() } };
  }

  it('copies the new name to every post of the author, more than one page of them', async () => {
    await writeNumberedDocuments(firestore, 'posts', 200, { authorId: 'author', authorName: 'Мира' });

    await deliverEvent(functions.copyAuthorName, await createRenameEvent('Мирела'));

    expect((await firestore.collection('posts').where('authorName', '==', 'Мирела').get()).size).toBe(201);
  });

  it('does not rename another author who has the same name', async () => {
    await writePost(firestore, 'other-post', { authorId: 'other', authorName: 'Мира' });

    await deliverEvent(functions.copyAuthorName, await createRenameEvent('Мирела'));

    expect(await readDocument(firestore, 'posts/other-post')).toMatchObject({ authorName: 'Мира' });
  });

  it('keeps the latest name when two events arrive in reverse order', async () => {
    const earlierEvent = await createRenameEvent('Мирела');
    await deliverEvent(functions.copyAuthorName, await createRenameEvent('Мими'));

    await deliverEvent(functions.copyAuthorName, earlierEvent);

    expect(await readDocument(firestore, 'posts/post')).toMatchObject({ authorName: 'Мими' });
  });

  it('does nothing once the profile is deleted', async () => {
    const event = await createRenameEvent('Мирела');
    await firestore.doc('users/author').delete();

    await deliverEvent(functions.copyAuthorName, event);

    expect(await readDocument(firestore, 'posts/post')).toMatchObject({ authorName: 'Мира' });
  });
});
