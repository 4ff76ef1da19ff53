// A small centred panel that stays above the keyboard. It is open while mounted.
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { RADIUS, SPACE, WIDTH } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Overlay, useOverlayInsets } from './Overlay';
import { Stack } from './Stack';

interface Props {
  title: string;
  text?: string;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, text, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useOverlayInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.centre}
        >
          <Stack gap="lg" style={styles.panel}>
            <Stack gap="xs">
              <AppText variant="subtitle" role="heading">
                {title}
              </AppText>
              {!!text && <AppText muted>{text}</AppText>}
            </Stack>
            {children}
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  panel: {
    width: '100%',
    maxWidth: WIDTH.dialog,
    padding: 20,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
