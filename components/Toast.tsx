// Shows a short confirmation near the bottom of the screen, which goes away by itself.
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '../constants/layout';
import { requiredContext } from '../hooks/requiredContext';
import { themedStyles } from '../hooks/useTheme';
import { Announced } from './Announced';
import { AppText } from './AppText';

const SHOWN_MS = 3500;
/** Clears the tab bar and the Add button. */
const LIFT = 136;

const [ToastContext, useToast] = requiredContext<(text: string) => void>('Toast');

export { useToast };

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + LIFT;
  const [toast, setToast] = useState<{ text: string } | null>(null);
  const show = useCallback((text: string) => setToast({ text }), []);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom - SPACE.lg }}
          style={[styles.place, { bottom }]}
        >
          <Announced role="status" text={toast.text} style={styles.toast}>
            <AppText variant="action" centered style={styles.text}>
              {toast.text}
            </AppText>
          </Announced>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.xl,
    right: SPACE.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.text,
  },
  text: { color: colors.canvas },
}));
