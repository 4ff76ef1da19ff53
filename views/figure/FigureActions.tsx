// Share, Edit and Delete for one figure.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/Toast';
import { useServices } from '../../hooks/useServices';
import { useDeleteFigure } from '../../hooks/useWrites';
import type { Figure } from '../../inventory/figure';
import { shareText } from '../../inventory/share';

interface Props {
  figure: Figure;
  onEdit: () => void;
  onDeleted: () => void;
}

export function FigureActions({ figure, onEdit, onDeleted }: Props) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const deleteFigure = useDeleteFigure();
  const [confirming, setConfirming] = useState(false);
  const share = () => void sharing.text(shareText(figure)).catch(() => toast(t('error.share')));

  return (
    <Row>
      <Button
        look="plain"
        iconOnly
        icon="share-outline"
        label={t('figure.share')}
        onPress={share}
      />
      <Button
        look="plain"
        iconOnly
        icon="create-outline"
        label={t('figure.edit')}
        onPress={onEdit}
      />
      <Button
        look="softDanger"
        iconOnly
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmDialog
          title={t('common.deleteNamed', { name: figure.name })}
          text={t('figure.deleteText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteFigure.mutateAsync(figure.id).then(onDeleted)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Row>
  );
}
