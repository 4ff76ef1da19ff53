// Lays content over the whole app. It stays in the view tree rather than in a native Modal, which
// on iOS can keep a system picker from opening and on Android lies outside the gesture root.
import { Portal, PortalProvider } from '@gorhom/portal';
import { type Dispatch, type ReactNode, useEffect, useEffectEvent, useReducer } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { requiredContext } from '../hooks/requiredContext';

const [CountContext, useCountOverlay] = requiredContext<Dispatch<number>>('Overlay');

const [InsetsContext, useOverlayInsets] = requiredContext<EdgeInsets>('Overlay');

/** The whole window's safe area, where the screen that opens an overlay may see only part of it. */
export { useOverlayInsets };

export function OverlayHost({ children }: { children: ReactNode }) {
  const [open, count] = useReducer((total: number, change: number) => total + change, 0);
  return (
    <CountContext value={count}>
      <InsetsContext value={useSafeAreaInsets()}>
        <PortalProvider>
          <View aria-hidden={open > 0} collapsable={false} style={styles.app}>
            {children}
          </View>
        </PortalProvider>
      </InsetsContext>
    </CountContext>
  );
}

interface Props {
  label: string;
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ label, onClose, children }: Props) {
  const count = useCountOverlay();
  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    count(1);
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
        : null;
    return () => {
      count(-1);
      back?.remove();
    };
  }, [count]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={styles.overlay}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
