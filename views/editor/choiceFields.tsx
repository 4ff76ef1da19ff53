// The editor's fields that are chosen by a tap. Tapping a chosen one again clears it.
import xor from 'lodash/xor';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '../../components/ChoiceChips';
import { Field } from '../../components/Field';
import { SizePicker } from '../../components/SizePicker';
import { SizeSuggestion } from '../../components/SizeSuggestion';
import { Stack } from '../../components/Stack';
import { Toggle } from '../../components/Toggle';
import type { EditorControl } from '../../hooks/useEditor';
import { CONDITIONS, FIGURE_TYPES, VARIANTS } from '../../inventory/figure';

interface Props {
  control: EditorControl;
}

function oneOrNone<Choice>({
  value,
  onChange,
}: {
  value: Choice | null;
  onChange: (value: Choice | null) => void;
}) {
  return {
    isChosen: (choice: Choice) => choice === value,
    onPress: (choice: Choice) => onChange(choice === value ? null : choice),
  };
}

export function SizeField({ control }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'size' }).field;
  const name = useWatch({ control, name: 'name' });
  return (
    <Field label={t('field.size')}>
      <Stack gap="sm">
        <SizeSuggestion name={name} chosen={value} onAccept={onChange} />
        <SizePicker value={value} onChange={onChange} />
      </Stack>
    </Field>
  );
}

export function ConditionField({ control }: Props) {
  const { t } = useTranslation();
  const choice = oneOrNone(useController({ control, name: 'condition' }).field);
  return (
    <ChoiceChips
      {...choice}
      label={t('field.condition')}
      choices={CONDITIONS}
      labelOf={(each) => t(`condition.${each}`)}
    />
  );
}

export function TypeField({ control }: Props) {
  const { t } = useTranslation();
  const choice = oneOrNone(useController({ control, name: 'type' }).field);
  return (
    <ChoiceChips
      {...choice}
      label={t('field.type')}
      choices={FIGURE_TYPES}
      labelOf={(each) => t(`type.${each}`)}
    />
  );
}

export function VariantsField({ control }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'variants' }).field;
  return (
    <ChoiceChips
      several
      label={t('field.variants')}
      choices={VARIANTS}
      labelOf={(variant) => t(`variant.${variant}`)}
      isChosen={(variant) => value.includes(variant)}
      onPress={(variant) => {
        const chosen = xor(value, [variant]);
        onChange(VARIANTS.filter((each) => chosen.includes(each)));
      }}
    />
  );
}

export function ProtectorField({ control }: Props) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'hasProtector' }).field;
  return <Toggle label={t('field.hasProtector')} value={value} onChange={onChange} />;
}
