import type { DocumentData } from 'firebase-admin/firestore';

import { getAdmin } from '../support/backend/admin';
import { createTestPost, createTestSavedRecipe } from '../support/backend/test-posts';
import { createTestReport } from '../support/backend/test-reports';
import { createTestUser } from '../support/backend/test-users';
import { writeSwipe } from './support/documents';

// The Functions emulator serves this project and other test files share it, so every id is unique.
const { firestore } = getAdmin();

/** Resolves with the document's data once `predicate` accepts it. */
function waitForDocument(path: string, predicate: (data: DocumentData | undefined) => boolean) {
  return new Promise((resolve, reject) => {
    const unsubscribe = firestore.doc(path).onSnapshot((snapshot) => {
      if (!predicate(snapshot.data())) return;
      unsubscribe();
      resolve(snapshot.data());
    }, reject);
  });
}

it('runs recordFirstMatch when a skip becomes the second like', async () => {
  const session = await firestore
    .collection('sessions')
    .add({ status: 'active', matchedDishId: null, createdAt: new Date(), expiresAt: new Date('2100-01-01') });
  await writeSwipe(firestore, session.id, 'guest', 'musaka', false);
  await writeSwipe(firestore, session.id, 'host', 'musaka');

  await writeSwipe(firestore, session.id, 'guest', 'musaka');

  expect(await waitForDocument(session.path, (data) => data?.status !== 'active')).toMatchObject({
    status: 'matched',
    matchedDishId: 'musaka',
  });
});

it('runs recountReports when a post is reported', async () => {
  const { id: postId } = await createTestPost();

  await createTestReport(postId);

  expect(await waitForDocument(`posts/${postId}`, (data) => data?.reportCount !== 0)).toMatchObject({ reportCount: 1 });
});

it('runs cleanUpDeletedPost when a post is deleted', async () => {
  const { id: postId } = await createTestPost();
  await createTestSavedRecipe('reader', postId);

  await firestore.doc(`posts/${postId}`).delete();

  await expect(waitForDocument(`savedRecipes/reader_${postId}`, (data) => !data)).resolves.toBeUndefined();
});

it('runs copyAuthorName when a display name changes', async () => {
  const { userId } = await createTestUser({ displayName: 'Мира' });
  const { id: postId } = await createTestPost({ authorId: userId, authorName: 'Мира' });

  await firestore.doc(`users/${userId}`).update({ displayName: 'Мирела' });

  expect(await waitForDocument(`posts/${postId}`, (data) => data?.authorName !== 'Мира')).toMatchObject({
    authorName: 'Мирела',
  });
});
