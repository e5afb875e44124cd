import { createProfile } from '../../functions/src/shared/user-profile';
import { createInProcessServer, type InProcessServer } from '../support/backend/in-process-server';
import { createTestPost, createTestSavedRecipe } from '../support/backend/test-posts';
import { createTestReport } from '../support/backend/test-reports';
import { listDocumentIds, readDocument, writeNumberedDocuments } from './support/documents';
import { deliverEvent } from './support/trigger-events';

let server: InProcessServer;

beforeEach(() => {
  server = createInProcessServer();
});

describe('cleanUpDeletedPost', () => {
  const deliverDeletion = (postId: string) => deliverEvent(server.functions.cleanUpDeletedPost, { params: { postId } });

  it("deletes only that post's reports", async () => {
    await createTestReport('deleted', { reporterId: 'reader' }, server);
    await createTestReport('kept', { reporterId: 'reader' }, server);

    await deliverDeletion('deleted');

    expect(await listDocumentIds(server.firestore, 'reports')).toEqual(['kept_reader']);
  });

  it('deletes more than one batch of saved-recipe links', async () => {
    await writeNumberedDocuments(server.firestore, 'savedRecipes', 501, { postId: 'deleted' });

    await deliverDeletion('deleted');

    expect(await listDocumentIds(server.firestore, 'savedRecipes')).toEqual([]);
  });

  it("deletes only that post's saved-recipe links", async () => {
    await createTestSavedRecipe('reader', 'deleted', server);
    await createTestSavedRecipe('reader', 'kept', server);

    await deliverDeletion('deleted');

    expect(await listDocumentIds(server.firestore, 'savedRecipes')).toEqual(['reader_kept']);
  });

  it('hides a reported post that was published again under its id before the clean-up', async () => {
    await Promise.all(['a', 'b', 'c'].map((reporterId) => createTestReport('post', { reporterId }, server)));
    await createTestPost({ id: 'post' }, server);

    await deliverDeletion('post');

    expect(await readDocument(server.firestore, 'posts/post')).toMatchObject({ status: 'hidden', reportCount: 3 });
  });
});

describe('copyAuthorName', () => {
  beforeEach(async () => {
    await createProfile(server.firestore, 'author', 'Мира');
    await createTestPost({ id: 'post', authorId: 'author', authorName: 'Мира' }, server);
  });

  /** Renames the author and returns the undelivered event. */
  async function createRenameEvent(displayName: string) {
    const before = await server.firestore.doc('users/author').get();
    await before.ref.update({ displayName });
    return { data: { before, after: await before.ref.get() } };
  }

  it('copies the new name to every post of the author, more than one page of them', async () => {
    await writeNumberedDocuments(server.firestore, 'posts', 200, { authorId: 'author', authorName: 'Мира' });

    await deliverEvent(server.functions.copyAuthorName, await createRenameEvent('Мирела'));

    expect((await server.firestore.collection('posts').where('authorName', '==', 'Мирела').get()).size).toBe(201);
  });

  it('does not rename another author who has the same name', async () => {
    await createTestPost({ id: 'other-post', authorId: 'other', authorName: 'Мира' }, server);

    await deliverEvent(server.functions.copyAuthorName, await createRenameEvent('Мирела'));

    expect(await readDocument(server.firestore, 'posts/other-post')).toMatchObject({ authorName: 'Мира' });
  });

  it('keeps the latest name when two events arrive in reverse order', async () => {
    const earlierEvent = await createRenameEvent('Мирела');
    await deliverEvent(server.functions.copyAuthorName, await createRenameEvent('Мими'));

    await deliverEvent(server.functions.copyAuthorName, earlierEvent);

    expect(await readDocument(server.firestore, 'posts/post')).toMatchObject({ authorName: 'Мими' });
  });

  it('does nothing once the profile is deleted', async () => {
    const event = await createRenameEvent('Мирела');
    await server.firestore.doc('users/author').delete();

    await deliverEvent(server.functions.copyAuthorName, event);

    expect(await readDocument(server.firestore, 'posts/post')).toMatchObject({ authorName: 'Мира' });
  });
});
