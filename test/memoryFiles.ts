// The file store in memory, with a disk that can be told to fill up.
import { createHash } from 'node:crypto';

import { NoSpaceError } from '../device/errors';
import type { FileStore } from '../device/services';

/** A file's address is its path. Temporary files are those under `cache/`. */
export function memoryFiles() {
  const disk = {
    contents: new Map<string, Uint8Array>(),
    freeBytes: null as number | null,
    /** While set, every write stops half-way and throws `NoSpaceError`. */
    isFull: false,
    read(path: string): Uint8Array {
      const bytes = disk.contents.get(path);
      if (!bytes) throw new Error(`No file ${path}`);
      return bytes;
    },
    write(path: string, bytes: Uint8Array) {
      disk.contents.set(path, disk.isFull ? bytes.slice(0, bytes.length >> 1) : bytes);
      if (disk.isFull) throw new NoSpaceError();
    },
    paths: (prefix = '') =>
      [...disk.contents.keys()].filter((path) => path.startsWith(prefix)).sort(),
  };

  const files: FileStore = {
    uri: (path) => path,
    async adopt(temporaryUri, path) {
      const bytes = disk.read(temporaryUri);
      disk.contents.delete(temporaryUri);
      disk.write(path, bytes);
    },
    async move(from, to) {
      disk.contents.set(to, disk.read(from));
      disk.contents.delete(from);
    },
    writeText: async (path, text) => disk.write(path, Buffer.from(text)),
    readText: async (path) => Buffer.from(disk.read(path)).toString(),
    exists: async (path) => disk.contents.has(path),
    async fingerprint(path) {
      const bytes = disk.contents.get(path);
      return bytes ? fingerprintOf(bytes) : null;
    },
    async remove(path) {
      for (const each of [path, ...disk.paths(`${path}/`)]) disk.contents.delete(each);
    },
    freeBytes: async () => disk.freeBytes,
  };
  return { files, disk };
}

export type Disk = ReturnType<typeof memoryFiles>['disk'];

export function fingerprintOf(bytes: Uint8Array) {
  return { size: bytes.length, md5: createHash('md5').update(bytes).digest('hex') };
}
