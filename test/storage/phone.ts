// A phone for the storage tests: a collection on stand-in services, and ways to see all it holds.
import { PRESET_ID } from '../../inventory/presets';
import { NO_FILTERS } from '../../inventory/search/filters';
import { lookUp } from '../../inventory/search/lookup';
import { buildShelf } from '../../inventory/shelf';
import { openCollection } from '../../storage/collection';
import { readDraft } from '../../storage/draft';
import { thumbnailPath } from '../../storage/photoPaths';
import { readSettings } from '../../storage/settings';
import { openSqliteRepository } from '../../storage/sqliteRepository';
import { aFields } from '../figures';
import { memoryRepository } from '../memoryRepository';
import { memoryServices } from '../memoryServices';
import { sqljsDatabase } from '../sqljsDatabase';

export const onSqlite = async (file?: Uint8Array) =>
  openSqliteRepository((await sqljsDatabase(file)).database);

export const REPOSITORIES = [
  { kind: 'memory', open: async () => memoryRepository() },
  { kind: 'SQLite', open: () => onSqlite() },
];

export async function aPhone({ repository, device = memoryServices() } = {}) {
  repository ??= await onSqlite();
  const phone = {
    ...device,
    repository,
    collection: await openCollection(repository, device.services),
    async relaunch() {
      phone.collection = await openCollection(repository, device.services);
    },
    /** Stages a picture of each subject. */
    async stage(...subjects: string[]) {
      const photos = [];
      for (const subject of subjects)
        photos.push(await phone.collection.stagePhoto(`800x600 ${subject}`));
      return photos;
    },
    save: (id: string, fields = {}, photos = []) =>
      phone.collection.saveFigure({ id, fields: aFields(fields), photos }),
    values: async (id: string) =>
      (await phone.collection.readFigure(id)).history.map((entry) => entry.value),
    text: (path: string) => Buffer.from(device.disk.read(path)).toString(),
    backUp: async () => device.disk.read(await phone.collection.createBackup({})),
    /** What the document picker would hand over. */
    pick(bytes: Uint8Array, name = 'backup.zip') {
      const uri = `cache/${name}`;
      device.disk.contents.set(uri, bytes);
      const release = async () => void device.disk.contents.delete(uri);
      return { name, uri, size: bytes.length, bytes: async () => bytes, release };
    },
    restore: async (bytes: Uint8Array) =>
      (await phone.collection.inspectBackup(phone.pick(bytes), {})).restore({}),
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof aPhone>>;

export const filesOf = (photos: { filePath: string }[]) =>
  photos.flatMap(({ filePath }) => [filePath, thumbnailPath(filePath)]).sort();

/** An import plan for figures with these fields. */
export function planOf(rows, newCategories = []) {
  const figures = rows.map(({ newCategory = null, valuedOn = null, ...fields }) => ({
    fields: aFields({ categoryId: PRESET_ID.OTHER, ...fields }),
    newCategory,
    valuedOn,
  }));
  return { figures, newCategories };
}

/** A task that is cancelled once its progress passes `fraction`. */
export function cancelledAt(fraction: number) {
  const controller = new AbortController();
  const onProgress = (done: number) => done > fraction && controller.abort();
  return { signal: controller.signal, onProgress };
}

export async function idsFound({ collection }: Phone, query: string) {
  const request = { query, filters: NO_FILTERS, sort: { key: 'added', descending: false } };
  return lookUp(buildShelf(await collection.readShelf()), request).matches.map(({ id }) => id);
}

async function details({ collection }: Phone) {
  const shelf = await collection.readShelf();
  return Promise.all(
    shelf.map(async (summary) => ({ summary, ...(await collection.readFigure(summary.id)) })),
  );
}

/**
 * All that a collector could see. Photos appear as their contents, since a restore renames them,
 * so this throws if any row lacks its file.
 */
export async function everythingOn(phone: Phone) {
  const pictured = ({ coverPath, ...rest }) => ({
    ...rest,
    cover: coverPath && phone.text(coverPath),
  });
  return {
    settings: { ...readSettings(phone.services.settings, '$'), lastBackupAt: undefined },
    categories: await phone.collection.readCategories(),
    figures: (await details(phone)).map(({ summary, figure, photos, history }) => ({
      summary: pictured(summary),
      figure: pictured(figure),
      photos: photos.map(({ id, filePath, ...rest }) => ({
        ...rest,
        files: filesOf([{ filePath }]).map(phone.text),
      })),
      history,
    })),
  };
}

/** Files that neither a row nor the saved draft needs, outside the cache that the system empties. */
export async function strayFiles(phone: Phone) {
  const stored = (await details(phone)).flatMap((detail) => detail.photos);
  const needed = filesOf([...stored, ...(readDraft(phone.services.settings)?.photos ?? [])]);
  return phone.disk.paths().filter((path) => !needed.includes(path) && !path.startsWith('cache/'));
}
