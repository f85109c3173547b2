import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '@/services/haptics/Haptics';

function playFeedback(type: NotificationFeedbackType): void {
  // A phone without a vibration motor rejects, and the toast already gives the same feedback.
  notificationAsync(type).catch(() => undefined);
}

export const expoHaptics: Haptics = {
  notifySuccess: () => playFeedback(NotificationFeedbackType.Success),
  notifyError: () => playFeedback(NotificationFeedbackType.Error),
};
