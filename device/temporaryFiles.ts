// The copies that the pickers, the camera and the image scaler leave in the phone's cache folder.
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { lacksRoomFor } from './disk';
import { promised } from './promised';
import type { TemporaryFiles } from './services';

const LARGE_PHOTO_BYTES = 4 * 1024 * 1024;
const LIBRARY_FOLDERS = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
/** Younger files may be a choice that Android made while it had the app killed. */
const LEFTOVER_AGE_MS = 24 * 60 * 60 * 1000;

export const temporaryFiles: TemporaryFiles = {
  size: (uri) => promised(() => new File(uri).size),
  bytes: async (uri) => new File(uri).bytes(),
  async lastBytes(uri, count) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = Math.max(0, (handle.size ?? 0) - count);
      return await handle.readBytes(count);
    } finally {
      handle.close();
    }
  },
  isDiskFull: () => promised(() => lacksRoomFor(LARGE_PHOTO_BYTES)),
  async remove(uri) {
    // Anything outside the cache would be the user's own original.
    if (!uri.startsWith(Paths.cache.uri)) return;
    await promised(() => new File(uri).delete()).catch(() => undefined);
  },
};

/** Removes what a killed run left behind: originals are large and can hold a location. */
export async function sweepTemporaryFiles(now: Date): Promise<void> {
  for (const name of LIBRARY_FOLDERS) {
    const entries = await promised(() => new Directory(Paths.cache, name).list()).catch(() => []);
    for (const entry of entries) {
      const writtenAt = (entry instanceof File && entry.lastModified) || Infinity;
      if (now.getTime() - writtenAt > LEFTOVER_AGE_MS) await temporaryFiles.remove(entry.uri);
    }
  }
}
