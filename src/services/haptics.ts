import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent, HapticsService } from './dependencies';

const FEEDBACK_BY_EVENT: Record<HapticEvent, () => Promise<void>> = {
  shot: () => impactAsync(ImpactFeedbackStyle.Medium),
  scan: () => impactAsync(ImpactFeedbackStyle.Heavy),
  save: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const deviceHaptics: HapticsService = {
  // A device without a vibration motor must not fail the action that asked for feedback.
  playFeedback: (event) => void FEEDBACK_BY_EVENT[event]().catch(() => undefined),
};
