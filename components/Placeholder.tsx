// Stands in for a figure's photo: the motif at its size, or in close-up if it has none.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Hue } from '../constants/colors';
import { SIZE_SCALE } from '../constants/motif';
import { useColors } from '../hooks/useTheme';
import type { Size } from '../inventory/figure';
import { MotifShape } from './Motif';

const HUES = ['blue', 'purple', 'orange', 'green', 'red', 'amber'] as const;

/** Copies of one figure share a colour. */
export function hueForName(name: string): Hue {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return HUES[sum % HUES.length]!;
}

export const Placeholder = memo(function Placeholder({
  hue,
  size,
}: {
  hue: Hue;
  size: Size | null;
}) {
  const { tint, soft, mid } = useColors()[hue];
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: tint }]}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120" aria-hidden>
        <MotifShape
          x={60}
          y={size ? 110 : 154}
          scale={size ? SIZE_SCALE[size] : 1.3}
          head={mid}
          body={soft}
          eyes={tint}
        />
      </Svg>
    </View>
  );
});
