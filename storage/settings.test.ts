// Settings: their defaults, what is remembered, and what happens to values that make no sense.
import { expect, test } from '@jest/globals';

import { memorySettings } from '../test/memorySettings';
import { readSettings, writeSettings } from './settings';

const DEFAULTS = {
  theme: 'SYSTEM',
  language: 'SYSTEM',
  currencySymbol: '$',
  sort: { key: 'value', descending: true },
  lastBackupAt: null,
};

test("the first launch's currency symbol stays when the device's region changes", () => {
  const store = memorySettings();
  expect(readSettings(store, '$')).toEqual(DEFAULTS);
  expect(readSettings(store, '₩').currencySymbol).toBe('$');
});

test('each change is kept beside the earlier ones', () => {
  const store = memorySettings();
  const first = { theme: 'DARK', language: 'KO' };
  const second = {
    sort: { key: 'value', descending: false },
    lastBackupAt: '2025-03-01T12:00:00.000Z',
  };
  writeSettings(store, first);
  writeSettings(store, second);
  expect(readSettings(store, '$')).toEqual({ ...DEFAULTS, ...first, ...second });
});

test('an unknown value falls back alone', () => {
  const saved = { theme: 'SEPIA', language: 'ZH', sort: { key: 'height' }, lastBackupAt: 'never' };
  const store = memorySettings({ settings: JSON.stringify(saved) });
  expect(readSettings(store, '$')).toEqual({ ...DEFAULTS, language: 'ZH' });
});

test.each(['{"theme', 'null', '[]', ''])('the stored text %j gives the defaults', (settings) => {
  expect(readSettings(memorySettings({ settings }), '$')).toEqual(DEFAULTS);
});
