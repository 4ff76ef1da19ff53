// Ways to make the real database fail, and the real files slow, under the screens.
import type { Page } from '@playwright/test';

export const REFUSE_WRITES = 'PRAGMA query_only = ON';
export const ACCEPT_WRITES = 'PRAGMA query_only = OFF';

/** These two show at the next start. */
export const FROM_NEWER_VERSION = 'PRAGMA user_version = 9999';
export const LOSE_TABLE = 'ALTER TABLE items RENAME TO lost';
export const FIND_TABLE = 'ALTER TABLE lost RENAME TO items';

/** Drawing a figure's screen then throws `error`. */
export const SPOIL_DATES = { sql: "UPDATE items SET createdAt = 'never'", error: /RangeError/ };

/** Holds every job at its first read of a file, until the function returned is called. */
export async function stallFileReads(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    Blob.prototype.arrayBuffer = function () {
      return promise.then(() => new Response(this).arrayBuffer());
    };
    return { open: resolve };
  });
  return () => gate.evaluate(({ open }) => open());
}
