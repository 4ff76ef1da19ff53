// Makes what the system draws for the app (keyboard, sheets, the window) follow its theme.
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Services } from './services';

export const applyTheme: Services['applyTheme'] = (scheme, background) => {
  Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme);
  // The window shows only at the edges while the screen rotates, so a failure is not worth a word.
  setBackgroundColorAsync(background).catch(() => undefined);
};
