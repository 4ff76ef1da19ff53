// Tells layouts how much room they have.
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { WIDTH } from '../constants/layout';

const LARGE_TEXT_SCALE = 1.3;
/** Taller than a phone on its side, which keeps its screens when it is turned. */
const TABLET_HEIGHT = 500;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const rail = width >= WIDTH.rail;
  return {
    rail,
    /** The figure stands beside the list. */
    split: rail && height >= TABLET_HEIGHT,
    largeText: fontScale >= LARGE_TEXT_SCALE,
  };
}

/** A view's width, and its `onLayout`. A hidden view keeps the width that it had. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}
