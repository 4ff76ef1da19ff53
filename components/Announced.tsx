// Has screen readers speak its text when it appears or changes.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** Text that changes with every key is spoken only once typing pauses. */
const PAUSE_MS = 500;
// iOS has no live regions, and Android's stay silent when they first appear.
const HAS_LIVE_REGIONS = Platform.OS === 'web';

export function Announced({ text, ...rest }: ViewProps & { text: string }) {
  useEffect(() => {
    if (HAS_LIVE_REGIONS) return;
    const speak = () =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    const timer = setTimeout(speak, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return <View aria-live={HAS_LIVE_REGIONS ? 'polite' : undefined} {...rest} />;
}
