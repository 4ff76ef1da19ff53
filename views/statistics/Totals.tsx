// The four headline cards: figures, current value, purchase cost and gain.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useHasColumns } from '../../components/Columns';
import { dotted } from '../../components/figureLine';
import { GainText } from '../../components/GainText';
import { Row } from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import type { Tally } from '../../inventory/statistics';

export function Totals({ total: { count, value, cost, gain, gainCount } }: { total: Tally }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap={useHasColumns() ? 'md' : 'sm'} style={styles.cards}>
      <Total testID="total-count" label={t('statistics.figures')} text={format.count(count)} />
      <Total testID="total-value" label={t('field.currentValue')} text={format.money(value)} />
      <Total testID="total-cost" label={t('statistics.cost')} text={format.money(cost)} />
      <Total
        testID="total-gain"
        label={dotted(t('figure.gain'), gain?.percent && format.percent(gain.percent))}
      >
        <GainText amountOnly variant="total" gain={gain} />
        {gain && gainCount < count && (
          <AppText variant="caption" muted>
            {t('collection.someOf', { shown: gainCount, count })}
          </AppText>
        )}
      </Total>
    </Row>
  );
}

interface TotalProps {
  testID: string;
  label: string;
  text?: string;
  children?: ReactNode;
}

function Total({ testID, label, text, children }: TotalProps) {
  return (
    <Card
      accessible
      testID={testID}
      style={[styles.card, { minWidth: useHasColumns() ? '23%' : '48%' }]}
    >
      <AppText variant="small" muted>
        {label}
      </AppText>
      {children ?? (
        <AppText variant="total" numeric>
          {text}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, maxWidth: '100%', gap: 2, paddingRight: SPACE.sm },
});
