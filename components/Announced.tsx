// Has screen readers speak its content when that changes.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

export function Announced({ text, ...rest }: ViewProps & { text: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);
  return <View aria-live="polite" {...rest} />;
}
