// The repository as plain lists in memory: the simplest statement of what the SQL must do.
import cloneDeep from 'lodash/cloneDeep';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import remove from 'lodash/remove';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';

import type { Photo, ValueEntry } from '../inventory/figure';
import { PRESET_CATEGORIES } from '../inventory/presets';
import { summaryOf } from '../storage/figures';
import { createQueue } from '../storage/queue';
import type { Page, Repository, StoredFigure, Writer } from '../storage/repository';
import type { Settings } from '../storage/settings';

const emptyRecords = () => ({
  categories: [...PRESET_CATEGORIES],
  figures: [] as StoredFigure[],
  photos: [] as Photo[],
  entries: [] as ValueEntry[],
  loose: [] as string[],
  settings: null as Partial<Settings> | null,
});

function writerOn(all: ReturnType<typeof emptyRecords>): Writer {
  const place = (figure: Page['after']) => (figure ? figure.createdAt + figure.id : '');
  const pageOf = (figures: StoredFigure[], { after, limit }: Page) =>
    sortBy(figures, place)
      .filter((figure) => place(figure) > place(after))
      .slice(0, limit);
  const paths = (photos: readonly Photo[]) => photos.map((photo) => photo.filePath);

  const writer: Writer = {
    categories: async () => sortBy(all.categories, 'sortOrder', 'id'),
    countFigures: async () => all.figures.length,
    figure: async (id) => all.figures.find((figure) => figure.id === id) ?? null,
    figures: async (page) => pageOf(all.figures, page),
    async summaries(page, categoryId) {
      const wanted = all.figures.filter((each) => !categoryId || each.categoryId === categoryId);
      return pageOf(wanted, page).map(summaryOf);
    },
    photos: async (ids) =>
      sortBy(all.photos, 'itemId', 'sortOrder').filter((photo) => ids.includes(photo.itemId)),
    history: async (ids) => all.entries.filter((entry) => ids.includes(entry.itemId)),
    async historyPoints(afterItemId, limit) {
      const rest = sortBy(all.entries, 'itemId', 'recordedAt').filter(
        (entry) => entry.itemId > afterItemId,
      );
      return rest
        .filter((entry, index) => index < limit || entry.itemId === rest[limit - 1]?.itemId)
        .map(({ itemId, value, recordedAt }) => ({ itemId, value, recordedAt }));
    },
    loosePhotos: async () => sortBy(all.loose),
    pendingSettings: async () => all.settings,

    putCategories: async (put) => void (all.categories = unionBy(put, all.categories, 'id')),
    deleteCategory: async (id) => void remove(all.categories, { id }),
    putFigures: async (put) => void (all.figures = unionBy(put, all.figures, 'id')),
    async refileFigures(changes) {
      const byId = new Map(
        changes.map(({ id, categoryId, searchText }) => [id, { categoryId, searchText }]),
      );
      all.figures = all.figures.map((figure) => ({ ...figure, ...byId.get(figure.id) }));
    },
    async deleteFigure(id) {
      await writer.deletePhotos(id);
      remove(all.entries, { itemId: id });
      remove(all.figures, { id });
    },
    async addPhotos(photos) {
      all.photos.push(...photos);
      await writer.takeLoosePhotos(paths(photos));
    },
    deletePhotos: (itemId) => writer.addLoosePhotos(paths(remove(all.photos, { itemId }))),
    addEntries: async (entries) => void all.entries.push(...entries),
    deleteEntry: async (itemId, id) => void remove(all.entries, { itemId, id }),
    addLoosePhotos: async (added) => void (all.loose = union(all.loose, added)),
    async takeLoosePhotos(wanted) {
      const taken = intersection(all.loose, wanted);
      all.loose = difference(all.loose, taken);
      return taken;
    },
    setPendingSettings: async (settings) => void (all.settings = settings),
    async clear() {
      const kept = { loose: union(all.loose, paths(all.photos)), settings: all.settings };
      Object.assign(all, emptyRecords(), kept);
    },
  };
  return writer;
}

export function memoryRepository(): Repository {
  const enqueue = createQueue();
  let committed = emptyRecords();
  return {
    read: (work) => enqueue(() => work(writerOn(committed))),
    write: (work) =>
      enqueue(async () => {
        const changed = cloneDeep(committed);
        const result = await work(writerOn(changed));
        committed = changed;
        return result;
      }),
  };
}
