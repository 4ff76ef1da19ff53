// Keeps blobs under paths in IndexedDB. Nothing is read until it is asked for.
import { type DBSchema, openDB } from 'idb';
import once from 'lodash/once';

interface Schema extends DBSchema {
  /** A path holds its blob, or the number under which a blob shared by many paths is kept. */
  files: { key: string | number; value: Blob | number };
}

export type BlobStore = ReturnType<typeof createBlobStore>;

const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export function createBlobStore(name: string) {
  const open = once(() =>
    openDB<Schema>(name, 1, { upgrade: (database) => database.createObjectStore('files') }),
  );

  return {
    name,

    async get(path: string): Promise<Blob | undefined> {
      const { store } = (await open()).transaction('files');
      const entry = await store.get(path);
      return (typeof entry === 'number' ? await store.get(entry) : entry) as Blob | undefined;
    },

    async read(path: string): Promise<Blob> {
      const blob = await this.get(path);
      if (!blob) throw new Error(`No file at ${path}`);
      return blob;
    },

    async put(path: string, blob: Blob): Promise<void> {
      await (await open()).put('files', blob, path);
    },

    async paths(prefix: string): Promise<string[]> {
      return (await (await open()).getAllKeys('files', startingWith(prefix))) as string[];
    },

    /** Removes a path and all that lies under it. */
    async remove(path: string): Promise<void> {
      const { store, done } = (await open()).transaction('files', 'readwrite');
      await Promise.all([store.delete(path), store.delete(startingWith(`${path}/`)), done]);
    },

    /** Each blob is stored once, however many paths it has. */
    async replaceAll(files: readonly { blob: Blob; paths: readonly string[] }[]): Promise<void> {
      const { store, done } = (await open()).transaction('files', 'readwrite');
      const writes: Promise<unknown>[] = [done, store.clear()];
      files.forEach(({ blob, paths }, number) => {
        writes.push(store.put(blob, number));
        for (const path of paths) writes.push(store.put(number, path));
      });
      await Promise.all(writes);
    },
  };
}
