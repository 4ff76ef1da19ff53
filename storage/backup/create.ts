// Makes a backup: writes the records as JSON, then packs them with the photos where they lie.
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { checkpoint, partOf, type Task } from '../../inventory/task';
import type { Context, StorageServices } from '../context';
import { eachFigurePage } from '../pages';
import { MEDIA_FOLDER, thumbnailPath } from '../photoPaths';
import { writeThumbnail } from '../photos';
import type { Reader } from '../repository';
import { DEFAULT_SETTINGS, savedSettings } from '../settings';
import { newWorkFolder, nextExportPath, removeTemporary, requireSpace } from '../transferFiles';
import {
  type BackupCollection,
  type BackupFigure,
  COLLECTION_ENTRY,
  figuresEntry,
  figuresSchema,
  FORMAT,
  IMAGE_ENTRY,
  type Manifest,
  MANIFEST_ENTRY,
  VERSION,
} from './format';

/** Gathers the size and checksum of everything that goes into the zip. */
function packingList(services: StorageServices, folder: string) {
  const files: Manifest['files'] = [];
  async function add(from: string, path: string): Promise<boolean> {
    const print = await services.files.fingerprint(`${from}/${path}`);
    if (print) files.push({ path, ...print });
    return print !== null;
  }
  async function addWritten(from: string, path: string) {
    if (!(await add(from, path))) throw new Error(`${path} was not written`);
  }

  return {
    files,
    async addJson(path: string, value: BackupCollection | BackupFigure[]) {
      await services.files.writeText(`${folder}/${path}`, JSON.stringify(value));
      await addWritten(folder, path);
    },
    /** Its entry's name, or null if the file has vanished: that must not prevent every backup. */
    async addPhoto(filePath: string): Promise<string | null> {
      const entry = filePath.slice(`${MEDIA_FOLDER}/`.length);
      if (!(await add(MEDIA_FOLDER, entry))) return null;
      if (!(await add(MEDIA_FOLDER, thumbnailPath(entry)))) {
        await writeThumbnail(services, filePath);
        await addWritten(MEDIA_FOLDER, thumbnailPath(entry));
      }
      return entry;
    },
  };
}

async function addFigures(reader: Reader, list: ReturnType<typeof packingList>, task: Task) {
  const total = await reader.countFigures();
  let done = 0;
  let pages = 0;
  // Progress is by figure and not by page, because the time goes on the photos' checksums.
  await eachFigurePage(reader, {}, async (figures) => {
    const ids = figures.map((figure) => figure.id);
    const photosOf = groupBy(await reader.photos(ids), 'itemId');
    const historyOf = groupBy(await reader.history(ids), 'itemId');
    const page: BackupFigure[] = [];
    for (const figure of figures) {
      const photos: BackupFigure['photos'] = [];
      for (const photo of photosOf[figure.id] ?? []) {
        const file = await list.addPhoto(photo.filePath);
        if (file) photos.push({ file, ...photo });
      }
      page.push({ photos, history: historyOf[figure.id] ?? [], ...figure });
      await checkpoint(task, ++done / total);
    }
    // Parsing drops the derived fields, and stops a backup that a restore would refuse.
    await list.addJson(figuresEntry(++pages), figuresSchema.parse(page));
  });
  return total;
}

async function writeRecords(
  services: StorageServices,
  reader: Reader,
  folder: string,
  task: Task,
): Promise<Manifest> {
  const createdAt = services.now().toISOString();
  const list = packingList(services, folder);
  const custom = (await reader.categories()).filter((category) => !category.isPreset);
  await list.addJson(COLLECTION_ENTRY, {
    settings: { ...DEFAULT_SETTINGS, ...savedSettings(services.settings), lastBackupAt: createdAt },
    categories: custom.map(({ id, name, sortOrder }) => ({ id, name, sortOrder })),
  });
  const figures = await addFigures(reader, list, task);
  const manifest: Manifest = {
    format: FORMAT,
    version: VERSION,
    createdAt,
    figures,
    files: list.files,
  };
  await services.files.writeText(`${folder}/${MANIFEST_ENTRY}`, JSON.stringify(manifest));
  return manifest;
}

async function pack(
  { archive, files }: StorageServices,
  manifest: Manifest,
  folder: string,
  zipPath: string,
  task: Task,
) {
  await requireSpace(files, sumBy(manifest.files, 'size'));
  const hasPhotos = manifest.files.some((file) => IMAGE_ENTRY.test(file.path));
  await archive.zip(hasPhotos ? [folder, MEDIA_FOLDER] : [folder], zipPath, task);

  // A backup that turns out to be short must fail now, and not on the new phone.
  const entries = await archive.entries(files.uri(zipPath));
  const packed = new Map(entries.map((entry) => [entry.path, entry.size]));
  const missing = manifest.files.find((file) => packed.get(file.path) !== file.size);
  if (missing) throw new Error(`${missing.path} was not packed`);
}

export async function createBackup({ repository, services }: Context, task: Task): Promise<string> {
  const path = await nextExportPath(services, 'figshelf-backup', 'zip');
  const work = newWorkFolder(services);
  const [folder, zipPath] = [`${work}/records`, `${work}/backup.zip`];
  try {
    // One turn in the queue, so that no photo is removed between its record and the packing.
    await repository.read(async (reader) => {
      const manifest = await writeRecords(services, reader, folder, partOf(task, 0, 0.4));
      await pack(services, manifest, folder, zipPath, partOf(task, 0.4, 1));
    });
    await checkpoint(task, 1);
    await services.files.move(zipPath, path);
    return path;
  } finally {
    await removeTemporary(services.files, work);
  }
}
