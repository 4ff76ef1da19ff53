// A figure's photos as a carousel with captions. A tap opens the full-screen viewer.
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { dotted } from '../../components/figureLine';
import { PhotoImage } from '../../components/PhotoImage';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import type { Photo } from '../../inventory/figure';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { Plate } from './Plate';

export function PhotoGallery({
  photos,
  width,
  height,
}: {
  photos: Photo[];
  width: number;
  height: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pager = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const [viewing, setViewing] = useState(false);

  return (
    <View style={styles.frame}>
      <PhotoPager ref={pager} photos={photos} width={width} height={height} onTurn={setIndex}>
        {(photo, place) => (
          <Touchable
            aria-label={dotted(t('photos.view', { at: place + 1 }), photo.caption)}
            tabIndex={place === index ? 0 : -1}
            onPress={() => setViewing(true)}
            style={styles.page}
          >
            {/* A blurred copy fills the frame, so that the photo itself is never cropped. */}
            <PhotoImage small path={photo.filePath} blurRadius={24} />
            <PhotoImage path={photo.filePath} contentFit="contain" />
          </Touchable>
        )}
      </PhotoPager>
      <Plate
        testID="photo-caption"
        text={dotted(photos[index]?.caption, `${index + 1}/${photos.length}`)}
        style={styles.caption}
      />
      {viewing && (
        <PhotoViewer
          photos={photos}
          startAt={index}
          onClose={(leftAt) => {
            setViewing(false);
            setIndex(leftAt);
            pager.current?.scrollTo({ index: leftAt, animated: false });
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADIUS.lg, backgroundColor: colors.well },
  page: { flex: 1, overflow: 'hidden' },
  caption: { position: 'absolute', left: SPACE.sm, bottom: SPACE.sm, maxWidth: '90%' },
}));
