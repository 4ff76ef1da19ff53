// The phone entry: hands the real services to the app, and holds the splash until it is up.
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import once from 'lodash/once';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './app/App';
import { phoneServices as services } from './device/phoneServices';
import { sweepTemporaryFiles } from './device/temporaryFiles';

void preventAutoHideAsync();

const onReady = once(() => {
  hide();
  void sweepTemporaryFiles(services.now());
});

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, onReady }),
  ),
);
