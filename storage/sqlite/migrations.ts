// The numbered steps that bring a database up to this release. A released step never changes.
import type { SqlDatabase } from '../../device/services';
import { PRESET_CATEGORIES } from '../../inventory/presets';
import { NewerDatabaseError } from '../errors';
import { insertRecords } from './json';
import { inTransaction } from './transaction';

type Migration = (database: SqlDatabase) => Promise<void>;

// Money and item numbers are TEXT: any other type would turn "15.00" into 15 and "042" into 42.
// An item's long columns come last, so that reading the shelf stops before them.
const createTables: Migration = async (database) => {
  await database.execAsync(`
    CREATE TABLE categories (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      isPreset INTEGER NOT NULL,
      sortOrder INTEGER NOT NULL
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE items (
      id TEXT PRIMARY KEY,
      createdAt TEXT NOT NULL,
      name TEXT NOT NULL,
      series TEXT,
      itemNumber TEXT,
      categoryId TEXT NOT NULL REFERENCES categories (id),
      condition TEXT,
      size TEXT,
      variants TEXT NOT NULL,
      purchasePrice TEXT,
      currentValue TEXT,
      searchText TEXT NOT NULL,
      sortName TEXT NOT NULL,
      coverPath TEXT,
      updatedAt TEXT NOT NULL,
      type TEXT,
      purchaseDate TEXT,
      hasProtector INTEGER NOT NULL,
      sellingUrl TEXT,
      notes TEXT
    ) STRICT;
    CREATE INDEX itemsInOrder ON items (createdAt, id);

    CREATE TABLE photos (
      itemId TEXT NOT NULL REFERENCES items (id),
      sortOrder INTEGER NOT NULL,
      id TEXT NOT NULL,
      filePath TEXT NOT NULL,
      width INTEGER NOT NULL,
      height INTEGER NOT NULL,
      caption TEXT,
      createdAt TEXT NOT NULL,
      PRIMARY KEY (itemId, sortOrder)
    ) STRICT, WITHOUT ROWID;

    CREATE TABLE valueEntries (
      sequence INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      itemId TEXT NOT NULL REFERENCES items (id),
      value TEXT NOT NULL,
      recordedAt TEXT NOT NULL
    ) STRICT;
    CREATE INDEX valueEntriesByItem ON valueEntries (itemId, recordedAt, sequence, value);

    CREATE TABLE loosePhotos (filePath TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
    CREATE TABLE pendingSettings (json TEXT NOT NULL) STRICT;
  `);
  const columns = ['id', 'name', 'isPreset', 'sortOrder'] as const;
  await insertRecords(database, { name: 'categories', columns }, PRESET_CATEGORIES);
};

/** A database's `user_version` is the number of these that it has been through. */
export const MIGRATIONS: readonly Migration[] = [createTables];

export async function migrate(database: SqlDatabase, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  let version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);

  // These come after the check because the first one writes, and none works in a transaction.
  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY',
  );
  for (const migration of migrations.slice(version)) {
    version += 1;
    await inTransaction(database, async () => {
      await migration(database);
      await database.execAsync(`PRAGMA user_version = ${version}`);
    });
  }
}
