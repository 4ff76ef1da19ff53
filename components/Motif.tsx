// Draws Figshelf's figure: alone at a size's true height, or all three sizes on a shelf.
import { StyleSheet, View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { MOTIF, SIZE_SCALE } from '../constants/motif';
import { useColors } from '../hooks/useTheme';
import type { Size } from '../inventory/figure';
import { Icon } from './Icon';

interface ShapeProps {
  /** Where the middle of its feet stands. */
  x: number;
  y: number;
  scale: number;
  head: string;
  body?: string;
  eyes: string;
}

export function MotifShape({ x, y, scale, head, body = head, eyes }: ShapeProps) {
  const [left, top] = [x - (MOTIF.width / 2) * scale, y - MOTIF.height * scale];
  return (
    <G transform={`matrix(${scale} 0 0 ${scale} ${left} ${top})`}>
      <Path d={MOTIF.body} fill={body} />
      <Path d={MOTIF.head} fill={head} />
      <Path d={MOTIF.eyes} fill={eyes} />
    </G>
  );
}

/** `height` is Jumbo's; the other sizes stand on the same line. */
export function Motif({ size, height, color }: { size: Size; height: number; color: string }) {
  const scale = (SIZE_SCALE[size] * height) / MOTIF.height;
  const width = Math.ceil(MOTIF.width * scale);
  return (
    <Svg width={width} height={height} aria-hidden>
      <MotifShape x={width / 2} y={height} scale={scale} head={color} eyes={useColors().surface} />
    </Svg>
  );
}

/** Starts a row that is about a size, or about having none. */
export function SizeGlyph({ size, color }: { size: Size | null; color: string }) {
  const colors = useColors();
  return (
    <View style={styles.glyph}>
      {size ? (
        <Motif size={size} height={48} color={color} />
      ) : (
        <Icon name="help-circle-outline" size={22} color={colors.muted} />
      )}
    </View>
  );
}

const PLACES = [
  ['STANDARD', 34],
  ['SUPER_SIZED', 80],
  ['JUMBO', 146],
] as const;

export function MotifShelf({ width, colorOf }: { width: number; colorOf: (size: Size) => string }) {
  const colors = useColors();
  return (
    <Svg width={width} height={width * 0.54} viewBox="0 0 200 108" aria-hidden>
      {PLACES.map(([size, x]) => (
        <MotifShape
          key={size}
          x={x}
          y={101}
          scale={SIZE_SCALE[size]}
          head={colorOf(size)}
          eyes={colors.surface}
        />
      ))}
      <Rect y={100} width={200} height={7} rx={3.5} fill={colors.orange.mid} />
    </Svg>
  );
}

const styles = StyleSheet.create({ glyph: { width: 32, alignItems: 'center' } });
