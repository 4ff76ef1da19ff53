// Stands in for the phone's native zip library, with fflate and the whole archive in memory.
import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { Archive } from '../../device/services';
import { checkpoint } from '../../inventory/task';
import type { BlobStore } from './blobStore';
import { bytesOf, temporaryFiles, writeBlob } from './files';

export function createArchive(store: BlobStore): Archive {
  async function contentsOf(folder: string) {
    const paths = await store.paths(`${folder}/`);
    return paths.map((path) => ({ path, name: path.slice(folder.length + 1) }));
  }

  return {
    async zip(folders, target, task) {
      const files = (await Promise.all(folders.map(contentsOf))).flat();
      const entries: Zippable = {};
      for (const [index, { path, name }] of files.entries()) {
        await checkpoint(task, index / files.length);
        entries[name] = [
          await bytesOf(await store.read(path)),
          { level: name.endsWith('.jpg') ? 0 : 1 },
        ];
      }
      await writeBlob(store, target, new Blob([zipSync(entries)]));
    },

    async entries(sourceUri) {
      const found: { path: string; size: number }[] = [];
      unzipSync(await temporaryFiles.bytes(sourceUri), {
        filter({ name, originalSize }) {
          if (!name.endsWith('/')) found.push({ path: name, size: originalSize });
          return false;
        },
      });
      return found;
    },

    async unzip(sourceUri, folder, task, only) {
      const files = Object.entries(
        unzipSync(await temporaryFiles.bytes(sourceUri), {
          filter: ({ name }) => !name.endsWith('/') && (only?.includes(name) ?? true),
        }),
      );
      for (const [index, [name, bytes]] of files.entries()) {
        await checkpoint(task, index / files.length);
        await writeBlob(store, `${folder}/${name}`, new Blob([bytes]));
      }
    },
  };
}
