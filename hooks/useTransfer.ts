// Hands a spreadsheet or a backup to the share sheet, and restores from a backup.
import { useQueryClient } from '@tanstack/react-query';

import type { Collection } from '../storage/collection';
import { useCollection } from './useCollection';
import type { Track } from './useJob';
import { useFormat } from './useLocale';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export type CheckedBackup = Awaited<ReturnType<Collection['inspectBackup']>>;

export function useTransfer() {
  const services = useServices();
  const collection = useCollection();
  const client = useQueryClient();
  const { change, reload } = useSettings();
  const { language } = useFormat();

  return {
    exportSpreadsheet: async (track: Track) => {
      const path = await track((task) => collection.exportSpreadsheet(language, task));
      await services.sharing.file(path, 'csv');
    },
    backUp: async (track: Track) => {
      const path = await track((task) => collection.createBackup(task));
      await services.sharing.file(path, 'zip');
      change({ lastBackupAt: services.now().toISOString() });
    },
    pickBackup: async (track: Track) => {
      const file = await services.pickers.file();
      return file && track((task) => collection.inspectBackup(file, task));
    },
    restore: (backup: CheckedBackup, track: Track) =>
      track(async (task) => {
        await backup.restore(task);
        await client.invalidateQueries();
        reload();
      }),
  };
}
