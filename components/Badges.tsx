// A figure's size and variants as small tinted labels.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { themedStyles } from '../hooks/useTheme';
import { type FigureFields, SIZES } from '../inventory/figure';

export const Badges = memo(function Badges({
  size,
  variants,
}: Pick<FigureFields, 'size' | 'variants'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badges}>
      <View style={[styles.size, !size && styles.unsized]}>
        <View style={styles.steps}>
          {SIZES.map((step) => (
            <View key={step} style={[styles.step, styles[step], step !== size && styles.faint]} />
          ))}
        </View>
        <Text style={size ? styles.sizeText : styles.unsizedText}>
          {size ? t(`size.${size}`) : t('sizing.none')}
        </Text>
      </View>
      {variants.map((variant) => (
        <Text key={variant} style={styles.variant}>
          {t(`variant.${variant}`)}
        </Text>
      ))}
    </View>
  );
});

const plate = { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.badge };

const useStyles = themedStyles((colors) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
  size: {
    ...plate,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    backgroundColor: colors.orange.tint,
  },
  unsized: { backgroundColor: colors.gray.tint },
  sizeText: { ...TYPE.badge, color: colors.orange.ink },
  unsizedText: { ...TYPE.badge, color: colors.muted },
  variant: {
    ...plate,
    ...TYPE.badge,
    overflow: 'hidden',
    color: colors.purple.accent,
    backgroundColor: colors.purple.tint,
  },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  step: { width: 3.5, borderRadius: 1, backgroundColor: colors.orange.ink },
  faint: { opacity: 0.25 },
  STANDARD: { height: 4 },
  SUPER_SIZED: { height: 6 },
  JUMBO: { height: 10 },
}));
