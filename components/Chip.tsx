// A pill that turns peach when it is on. Its touch target is taller than it looks.
import { ScrollView, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  active?: boolean;
  icon?: IconName;
  opensSheet?: boolean;
}

export function Chip({ label, active, icon, opensSheet, ...rest }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const ink = active ? colors.orange.ink : colors.text;
  return (
    <Touchable aria-label={label} {...rest} style={styles.target}>
      <View style={[styles.pill, opensSheet && styles.tight, active && styles.active]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <AppText variant="small" color={ink}>
          {label}
        </AppText>
        {opensSheet && <Icon name="chevron-down" size={12} color={ink} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of the page. */
export function ChipStrip({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACE.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tight: { gap: 2, paddingLeft: SPACE.sm, paddingRight: 5 },
  active: { backgroundColor: colors.orange.pill, borderColor: colors.orange.mid },
}));
