// One figure in a list: thumbnail, name, series and number, badges, value and condition.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { SPACE } from '../constants/layout';
import { TYPE } from '../constants/typography';
import { useLayout } from '../hooks/useLayout';
import { useFormat } from '../hooks/useLocale';
import { themedStyles } from '../hooks/useTheme';
import type { FigureSummary } from '../inventory/figure';
import { Badges } from './Badges';
import { figureLine } from './figureLine';
import { Marked } from './Marked';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

/** In characters. A longer amount would squeeze the name, so it goes underneath. */
const LONGEST_VALUE_BESIDE = 10;

interface Props {
  figure: FigureSummary;
  selected?: boolean;
  testID: string;
  onOpen: (id: string) => void;
}

export const FigureRow = memo(function FigureRow({ figure, selected, testID, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { largeText } = useLayout();
  const line = figureLine(figure);
  const value = figure.currentValue ? format.money(figure.currentValue) : '';
  const stacked = largeText || value.length > LONGEST_VALUE_BESIDE;

  return (
    <Touchable
      testID={testID}
      accessibilityState={{ selected }}
      onPress={() => onOpen(figure.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Thumbnail figure={figure} side={60} />
      <View style={styles.body}>
        <View style={!stacked && styles.beside}>
          <View style={!stacked && styles.words}>
            <Text style={styles.name}>
              <Marked text={figure.name} />
            </Text>
            {line !== '' && (
              <Text style={styles.metadata}>
                <Marked text={line} />
              </Text>
            )}
          </View>
          <Text style={[styles.value, !stacked && styles.trailing]}>
            {value && figure.condition ? value.concat('\n') : value}
            {figure.condition && (
              <Text style={styles.metadata}>{t(`condition.${figure.condition}`)}</Text>
            )}
          </Text>
        </View>
        <Badges size={figure.size} variants={figure.variants} />
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  selected: { backgroundColor: colors.green.tint },
  body: { flex: 1, justifyContent: 'center' },
  beside: { flexDirection: 'row', gap: SPACE.sm },
  words: { flex: 1 },
  name: { ...TYPE.heading, color: colors.text },
  metadata: { ...TYPE.small, color: colors.muted },
  value: { ...TYPE.heading, color: colors.text, fontVariant: ['tabular-nums'] },
  trailing: { textAlign: 'right' },
}));
