// Draws the tab bar or the side rail. Both grow with the text size.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACE } from '../constants/layout';
import { useLayout } from '../hooks/useLayout';
import { themedStyles, useColors } from '../hooks/useTheme';
import type { TabRoutes } from './routes';

const ICONS = { Collection: 'albums', Statistics: 'stats-chart', Settings: 'settings' } as const;
const LABEL_WIDTH = 64;
/** VoiceOver has no word for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function useRailWidth(): number {
  const { fontScale } = useWindowDimensions();
  return useSafeAreaInsets().left + SPACE.xl + LABEL_WIDTH * Math.max(1, fontScale);
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { rail } = useLayout();
  const { top, bottom, left } = useSafeAreaInsets();
  const width = useRailWidth();
  const frame = rail
    ? [styles.rail, { width, paddingTop: top + SPACE.md, paddingLeft: left + SPACE.sm }]
    : [styles.bar, { paddingBottom: bottom }];

  return (
    <View role="tablist" style={frame}>
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof TabRoutes;
        const active = index === state.index;
        const color = active ? colors.blue.accent : colors.muted;
        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-selected={active}
            style={[styles.tab, rail ? active && styles.active : styles.third]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!active) navigation.navigate(name, undefined, { merge: true });
            }}
          >
            <Icon name={active ? ICONS[tab] : `${ICONS[tab]}-outline`} size={24} color={color} />
            <AppText
              variant={active ? 'badge' : 'caption'}
              centered
              color={active && rail ? colors.blue.ink : color}
            >
              {t(`tab.${tab}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const sheet = { backgroundColor: colors.surface, borderColor: colors.line };
  return {
    bar: { ...sheet, flexDirection: 'row', borderTopWidth: 1 },
    rail: { ...sheet, gap: SPACE.sm, paddingRight: SPACE.sm, borderRightWidth: 1 },
    tab: { alignItems: 'center', gap: 2, paddingVertical: SPACE.sm, borderRadius: RADIUS.md },
    third: { flex: 1 },
    active: { backgroundColor: colors.blue.tint },
  };
});
