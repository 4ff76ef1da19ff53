// A labelled on/off switch whose whole row can be tapped.
import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[useFieldStyles().box, styles.row]}
    >
      <AppText>{label}</AppText>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: SPACE.sm },
  track: { width: 46, padding: 3, borderRadius: RADIUS.lg, backgroundColor: colors.gray.solid },
  on: { alignItems: 'flex-end', backgroundColor: colors.green.solid },
  knob: { width: 22, height: 22, borderRadius: RADIUS.md, backgroundColor: colors.surface },
}));
