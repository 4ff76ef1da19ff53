// Playwright's `test` with this app's fixtures. Any test fails on a console error, an uncaught
// error or a request to another origin.
import { type ConsoleMessage, expect, type Request, type WebError } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTranslator, pickLanguage } from '../../../locales/translator';
import { App } from './app';
import { test as base } from './sharedTab';
import { type Ui, uiOf } from './ui';

export interface Fixtures {
  /** The app's text in the language of the device's locale. */
  t: TFunction;
  ui: Ui;
  app: App;
  /** A test that provokes an error or a request names it here. */
  watchdog: { allow(fault: RegExp): void };
}

export const test = base.extend<Fixtures>({
  t: ({ locale }, provide) => {
    const language = pickLanguage(locale?.split('-') ?? []);
    return provide(createTranslator(language, (count) => count.toLocaleString(locale)).t);
  },
  ui: ({ page }, provide) => provide(uiOf(page)),
  app: ({ page, ui, t }, provide) => provide(new App(page, ui, t)),

  watchdog: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      const allowed: RegExp[] = [];
      const onConsole = (message: ConsoleMessage) => {
        if (message.type() === 'error')
          faults.push(`${message.text()} (${message.location().url})`);
      };
      const onError = (uncaught: WebError) => faults.push(`Uncaught ${uncaught.error().stack}`);
      const onRequest = (request: Request) => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) faults.push(`Request to ${href}`);
      };

      context.on('console', onConsole).on('weberror', onError).on('request', onRequest);
      await provide({ allow: (fault) => allowed.push(fault) });
      context.off('console', onConsole).off('weberror', onError).off('request', onRequest);
      expect(faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
