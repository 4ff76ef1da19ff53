// The black full-screen frame of the camera and the viewer, with controls clear of system bars.
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Overlay, useOverlayInsets } from '../../components/Overlay';
import { Row, Stack } from '../../components/Stack';
import { ON_PHOTO } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { Plate } from './Plate';

interface Props {
  title: string;
  controls: ReactNode;
  notices?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Darkroom({ title, controls, notices, onClose, children }: Props) {
  const { t } = useTranslation();
  const insets = useOverlayInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.room}>{children}</View>
      <Stack gap="md" style={[styles.front, styles.passive, insets]}>
        <Row spread style={styles.passive}>
          <Plate text={title} />
          <Button
            look="onPhoto"
            iconOnly
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        <Stack grow gap="sm" style={styles.passive}>
          {notices}
        </Stack>
        <Row spread style={styles.passive}>
          {controls}
        </Row>
      </Stack>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: ON_PHOTO.backdrop },
  front: { position: 'absolute', padding: SPACE.lg },
  passive: { pointerEvents: 'box-none' },
});
