export interface Swipe {
  readonly sessionId: string;
  readonly userId: string;
  readonly dishId: string;
  readonly liked: boolean;
  /** Server time in ms of the latest write. */
  readonly at: number;
}

/** The document id, which makes a swipe unique for a user and a dish within its session. */
export function getSwipeId(userId: string, dishId: string): string {
  return `${userId}_${dishId}`;
}
