// The figure's remaining fields, one to a line.
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { useFormat } from '../../hooks/useLocale';
import { startOfDay } from '../../inventory/dates';
import type { Figure } from '../../inventory/figure';
import { Fact } from './Fact';

export function FactsCard({ figure }: { figure: Figure }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <Stack gap="lg">
        <Fact
          label={t('field.condition')}
          text={figure.condition && t(`condition.${figure.condition}`)}
        />
        <Fact label={t('field.type')} text={figure.type && t(`type.${figure.type}`)} />
        <Fact
          label={t('field.variants')}
          text={figure.variants.map((variant) => t(`variant.${variant}`)).join(', ')}
        />
        <Fact
          label={t('field.hasProtector')}
          text={t(figure.hasProtector ? 'figure.yes' : 'figure.no')}
        />
        <Fact
          label={t('field.purchaseDate')}
          text={figure.purchaseDate && format.date(startOfDay(figure.purchaseDate))}
        />
        <Fact label={t('sort.added.label')} text={format.date(Date.parse(figure.createdAt))} />
      </Stack>
    </Card>
  );
}
