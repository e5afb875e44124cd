import type { Result } from '@core/result';

export type NotificationPayload =
  | { readonly type: 'partner_joined'; readonly sessionId: string }
  | { readonly type: 'match_found'; readonly sessionId: string; readonly dishId: string };

export interface Notifier {
  readonly register: () => Promise<Result>;
  readonly send: (userId: string, payload: NotificationPayload) => Promise<Result>;
}
