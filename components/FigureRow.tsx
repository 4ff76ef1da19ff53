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
  const lines = largeText ? undefined : 3;
  const worth = (
    <Text style={[styles.value, !largeText && styles.trailing]}>
      {figure.currentValue && format.money(figure.currentValue) + (figure.condition ? '\n' : '')}
      {figure.condition && (
        <Text style={styles.metadata}>{t(`condition.${figure.condition}`)}</Text>
      )}
    </Text>
  );

  return (
    <Touchable
      testID={testID}
      accessibilityState={{ selected }}
      onPress={() => onOpen(figure.id)}
      style={[styles.row, selected && styles.selected]}
    >
      <Thumbnail figure={figure} side={60} />
      <View style={styles.body}>
        <Text numberOfLines={lines} style={styles.name}>
          <Marked text={figure.name} />
        </Text>
        {line !== '' && (
          <Text numberOfLines={lines} style={styles.metadata}>
            <Marked text={line} />
          </Text>
        )}
        {largeText && worth}
        <Badges size={figure.size} variants={figure.variants} />
      </View>
      {!largeText && worth}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  selected: { backgroundColor: colors.green.tint },
  body: { flex: 1, justifyContent: 'center' },
  name: { ...TYPE.heading, color: colors.text },
  metadata: { ...TYPE.small, color: colors.muted },
  value: { ...TYPE.heading, flexShrink: 0, color: colors.text, fontVariant: ['tabular-nums'] },
  trailing: { textAlign: 'right' },
}));
