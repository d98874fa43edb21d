import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

/** For a changed choice and for each step of a scrub. */
export function playSelectionHaptic(): void {
  // On Android, selectionAsync vibrates for 50 ms, which a scrub turns into a constant buzz.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}

/** For a completed save. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playErrorHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
