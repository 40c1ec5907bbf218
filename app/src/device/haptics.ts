import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const PATTERNS = {
  good: NotificationFeedbackType.Success,
  wait: NotificationFeedbackType.Warning,
  bad: NotificationFeedbackType.Error,
};

/** The screen always says the same thing, so a device that cannot vibrate loses nothing. */
export const vibrate = (tone: keyof typeof PATTERNS): void =>
  void notificationAsync(PATTERNS[tone]).catch(() => undefined);
