// A bottom sheet with a title, a scrolling body and an optional footer. It is open while mounted.
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE, WIDTH } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay, useOverlayInsets } from './Overlay';
import { Row } from './Stack';

const SPRING = { damping: 40, stiffness: 500, mass: 0.8, overshootClamping: true };
const HEADROOM = 56;

interface Props {
  title: string;
  onClose: () => void;
  onClear?: () => void;
  /** A search box. The sheet then stands at full height, so that the keyboard never covers it. */
  search?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, onClear, search, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useOverlayInsets();
  const { width, height } = useWindowDimensions();
  const room = height - insets.top - HEADROOM;

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        animationConfigs={SPRING}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (width - WIDTH.sheet) / 2) }}
      >
        <BottomSheetView>
          <View
            style={[
              search ? { height: room } : { maxHeight: room },
              { paddingBottom: insets.bottom + SPACE.sm },
            ]}
          >
            <Row gap="md" style={styles.header}>
              <AppText variant="subtitle" role="heading" style={styles.title}>
                {title}
              </AppText>
              {onClear && <Button look="link" label={t('common.clear')} onPress={onClear} />}
              <Button
                look="quiet"
                iconOnly
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            {search && <View style={styles.part}>{search}</View>}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={!!search && { paddingBottom: height / 2 }}
            >
              {children}
            </ScrollView>
            {footer && <View style={styles.part}>{footer}</View>}
          </View>
        </BottomSheetView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own backdrop, background and handle speak English to screen readers.

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, useStyles().backdrop]}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingVertical: SPACE.sm },
  grip: { width: 40, height: 5, borderRadius: RADIUS.badge, backgroundColor: colors.border },
  header: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  title: { flex: 1 },
  part: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
