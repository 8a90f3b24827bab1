import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playSuccessHaptic(): void {
  // A device without a vibration motor may reject. The action has succeeded all the same.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
