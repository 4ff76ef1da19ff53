// Stands in for expo-file-system over a temporary folder. It refuses what the native code refuses,
// and its asynchronous calls do nothing until a later turn, so a missing `await` shows.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setImmediate as laterTurn } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { afterAll, beforeEach, jest } from '@jest/globals';
import type * as Real from 'expo-file-system';

// The space makes every address differ from its plain path.
export const ROOT = fs.mkdtempSync(join(tmpdir(), 'figshelf phone '));

const stat = (path: string) => fs.statSync(path, { throwIfNoEntry: false });

class Entry {
  path: string;
  uri: string;

  constructor(base: string | Entry, ...names: string[]) {
    this.path = join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
    this.uri = pathToFileURL(this.path).href;
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry implements Pick<Real.Directory, 'uri' | 'create' | 'delete'> {
  create({ idempotent, intermediates }: Real.DirectoryCreateOptions = {}) {
    if (!idempotent && stat(this.path)) throw new Error('It already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list(): Entry[] {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

type FileCalls = 'exists' | 'size' | 'lastModified' | 'write' | 'text' | 'bytes' | 'digest';

export class File extends Entry implements Pick<Real.File, FileCalls> {
  get exists() {
    return stat(this.path)?.isFile() ?? false;
  }
  get size() {
    return stat(this.path)?.size ?? 0;
  }
  get lastModified() {
    return stat(this.path)?.mtimeMs ?? null;
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }

  async write(content: string | Uint8Array | ArrayBuffer) {
    await laterTurn();
    fs.writeFileSync(this.path, content as string | Uint8Array);
  }
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }
  async bytes() {
    return new Uint8Array(await fs.promises.readFile(this.path));
  }
  async digest(algorithm: Real.FileDigestAlgorithm) {
    const bytes = await this.bytes();
    return createHash(algorithm).update(bytes).digest('hex');
  }
  async move(target: File, { overwrite }: Real.RelocationOptions = {}) {
    await laterTurn();
    if (target.exists && !overwrite) throw new Error('The destination already exists');
    fs.renameSync(this.path, target.path);
  }
  open(): Pick<Real.FileHandle, 'offset' | 'size' | 'readBytes' | 'close'> {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    disk.openHandles++;
    return {
      offset: 0,
      size: bytes.length,
      async readBytes(count) {
        if (this.offset! < 0) throw new Error('Negative position');
        return bytes.slice(this.offset!, this.offset! + count);
      },
      close: () => void disk.openHandles--,
    };
  }
}

export const FileMode = { ReadOnly: 'r' };

export const Paths = {
  document: new Directory(pathToFileURL(`${ROOT}/documents/`).href),
  cache: new Directory(pathToFileURL(`${ROOT}/cache/`).href),
  get availableDiskSpace() {
    return disk.free;
  },
  info(uri: string): Real.PathInfo {
    const found = stat(fileURLToPath(uri));
    return { exists: Boolean(found), isDirectory: found?.isDirectory() ?? null };
  },
};

/** The test's own view of the disk. Its paths start with `documents/` or `cache/`. */
export const disk = {
  free: 0 as number | null,
  openHandles: 0,
  put(path: string, content: string | Uint8Array, writtenAt = new Date()): string {
    const full = join(ROOT, path);
    fs.mkdirSync(dirname(full), { recursive: true });
    fs.writeFileSync(full, content);
    fs.utimesSync(full, writtenAt, writtenAt);
    return pathToFileURL(full).href;
  },
  files: () =>
    fs
      .readdirSync(ROOT, { recursive: true, encoding: 'utf8' })
      .filter((path) => stat(join(ROOT, path))?.isFile())
      .sort(),
};

const wipe = () => fs.rmSync(ROOT, { recursive: true, force: true });

beforeEach(() => {
  wipe();
  jest.restoreAllMocks();
  disk.free = 2 ** 30;
});
afterAll(wipe);
