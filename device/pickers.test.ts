// Checks how the answers of the system's pickers are read.
import { expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import { disk } from '../test/native/fileSystem';
import { createPickers } from './pickers';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('../test/native/fileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const pickers = createPickers(temporaryFiles);
const CANCELLED = { canceled: true, assets: null } as const;
const chosen = (...uris: string[]): ImagePickerResult => ({
  canceled: false,
  assets: uris.map((uri) => ({ uri, width: 1, height: 1 })),
});

test('photos keep the order in which they were chosen', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(chosen('b', 'a'));
  expect(await pickers.photos()).toEqual(['b', 'a']);
});

test('a picker that Android never answers does not block the next', async () => {
  jest
    .mocked(launchImageLibraryAsync)
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(chosen('a'));
  void pickers.photos();
  expect(await pickers.photos()).toEqual(['a']);
});

test('cancelling chooses nothing', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(CANCELLED);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED);
  expect(await pickers.photos()).toEqual([]);
  expect(await pickers.file()).toBeNull();
});

test.each([
  [chosen('a'), ['a']],
  [CANCELLED, []],
  [{ code: 'ERR', message: 'Lost' }, []],
  [null, []],
])('an interrupted pick of %j gives %j', async (result, uris) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);
  expect(await pickers.interruptedPhotos()).toEqual(uris);
});

test('a file of unreported size is measured, read and released', async () => {
  const uri = disk.put('cache/DocumentPicker/1.csv', 'abc');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'Shelf.csv', uri, lastModified: 0 }] });
  const file = await pickers.file();
  expect(file).toMatchObject({ name: 'Shelf.csv', size: 3, uri });
  expect([...(await file!.bytes())]).toEqual([97, 98, 99]);
  await file!.release();
  expect(disk.files()).toEqual([]);
});
