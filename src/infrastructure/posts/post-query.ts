import type { PostSelector } from '@domain/posts/feed-filter';
import { and, collection, or, orderBy, query, where, type Firestore, type Query } from 'firebase/firestore';

/** Each element of `selector` needs a composite index. List a new one in tests/release/firestore-indexes.test.ts. */
export function buildPostQuery(firestore: Firestore, selector: PostSelector): Query {
  const alternatives = selector.map((fieldValues) =>
    and(...Object.entries(fieldValues).map(([fieldName, value]) => where(fieldName, '==', value))),
  );
  return query(collection(firestore, 'posts'), or(...alternatives), orderBy('createdAt', 'desc'));
}
