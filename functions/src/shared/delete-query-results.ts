import type { Query } from 'firebase-admin/firestore';

import { processPages } from './process-pages';

const PAGE_SIZE = 5000;
const BATCH_SIZE = 500;

/**
 * Deletes every document that `query` matches, without subcollections. `recursiveDelete` does not fit: it takes no
 * query, and it deletes a parent even when a child fails, so a retry would not find that child.
 */
export async function deleteQueryResults(query: Query): Promise<void> {
  await processPages(PAGE_SIZE, async () => {
    const page = await query.select().limit(PAGE_SIZE).get();
    for (let startIndex = 0; startIndex < page.size; startIndex += BATCH_SIZE) {
      const batch = query.firestore.batch();
      for (const document of page.docs.slice(startIndex, startIndex + BATCH_SIZE)) batch.delete(document.ref);
      await batch.commit();
    }
    return page.size;
  });
}
