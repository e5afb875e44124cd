import type { Swipe } from './swipe';

export interface Match {
  readonly dishId: string;
  /** The `at` of the later of the two likes. */
  readonly matchedAt: number;
}

/**
 * Returns the dishes that both partners like, oldest match first. `swipes` belong to one session, in any order.
 * The phones and the server all call it, so they agree on the list.
 */
export function deriveMatches(swipes: readonly Omit<Swipe, 'sessionId'>[]): Match[] {
  const likeTimesByDishId = new Map<string, Map<string, number>>();
  for (const like of swipes.filter((swipe) => swipe.liked)) {
    const likeTimeByUserId = likeTimesByDishId.get(like.dishId) ?? new Map<string, number>();
    likeTimeByUserId.set(like.userId, like.at);
    likeTimesByDishId.set(like.dishId, likeTimeByUserId);
  }

  return [...likeTimesByDishId]
    .filter(([, likeTimeByUserId]) => likeTimeByUserId.size > 1)
    .map(([dishId, likeTimeByUserId]) => ({ dishId, matchedAt: Math.max(...likeTimeByUserId.values()) }))
    .sort(compareMatches);
}

function compareMatches(first: Match, second: Match): number {
  // localeCompare could order a tie differently on two phones.
  return first.matchedAt - second.matchedAt || (first.dishId < second.dishId ? -1 : 1);
}
