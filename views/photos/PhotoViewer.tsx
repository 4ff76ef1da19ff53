// Shows a figure's photos full screen, to swipe through and zoom into.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { Button } from '../../components/Button';
import type { Photo } from '../../inventory/figure';
import { Darkroom } from './Darkroom';
import { PhotoPager } from './PhotoPager';
import { Plate } from './Plate';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: Photo[];
  startAt: number;
  onClose: (index: number) => void;
}

export function PhotoViewer({ photos, startAt, onClose }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const pager = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(startAt);
  const [zoomed, setZoomed] = useState(false);
  const caption = photos[index]?.caption;

  return (
    <Darkroom
      title={t('photos.position', { at: index + 1, total: photos.length })}
      onClose={() => onClose(index)}
      controls={
        <>
          <Button
            look="onPhoto"
            iconOnly
            icon="chevron-back"
            label={t('photos.previous')}
            disabled={index === 0}
            onPress={() => pager.current?.prev()}
          />
          {!!caption && <Plate text={caption} />}
          <Button
            look="onPhoto"
            iconOnly
            icon="chevron-forward"
            label={t('photos.next')}
            disabled={index === photos.length - 1}
            onPress={() => pager.current?.next()}
          />
        </>
      }
    >
      <PhotoPager
        ref={pager}
        photos={photos}
        width={width}
        height={height}
        startAt={startAt}
        locked={zoomed}
        onTurn={(next) => {
          if (next !== index) setZoomed(false);
          setIndex(next);
        }}
      >
        {(photo, place) => (
          <ZoomablePhoto
            photo={photo}
            width={width}
            height={height}
            zoomed={zoomed && place === index}
            onZoomChange={setZoomed}
          />
        )}
      </PhotoPager>
    </Darkroom>
  );
}
