export const MAX_REPORT_COMMENT_LENGTH = 500;
/** The number of open reports that hides a post until a moderator acts. */
export const AUTO_HIDE_REPORT_COUNT = 3;

export const REPORT_REASONS = ['spam', 'offensive', 'not_food', 'other'] as const;
/** What a moderator can do with a post. Both resolve its open reports. */
export const MODERATION_ACTIONS = ['hide', 'restore'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

export interface Report {
  readonly id: string;
  readonly postId: string;
  readonly reporterId: string;
  readonly reason: ReportReason;
  readonly comment: string | null;
  readonly status: 'open' | 'resolved';
  /** Server time in ms. */
  readonly createdAt: number;
}

/** The document id, which lets a user report a post only once. */
export function getReportId(postId: string, reporterId: string): string {
  return `${postId}_${reporterId}`;
}
