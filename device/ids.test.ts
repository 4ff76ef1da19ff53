// Checks that ids are distinct version 4 UUIDs, made with few native calls and no global `crypto`.
import { randomFillSync } from 'node:crypto';
import { expect, jest, test } from '@jest/globals';
import { getRandomValues } from 'expo-crypto';
import { version } from 'uuid';

import { newId } from './ids';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

test('ten thousand ids are all different and take forty native calls', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined });
  jest.mocked(getRandomValues).mockImplementation((bytes) => randomFillSync(bytes));
  const ids = Array.from({ length: 10_000 }, newId);
  expect(new Set(ids).size).toBe(ids.length);
  expect(new Set(ids.map(version))).toEqual(new Set([4]));
  expect(getRandomValues).toHaveBeenCalledTimes(40);
});
