// The three tabs: along the bottom on a phone, as a side rail on a tablet.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { BesideContext } from '../components/Page';
import { useLayout } from '../hooks/useLayout';
import type { TabRoutes } from './routes';
import { CollectionScreen } from './screens/CollectionScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { StatisticsScreen } from './screens/StatisticsScreen';
import { TabBar, useRailWidth } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** Tells a tab's content which edge, and how much width, the bar has already taken. */
function BesideBar({ children }: { children: ReactNode }) {
  const { rail } = useLayout();
  const railWidth = useRailWidth();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, [rail ? 'left' : 'bottom']: 0 }), [insets, rail]);
  return (
    <SafeAreaInsetsContext value={remaining}>
      <BesideContext value={rail ? railWidth : 0}>{children}</BesideContext>
    </SafeAreaInsetsContext>
  );
}

export function Tabs() {
  const { rail } = useLayout();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <BesideBar>{children}</BesideBar>}
      screenOptions={{ headerShown: false, tabBarPosition: rail ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Collection" component={CollectionScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
