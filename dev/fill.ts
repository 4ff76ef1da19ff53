// Replaces the stored collection with the given records and their drawn pictures.
import times from 'lodash/times';

import type { Services, SqlDatabase, SqlValue } from '../device/services';
import type { Photo } from '../inventory/figure';
import { openCollection } from '../storage/collection';
import { writeDraft } from '../storage/draft';
import { photoPath, thumbnailPath } from '../storage/photoPaths';
import { openSqliteRepository } from '../storage/sqliteRepository';
import { rowsOf } from './contents';
import type { FigureRecord } from './records';
import { drawPicture, PICTURE, type View, VIEWS } from './sample/pictures';
import type { BlobStore } from './standIns/blobStore';

/** Figures past this many borrow an earlier one's pictures, so that thousands load quickly. */
const FIGURES_DRAWN = 24;

function photosOf(
  records: readonly FigureRecord[],
  figures: readonly { id: string; createdAt: string }[],
  services: Services,
) {
  const pictures = new Map<string, { subject: FigureRecord; view: View; paths: string[] }>();
  let pictured = 0;
  const photos = figures.flatMap(({ id: itemId, createdAt }, index) => {
    const subject = records[index];
    if (!subject?.photos) return [];
    const model = pictured++ % FIGURES_DRAWN;
    return times(subject.photos, (sortOrder): Photo => {
      // Every other figure opens with the box, so that the list shows both kinds of cover.
      const view = VIEWS[(sortOrder + (model % 2)) % VIEWS.length]!;
      const key = `${model} ${view.caption}`;
      const picture = pictures.get(key) ?? { subject, view, paths: [] };
      const id = services.newId();
      const filePath = photoPath(id);
      picture.paths.push(filePath);
      pictures.set(key, picture);
      return { id, itemId, filePath, ...PICTURE, caption: view.caption, sortOrder, createdAt };
    });
  });
  return { photos, pictures: [...pictures.values()] };
}

/** A private window, which tests use, is very slow at reading and writing database pages. */
const BULK_PRAGMAS = { cache_size: -500_000, journal_mode: 'MEMORY' };

/** Puts the settings back afterwards, so that benchmarks time the app as it is. */
async function inBulk(database: SqlDatabase, work: () => Promise<void>): Promise<void> {
  let undo = '';
  for (const [name, value] of Object.entries(BULK_PRAGMAS)) {
    const [usual] = await database.getAllAsync<Record<string, SqlValue>>(`PRAGMA ${name}`, []);
    undo += `PRAGMA ${name} = ${usual?.[name]};`;
    await database.execAsync(`PRAGMA ${name} = ${value}`);
  }
  await work().finally(() => database.execAsync(undo));
}

/** The app must not be using the database meanwhile. */
export async function fillCollection(
  services: Services,
  store: BlobStore,
  records: readonly FigureRecord[],
): Promise<void> {
  const database = await services.openDatabase();
  const repository = await openSqliteRepository(database);
  const rows = rowsOf(records, services);
  const { photos, pictures } = photosOf(records, rows.figures, services);
  const drawn = await Promise.all(
    pictures.map(async ({ subject, view, paths }) => {
      const { full, thumbnail } = await drawPicture(subject, view);
      return [
        { blob: full, paths },
        { blob: thumbnail, paths: paths.map(thumbnailPath) },
      ];
    }),
  );

  // The old files all go in one step below, which is far quicker than one by one.
  const files = { ...services.files, remove: () => Promise.resolve() };
  const collection = await openCollection(repository, { ...services, files });
  await inBulk(database, () => collection.replaceAll({ ...rows, photos }, {}));
  await store.replaceAll(drawn.flat());
  writeDraft(services.settings, null);
}
