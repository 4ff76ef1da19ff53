// Checks which temporary files are removed, and which never are.
import { expect, jest, test } from '@jest/globals';

import { disk } from '../test/native/fileSystem';
import { sweepTemporaryFiles, temporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('../test/native/fileSystem'));

test('only files in the cache are removed, and removing twice is harmless', async () => {
  const copy = disk.put('cache/ImagePicker/copy.jpg', 'x');
  for (const uri of [copy, copy, disk.put('gallery/original.jpg', 'x'), 'content://media/1']) {
    await temporaryFiles.remove(uri);
  }
  expect(disk.files()).toEqual(['gallery/original.jpg']);
});

test('the sweep takes old leftovers, and spares an interrupted pick and other caches', async () => {
  const lastWeek = new Date('2026-03-01T12:00:00Z');
  disk.put('cache/Camera/old.jpg', 'x', lastWeek);
  disk.put('cache/DocumentPicker/old.zip', 'x', lastWeek);
  disk.put('cache/ImagePicker/pending.jpg', 'x', new Date('2026-03-08T11:00:00Z'));
  disk.put('cache/font.ttf', 'x', lastWeek);
  await sweepTemporaryFiles(new Date('2026-03-08T12:00:00Z'));
  expect(disk.files()).toEqual(['cache/ImagePicker/pending.jpg', 'cache/font.ttf']);
});
