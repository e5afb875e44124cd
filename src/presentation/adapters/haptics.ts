import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Haptics are optional, so a failure is ignored. */
export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
