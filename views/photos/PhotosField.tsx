// The editor's photo section: the strip, the Camera and Library buttons, progress and failures.
import uniq from 'lodash/uniq';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/Bar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Stack } from '../../components/Stack';
import { useAction } from '../../hooks/useAction';
import type { DraftPhotos } from '../../hooks/useDraftPhotos';
import type { Editor } from '../../hooks/useEditor';
import { useServices } from '../../hooks/useServices';
import { CameraOverlay } from './CameraOverlay';
import { PhotoStrip } from './PhotoStrip';

interface Props {
  photos: DraftPhotos;
  whileAway: Editor['whileAway'];
}

export function PhotosField({ photos, whileAway }: Props) {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction();
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied'>('closed');
  const progress = t('photos.adding', {
    at: photos.batch - photos.waiting + 1,
    total: photos.batch,
  });
  const failures = uniq(photos.failures).map((failure) => (
    <Callout key={failure} hue="red" text={t(`photos.${failure}`)} />
  ));

  useEffect(() => {
    if (camera !== 'denied') return;
    const returning = AppState.addEventListener('change', () => {
      void services.camera.hasAccess().then((granted) => granted && setCamera('closed'));
    });
    return () => returning.remove();
  }, [camera, services]);

  const leaveFor = (visit: () => Promise<void>) => () =>
    action.run(() => {
      photos.clearFailures();
      return whileAway(visit);
    });

  return (
    <Field label={t('photos.title')}>
      <Stack gap="sm">
        {photos.list.length > 0 && <PhotoStrip photos={photos} />}
        {photos.waiting > 0 && (
          <Card>
            <AppText variant="label">{progress}</AppText>
            <ProgressBar label={progress} fraction={1 - photos.waiting / photos.batch} />
          </Card>
        )}
        <ButtonRow>
          <Button
            icon="camera"
            label={t('photos.camera')}
            onPress={leaveFor(async () =>
              setCamera((await services.camera.requestAccess()) ? 'open' : 'denied'),
            )}
          />
          <Button
            icon="images"
            label={t('photos.library')}
            onPress={leaveFor(async () => photos.add(await services.pickers.photos()))}
          />
        </ButtonRow>
        {action.failure && <Callout hue="red" text={action.failure} />}
        {camera === 'denied' && (
          <Callout
            hue="red"
            icon="videocam-off"
            title={t('photos.cameraOff')}
            text={t('photos.cameraOffHint')}
          >
            <Button
              look="plain"
              label={t('photos.openSettings')}
              onPress={leaveFor(() => services.openSystemSettings())}
            />
          </Callout>
        )}
        {camera === 'open' ? (
          <CameraOverlay photos={photos} notices={failures} onClose={() => setCamera('closed')} />
        ) : (
          failures
        )}
      </Stack>
    </Field>
  );
}
