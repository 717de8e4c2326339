import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibrator rejects; the visual feedback is sufficient there.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
