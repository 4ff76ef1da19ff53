// What a figure is worth, its gain and its chart, with the quick way to revalue it.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GainText } from '../../components/GainText';
import { LineChart } from '../../components/LineChart';
import { PromptDialog } from '../../components/PromptDialog';
import { Row, Stack } from '../../components/Stack';
import { useFormat } from '../../hooks/useLocale';
import { useProblemText } from '../../hooks/useProblemText';
import { useUpdateValue } from '../../hooks/useWrites';
import type { Figure, ValueEntry } from '../../inventory/figure';
import { gainOf } from '../../inventory/gain';
import { moneyInputText, parseMoney } from '../../inventory/money';
import { Fact } from './Fact';

interface Props {
  figure: Figure;
  history: readonly ValueEntry[];
  editable: boolean;
}

export function ValueCard({ figure, history, editable }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const updateValue = useUpdateValue(figure.id);
  const [asking, setAsking] = useState(false);
  const points = useMemo(
    () => history.map(({ recordedAt, value }) => ({ time: Date.parse(recordedAt), value })),
    [history],
  );

  async function submit(typed: string) {
    const amount = parseMoney(typed, format.marks);
    if ('problem' in amount) return problemText(amount.problem);
    if (amount.value === null) return problemText('notAnAmount');
    await updateValue.mutateAsync(amount.value);
  }

  return (
    <Card testID="value-card">
      <Row spread wrap>
        <Stack>
          <AppText variant="small" muted>
            {t('field.currentValue')}
          </AppText>
          <AppText variant="display" numeric muted={figure.currentValue === null}>
            {format.money(figure.currentValue)}
          </AppText>
        </Stack>
        {editable && <Button label={t('figure.updateValue')} onPress={() => setAsking(true)} />}
      </Row>
      <Fact label={t('field.purchasePrice')} text={format.money(figure.purchasePrice)} />
      <Fact label={t('figure.gain')}>
        <GainText variant="action" gain={gainOf(figure.purchasePrice, figure.currentValue)} />
      </Fact>
      {points.length > 0 && <LineChart points={points} height={points.length > 1 ? 88 : 32} />}
      {asking && (
        <PromptDialog
          title={t('figure.updateValue')}
          text={t('figure.updateHint')}
          field={{
            label: t('field.currentValue'),
            prefix: format.symbol,
            inputMode: 'decimal',
            defaultValue: moneyInputText(figure.currentValue, format.marks),
          }}
          onSubmit={submit}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
