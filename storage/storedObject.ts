// Reads a JSON object from the settings store, without trusting what it finds there.
import type { SettingsStore } from '../device/services';

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An empty object if the key is missing or holds anything else. */
export function readObject(store: SettingsStore, key: string): Record<string, unknown> {
  const text = store.get(key) ?? '{}';
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? value : {};
  } catch {
    return {};
  }
}
