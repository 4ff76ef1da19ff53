// Opens the SQLite database once, and holds the handle for the life of the app.
import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDatabase } from './services';

/** Shares one run of `open` between all callers, until it fails: the next call then tries again. */
export function openedOnce<Handle>(open: () => Promise<Handle>): () => Promise<Handle> {
  let opening: Promise<Handle> | undefined;
  return () =>
    (opening ??= open().catch((error: unknown) => {
      opening = undefined;
      throw error;
    }));
}

export function databaseOpener(name: string): () => Promise<SqlDatabase> {
  return openedOnce(() => openDatabaseAsync(`${name}.db`));
}
