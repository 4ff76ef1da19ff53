// The repository's writes, in SQL. The caller holds the transaction.
import type { SqlDatabase, SqlValue } from '../../device/services';
import type { Writer } from '../repository';
import { IN_LIST, insertRecords, upsertRecords } from './json';
import { sqlReader } from './reader';
import { CATEGORIES, ITEMS, PHOTOS, VALUE_ENTRIES } from './tables';

const ADD_LOOSE = 'INSERT OR IGNORE INTO loosePhotos (filePath)';
const DELETE_LOOSE = `DELETE FROM loosePhotos WHERE filePath ${IN_LIST}`;

export function sqlWriter(database: SqlDatabase): Writer {
  async function run(sql: string, ...values: SqlValue[]) {
    await database.runAsync(sql, values);
  }

  async function deletePhotos(itemId: string) {
    await run(`${ADD_LOOSE} SELECT filePath FROM photos WHERE itemId = ?`, itemId);
    await run('DELETE FROM photos WHERE itemId = ?', itemId);
  }

  return {
    ...sqlReader(database),

    putCategories: (categories) => upsertRecords(database, CATEGORIES, categories),

    deleteCategory: (id) => run('DELETE FROM categories WHERE id = ?', id),

    putFigures: (figures) => upsertRecords(database, ITEMS, figures),

    refileFigures: (figures) =>
      run(
        `UPDATE items SET categoryId = change.value ->> 1, searchText = change.value ->> 2
         FROM jsonb_each(?) AS change WHERE items.id = change.value ->> 0`,
        JSON.stringify(figures.map((figure) => [figure.id, figure.categoryId, figure.searchText])),
      ),

    async deleteFigure(id) {
      await deletePhotos(id);
      await run('DELETE FROM valueEntries WHERE itemId = ?', id);
      await run('DELETE FROM items WHERE id = ?', id);
    },

    async addPhotos(photos) {
      if (photos.length === 0) return;
      await insertRecords(database, PHOTOS, photos);
      await run(DELETE_LOOSE, JSON.stringify(photos.map((photo) => photo.filePath)));
    },

    deletePhotos,

    addEntries: (entries) => insertRecords(database, VALUE_ENTRIES, entries),

    deleteEntry: (itemId, id) =>
      run('DELETE FROM valueEntries WHERE itemId = ? AND id = ?', itemId, id),

    addLoosePhotos: (paths) =>
      run(`${ADD_LOOSE} SELECT value FROM json_each(?)`, JSON.stringify(paths)),

    async takeLoosePhotos(paths) {
      const sql = `${DELETE_LOOSE} RETURNING filePath`;
      const rows = await database.getAllAsync<{ filePath: string }>(sql, [JSON.stringify(paths)]);
      return rows.map((row) => row.filePath);
    },

    async setPendingSettings(settings) {
      await run('DELETE FROM pendingSettings');
      if (settings) await run('INSERT INTO pendingSettings VALUES (?)', JSON.stringify(settings));
    },

    clear: () =>
      database.execAsync(`
        ${ADD_LOOSE} SELECT filePath FROM photos;
        DELETE FROM photos;
        DELETE FROM valueEntries;
        DELETE FROM items;
        DELETE FROM categories WHERE NOT isPreset;
      `),
  };
}
