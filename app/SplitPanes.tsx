// Sets a detail pane beside the list. The list stays mounted whether or not the pane is there.
import { type ReactNode, useContext, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BesideContext } from '../components/Page';
import { WIDTH } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';

export function SplitPanes({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const rail = useContext(BesideContext);
  const insets = useSafeAreaInsets();
  const width = Math.min(WIDTH.list, Math.round((useWindowDimensions().width - rail) / 2));
  const both = !!detail;
  const listInsets = useMemo(() => (both ? { ...insets, right: 0 } : insets), [both, insets]);

  return (
    <View style={styles.panes}>
      <View style={both ? [styles.beside, { width }] : styles.alone}>
        <SafeAreaInsetsContext value={listInsets}>{list}</SafeAreaInsetsContext>
      </View>
      {both && <BesideContext value={rail + width}>{detail}</BesideContext>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  beside: { borderRightWidth: 1, borderColor: colors.border },
}));
