// Holds the collector's settings, read before the first frame and written as they change.
import { getLocales } from 'expo-localization';
import { type ReactNode, useMemo, useState } from 'react';

import type { SettingsStore } from '../device/services';
import { readSettings, type Settings, writeSettings } from '../storage/settings';
import { requiredContext } from './requiredContext';
import { useServices } from './useServices';

const [SettingsContext, useSettings] = requiredContext<{
  settings: Settings;
  change: (change: Partial<Settings>) => void;
  reload: () => void;
}>('Settings');

export { useSettings };

const read = (store: SettingsStore) => readSettings(store, getLocales()[0].currencySymbol ?? '$');

export function SettingsProvider({ children }: { children: ReactNode }) {
  const store = useServices().settings;
  const [settings, setSettings] = useState(() => read(store));
  const value = useMemo(
    () => ({
      settings,
      change(change: Partial<Settings>) {
        writeSettings(store, change);
        setSettings((current) => ({ ...current, ...change }));
      },
      reload: () => setSettings(read(store)),
    }),
    [settings, store],
  );
  return <SettingsContext value={value}>{children}</SettingsContext>;
}
