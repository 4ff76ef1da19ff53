// Text in one of the app's styles.
import mapValues from 'lodash/mapValues';
import { Text, type TextProps } from 'react-native';

import { TYPE } from '../constants/typography';
import { themedStyles } from '../hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  muted?: boolean;
  color?: string;
  centered?: boolean;
  /** Digits of one width, so that amounts line up. */
  numeric?: boolean;
}

export function AppText({
  variant = 'body',
  muted,
  color,
  centered,
  numeric,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      {...rest}
      style={[
        styles[variant],
        muted && styles.muted,
        centered && styles.centered,
        numeric && styles.numeric,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  ...mapValues(TYPE, (face) => ({ ...face, color: colors.text, flexShrink: 1, minWidth: 0 })),
  muted: { color: colors.muted },
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
}));
