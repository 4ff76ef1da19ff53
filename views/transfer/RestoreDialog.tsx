// Says what a checked backup holds and what it would replace, and asks whether to go on.
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { useShelf } from '../../hooks/useCollection';
import { useFormat } from '../../hooks/useLocale';
import type { CheckedBackup } from '../../hooks/useTransfer';

export function RestoreDialog({
  backup,
  onAnswer,
}: {
  backup: CheckedBackup;
  onAnswer: (replace: boolean) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useShelf().figures.length;
  const holds = t('data.backupHolds', {
    date: format.date(Date.parse(backup.createdAt)),
    figures: t('common.figures', { count: backup.figures }),
    photos: t('photos.count', { count: backup.photos }),
  });
  return (
    <Dialog title={t('data.restoreTitle')} text={holds} onClose={() => onAnswer(false)}>
      <Callout
        hue={count > 0 ? 'red' : 'blue'}
        text={count > 0 ? t('data.replaces', { count }) : t('data.replacesSettings')}
      />
      <ButtonRow>
        <Button look="quiet" label={t('common.cancel')} onPress={() => onAnswer(false)} />
        <Button
          testID="restore-confirm"
          look={count > 0 ? 'danger' : 'primary'}
          label={t('data.restoreConfirm')}
          onPress={() => onAnswer(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
