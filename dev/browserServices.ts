// The app's services in a browser: the real ones where they run, and stand-ins for the rest.
import { openedOnce } from '../device/database';
import { portableServices } from '../device/portableServices';
import type { Services } from '../device/services';
import { createArchive } from './standIns/archive';
import type { BlobStore } from './standIns/blobStore';
import { createFileStore, temporaryFiles } from './standIns/files';
import { startFileWorker } from './standIns/fileWorker';
import { applyTheme, createSharing, openSystemSettings } from './standIns/system';
import { claimDatabase } from './standIns/tabLock';

/** The database and the settings take the store's name. */
export function browserServices(store: BlobStore): Services {
  const portable = portableServices(store.name, temporaryFiles);
  const filesServed = startFileWorker();
  return {
    ...portable,
    openDatabase: openedOnce(async () => {
      await claimDatabase();
      const [database] = await Promise.all([portable.openDatabase(), filesServed]);
      return database;
    }),
    files: createFileStore(store),
    archive: createArchive(store),
    sharing: createSharing(store),
    openSystemSettings,
    applyTheme,
  };
}
