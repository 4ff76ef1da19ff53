// A figure's first photo as a small rounded square, or its placeholder.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/layout';
import type { FigureSummary } from '../inventory/figure';
import { PhotoImage } from './PhotoImage';
import { hueForName, Placeholder } from './Placeholder';

export const Thumbnail = memo(function Thumbnail({
  figure,
  side,
}: {
  figure: FigureSummary;
  side: number;
}) {
  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      {figure.coverPath ? (
        <PhotoImage small path={figure.coverPath} />
      ) : (
        <Placeholder hue={hueForName(figure.name)} size={figure.size} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { borderRadius: RADIUS.sm, overflow: 'hidden' } });
