// Puts other records in the place of the whole collection.
import type { Category, Figure, FigureKeys, Photo, ValueEntry } from '../inventory/figure';
import { inBatches } from '../inventory/steps';
import { checkpoint, partOf, type Task } from '../inventory/task';
import { categoryFinder } from './categories';
import type { Context } from './context';
import { storedFigure } from './figures';
import type { Settings } from './settings';
import { finishPendingWork } from './pendingWork';

export interface Contents {
  /** The custom ones. */
  categories: readonly Category[];
  figures: readonly Omit<Figure, keyof FigureKeys>[];
  /** Their files and thumbnails are already in place. */
  photos: readonly Photo[];
  /** Each figure's entries in the order in which they were added. */
  history: readonly ValueEntry[];
  settings?: Partial<Settings>;
}

function firstPhotos(photos: readonly Photo[]): Map<string, Photo> {
  const firsts = new Map<string, Photo>();
  for (const photo of photos) {
    const first = firsts.get(photo.itemId);
    if (!first || photo.sortOrder < first.sortOrder) firsts.set(photo.itemId, photo);
  }
  return firsts;
}

export async function replaceAll(context: Context, contents: Contents, task: Task): Promise<void> {
  await context.repository.write(async (writer) => {
    await writer.clear();
    await writer.putCategories(contents.categories);
    const categoryWithId = categoryFinder(await writer.categories());
    const covers = firstPhotos(contents.photos);
    const complete = (figure: Contents['figures'][number]) =>
      storedFigure(figure, categoryWithId(figure.categoryId), {
        id: figure.id,
        createdAt: figure.createdAt,
        updatedAt: figure.updatedAt,
        coverPath: covers.get(figure.id)?.filePath ?? null,
      });

    const { figures, photos, history, settings } = contents;
    await inBatches(figures, partOf(task, 0, 0.6), (rows) => writer.putFigures(rows.map(complete)));
    await inBatches(photos, partOf(task, 0.6, 0.7), (rows) => writer.addPhotos(rows));
    await inBatches(history, partOf(task, 0.7, 1), (rows) => writer.addEntries(rows));
    if (settings) await writer.setPendingSettings(settings);
    await checkpoint(task, 1);
  });
  // The collection is replaced now, whatever happens next. The next launch tries the rest again.
  await finishPendingWork(context).catch(() => undefined);
}
