// The stored collection, as the hooks use it. Each write is one transaction, and returns what
// the shelf in memory needs to follow it.
import type { DraftPhoto, Money, Size } from '../inventory/figure';
import type { PickedFile } from '../device/services';
import type { Task } from '../inventory/task';
import type { Language } from '../inventory/vocabulary';
import { createBackup } from './backup/create';
import { inspectBackup } from './backup/restore';
import { addCategory, deleteCategory, renameCategory } from './categories';
import type { Context, StorageServices } from './context';
import {
  deleteFigure,
  deleteValueEntry,
  type FigureSave,
  saveFigure,
  setSize,
  updateValue,
} from './figures';
import { finishPendingWork } from './pendingWork';
import { discardPhotos, stagePhoto } from './photos';
import { readFigure, readShelf, readTimeline } from './reads';
import { type Contents, replaceAll } from './replace';
import type { Repository } from './repository';
import { exportSpreadsheet, type FiguresToImport, importFigures } from './spreadsheets';
import { removeTemporary, TRANSFER_FOLDER } from './transferFiles';

export type { FigureDetail } from './reads';
export type Collection = ReturnType<typeof collectionIn>;

function collectionIn(context: Context) {
  return {
    /** By `createdAt`, then `id`. */
    readShelf: () => readShelf(context),
    readCategories: () => context.repository.read((reader) => reader.categories()),
    readFigure: (id: string) => readFigure(context, id),
    readTimeline: (task: Task) => readTimeline(context, task),

    saveFigure: (save: FigureSave) => saveFigure(context, save),
    setSize: (id: string, size: Size | null) => setSize(context, id, size),
    updateValue: (id: string, value: Money) => updateValue(context, id, value),
    deleteValueEntry: (id: string, entryId: string) => deleteValueEntry(context, id, entryId),
    deleteFigure: (id: string) => deleteFigure(context, id),

    /** Throws `CategoryNameError`, as renaming does. */
    addCategory: (name: string) => addCategory(context, name),
    /** Returns the figures that changed, as deleting does. */
    renameCategory: (id: string, name: string) => renameCategory(context, id, name),
    deleteCategory: (id: string) => deleteCategory(context, id),

    /** Scales a picture and writes its files. Throws `NoSpaceError` or `UnreadableImageError`. */
    stagePhoto: (sourceUri: string) => stagePhoto(context, sourceUri),
    /** Removes the files of those that have no row, so stored photos are safe to pass. */
    discardPhotos: (photos: readonly DraftPhoto[]) => discardPhotos(context, photos),

    importFigures: (plan: FiguresToImport, task: Task) => importFigures(context, plan, task),
    /** Returns a `FileStore` path that lasts until the next export, backup or launch. */
    exportSpreadsheet: (language: Language, task: Task) =>
      exportSpreadsheet(context, language, task),
    /** Returns a path, as `exportSpreadsheet` does. */
    createBackup: (task: Task) => createBackup(context, task),
    /** Checks everything and changes nothing. Throws `BackupError` or `NoSpaceError`. */
    inspectBackup: (file: PickedFile, task: Task) => inspectBackup(context, file, task),
    replaceAll: (contents: Contents, task: Task) => replaceAll(context, contents, task),
  };
}

/** Also clears up after the last run, however it ended. */
export async function openCollection(
  repository: Repository,
  services: StorageServices,
): Promise<Collection> {
  const context = { repository, services };
  await finishPendingWork(context);
  await removeTemporary(services.files, TRANSFER_FOLDER);
  return collectionIn(context);
}
