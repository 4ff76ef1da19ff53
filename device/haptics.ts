// Answers a touch with a light tap, where the device can.
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Services } from './services';

type Kind = Parameters<Services['haptic']>[0];

async function play(kind: Kind): Promise<void> {
  if (Platform.OS === 'android') {
    // The other calls drive the vibrator, which takes a permission that the app does not have.
    const { Clock_Tick, Confirm, Reject } = AndroidHaptics;
    await performAndroidHapticsAsync(
      { select: Clock_Tick, success: Confirm, warning: Reject }[kind],
    );
  } else if (kind === 'select') {
    await selectionAsync();
  } else {
    const { Success, Warning } = NotificationFeedbackType;
    await notificationAsync(kind === 'success' ? Success : Warning);
  }
}

export function haptic(kind: Kind): void {
  play(kind).catch(() => undefined);
}
