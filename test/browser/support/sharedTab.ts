// Gives each test a fresh install in a tab that its worker keeps open. A new browser context for
// every test would compile the app again each time, which more than doubles the run.
import { test as base, type Page } from '@playwright/test';

export interface Options {
  /** The time that the device's clock is stopped at, for a test that depends on the date. */
  now: string | undefined;
}

export const test = base.extend<Options & { tab: Page }, { kept: { tab?: Page; device?: string } }>(
  {
    now: [undefined, { option: true }],
    kept: [({ browser: _ }, provide) => provide({}), { scope: 'worker' }],

    tab: async ({ browser, kept, baseURL, viewport, locale, timezoneId, now }, provide) => {
      // These cannot be changed in a context once it is made.
      const device = [locale, timezoneId, now].join();
      if (!kept.tab || kept.device !== device) {
        await kept.tab?.context().close();
        kept.tab = await (await browser.newContext()).newPage();
        kept.device = device;
        if (now) await kept.tab.clock.setFixedTime(now);
      }
      const { tab } = kept;
      const context = tab.context();

      for (const other of context.pages()) if (other !== tab) await other.close();
      await tab.goto('about:blank');
      const session = await context.newCDPSession(tab);
      await Promise.all([
        session.send('Storage.clearDataForOrigin', {
          origin: baseURL!,
          storageTypes: 'file_systems,indexeddb,local_storage',
        }),
        context.setOffline(false),
        context.clearPermissions(),
        context.unrouteAll(),
        tab.setViewportSize(viewport!),
        tab.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' }),
      ]);
      await session.detach();
      await provide(tab);
    },
    page: ({ tab }, provide) => provide(tab),
    context: ({ tab }, provide) => provide(tab.context()),
  },
);
