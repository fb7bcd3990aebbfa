import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function confirmWithHaptics(): void {
  // A device without a vibration motor rejects, which must not fail the confirmed action.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
