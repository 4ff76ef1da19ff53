// Runs test/browser against the optimised browser build (dev/dist) in the installed Chromium.
// Every test runs at phone size, and those tagged @tablet at tablet size too.
import { defineConfig } from '@playwright/test';

import { chromiumPath } from './dev/chromium';
import { VIEWPORTS } from './test/browser/support/devices';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  reporter: 'dot',
  // These only end a test that is stuck, so they allow for a busy machine.
  timeout: 90_000,
  expect: { timeout: 20_000 },
  webServer: {
    // sirv takes any free port if its own is in use. Playwright puts the address in PREVIEW_URL.
    command: 'npx --no sirv dev/dist --host 127.0.0.1 --no-logs --no-clear',
    cwd: __dirname,
    wait: { stdout: /(?<preview_url>http:\/\/[\w.]+:\d+)/ },
  },
  use: {
    baseURL: process.env.PREVIEW_URL as string | undefined,
    locale: 'en-US',
    timezoneId: 'UTC',
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--deny-permission-prompts',
        // Nothing can leave the machine, whatever the app attempts.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet }, grep: /@tablet/ },
  ],
});
