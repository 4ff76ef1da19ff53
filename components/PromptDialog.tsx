// Asks for one line of text, and keeps it in place until it has been accepted and saved.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { Suggestions } from './Suggestions';
import { TextField, type TextFieldProps } from './TextField';

interface Props {
  title: string;
  text?: string;
  field: TextFieldProps;
  suggestions?: readonly string[];
  /** Saves the text, or returns what is wrong with it. */
  onSubmit: (typed: string) => Promise<string | void> | string | void;
  onClose: () => void;
}

export function PromptDialog({ title, text, ...prompt }: Props) {
  return (
    <Dialog title={title} text={text} onClose={prompt.onClose}>
      <Prompt {...prompt} />
    </Dialog>
  );
}

function Prompt({ field, suggestions, onSubmit, onClose }: Omit<Props, 'title' | 'text'>) {
  const { t } = useTranslation();
  const action = useAction();
  const [typed, setTyped] = useState(field.defaultValue ?? '');
  const [problem, setProblem] = useState<string | null>(null);
  const submit = (text: string) =>
    action.run(async () => {
      const refusal = await onSubmit(text);
      if (refusal) setProblem(refusal);
      else onClose();
    });

  return (
    <>
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        submitBehavior="submit"
        error={problem ?? action.failure}
        onSubmitEditing={() => submit(typed)}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
      />
      {suggestions && <Suggestions texts={suggestions} current={typed} onPick={submit} />}
      <ButtonRow>
        <Button look="quiet" label={t('common.cancel')} disabled={action.busy} onPress={onClose} />
        <Button
          look="primary"
          label={t('common.save')}
          busy={action.busy}
          onPress={() => submit(typed)}
        />
      </ButtonRow>
    </>
  );
}
