// Sets up `npm run screenshots`: one Playwright project for each size and language. Narrow it with
// `npm run screenshots -- --project phone-ko --grep editor` (a project's name may hold a `*`).
import { defineConfig } from '@playwright/test';

import tests from '../playwright.config';
import { DEVICE_LOCALES, VIEWPORTS } from '../test/browser/support/devices';

export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: 'screenshots.ts',
  outputDir: '../test-results',
  projects: Object.entries(VIEWPORTS).flatMap(([size, viewport]) =>
    Object.entries(DEVICE_LOCALES).map(([language, locale]) => ({
      name: `${size}-${language}`,
      use: { viewport, locale, deviceScaleFactor: 2 },
    })),
  ),
});
