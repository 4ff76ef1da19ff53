// The app's services on a phone or tablet, every one of them real.
import { Linking } from 'react-native';

import { archive } from './archive';
import { files } from './files';
import { portableServices } from './portableServices';
import type { Services } from './services';
import { sharing } from './sharing';
import { temporaryFiles } from './temporaryFiles';
import { applyTheme } from './theme';

export const phoneServices: Services = {
  ...portableServices('figshelf', temporaryFiles),
  files,
  archive,
  sharing,
  openSystemSettings: () => Linking.openSettings(),
  applyTheme,
};
