// Swipes sideways between photos, drawing only the one in view and its neighbours.
import type { ReactElement, Ref } from 'react';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { Photo } from '../../inventory/figure';

const SLIDE = { type: 'timing', duration: 260 } as const;

/** Leaves vertical drags to the page and two fingers to the zoom. */
function sidewaysOnly(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-10, 10]).maxPointers(1);
  gesture.config.touchAction = 'pan-y';
}

interface Props {
  photos: Photo[];
  width: number;
  height: number;
  startAt?: number;
  locked?: boolean;
  onTurn: (index: number) => void;
  ref?: Ref<CarouselRef>;
  children: (photo: Photo, index: number) => ReactElement;
}

export function PhotoPager({
  photos,
  width,
  height,
  startAt,
  locked,
  onTurn,
  ref,
  children,
}: Props) {
  return (
    <Carousel
      ref={ref}
      data={photos}
      loop={false}
      defaultIndex={startAt}
      itemSize={width}
      renderWindowSize={3}
      animation={SLIDE}
      scrollEnabled={!locked && photos.length > 1}
      onConfigurePanGesture={sidewaysOnly}
      onSnapToItem={onTurn}
      renderItem={({ item, index }) => children(item, index)}
      style={{ width, height }}
    />
  );
}
