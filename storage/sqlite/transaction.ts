// One SQLite transaction, which keeps the first error and recognises a full disk.
import { NoSpaceError } from '../../device/errors';
import type { SqlDatabase } from '../../device/services';

/** SQLite's own text for SQLITE_FULL. expo-sqlite passes on the text but no numeric code. */
const FULL = 'database or disk is full';

export async function inTransaction<Result>(
  database: SqlDatabase,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await database.execAsync('BEGIN');
    const result = await work();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already, and then this fails too.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw String(error).includes(FULL) ? new NoSpaceError(FULL, { cause: error }) : error;
  }
}
