// The stack of screens over the tabs. It starts in the editor if a draft was left unsaved.
import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';

import { type Draft, useDraftStore } from '../hooks/useDraft';
import { useColors } from '../hooks/useTheme';
import type { StackRoutes } from './routes';
import { EditorScreen } from './screens/EditorScreen';
import { FigureScreen } from './screens/FigureScreen';
import { AboutScreen, CategoriesScreen, ImportScreen, SizingScreen } from './screens/sideScreens';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

function resuming(draft: Draft): InitialState {
  const id = draft.isNew ? undefined : draft.id;
  const figure = id ? [{ name: 'Figure', params: { id, from: 'list' } }] : [];
  return { routes: [{ name: 'Tabs' }, ...figure, { name: 'Editor', params: { id, draft } }] };
}

export function Navigation() {
  const colors = useColors();
  const [draft] = useState(useDraftStore().read);
  const theme = {
    ...DefaultTheme,
    dark: colors.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={draft ? resuming(draft) : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Figure" component={FigureScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Sizing" component={SizingScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
