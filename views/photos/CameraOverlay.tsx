// The capture screen, which stays open for several shots in a row.
import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { PhotoImage } from '../../components/PhotoImage';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ON_PHOTO } from '../../constants/colors';
import { RADIUS, SPACE, TOUCH } from '../../constants/layout';
import { useAction } from '../../hooks/useAction';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import { useServices } from '../../hooks/useServices';
import { Darkroom } from './Darkroom';

const SHUTTER = 76;

interface Props {
  photos: DraftPhotos;
  notices: ReactNode;
  onClose: () => void;
}

export function CameraOverlay({ photos, notices, onClose }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction();
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [torch, setTorch] = useState(false);
  const [before] = useState(photos.list.length);
  const taken = photos.list.slice(before);
  const last = taken.at(-1);

  const shoot = () =>
    action.run(async () => {
      services.haptic('select');
      const picture = await camera.current?.takePictureAsync();
      if (picture) photos.add([picture.uri]);
    });

  return (
    <Darkroom
      title={taken.length > 0 ? t('photos.taken', { count: taken.length }) : t('photos.camera')}
      onClose={onClose}
      notices={
        <>
          {(state === 'broken' || action.failure) && (
            <Callout hue="red" text={t('photos.cameraFailed')} />
          )}
          {notices}
        </>
      }
      controls={
        <>
          <Row grow>
            <Button
              look="onPhoto"
              iconOnly
              icon={torch ? 'flash' : 'flash-off'}
              role="switch"
              aria-checked={torch}
              label={t('photos.light')}
              onPress={() => setTorch(!torch)}
            />
            <View style={styles.last}>{last && <PhotoImage small path={last.filePath} />}</View>
          </Row>
          <Touchable
            aria-label={t('photos.take')}
            disabled={state !== 'ready' || action.busy}
            onPress={shoot}
            style={styles.ring}
          >
            <View style={styles.shutter} />
          </Touchable>
          <Row grow style={styles.end}>
            <Button look="onPhoto" label={t('common.done')} onPress={onClose} />
          </Row>
        </>
      }
    >
      <CameraView
        ref={camera}
        facing="back"
        enableTorch={torch}
        onCameraReady={() => setState((now) => (now === 'broken' ? now : 'ready'))}
        onMountError={() => setState('broken')}
        style={StyleSheet.absoluteFill}
      />
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  last: { width: TOUCH, height: TOUCH, overflow: 'hidden', borderRadius: RADIUS.md },
  ring: {
    width: SHUTTER,
    height: SHUTTER,
    padding: SPACE.xs,
    borderRadius: SHUTTER,
    borderWidth: 3,
    borderColor: ON_PHOTO.text,
    backgroundColor: ON_PHOTO.plate,
  },
  shutter: { flex: 1, borderRadius: SHUTTER, backgroundColor: ON_PHOTO.text },
  end: { justifyContent: 'flex-end' },
});
