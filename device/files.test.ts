// Checks the phone's file store against a stand-in for the file library.
import { expect, jest, test } from '@jest/globals';

import { disk, File } from '../test/native/fileSystem';
import { NoSpaceError } from './errors';
import { files } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../test/native/fileSystem'));

test('adopting moves a temporary file into folders that did not exist', async () => {
  await files.adopt(disk.put('cache/scaled.jpg', 'abc'), 'media/photos/a.jpg');
  expect(disk.files()).toEqual(['documents/media/photos/a.jpg']);
  expect(await files.exists('media/photos/a.jpg')).toBe(true);
  expect(await files.fingerprint('media/photos/a.jpg')).toEqual({
    size: 3,
    md5: '900150983cd24fb0d6963f7d28e17f72',
  });
});

test('a missing file has no fingerprint, and removing it is harmless', async () => {
  await files.remove('gone.jpg');
  expect(await files.exists('gone.jpg')).toBe(false);
  expect(await files.fingerprint('gone.jpg')).toBeNull();
});

test('a failed adoption removes the temporary file', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('write failed: ENOSPC'));
  await expect(files.adopt(disk.put('cache/a.jpg', 'a'), 'a.jpg')).rejects.toThrow(NoSpaceError);
  expect(disk.files()).toEqual([]);
});

test('text keeps its byte order mark and its characters, under any name', async () => {
  await files.writeText('out/100% #1?.csv', '\ufeff숲지기,茶博士');
  expect(disk.files()).toEqual(['documents/out/100% #1?.csv']);
  expect(await files.readText('out/100% #1?.csv')).toBe('\ufeff숲지기,茶博士');
});

test('moving replaces the target, and removing takes a whole folder', async () => {
  disk.put('documents/work/new', 'new');
  disk.put('documents/work/deep/other', 'other');
  disk.put('documents/kept', 'old');
  await files.move('work/new', 'kept');
  await files.remove('work');
  expect(disk.files()).toEqual(['documents/kept']);
  expect(await files.readText('kept')).toBe('new');
});

test('a write that stops short without an error leaves the old text', async () => {
  disk.put('documents/a.json', 'old');
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File) {
    return write.call(this, 'ne');
  });
  await expect(files.writeText('a.json', 'new')).rejects.toThrow(NoSpaceError);
  expect(disk.files()).toEqual(['documents/a.json']);
  expect(await files.readText('a.json')).toBe('old');
});

test('a full disk is recognised whatever the language of the error', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(async () => {
    disk.free = 4096;
    throw new Error('저장할 수 없음');
  });
  await expect(files.writeText('a.json', '{}')).rejects.toThrow(NoSpaceError);
});

test('any other failure is passed on as it is', async () => {
  const refusal = new Error('Permission denied');
  jest.spyOn(File.prototype, 'write').mockRejectedValue(refusal);
  await expect(files.writeText('a.json', '{}')).rejects.toBe(refusal);
});

test('the last megabytes are left alone, but unknown free space stops nothing', async () => {
  disk.free = 5_000_000;
  await expect(files.writeText('a.json', '{}')).rejects.toThrow(NoSpaceError);
  disk.free = null;
  await files.writeText('b.json', '{}');
  expect(await files.freeBytes()).toBeNull();
  expect(disk.files()).toEqual(['documents/b.json']);
});
