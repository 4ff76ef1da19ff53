// The services whose libraries run in a browser as well as on a phone. Both entries use them.
import { openBrowserAsync } from 'expo-web-browser';

import { version } from '../package.json';
import { camera } from './camera';
import { databaseOpener } from './database';
import { haptic } from './haptics';
import { newId } from './ids';
import { createImageScaler } from './images';
import { createPickers } from './pickers';
import type { Services, TemporaryFiles } from './services';
import { createSettingsStore } from './settings';

/** `name` names the database and the settings on disk. */
export function portableServices(name: string, temporary: TemporaryFiles) {
  return {
    version,
    openDatabase: databaseOpener(name),
    settings: createSettingsStore(name),
    images: createImageScaler(temporary),
    pickers: createPickers(temporary),
    camera,
    haptic,
    async openLink(url) {
      await openBrowserAsync(url);
    },
    newId,
    now: () => new Date(),
  } satisfies Partial<Services>;
}
