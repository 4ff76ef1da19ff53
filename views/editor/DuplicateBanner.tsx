// Warns, as the collector types, that this figure may be owned already. It never blocks Save.
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badges } from '../../components/Badges';
import { Callout } from '../../components/Callout';
import { figureLine } from '../../components/figureLine';
import { Icon } from '../../components/Icon';
import { ShowMore } from '../../components/ShowMore';
import { Row, Stack } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useShelf } from '../../hooks/useCollection';
import type { EditorControl } from '../../hooks/useEditor';
import { themedStyles } from '../../hooks/useTheme';
import { findDuplicates } from '../../inventory/duplicates';

interface Props {
  control: EditorControl;
  id: string;
  onOpen: (id: string) => void;
}

export function DuplicateBanner({ control, id, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shelf = useShelf();
  const [name, series, itemNumber, size] = useWatch({
    control,
    name: ['name', 'series', 'itemNumber', 'size'],
  });
  const warning = useMemo(
    () => findDuplicates(shelf, { id, name, series, itemNumber, size }),
    [shelf, id, name, series, itemNumber, size],
  );
  const best = warning?.matches[0];
  if (!warning || !best) return null;

  const owned = warning.ownedSizes.map((each) => t(`size.${each}`)).join(t('duplicate.and'));
  const sizes = size && owned ? t('duplicate.otherSize', { owned, size: t(`size.${size}`) }) : '';

  return (
    <Callout
      testID="duplicate-banner"
      hue="amber"
      icon="copy"
      title={t('duplicate.title')}
      text={`${t(`duplicate.reason.${best.reason}`)}\n${sizes}`.trim()}
    >
      <ShowMore onTint entries={warning.matches} first={1}>
        {({ figure, reason }, place) => (
          <Stack key={figure.id} gap="xs">
            {place > 0 && reason !== warning.matches[place - 1]?.reason && (
              <AppText variant="label" style={styles.reason}>
                {t(`duplicate.reason.${reason}`)}
              </AppText>
            )}
            <Touchable
              testID="duplicate-match"
              onPress={() => onOpen(figure.id)}
              style={styles.match}
            >
              <Row grow wrap spread style={styles.facts}>
                <Stack style={styles.words}>
                  <AppText variant="action">{figure.name}</AppText>
                  {!!figureLine(figure) && (
                    <AppText variant="small" muted>
                      {figureLine(figure)}
                    </AppText>
                  )}
                </Stack>
                <Badges size={figure.size} variants={figure.variants} />
              </Row>
              <Icon name="chevron-forward" size={16} />
            </Touchable>
          </Stack>
        )}
      </ShowMore>
    </Callout>
  );
}

const useStyles = themedStyles((colors) => ({
  reason: { color: colors.amber.ink },
  match: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surface,
  },
  facts: { rowGap: 0 },
  words: { flexShrink: 1 },
}));
