// A text field bound to the editor's form, showing its problem in the collector's language.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';
import type { EditorControl } from '../../hooks/useEditor';
import { useProblemText } from '../../hooks/useProblemText';
import type { FieldProblem } from '../../inventory/schema';
import { LIMITS } from '../../inventory/text';

interface Props extends Omit<TextFieldProps, 'label'> {
  control: EditorControl;
  name:
    'name' | 'series' | 'itemNumber' | 'purchasePrice' | 'currentValue' | 'sellingUrl' | 'notes';
}

export function FormText({ control, name, ...rest }: Props) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const limits: Partial<Record<string, number>> = LIMITS;
  const problem = fieldState.error?.message as FieldProblem | undefined;
  return (
    <TextField
      {...rest}
      ref={ref}
      label={t(`field.${name}`)}
      defaultValue={value}
      onChangeText={onChange}
      error={problem && problemText(problem, limits[name])}
    />
  );
}
