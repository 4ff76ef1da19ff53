// Hands text or a file to the system's share sheet, the only way that anything leaves the app.
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { files } from './files';
import type { Sharing } from './services';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const sharing: Sharing = {
  async text(message) {
    // Android drops `url`, so a link has to be part of the message.
    await Share.share({ message });
  },
  file: (path, kind) => shareAsync(files.uri(path), FILE_TYPES[kind]),
};
