// Tells layouts how much room they have.
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { WIDTH } from '../constants/layout';

const LARGE_TEXT_SCALE = 1.3;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return { split: width >= WIDTH.split, largeText: fontScale >= LARGE_TEXT_SCALE };
}

/** A view's width, and its `onLayout`. A hidden view keeps the width that it had. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, onLayout] as const;
}
