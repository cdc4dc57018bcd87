import * as ExpoHaptics from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  playFeedback: (kind) => void FEEDBACK_BY_KIND[kind](),
};
