import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** For a changed choice and for each step of a scrub. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** For a completed save. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
