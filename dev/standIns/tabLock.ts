// Claims SQLite for this tab. The browser keeps all of an origin's databases in one pool of files,
// which a second tab would wait for without end.
import { openedOnce } from '../../device/database';
import { DatabaseInUseError } from '../../device/errors';

/** Long enough for the page that a reload replaces to let go. */
const PATIENCE_MS = 1500;

function request(options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const holdUntilClosed = (lock: Lock | null) => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    };
    navigator.locks.request('sqlite', options, holdUntilClosed).catch(() => resolve(false));
  });
}

export const claimDatabase = openedOnce(async () => {
  // A busy page could run out of patience before it hears that nobody holds the lock.
  if (await request({ ifAvailable: true })) return;
  if (!(await request({ signal: AbortSignal.timeout(PATIENCE_MS) })))
    throw new DatabaseInUseError();
});
