// Chooses or clears the purchase date.
import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SelectField } from '../../components/SelectField';
import { Sheet } from '../../components/Sheet';
import type { EditorControl } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useLocale';
import { useProblemText } from '../../hooks/useProblemText';
import { useServices } from '../../hooks/useServices';
import { localDay, startOfDay } from '../../inventory/dates';
import type { PlainDate } from '../../inventory/figure';
import type { FieldProblem } from '../../inventory/schema';
import { Calendar } from './Calendar';

export function DateField({ control }: { control: EditorControl }) {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const today = localDay(useServices().now());
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'purchaseDate' });
  const [open, setOpen] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => setOpen(true) }), []);

  function choose(day: PlainDate | null) {
    onChange(day);
    setOpen(false);
  }

  return (
    <>
      <SelectField
        label={t('field.purchaseDate')}
        icon="calendar-outline"
        blank={!value}
        text={value ? format.date(startOfDay(value)) : t('common.notSet')}
        error={fieldState.error && problemText(fieldState.error.message as FieldProblem)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('field.purchaseDate')}
          onClose={() => setOpen(false)}
          onClear={value ? () => choose(null) : undefined}
          footer={<Button label={t('calendar.today')} onPress={() => choose(today)} />}
        >
          <Calendar value={value} today={today} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
