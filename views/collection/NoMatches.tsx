// Says that nothing matches, and offers the figures that come closest.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { Row } from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import type { FigureSummary } from '../../inventory/figure';

interface Props {
  closest: readonly FigureSummary[];
  onClear: () => void;
  /** Here too, as the keyboard hides the floating button. */
  onAdd?: () => void;
  onOpen: (id: string) => void;
}

export function NoMatches({ closest, onClear, onAdd, onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Row spread wrap style={styles.line}>
        <AppText variant="subtitle" role="heading">
          {t('collection.nothing')}
        </AppText>
        <Button label={t('collection.clearFilters')} onPress={onClear} />
      </Row>
      <AppText variant={closest.length > 0 ? 'label' : 'small'} muted style={styles.line}>
        {t(closest.length > 0 ? 'collection.closest' : 'collection.nothingHint')}
      </AppText>
      {closest.map((figure, place) => (
        <FigureRow key={place} testID="closest-row" figure={figure} onOpen={onOpen} />
      ))}
      {onAdd && (
        <Button icon="add" label={t('collection.addThis')} onPress={onAdd} style={styles.add} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  add: { alignSelf: 'flex-start', margin: SPACE.lg },
});
