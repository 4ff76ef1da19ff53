// Reads an unpacked backup's records, checking each against the schema and every reference.
import type { Photo, ValueEntry } from '../../inventory/figure';
import { PRESET_CATEGORIES } from '../../inventory/presets';
import { checkpoint, type Task } from '../../inventory/task';
import type { StorageServices } from '../context';
import { photoPath, thumbnailPath } from '../photoPaths';
import type { Contents } from '../replace';
import { validSettings } from '../settings';
import {
  COLLECTION_ENTRY,
  collectionSchema,
  FIGURES_ENTRY,
  figuresSchema,
  type Manifest,
} from './format';
import { demand, readJson } from './unpack';

export interface BackupRecords {
  contents: Contents;
  /** From each photo's unpacked file to its `filePath`. */
  moves: { from: string; to: string }[];
}

function uniqueIds(records: readonly { id: string }[]): Set<string> {
  const ids = new Set(records.map((record) => record.id));
  demand(ids.size === records.length, 'Two records share an id');
  return ids;
}

export async function readRecords(
  services: StorageServices,
  folder: string,
  manifest: Manifest,
  task: Task,
): Promise<BackupRecords> {
  const { files } = services;
  const collection = await readJson(files, `${folder}/${COLLECTION_ENTRY}`, collectionSchema);
  const categories = collection.categories.map((category) => ({ ...category, isPreset: false }));
  const categoryIds = uniqueIds([...PRESET_CATEGORIES, ...categories]);
  const unclaimed = new Set(manifest.files.map((file) => file.path));
  const pages = [...unclaimed].filter((path) => FIGURES_ENTRY.test(path));

  const figures: Contents['figures'][number][] = [];
  const photos: Photo[] = [];
  const history: ValueEntry[] = [];
  const moves: BackupRecords['moves'] = [];
  for (const [index, page] of pages.entries()) {
    for (const record of await readJson(files, `${folder}/${page}`, figuresSchema)) {
      const { photos: ownPhotos, history: ownHistory, ...figure } = record;
      const itemId = figure.id;
      demand(categoryIds.has(figure.categoryId), `Category of ${itemId}`);
      figures.push(figure);
      for (const entry of ownHistory) history.push({ ...entry, itemId });
      for (const [sortOrder, { file, ...photo }] of ownPhotos.entries()) {
        demand(unclaimed.delete(file) && unclaimed.has(thumbnailPath(file)), `Photo ${file}`);
        // A new id gives a new file name, so the present photos stay whole until the commit.
        const id = services.newId();
        photos.push({ ...photo, id, itemId, sortOrder, filePath: photoPath(id) });
        moves.push({ from: `${folder}/${file}`, to: photoPath(id) });
      }
    }
    await checkpoint(task, (index + 1) / pages.length);
  }
  demand(uniqueIds(figures).size === manifest.figures, 'The number of figures');
  uniqueIds(history);

  const settings = validSettings(collection.settings);
  return { contents: { categories, figures, photos, history, settings }, moves };
}
