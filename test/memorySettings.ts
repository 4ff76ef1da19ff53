// The settings store as a map in memory.
import type { SettingsStore } from '../device/services';

export function memorySettings(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));
  const store: SettingsStore = {
    get: (key) => values.get(key),
    set: (key, value) => void (value === undefined ? values.delete(key) : values.set(key, value)),
  };
  return { ...store, values };
}
