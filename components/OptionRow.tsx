// One choice in a sheet, tinted and ticked when chosen.
import type { ReactNode } from 'react';

import { SPACE } from '../constants/layout';
import { useFormat } from '../hooks/useLocale';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

const MARKS = {
  one: { on: 'checkmark-circle', off: 'ellipse-outline' },
  several: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  label: string;
  detail?: string;
  picture?: ReactNode;
  count?: number;
  chosen: boolean;
  several?: boolean;
  onPress: () => void;
}

export function OptionRow({ label, detail, picture, count, chosen, several, onPress }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const format = useFormat();
  return (
    <Touchable
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      {picture}
      <Stack grow>
        <AppText variant={chosen ? 'heading' : 'body'}>{label}</AppText>
        {!!detail && (
          <AppText variant="small" muted>
            {detail}
          </AppText>
        )}
      </Stack>
      {count !== undefined && (
        <AppText variant="small" muted numeric>
          {format.count(count)}
        </AppText>
      )}
      <Icon
        name={MARKS[several ? 'several' : 'one'][chosen ? 'on' : 'off']}
        size={22}
        color={chosen ? colors.green.accent : colors.gray.mid}
      />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  chosen: { backgroundColor: colors.green.tint },
}));
