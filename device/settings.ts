// Keeps settings in MMKV, which can be read before the first frame is drawn.
import { createMMKV } from 'react-native-mmkv';

import type { SettingsStore } from './services';

export function createSettingsStore(id: string): SettingsStore {
  const store = createMMKV({ id });
  return {
    get: (key) => store.getString(key),
    set(key, value) {
      if (value === undefined) store.remove(key);
      else store.set(key, value);
    },
  };
}
