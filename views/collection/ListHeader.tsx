// What stands above the rows: the owned answer, the count, and matches that filters hide.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Announced } from '../../components/Announced';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { dotted } from '../../components/figureLine';
import { RADIUS, SPACE } from '../../constants/layout';
import { useShelf } from '../../hooks/useCollection';
import { useFormat } from '../../hooks/useLocale';
import type { Lookup } from '../../hooks/useLookup';
import { themedStyles } from '../../hooks/useTheme';
import { OwnedCard } from './OwnedCard';

export function ListHeader({ lookup, onShowHidden }: { lookup: Lookup; onShowHidden: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const shelf = useShelf();
  const [shown, count] = [lookup.matches.length, shelf.figures.length];
  const summary =
    lookup.hasQuery || shown < count
      ? t('collection.someOf', { shown, count })
      : dotted(t('common.figures', { count }), format.money(shelf.totalValue));

  return (
    <View style={styles.header}>
      {lookup.answer && <OwnedCard answer={lookup.answer} />}
      {lookup.hiddenByFilters > 0 && (
        <Button
          icon="eye-outline"
          label={t('collection.hidden', { count: lookup.hiddenByFilters })}
          onPress={onShowHidden}
        />
      )}
      <Announced text={summary}>
        <AppText variant="small" muted testID="result-count">
          {summary}
        </AppText>
      </Announced>
      <View style={styles.sheetTop} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
  sheetTop: {
    height: 2 * RADIUS.md,
    marginBottom: SPACE.sm - 2 * RADIUS.md,
    marginHorizontal: -SPACE.lg,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
}));
