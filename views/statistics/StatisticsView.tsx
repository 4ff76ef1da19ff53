// The collection in numbers: totals, value over time, breakdowns and the most valuable figures.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import { Loading } from '../../components/Loading';
import { Page } from '../../components/Page';
import { SPACE } from '../../constants/layout';
import { useCategories, useShelf } from '../../hooks/useCollection';
import { useStatistics } from '../../hooks/useStatistics';
import type { Filters } from '../../inventory/search/filters';
import { Breakdown } from './Breakdown';
import { SizeBreakdown } from './SizeBreakdown';
import { TimelineCard } from './TimelineCard';
import { Totals } from './Totals';

interface Props {
  showing: boolean;
  onAdd: () => void;
  onOpen: (id: string) => void;
  onBrowse: (filters: Partial<Filters>) => void;
  onSetSizes: () => void;
}

export function StatisticsView({ showing, onAdd, onOpen, onBrowse, onSetSizes }: Props) {
  const { t } = useTranslation();
  const { labelOf } = useCategories();
  const { figures } = useShelf();
  const { totals, timeline } = useStatistics(showing);
  const title = t('tab.Statistics');

  if (figures.length === 0) {
    return (
      <Page title={title}>
        <EmptyState title={t('statistics.empty')}>
          <Button look="primary" icon="add" label={t('statistics.add')} onPress={onAdd} />
        </EmptyState>
      </Page>
    );
  }
  if (!totals.isSuccess) {
    return (
      <Page title={title}>
        <Loading read={totals} />
      </Page>
    );
  }

  const { total, top, bySize, byCategory, byCondition } = totals.data;
  return (
    <Page title={title} working={totals.isFetching || timeline.isFetching}>
      <Totals total={total} />
      <Columns
        first={
          <>
            <TimelineCard read={timeline} totalValue={total.value} />
            <SizeBreakdown
              tallies={bySize}
              onBrowse={(size) => onBrowse({ size: [size] })}
              onSetSizes={onSetSizes}
            />
            <Breakdown
              title={t('statistics.byCategory')}
              hue="blue"
              shares={byCategory}
              labelOf={labelOf}
              onBrowse={(id) => onBrowse({ category: [id] })}
            />
          </>
        }
        second={
          <>
            <Breakdown
              title={t('statistics.byCondition')}
              hue="green"
              shares={byCondition}
              labelOf={(condition) =>
                condition ? t(`condition.${condition}`) : t('common.notSet')
              }
              onBrowse={(condition) => onBrowse({ condition: [condition] })}
            />
            {top.length > 0 && (
              <Card title={t('statistics.top')}>
                <View style={styles.rows}>
                  {top.map((figure) => (
                    <FigureRow key={figure.id} testID="top-row" figure={figure} onOpen={onOpen} />
                  ))}
                </View>
              </Card>
            )}
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
});
