// White text on a dark pill, readable over any photo.
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../../components/AppText';
import { ON_PHOTO } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';

export function Plate({ text, style, ...rest }: ViewProps & { text: string }) {
  return (
    <View {...rest} style={[styles.plate, style]}>
      <AppText variant="label" color={ON_PHOTO.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexShrink: 1,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: ON_PHOTO.plate,
    pointerEvents: 'none',
  },
});
