// The figure's size drawn to scale, with links to the other sizes of it that are owned.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MotifShelf } from '../../components/Motif';
import { Row, Stack } from '../../components/Stack';
import { useShelf } from '../../hooks/useCollection';
import { useColors } from '../../hooks/useTheme';
import { otherSizesOwned } from '../../inventory/duplicates';
import type { Figure } from '../../inventory/figure';

export function SizeCard({ figure, onOpen }: { figure: Figure; onOpen: (id: string) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const shelf = useShelf();
  const others = useMemo(() => otherSizesOwned(shelf, figure), [shelf, figure]);

  return (
    <Card testID="size-card">
      <Row>
        <Stack grow>
          <AppText variant="small" muted>
            {t('field.size')}
          </AppText>
          <AppText variant="heading">
            {figure.size ? t(`size.${figure.size}`) : t('common.notSet')}
          </AppText>
          {figure.size && <AppText variant="small">{t(`height.${figure.size}`)}</AppText>}
        </Stack>
        <MotifShelf
          width={112}
          colorOf={(size) => (size === figure.size ? colors.orange.solid : colors.border)}
        />
      </Row>
      {others.length > 0 && (
        <Row wrap>
          <AppText variant="small" muted>
            {t('figure.alsoOwned')}
          </AppText>
          {others.map(({ size, copies }) => (
            <Chip
              key={size}
              active
              role="link"
              label={`${t(`size.${size}`)} ×${copies.length}`}
              onPress={() => onOpen(copies[0]!.id)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
