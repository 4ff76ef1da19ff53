// Takes the carousel's place for a figure with no photos: the motif standing on a shelf.
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { MotifShape } from '../../components/Motif';
import { hueForName } from '../../components/Thumbnail';
import { RADIUS } from '../../constants/layout';
import { MOTIF, SIZE_SCALE } from '../../constants/motif';
import { useColors } from '../../hooks/useTheme';
import type { Figure } from '../../inventory/figure';

export function Portrait({
  figure,
  width,
  height,
}: {
  figure: Figure;
  width: number;
  height: number;
}) {
  const colors = useColors();
  const { tint, soft, mid } = colors[hueForName(figure.name)];
  const shelfTop = height * 0.86;
  const scale = ((shelfTop * 0.88) / MOTIF.height) * (figure.size ? SIZE_SCALE[figure.size] : 1.3);
  // With no size, it looks over the shelf from behind and so suggests no height.
  const feet = figure.size ? shelfTop + 1 : shelfTop + 32 * scale;

  return (
    <View style={[styles.frame, { backgroundColor: tint }]}>
      <Svg width={width} height={height} aria-hidden>
        <MotifShape x={width / 2} y={feet} scale={scale} head={mid} body={soft} eyes={tint} />
        <Rect y={shelfTop} width={width} height={height} fill={colors.orange.pill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: RADIUS.lg } });
