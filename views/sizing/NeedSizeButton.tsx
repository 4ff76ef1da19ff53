// Leads to setting sizes, for as long as some figures have none.
import sumBy from 'lodash/sumBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useShelf } from '../../hooks/useCollection';

export function NeedSizeButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { figures } = useShelf();
  const count = useMemo(() => sumBy(figures, (figure) => (figure.size ? 0 : 1)), [figures]);
  return (
    count > 0 && (
      <Button icon="resize-outline" label={t('sizing.needed', { count })} onPress={onPress} />
    )
  );
}
