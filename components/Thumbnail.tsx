// A figure's first photo as a rounded square. With no photo it is the motif at the figure's size,
// or in close-up if it has none. Few elements, as every keystroke may redraw a screenful.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Hue } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { MOTIF, SIZE_SCALE } from '../constants/motif';
import { useColors } from '../hooks/useTheme';
import type { FigureSummary, Size } from '../inventory/figure';
import { PhotoImage } from './PhotoImage';

const HUES = ['purple', 'blue', 'green', 'orange'] as const;

/** Copies of one figure share a colour. */
export function hueForName(name: string): Hue {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return HUES[sum % HUES.length]!;
}

function viewBoxFor(size: Size | null): string {
  const side = size ? (1.16 * MOTIF.height) / SIZE_SCALE[size] : 0.92 * MOTIF.height;
  const top = size ? MOTIF.height - 0.93 * side : -0.2 * side;
  return `${(MOTIF.width - side) / 2} ${top} ${side} ${side}`;
}

const SILHOUETTE = MOTIF.body + MOTIF.head + MOTIF.eyes;

export const Thumbnail = memo(function Thumbnail({
  figure,
  side,
}: {
  figure: FigureSummary;
  side: number;
}) {
  const { tint, mid } = useColors()[hueForName(figure.name)];
  return (
    <View aria-hidden style={[styles.frame, { width: side, height: side, backgroundColor: tint }]}>
      {figure.coverPath ? (
        <PhotoImage small path={figure.coverPath} />
      ) : (
        <Svg width={side} height={side} viewBox={viewBoxFor(figure.size)}>
          <Path d={SILHOUETTE} fill={mid} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.sm, overflow: 'hidden' } });
