// The whole app, given the device's services: its providers, around start-up and the screens.
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '../device/services';
import { createQueryClient } from '../hooks/useCollection';
import { LocaleProvider } from '../hooks/useLocale';
import { ServicesContext } from '../hooks/useServices';
import { SettingsProvider } from '../hooks/useSettings';
import { ThemeProvider } from '../hooks/useTheme';
import { Startup } from './Startup';

interface Props {
  services: Services;
  /** Called once the first screen is up. */
  onReady?: () => void;
}

export function App({ services, onReady }: Props) {
  const [client] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <ServicesContext value={services}>
          <QueryClientProvider client={client}>
            <SettingsProvider>
              <ThemeProvider>
                <LocaleProvider>
                  <Startup onReady={onReady} />
                </LocaleProvider>
              </ThemeProvider>
            </SettingsProvider>
          </QueryClientProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
