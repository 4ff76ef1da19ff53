// Three cards, each with the figure drawn to scale and its height in inches and centimetres.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { useLayout } from '../hooks/useLayout';
import { useServices } from '../hooks/useServices';
import { themedStyles, useColors } from '../hooks/useTheme';
import { type Size, SIZES } from '../inventory/figure';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Motif } from './Motif';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  value: Size | null;
  /** Tapping the chosen card gives null. */
  onChange: (size: Size | null) => void;
  height?: number;
}

export function SizePicker({ value, onChange, height = 76 }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const services = useServices();
  const { largeText } = useLayout();
  return (
    <Stack
      gap="sm"
      role="radiogroup"
      aria-label={t('field.size')}
      style={!largeText && styles.across}
    >
      {SIZES.map((size) => {
        const chosen = size === value;
        const ink = chosen ? colors.orange.ink : undefined;
        return (
          <Touchable
            key={size}
            role="radio"
            aria-checked={chosen}
            style={[styles.card, !largeText && styles.third, chosen && styles.chosen]}
            onPress={() => {
              services.haptic('select');
              onChange(chosen ? null : size);
            }}
          >
            <Motif
              size={size}
              height={height}
              color={chosen ? colors.orange.solid : colors.gray.mid}
            />
            <AppText variant="label" centered color={ink} style={styles.name}>
              {t(`size.${size}`)}
            </AppText>
            <AppText variant="caption" centered muted color={ink}>
              {t(`height.${size}`)}
            </AppText>
            {chosen && (
              <View style={styles.tick}>
                <Icon name="checkmark-circle" color={colors.orange.accent} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  across: { flexDirection: 'row' },
  third: { flex: 1 },
  card: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.orange.mid, backgroundColor: colors.orange.tint },
  name: { marginTop: SPACE.xs, fontSize: 14 },
  tick: { position: 'absolute', top: 2, right: 2 },
}));
