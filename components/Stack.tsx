// Sets children in a column or a row, with a gap from the grid.
import mapValues from 'lodash/mapValues';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../constants/layout';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gaps = StyleSheet.create(mapValues(SPACE, (gap) => ({ gap })));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
