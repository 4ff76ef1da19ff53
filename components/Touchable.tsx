// Anything that can be tapped: a thumb high at least, and dimmed while pressed or disabled.
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { TOUCH } from '../constants/layout';

export type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

export function Touchable({ style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
