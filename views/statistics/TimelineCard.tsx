// The whole collection's value over time.
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/LineChart';
import { Loading } from '../../components/Loading';
import { startOfDay } from '../../inventory/dates';
import type { Money } from '../../inventory/figure';
import type { DayValue } from '../../inventory/timeline';

export function TimelineCard({
  read,
  totalValue,
}: {
  read: UseQueryResult<DayValue[]>;
  totalValue: Money;
}) {
  const { t } = useTranslation();
  const points = useMemo(
    () => (read.data ?? []).map(({ day, value }) => ({ time: startOfDay(day).getTime(), value })),
    [read.data],
  );
  const last = points.at(-1);

  return (
    <Card title={t('statistics.timeline')} testID="timeline">
      {read.isSuccess ? (
        last && <LineChart points={points} height={last === points[0] ? 48 : 132} />
      ) : (
        <Loading read={read} />
      )}
      {read.isSuccess && !read.isFetching && last?.value !== totalValue && (
        <AppText variant="small" muted>
          {t(last ? 'statistics.clearedValues' : 'statistics.noValues')}
        </AppText>
      )}
    </Card>
  );
}
