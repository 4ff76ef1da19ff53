// Finds the installed Chromium for Playwright, so that nothing has to download a browser.
import { existsSync } from 'node:fs';
import path from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'];

export function chromiumPath(): string {
  const { PATH = '', CHROMIUM_PATH } = process.env as Record<string, string | undefined>;
  const folders = PATH.split(path.delimiter);
  const usual = [
    ...COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command))),
    ...MAC_APPS.map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`),
  ];
  const found = CHROMIUM_PATH || usual.find((candidate) => existsSync(candidate));
  if (!found) throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
  return found;
}
