// A photo that zooms by pinch or double tap, and pans within its edges while zoomed.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PhotoImage } from '../../components/PhotoImage';
import type { Photo } from '../../inventory/figure';

const WHOLE = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MOST_SCALE = 6;

interface Props {
  photo: Photo;
  width: number;
  height: number;
  zoomed: boolean;
  onZoomChange: (zoomed: boolean) => void;
}

export function ZoomablePhoto({ photo, width, height, zoomed, onZoomChange }: Props) {
  const view = useSharedValue(WHOLE);
  const fit = Math.min(width / photo.width, height / photo.height);
  const [fittedWidth, fittedHeight] = [photo.width * fit, photo.height * fit];

  useEffect(() => {
    if (!zoomed) view.set(withTiming(WHOLE));
  }, [zoomed, view]);

  const within = (scale: number, x: number, y: number) => {
    'worklet';
    const slackX = Math.max(0, (fittedWidth * scale - width) / 2);
    const slackY = Math.max(0, (fittedHeight * scale - height) / 2);
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  /** Keeps the spot under the fingers where it is. */
  const zoomedAbout = (scale: number, focusX: number, focusY: number) => {
    'worklet';
    const now = view.get();
    const fromCentreX = focusX - width / 2;
    const fromCentreY = focusY - height / 2;
    const growth = scale / now.scale;
    return within(
      scale,
      fromCentreX - (fromCentreX - now.x) * growth,
      fromCentreY - (fromCentreY - now.y) * growth,
    );
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      view.set(zoomedAbout(clamp(view.get().scale * scaleChange, 1, MOST_SCALE), focalX, focalY));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoomChange, view.get().scale > 1);
    });
  const pan = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const now = view.get();
      view.set(within(now.scale, now.x + changeX, now.y + changeY));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      'worklet';
      if (!zoomed) view.set(withTiming(zoomedAbout(DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(onZoomChange, !zoomed);
    });

  const moved = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View testID="zoomable-photo" style={[StyleSheet.absoluteFill, moved]}>
          <PhotoImage path={photo.filePath} contentFit="contain" allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
