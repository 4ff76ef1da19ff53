// A real SQLite for tests and benchmarks: sql.js behind the calls that the app makes of expo-sqlite.
import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '../device/services';

export async function sqljsDatabase(file?: Uint8Array) {
  const { Database } = await initSqlJs();
  const engine = new Database(file && Uint8Array.from(file));
  const database: SqlDatabase = {
    execAsync: async (sql) => void engine.run(sql),
    runAsync: async (sql, values) => database.getAllAsync(sql, values),
    async getAllAsync<Row>(sql: string, values: SqlValue[]) {
      const statement = engine.prepare(sql, values);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
  return { database, engine };
}
