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
import { markMatches } from '../inventory/search/marks';
import { Badges } from './Badges';
import { figureLine } from './figureLine';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

interface Props {
  figure: FigureSummary;
  /** The words to mark in the row's text. */
  query?: string;
  selected?: boolean;
  testID: string;
  onOpen: (id: string) => void;
}

export const FigureRow = memo(function FigureRow({
  figure,
  query,
  selected,
  testID,
  onOpen,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { largeText } = useLayout();
  const line = figureLine(figure);
  const marked = (text: string) =>
    query
      ? markMatches(text, query).map((part, index) =>
          part.marked ? (
            <Text key={index} style={styles.mark}>
              {part.text}
            </Text>
          ) : (
            part.text
          ),
        )
      : text;

  return (
    <Touchable
      testID={testID}
      accessibilityState={{ selected }}
      onPress={() => onOpen(figure.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Thumbnail figure={figure} side={60} />
      <View style={styles.body}>
        <View style={!largeText && styles.line}>
          <Text numberOfLines={largeText ? undefined : 2} style={styles.name}>
            {marked(figure.name)}
          </Text>
          {figure.currentValue !== null && (
            <Text style={styles.value}>{format.money(figure.currentValue)}</Text>
          )}
        </View>
        <View style={!largeText && styles.line}>
          <Text numberOfLines={largeText ? undefined : 2} style={styles.series}>
            {marked(line)}
          </Text>
          {figure.condition && (
            <Text style={styles.condition}>{t(`condition.${figure.condition}`)}</Text>
          )}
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
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.sm },
  name: { ...TYPE.heading, flexShrink: 1, color: colors.text },
  value: { ...TYPE.heading, flexShrink: 0, color: colors.text, fontVariant: ['tabular-nums'] },
  series: { ...TYPE.small, flexShrink: 1, color: colors.muted },
  condition: { ...TYPE.small, flexShrink: 0, color: colors.muted },
  mark: { color: colors.text, backgroundColor: colors.amber.pill },
}));
