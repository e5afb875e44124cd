import type { Query } from 'firebase-admin/firestore';

import { deriveMatches } from '@domain/couples/matches';
import type { CoupleSession } from '@domain/couples/session';

import type { DocumentWrittenEvent } from '../shared/document-events';
import type { ServerContext } from '../shared/server-context';
import { getSessionCollection, queryLikes, type SwipeDocument } from './session-store';

/** Handles a write to a swipe: the first mutual like sets the session's `status` and `matchedDishId`, once. */
export async function recordFirstMatch({ firestore }: ServerContext, event: DocumentWrittenEvent): Promise<void> {
  const swipe = event.data?.after.data() as SwipeDocument | undefined;
  if (!swipe?.liked) return;

  // Checked before the transaction too, so that only the like that completes the first match locks the session.
  const reference = getSessionCollection(firestore).doc(swipe.sessionId);
  if (!isAwaitingFirstMatch((await reference.get()).data())) return;

  const dishLikesQuery = queryLikes(firestore, swipe.sessionId).where('dishId', '==', swipe.dishId);
  const matchedDishId = await findFirstMatchedDishId(dishLikesQuery);
  if (matchedDishId === null) return;

  await firestore.runTransaction(async (transaction) => {
    const session = (await transaction.get(reference)).data();
    if (isAwaitingFirstMatch(session)) transaction.update(reference, { status: 'matched', matchedDishId });
  });
}

function isAwaitingFirstMatch(session: CoupleSession | undefined): boolean {
  return session?.status === 'active' && session.matchedDishId === null;
}

/** A like is final, so this read needs no transaction and never blocks a partner's swipe. */
export async function findFirstMatchedDishId(likesQuery: Query): Promise<string | null> {
  const documents = (await likesQuery.get()).docs.map((snapshot) => snapshot.data() as SwipeDocument);
  const [firstMatch] = deriveMatches(documents.map((document) => ({ ...document, at: document.at.toMillis() })));
  return firstMatch?.dishId ?? null;
}
