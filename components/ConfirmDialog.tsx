// Asks before something that cannot be undone, and stays open to say so if it fails.
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Callout } from './Callout';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const action = useAction();
  const confirm = () =>
    action.run(async () => {
      await onConfirm();
      onClose();
    });

  return (
    <Dialog title={title} text={text} onClose={onClose}>
      {action.failure && <Callout hue="red" text={action.failure} />}
      <ButtonRow>
        <Button
          look="quiet"
          label={cancelLabel ?? t('common.cancel')}
          disabled={action.busy}
          onPress={onClose}
        />
        <Button look="danger" label={confirmLabel} busy={action.busy} onPress={confirm} />
      </ButtonRow>
    </Dialog>
  );
}
