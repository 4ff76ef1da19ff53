// A button with a label, or with an icon alone that the label names for screen readers.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ON_PHOTO, type Palette } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const looks = (colors: Palette) => ({
  primary: { ground: colors.blue.accent, ink: colors.onAccent },
  soft: { ground: colors.blue.fill, ink: colors.blue.ink },
  plain: { ground: colors.surface, ink: colors.text },
  quiet: { ground: colors.gray.fill, ink: colors.text },
  link: { ground: 'transparent', ink: colors.blue.accent },
  faint: { ground: 'transparent', ink: colors.muted },
  danger: { ground: colors.red.accent, ink: colors.onAccent },
  softDanger: { ground: colors.red.tint, ink: colors.red.accent },
  onPhoto: { ground: ON_PHOTO.control, ink: ON_PHOTO.text },
});

interface Props extends TouchableProps {
  label: string;
  look?: keyof ReturnType<typeof looks>;
  icon?: IconName;
  iconOnly?: boolean;
  busy?: boolean;
}

export function Button({ label, look = 'soft', icon, iconOnly, busy, style, ...rest }: Props) {
  const { ground, ink } = looks(useColors())[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...rest}
      style={[
        styles.button,
        !iconOnly && look !== 'link' && styles.padded,
        { backgroundColor: ground },
        style,
      ]}
    >
      {icon && <Icon name={icon} color={busy ? 'transparent' : ink} />}
      {!iconOnly && (
        <AppText variant="action" centered color={ink} style={busy && styles.hidden}>
          {label}
        </AppText>
      )}
      {busy && <ActivityIndicator aria-hidden color={ink} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    borderRadius: RADIUS.md,
  },
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  hidden: { opacity: 0 },
});
