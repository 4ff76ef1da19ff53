// Asks before unsaved changes are lost, whether the way out is Cancel, Back or a swipe.
import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Editor } from '../../hooks/useEditor';

export function LeaveGuard({ editor }: { editor: Editor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        const answer = editor.mayLeave();
        if (answer === 'yes') return editor.discard();
        event.preventDefault();
        if (answer === 'ask') setHeldBack(event.data.action);
      }),
    [navigation, editor],
  );

  return (
    heldBack && (
      <ConfirmDialog
        title={t('editor.discardTitle')}
        text={t('editor.discardText')}
        cancelLabel={t('editor.keepEditing')}
        confirmLabel={t('editor.discard')}
        onClose={() => setHeldBack(null)}
        onConfirm={() => {
          editor.discard();
          navigation.dispatch(heldBack);
        }}
      />
    )
  );
}
