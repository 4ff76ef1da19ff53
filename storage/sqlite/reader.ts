// The repository's reads, in SQL.
import type { SqlDatabase, SqlValue } from '../../device/services';
import type { FigureSummary, Variant } from '../../inventory/figure';
import type { Page, Reader, StoredFigure } from '../repository';
import type { Settings } from '../settings';
import { type Cell, IN_LIST, selectEach, selectRecords } from './json';
import { CATEGORIES, ITEMS, PHOTOS, SUMMARY_COLUMNS, VALUE_ENTRIES } from './tables';

type SummaryCells<Names extends readonly (keyof FigureSummary)[]> = {
  [Index in keyof Names]: Cell<FigureSummary[Names[Index]]>;
};

// There are few combinations, so figures share their lists.
const variantLists: Record<string, readonly Variant[]> = {};
const variantsFrom = (json: string) => (variantLists[json] ??= JSON.parse(json) as Variant[]);

/** Start-up reads every summary, and arrays are half the text of objects. */
function summaryFrom(cells: SummaryCells<typeof SUMMARY_COLUMNS>): FigureSummary {
  return {
    id: cells[0],
    createdAt: cells[1],
    name: cells[2],
    series: cells[3],
    itemNumber: cells[4],
    categoryId: cells[5],
    condition: cells[6],
    size: cells[7],
    variants: variantsFrom(cells[8]),
    purchasePrice: cells[9],
    currentValue: cells[10],
    searchText: cells[11],
    sortName: cells[12],
    coverPath: cells[13],
  };
}

const IN_PAGE = '(createdAt, id) > (?, ?) ORDER BY createdAt, id LIMIT ?';
const pageValues = ({ after, limit }: Page) => [after?.createdAt ?? '', after?.id ?? '', limit];

export function sqlReader(database: SqlDatabase): Reader {
  async function figuresWhere(condition: string, values: SqlValue[]): Promise<StoredFigure[]> {
    const rows = await selectRecords(database, ITEMS, `WHERE ${condition}`, values);
    return rows.map((row) => ({
      ...row,
      variants: variantsFrom(row.variants),
      hasProtector: row.hasProtector === 1,
    }));
  }

  return {
    async categories() {
      const order = 'ORDER BY sortOrder, id';
      const rows = await selectRecords(database, CATEGORIES, order, []);
      return rows.map((row) => ({ ...row, isPreset: row.isPreset === 1 }));
    },

    async countFigures() {
      const sql = 'SELECT count(*) AS count FROM items';
      const [row] = await database.getAllAsync<{ count: number }>(sql, []);
      return row?.count ?? 0;
    },

    figure: async (id) => (await figuresWhere('id = ?', [id]))[0] ?? null,

    figures: (page) => figuresWhere(IN_PAGE, pageValues(page)),

    async summaries(page, categoryId) {
      const columns = SUMMARY_COLUMNS.join();
      const rows = await selectEach<SummaryCells<typeof SUMMARY_COLUMNS>>(
        database,
        `json_array(${columns})`,
        `SELECT ${columns} FROM items WHERE (?1 IS NULL OR categoryId = ?1) AND ${IN_PAGE}`,
        [categoryId ?? null, ...pageValues(page)],
      );
      return rows.map(summaryFrom);
    },

    photos(itemIds) {
      const clauses = `WHERE itemId ${IN_LIST} ORDER BY itemId, sortOrder`;
      return selectRecords(database, PHOTOS, clauses, [JSON.stringify(itemIds)]);
    },

    history(itemIds) {
      const clauses = `WHERE itemId ${IN_LIST} ORDER BY sequence`;
      return selectRecords(database, VALUE_ENTRIES, clauses, [JSON.stringify(itemIds)]);
    },

    historyPoints: (afterItemId, limit) =>
      selectRecords(
        database,
        { name: 'valueEntries', columns: ['itemId', 'value', 'recordedAt'] },
        `WHERE itemId > ?1 AND itemId <= (
           SELECT max(itemId)
           FROM (SELECT itemId FROM valueEntries WHERE itemId > ?1 ORDER BY itemId LIMIT ?2)
         ) ORDER BY itemId, recordedAt, sequence`,
        [afterItemId, limit],
      ),

    loosePhotos: () =>
      selectEach(database, 'filePath', 'SELECT filePath FROM loosePhotos ORDER BY filePath', []),

    async pendingSettings() {
      const sql = 'SELECT json FROM pendingSettings';
      const [row] = await database.getAllAsync<{ json: string }>(sql, []);
      return row ? (JSON.parse(row.json) as Partial<Settings>) : null;
    },
  };
}
