// Scales a picture into a JPEG. Encoding it afresh turns it upright and drops its location.
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { NoSpaceError, UnreadableImageError } from './errors';
import type { ImageScaler, TemporaryFiles } from './services';

const JPEG_QUALITY = 0.85;

async function decode(uri: string, maxEdge: number): Promise<ImageRef> {
  // Unlike `resize`, these bounds apply while decoding and never enlarge.
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export function createImageScaler(temporary: TemporaryFiles): ImageScaler {
  async function encode(uri: string, maxEdge: number) {
    let image: ImageRef | undefined;
    try {
      image = await decode(uri, maxEdge);
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } catch (cause) {
      // A full disk also cuts short the picker's copy, which then fails to decode.
      const Failure = (await temporary.isDiskFull()) ? NoSpaceError : UnreadableImageError;
      throw new Failure(undefined, { cause });
    } finally {
      image?.release();
    }
  }

  async function hasEndMarker(uri: string): Promise<boolean> {
    const [first, second] = await temporary.lastBytes(uri, 2);
    return first === 0xff && second === 0xd9;
  }

  return {
    async scale(sourceUri, maxEdge) {
      if (await temporary.isDiskFull()) throw new NoSpaceError();
      const { uri, width, height } = await encode(sourceUri, maxEdge);
      // Android reports success even when the disk filled up half-way through the file.
      if (!(await hasEndMarker(uri))) {
        await temporary.remove(uri);
        throw new NoSpaceError();
      }
      return { uri, width, height };
    },
  };
}
