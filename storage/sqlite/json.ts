// Moves many rows to or from SQLite as one JSON text.
// expo-sqlite converts each value on its own, which costs more than the query does.
import type { SqlDatabase, SqlValue } from '../../device/services';

/** Columns are named after the record's fields. */
export interface Table<Fields> {
  name: string;
  columns: readonly (keyof Fields & string)[];
}

/** Booleans are stored as 0 or 1, and lists as JSON text. */
export type Cell<Value> = Value extends boolean
  ? number
  : Value extends readonly unknown[]
    ? string
    : Value;

/** Matches the members of a bound JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** The value of the SQL expression `each` for every row of `query`, in the query's order. */
export async function selectEach<Value>(
  database: SqlDatabase,
  each: string,
  query: string,
  values: SqlValue[],
): Promise<Value[]> {
  const sql = `SELECT json_group_array(${each}) AS json FROM (${query})`;
  const [row] = await database.getAllAsync<{ json: string }>(sql, values);
  return JSON.parse(row?.json ?? '[]') as Value[];
}

export function selectRecords<Fields>(
  database: SqlDatabase,
  { name, columns }: Table<Fields>,
  clauses: string,
  values: SqlValue[],
): Promise<{ [Name in keyof Fields]: Cell<Fields[Name]> }[]> {
  const each = `json_object(${columns.map((column) => `'${column}', ${column}`).join()})`;
  return selectEach(database, each, `SELECT ${columns.join()} FROM ${name} ${clauses}`, values);
}

export async function insertRecords<Fields>(
  database: SqlDatabase,
  { name, columns }: Table<Fields>,
  records: readonly Fields[],
  onConflict = '',
): Promise<void> {
  if (records.length === 0) return;
  const cells = columns.map((_, index) => `value ->> ${index}`).join();
  const rows = records.map((record) => columns.map((column) => record[column]));
  // Without a WHERE, SQLite would read ON CONFLICT as part of a join.
  await database.runAsync(
    `INSERT INTO ${name} (${columns.join()})
     SELECT ${cells} FROM jsonb_each(?) WHERE true ${onConflict}`,
    [JSON.stringify(rows)],
  );
}

export function upsertRecords<Fields extends { id: string }>(
  database: SqlDatabase,
  table: Table<Fields>,
  records: readonly Fields[],
): Promise<void> {
  const changes = table.columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  return insertRecords(
    database,
    table,
    records,
    `ON CONFLICT (id) DO UPDATE SET ${changes.join()}`,
  );
}
