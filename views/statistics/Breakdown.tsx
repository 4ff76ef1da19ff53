// A card of bars that count figures. A bar opens the collection filtered to it.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Bar } from '../../components/Bar';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import type { Hue } from '../../constants/colors';
import { SPACE } from '../../constants/layout';
import { useLayout } from '../../hooks/useLayout';
import { useFormat } from '../../hooks/useLocale';

interface Props<Key> {
  title: string;
  hue: Hue;
  shares: readonly { key: Key; count: number }[];
  labelOf: (key: Key) => string;
  onBrowse: (key: Key) => void;
}

export function Breakdown<Key extends string | null>({
  title,
  hue,
  shares,
  labelOf,
  onBrowse,
}: Props<Key>) {
  const { t } = useTranslation();
  const format = useFormat();
  const most = Math.max(...shares.map(({ count }) => count));
  const labelWidth = { width: useLayout().largeText ? '56%' : '32%' } as const;
  const countWidth = { minWidth: format.count(most).length * 10 };
  return (
    <Card title={title}>
      <Stack style={styles.rows}>
        {shares.map(({ key, count }) => (
          <Touchable
            key={key}
            aria-label={`${labelOf(key)}: ${t('common.figures', { count })}`}
            onPress={() => onBrowse(key)}
            style={styles.row}
          >
            <AppText variant="small" style={labelWidth}>
              {labelOf(key)}
            </AppText>
            <Stack grow>
              <Bar share={count / most} hue={key === null ? 'gray' : hue} />
            </Stack>
            <AppText variant="action" numeric style={[styles.count, countWidth]}>
              {format.count(count)}
            </AppText>
          </Touchable>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },

  count: { flexShrink: 0, textAlign: 'right' },
});
