// Fills the screen when the collection cannot be opened or something unexpected breaks.
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';

export type Trouble = 'unexpected' | 'wontOpen' | 'newer' | 'inUse' | 'noSpace';

export function TroubleView({ trouble, onRetry }: { trouble: Trouble; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState title={t(`trouble.${trouble}.title`)} text={t(`trouble.${trouble}.text`)}>
        <Button
          look="primary"
          label={t(trouble === 'unexpected' ? 'trouble.back' : 'common.tryAgain')}
          onPress={onRetry}
        />
      </EmptyState>
    </Page>
  );
}
