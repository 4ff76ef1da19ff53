// Packs and unpacks zip files in native code, so that photos never pass through JavaScript.
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { CancelledError, type Task } from '../inventory/task';
import { writeFailure } from './disk';
import { files, fileToWrite } from './files';
import type { Archive } from './services';

/** The library takes plain paths: it would drop `file://` itself, but leave `%20` as it is. */
const plainPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const storedPath = (path: string) => plainPath(files.uri(path));

async function runAs(task: Task, work: () => Promise<unknown>): Promise<void> {
  let furthest = 0;
  // Android counts against the files that it has found so far, so its figure can fall.
  const subscription = subscribe(({ progress }) => {
    if (progress <= furthest) return;
    furthest = progress;
    task.onProgress?.(progress);
  });
  try {
    await work();
  } catch (error) {
    throw task.signal?.aborted ? new CancelledError() : writeFailure(error);
  } finally {
    subscription.remove();
  }
}

export const archive: Archive = {
  zip: (folders, path, task) =>
    runAs(task, async () => {
      // Android would add to an archive that is already there.
      await files.remove(path);
      await zip(folders.map(storedPath), plainPath(fileToWrite(path).uri), {
        signal: task.signal,
        compressionLevel: BEST_SPEED,
      });
    }),

  async entries(sourceUri) {
    const entries = await listContents(plainPath(sourceUri));
    return entries.filter((entry) => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
  },

  unzip: (sourceUri, folder, task, only) =>
    runAs(task, () =>
      unzip(plainPath(sourceUri), storedPath(folder), { signal: task.signal, entries: only }),
    ),
};
