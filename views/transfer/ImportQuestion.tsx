// Asks what the file cannot settle: the order of day and month, or which mark is the decimal.
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { ChoiceChips } from '../../components/ChoiceChips';
import type { ImportChoices, ImportPlan } from '../../inventory/spreadsheet/plan';

const ANSWERS = [
  { kind: 'dayFirst', value: true, name: 'day' },
  { kind: 'dayFirst', value: false, name: 'month' },
  { kind: 'decimalMark', value: '.', name: 'point' },
  { kind: 'decimalMark', value: ',', name: 'comma' },
] as const;

interface Props {
  question: ImportPlan['questions'][number];
  choices: ImportChoices;
  onChoose: (change: Partial<ImportChoices>) => void;
}

export function ImportQuestion({ question: { kind, ...where }, choices, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <Callout
      hue="amber"
      icon="help-circle"
      title={t(`import.question.${kind}`)}
      text={t('import.unsure', where)}
    >
      <ChoiceChips
        label={t('import.inThisFile')}
        choices={ANSWERS.filter((answer) => answer.kind === kind)}
        labelOf={({ name }) => t(`import.answer.${name}`)}
        isChosen={({ value }) => choices[kind] === value}
        onPress={({ value }) => onChoose({ [kind]: value })}
      />
    </Callout>
  );
}
