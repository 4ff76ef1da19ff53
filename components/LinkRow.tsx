// A row in a card that leads somewhere or starts something.
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles, useColors } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  label: string;
  detail: string;
}

export function LinkRow({ icon, label, detail, ...rest }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable {...rest} style={styles.row}>
      <View style={styles.tile}>
        <Icon name={icon} color={colors.blue.accent} />
      </View>
      <Stack grow>
        <AppText variant="action">{label}</AppText>
        <AppText variant="small" muted>
          {detail}
        </AppText>
      </Stack>
      <Icon name="chevron-forward" size={16} color={colors.muted} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 2 },
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.blue.tint,
  },
}));
