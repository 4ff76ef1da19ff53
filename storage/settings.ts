// The collector's settings, typed, over the get/set store.
// They are read before the first frame, so the checks are plain functions and not zod.
import type { SettingsStore } from '../device/services';
import type { Timestamp } from '../inventory/figure';
import { type Sort, SORT_KEYS } from '../inventory/search/order';
import { textLength } from '../inventory/text';
import { isObject, readObject } from './storedObject';

export const THEME_CHOICES = ['SYSTEM', 'LIGHT', 'DARK'] as const;
export const LANGUAGE_CHOICES = ['SYSTEM', 'EN', 'KO', 'ZH'] as const;
export const CURRENCY_SYMBOL_LIMIT = 5;

export interface Settings {
  theme: (typeof THEME_CHOICES)[number];
  language: (typeof LANGUAGE_CHOICES)[number];
  currencySymbol: string;
  sort: Sort;
  lastBackupAt: Timestamp | null;
}

const KEY = 'settings';
const VERSION = 1;

const isOneOf = (choices: readonly unknown[], value: unknown) => choices.includes(value);

const IS_VALID: Record<keyof Settings, (value: unknown) => boolean> = {
  theme: (value) => isOneOf(THEME_CHOICES, value),
  language: (value) => isOneOf(LANGUAGE_CHOICES, value),
  currencySymbol: (value) =>
    typeof value === 'string' && textLength(value) <= CURRENCY_SYMBOL_LIMIT,
  sort: (value) =>
    isObject(value) && isOneOf(SORT_KEYS, value.key) && typeof value.descending === 'boolean',
  lastBackupAt: (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
};

/** The settings among `values` that this release understands. */
export function validSettings(values: Record<string, unknown>): Partial<Settings> {
  const valid = Object.entries(IS_VALID).filter(([name, isValid]) => isValid(values[name]));
  return Object.fromEntries(valid.map(([name]) => [name, values[name]]));
}

/** Only what has been saved, without defaults. */
export function savedSettings(store: SettingsStore): Partial<Settings> {
  return validSettings(readObject(store, KEY));
}

export const DEFAULT_SETTINGS: Omit<Settings, 'currencySymbol'> = {
  theme: 'SYSTEM',
  language: 'SYSTEM',
  sort: { key: 'value', descending: true },
  lastBackupAt: null,
};

/** The default symbol is saved at first launch, so that a trip abroad does not relabel prices. */
export function readSettings(store: SettingsStore, defaultSymbol: string): Settings {
  const saved = savedSettings(store);
  if (saved.currencySymbol === undefined) writeSettings(store, { currencySymbol: defaultSymbol });
  return { ...DEFAULT_SETTINGS, currencySymbol: defaultSymbol, ...saved };
}

export function writeSettings(store: SettingsStore, change: Partial<Settings>): void {
  store.set(KEY, JSON.stringify({ version: VERSION, ...readObject(store, KEY), ...change }));
}
