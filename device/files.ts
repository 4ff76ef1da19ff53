// The app's private files on a phone. A file appears under its name whole or not at all.
import { Directory, File, Paths } from 'expo-file-system';

import { freeBytes, lacksRoomFor, writeFailure } from './disk';
import { NoSpaceError } from './errors';
import { promised } from './promised';
import type { FileStore } from './services';
import { temporaryFiles } from './temporaryFiles';

// Read at each launch, because iOS moves the folder when it updates the app.
const ROOT = Paths.document.uri.replace(/\/$/, '');

/** Every row of the list calls this, so it makes no native object. */
function uri(path: string): string {
  return `${ROOT}/${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** A file whose folder is there. */
export function fileToWrite(path: string): File {
  const file = new File(uri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function moveTo(sourceUri: string, path: string): Promise<void> {
  try {
    await new File(sourceUri).move(fileToWrite(path), { overwrite: true });
  } catch (error) {
    throw writeFailure(error);
  }
}

async function writeText(path: string, text: string): Promise<void> {
  // As bytes, so that no native string conversion can drop a spreadsheet's byte order mark.
  const bytes = new TextEncoder().encode(text);
  if (lacksRoomFor(bytes.length)) throw new NoSpaceError();
  const partPath = `${path}.part`;
  try {
    const part = fileToWrite(partPath);
    await part.write(bytes);
    // Android writes once, and does not look at how much of it fitted.
    if (part.size !== bytes.length) throw new NoSpaceError();
    await moveTo(part.uri, path);
  } catch (error) {
    throw writeFailure(error);
  } finally {
    await files.remove(partPath).catch(() => undefined);
  }
}

export const files: FileStore = {
  uri,
  async adopt(temporaryUri, path) {
    try {
      await moveTo(temporaryUri, path);
    } catch (error) {
      await temporaryFiles.remove(temporaryUri);
      throw error;
    }
  },
  move: (from, to) => moveTo(uri(from), to),
  writeText,
  readText: async (path) => new File(uri(path)).text(),
  exists: (path) => promised(() => new File(uri(path)).exists),
  async fingerprint(path) {
    const file = new File(uri(path));
    return file.exists ? { size: file.size, md5: await file.digest('MD5') } : null;
  },
  remove: (path) =>
    promised(() => {
      const { exists, isDirectory } = Paths.info(uri(path));
      if (exists) new (isDirectory ? Directory : File)(uri(path)).delete();
    }),
  freeBytes: () => promised(freeBytes),
};
