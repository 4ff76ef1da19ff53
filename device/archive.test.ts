// Checks the paths, progress and failures that pass between the app and the zip library.
import { existsSync } from 'node:fs';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { CancelledError } from '../inventory/task';
import { disk, ROOT } from '../test/native/fileSystem';
import { archive } from './archive';
import { NoSpaceError } from './errors';

jest.mock('expo-file-system', () => jest.requireActual('../test/native/fileSystem'));
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  zip: jest.fn(),
  unzip: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(),
}));

const DOCUMENTS = `${ROOT}/documents`;
const listeners = new Set<Parameters<typeof subscribe>[0]>();

beforeEach(() => {
  jest.mocked(subscribe).mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('packing gets plain paths, and a folder to write in', async () => {
  const { signal } = new AbortController();
  await archive.zip(['records', 'media'], 'out/a.zip', { signal });
  expect(jest.mocked(zip).mock.lastCall).toEqual([
    [`${DOCUMENTS}/records`, `${DOCUMENTS}/media`],
    `${DOCUMENTS}/out/a.zip`,
    { signal, compressionLevel: 1 },
  ]);
  expect(existsSync(`${DOCUMENTS}/out`)).toBe(true);
});

test('packing never adds to an older archive', async () => {
  disk.put('documents/a.zip', 'older');
  await archive.zip(['records'], 'a.zip', {});
  expect(disk.files()).toEqual([]);
});

test('unpacking gets plain paths and the chosen entries', async () => {
  await archive.unzip(disk.put('cache/내 백업.zip', ''), 'work', {}, ['manifest.json']);
  expect(jest.mocked(unzip).mock.lastCall).toEqual([
    `${ROOT}/cache/내 백업.zip`,
    `${DOCUMENTS}/work`,
    { entries: ['manifest.json'] },
  ]);
});

test('the listing leaves out the folder entries that Android writes', async () => {
  const entry = { size: 9, compressedSize: 4, isEncrypted: false };
  jest.mocked(listContents).mockResolvedValue([
    { ...entry, path: 'photos/', isDirectory: true },
    { ...entry, path: 'photos/a.jpg', isDirectory: false },
  ]);
  expect(await archive.entries('file:///a.zip')).toEqual([{ path: 'photos/a.jpg', size: 9 }]);
});

test('progress never falls, and stops with the work', async () => {
  jest.mocked(zip).mockImplementation(async () => {
    for (const progress of [0.5, 0.25, 1]) {
      listeners.forEach((listener) => listener({ progress, filePath: '' }));
    }
    return '';
  });
  const seen: number[] = [];
  await archive.zip(['records'], 'a.zip', { onProgress: (fraction) => seen.push(fraction) });
  expect(seen).toEqual([0.5, 1]);
  expect(listeners.size).toBe(0);
});

test("cancelling and a full disk become the app's own errors", async () => {
  jest.mocked(zip).mockRejectedValue(new Error('unable to zip'));
  await expect(archive.zip(['a'], 'a.zip', {})).rejects.toThrow('unable to zip');
  await expect(archive.zip(['a'], 'a.zip', { signal: AbortSignal.abort() })).rejects.toThrow(
    CancelledError,
  );
  disk.free = 0;
  await expect(archive.zip(['a'], 'a.zip', {})).rejects.toThrow(NoSpaceError);
  expect(listeners.size).toBe(0);
});
