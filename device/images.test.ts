// Checks what the scaler asks of the image library, and how it reads that library's failures.
import { expect, jest, test } from '@jest/globals';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { disk } from '../test/native/fileSystem';
import { NoSpaceError, UnreadableImageError } from './errors';
import { createImageScaler } from './images';
import { temporaryFiles } from './temporaryFiles';

jest.mock('expo-file-system', () => jest.requireActual('../test/native/fileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const WHOLE_JPEG = [0xff, 0xd8, 1, 2, 0xff, 0xd9];
const scale = () => createImageScaler(temporaryFiles).scale('file:///picked.heic', 2048);

function libraryThatWrites(bytes: number[]) {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn<ImageRef['saveAsync']>(async () => {
      return { uri: disk.put('cache/out.jpg', new Uint8Array(bytes)), width: 1536, height: 2048 };
    }),
  };
  const context = { release: jest.fn(), renderAsync: jest.fn(async () => image) };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return { image, context };
}

test('bounds both edges while decoding, saves JPEG 85 and lets go of everything', async () => {
  const { image, context } = libraryThatWrites(WHOLE_JPEG);
  expect(await scale()).toEqual({
    uri: expect.stringMatching(/out\.jpg$/),
    width: 1536,
    height: 2048,
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///picked.heic', {
    maxWidth: 2048,
    maxHeight: 2048,
  });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(disk.openHandles).toBe(0);
});

test.each([0, 1, 5])(
  'a file reported as saved with only %i bytes means no space',
  async (length) => {
    libraryThatWrites(WHOLE_JPEG.slice(0, length));
    await expect(scale()).rejects.toThrow(NoSpaceError);
    expect(disk.files()).toEqual([]);
  },
);

test('a picture that will not decode is unreadable', async () => {
  const { context } = libraryThatWrites(WHOLE_JPEG);
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(scale()).rejects.toThrow(UnreadableImageError);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('a save that fails as the disk fills means no space', async () => {
  const { image } = libraryThatWrites(WHOLE_JPEG);
  image.saveAsync.mockImplementation(async () => {
    disk.free = 0;
    throw new Error('无法存储');
  });
  await expect(scale()).rejects.toThrow(NoSpaceError);
  expect(image.release).toHaveBeenCalledTimes(1);
});

test('a nearly full disk is left to the database', async () => {
  const { context } = libraryThatWrites(WHOLE_JPEG);
  disk.free = 10_000_000;
  await expect(scale()).rejects.toThrow(NoSpaceError);
  expect(context.renderAsync).not.toHaveBeenCalled();
});
