import type { Result } from '@core/result';
import { PAGE_SIZE, type Page } from '@domain/paging/page';
import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';
import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

/** Loads the first page of `orderedQuery`, without the documents for which `parseItem` returns `null`. */
export function loadQueryPage<Item>(
  client: FirebaseClient,
  orderedQuery: Query,
  parseItem: (snapshot: QueryDocumentSnapshot) => Item | null,
): Promise<Result<Page<Item>>> {
  return client.runRequest(async () => {
    // The extra document shows whether another page exists.
    const { docs } = await getDocsFromServer(query(orderedQuery, limit(PAGE_SIZE + 1)));
    // A snapshot cursor includes the document id, so it separates equal sort values and outlives its document.
    const cursor = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
    return {
      items: docs
        .slice(0, PAGE_SIZE)
        .map(parseItem)
        .filter((item) => item !== null),
      loadNextPage: cursor ? () => loadQueryPage(client, query(orderedQuery, startAfter(cursor)), parseItem) : null,
    };
  });
}
