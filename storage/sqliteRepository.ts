// The repository on SQLite: migrated when opened, with every call in one queue.
import type { SqlDatabase } from '../device/services';
import { createQueue } from './queue';
import type { Repository } from './repository';
import { migrate } from './sqlite/migrations';
import { inTransaction } from './sqlite/transaction';
import { sqlWriter } from './sqlite/writer';

/** Throws `NewerDatabaseError`, or SQLite's own error, and leaves such a database as it is. */
export async function openSqliteRepository(database: SqlDatabase): Promise<Repository> {
  await migrate(database);
  // Reads wait too: on the one connection, they would see a transaction's uncommitted rows.
  const enqueue = createQueue();
  const records = sqlWriter(database);
  return {
    read: (work) => enqueue(() => work(records)),
    write: (work) => enqueue(() => inTransaction(database, () => work(records))),
  };
}
