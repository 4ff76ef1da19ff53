// Stands in for the phone's files: lasting ones are in IndexedDB, temporary ones are blob URLs.
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { NoSpaceError } from '../../device/errors';
import type { FileStore, TemporaryFiles } from '../../device/services';
import type { BlobStore } from './blobStore';
import { servedUri } from './fileWorker';

let diskFull = false;

/** Lets a browser test see what the app does when files no longer fit. */
export function setDiskFull(full: boolean): void {
  diskFull = full;
}

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export async function writeBlob(store: BlobStore, path: string, blob: Blob): Promise<void> {
  if (diskFull) throw new NoSpaceError();
  await store.put(path, blob).catch((error: unknown) => {
    const overQuota = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw overQuota ? new NoSpaceError() : error;
  });
}

export const temporaryFiles: TemporaryFiles = {
  size: async (uri) => (await blobAt(uri)).size,
  bytes: async (uri) => bytesOf(await blobAt(uri)),
  lastBytes: async (uri, count) => bytesOf((await blobAt(uri)).slice(-count)),
  isDiskFull: () => Promise.resolve(diskFull),
  remove: (uri) => Promise.resolve(URL.revokeObjectURL(uri)),
};

export function createFileStore(store: BlobStore): FileStore {
  return {
    uri: (path) => servedUri(store.name, path),
    async adopt(temporaryUri, path) {
      try {
        await writeBlob(store, path, await blobAt(temporaryUri));
      } finally {
        await temporaryFiles.remove(temporaryUri);
      }
    },
    async move(from, to) {
      await store.put(to, await store.read(from));
      await store.remove(from);
    },
    writeText: (path, text) => writeBlob(store, path, new Blob([text])),
    readText: async (path) => (await store.read(path)).text(),
    exists: async (path) => (await store.get(path)) !== undefined,
    async fingerprint(path) {
      const blob = await store.get(path);
      return blob ? { size: blob.size, md5: bytesToHex(md5(await bytesOf(blob))) } : null;
    },
    remove: (path) => store.remove(path),
    async freeBytes() {
      if (diskFull) return 0;
      const { quota, usage = 0 } = await navigator.storage.estimate();
      return quota === undefined ? null : quota - usage;
    },
  };
}
