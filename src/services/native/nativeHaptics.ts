import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '../services';

// These constants exist on every supported API level and need no VIBRATE permission.
const ANDROID_FEEDBACK: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Keyboard_Tap,
  lightImpact: AndroidHaptics.Context_Click,
  mediumImpact: AndroidHaptics.Virtual_Key,
  warning: AndroidHaptics.Long_Press,
};

const IOS_FEEDBACK: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  lightImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  mediumImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const nativeHaptics: Haptics = {
  playFeedback(feedback) {
    if (Platform.OS === 'android') void performAndroidHapticsAsync(ANDROID_FEEDBACK[feedback]);
    else void IOS_FEEDBACK[feedback]();
  },
};
