/** An author whose posts the user has chosen not to see. */
export interface BlockedUser {
  readonly blockedUserId: string;
  /** Copied from the post at the time of blocking, because another user's profile is not readable. */
  readonly displayName: string;
  /** Server time in ms. */
  readonly blockedAt: number;
}
