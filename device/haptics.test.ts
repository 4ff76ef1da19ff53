// Checks that haptics need no permission on Android, and never fail their caller.
import { setImmediate as laterTurn } from 'node:timers/promises';
import { expect, jest, test } from '@jest/globals';
import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptic } from './haptics';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Confirm: 'confirm' },
  NotificationFeedbackType: { Warning: 'warning' },
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('Android leaves the vibrator alone', () => {
  haptic('success');
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls).toEqual([['confirm']]);
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a device without haptics is no error', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(notificationAsync).mockImplementation(() => {
    throw new Error('Not available');
  });
  expect(() => haptic('warning')).not.toThrow();
  await laterTurn();
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['warning']]);
});
