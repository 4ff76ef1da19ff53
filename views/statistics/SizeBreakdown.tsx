// Count, value and gain for each size. A row opens the collection filtered to it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Bar } from '../../components/Bar';
import { Card } from '../../components/Card';
import { GainText } from '../../components/GainText';
import { SizeGlyph } from '../../components/Motif';
import { Row, Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import { useColors } from '../../hooks/useTheme';
import type { Size } from '../../inventory/figure';
import type { Tally } from '../../inventory/statistics';
import { NeedSizeButton } from '../sizing/NeedSizeButton';

interface Props {
  tallies: readonly ({ key: Size | null } & Tally)[];
  onBrowse: (size: Size | null) => void;
  onSetSizes: () => void;
}

export function SizeBreakdown({ tallies, onBrowse, onSetSizes }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const most = Math.max(...tallies.map(({ count }) => count));
  return (
    <Card title={t('statistics.bySize')}>
      {tallies.map(({ key, count, value, gain }) => (
        <Touchable key={key} testID="size-tally" onPress={() => onBrowse(key)} style={styles.row}>
          <SizeGlyph size={key} color={colors.orange.mid} />
          <Stack grow gap="xs">
            <Row spread>
              <AppText variant="action">{key ? t(`size.${key}`) : t('common.notSet')}</AppText>
              <AppText variant="action" numeric>
                {format.count(count)}
              </AppText>
            </Row>
            <Bar share={count / most} hue={key ? 'orange' : 'gray'} />
            {count > 0 && (
              <Row spread wrap gap="xs">
                <AppText variant="caption" muted numeric>
                  {format.money(value)}
                </AppText>
                <GainText variant="badge" gain={gain} />
              </Row>
            )}
          </Stack>
        </Touchable>
      ))}
      <NeedSizeButton onPress={onSetSizes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.xs },
});
