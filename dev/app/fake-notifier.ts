import { succeed, type Result } from '@core/result';
import type { NotificationPayload, Notifier } from '@domain/platform/notifier';

/** Records calls and delivers nothing. */
export class FakeNotifier implements Notifier {
  registrationCount = 0;
  readonly sentNotifications: { userId: string; payload: NotificationPayload }[] = [];

  readonly register = (): Promise<Result> => {
    this.registrationCount += 1;
    return Promise.resolve(succeed());
  };

  readonly send = (userId: string, payload: NotificationPayload): Promise<Result> => {
    this.sentNotifications.push({ userId, payload });
    return Promise.resolve(succeed());
  };
}
