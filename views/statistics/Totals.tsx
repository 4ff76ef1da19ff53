// The four headline cards: figures, current value, purchase cost and gain.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { dotted } from '../../components/figureLine';
import { GainText } from '../../components/GainText';
import { useContentWidth } from '../../components/Page';
import { Row } from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import { useFormat } from '../../hooks/useLocale';
import type { Tally } from '../../inventory/statistics';

const CHARACTER_WIDTH = 11.5;

export function Totals({ total: { count, value, cost, gain, gainCount } }: { total: Tally }) {
  const { t } = useTranslation();
  const format = useFormat();
  const room = useContentWidth() + SPACE.md;
  // As many equal cards to a line as leave the longest amount whole.
  const amounts = [
    format.money(value),
    format.money(cost),
    `+${format.money(gain?.amount ?? null)}`,
  ];
  const longest = Math.max(...amounts.map((amount) => amount.length), 9);
  const needed = longest * CHARACTER_WIDTH * useWindowDimensions().fontScale + SPACE.xl + SPACE.md;
  const across = [4, 2].find((cards) => cards * needed <= room) ?? 1;

  const card = (testID: string, label: string, content: ReactNode) => (
    <Card accessible testID={testID} style={[styles.card, { flexBasis: `${80 / across}%` }]}>
      <AppText variant="small" muted>
        {label}
      </AppText>
      {typeof content === 'string' ? (
        <AppText variant="subtitle" numeric>
          {content}
        </AppText>
      ) : (
        content
      )}
    </Card>
  );

  return (
    <Row wrap gap="md" style={styles.cards}>
      {card('total-count', t('statistics.figures'), format.count(count))}
      {card('total-value', t('field.currentValue'), format.money(value))}
      {card('total-cost', t('statistics.cost'), format.money(cost))}
      {card(
        'total-gain',
        dotted(t('figure.gain'), gain?.percent && format.percent(gain.percent)),
        <>
          <GainText amountOnly variant="subtitle" gain={gain} />
          {gain && gainCount < count && (
            <AppText variant="caption" muted>
              {t('collection.someOf', { shown: gainCount, count })}
            </AppText>
          )}
        </>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: 'stretch' },
  card: { flexGrow: 1, gap: 2, paddingRight: SPACE.sm },
});
