import type { Firestore } from 'firebase-admin/firestore';

import type { DocumentWrittenEvent } from '../shared/document-events';
import { processPages } from '../shared/process-pages';
import type { ServerContext } from '../shared/server-context';
import { getProfileReference } from '../shared/user-profile';
import { queryPostsOfAuthor } from './post-store';

const PAGE_SIZE = 200;

/** Handles an update of a profile: copies a changed `displayName` to the user's posts. */
export async function copyAuthorName(
  { firestore }: ServerContext,
  { data: change }: DocumentWrittenEvent,
): Promise<void> {
  if (!change || change.before.get('displayName') === change.after.get('displayName')) return;

  await processPages(PAGE_SIZE, () => updateOutdatedPage(firestore, change.after.id));
}

// The name is read in the transaction, so that the handler of an earlier change cannot overwrite a later name.
function updateOutdatedPage(firestore: Firestore, authorId: string): Promise<number> {
  return firestore.runTransaction(async (transaction) => {
    const profile = (await transaction.get(getProfileReference(firestore, authorId))).data();
    if (!profile) return 0;

    const outdatedPostsQuery = queryPostsOfAuthor(firestore, authorId).where('authorName', '!=', profile.displayName);
    const page = await transaction.get(outdatedPostsQuery.select().limit(PAGE_SIZE));
    for (const post of page.docs) transaction.update(post.ref, { authorName: profile.displayName });
    return page.size;
  });
}
