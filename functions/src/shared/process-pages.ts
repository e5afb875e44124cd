/** Calls `processPage`, which returns its document count, until a page has fewer than `pageSize` documents. */
export async function processPages(pageSize: number, processPage: () => Promise<number>): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await processPage();
  } while (documentCount === pageSize);
}
