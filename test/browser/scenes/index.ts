// Every screen, sheet, dialog and state, for the accessibility test and for the screenshots.
import type { Locator, Page } from '@playwright/test';
import maxBy from 'lodash/maxBy';

import { PALETTES } from '../../../constants/colors';
import { sampleRecords } from '../../../dev/sample/figures';
import { test } from '../support/test';
import * as collectionTours from './collection';
import * as editorTours from './editor';
import * as settingsTours from './settings';
import type { Scene } from './tour';

const TOURS = { ...collectionTours, ...editorTours, ...settingsTours };
/** Between them, these show the rail, the pane beside the list and the pages in two columns. */
const TABLET_TOURS = [TOURS.empty, TOURS.extremes, TOURS.figure];
const NOW = '2025-06-18T12:00:00Z';

type Theme = keyof typeof PALETTES;

function sampleOf(allPictures: boolean) {
  const records = sampleRecords(new Date(NOW));
  const star = maxBy(records, ({ currentValue }) => Number(currentValue))!;
  const wordy = maxBy(records, ({ name }) => name.length)!;
  const figures = records.map((each) =>
    allPictures || each === star ? each : { ...each, photos: 0 },
  );
  return { figures, star, wordy };
}

async function showIn(page: Page, theme: Theme) {
  await page.emulateMedia({ colorScheme: theme });
  await page.waitForFunction((canvas) => {
    const { style } = document.createElement('div');
    style.backgroundColor = canvas;
    return document.documentElement.style.backgroundColor === style.backgroundColor;
  }, PALETTES[theme].canvas);
  // Sheets and dialogs follow in a render of their own.
  await page.evaluate(() => scheduler.postTask(() => undefined, { priority: 'background' }));
}

/** Declares a test for each tour, which calls `visit` at each scene in each theme. */
export function visitScenes(
  { allPictures }: { allPictures: boolean },
  visit: (page: Page, scene: Scene, theme: Theme) => Promise<void>,
) {
  const sample = sampleOf(allPictures);
  test.use({ now: NOW });

  for (const [title, tour] of Object.entries(TOURS)) {
    test(
      title,
      { tag: TABLET_TOURS.includes(tour) ? '@tablet' : [] },
      async ({ app, page, t, ui, watchdog }) => {
        test.slow();
        const themes: Theme[] = ['light', 'dark'];
        async function scene(name: string, subject: Locator, length?: 'long') {
          await subject.first().scrollIntoViewIfNeeded();
          for (const theme of themes) {
            await showIn(page, theme);
            await visit(
              page,
              { name: `${title}-${name}`, subject: subject.first(), long: !!length },
              theme,
            );
          }
          // The next scene starts in the theme that is showing.
          themes.reverse();
        }
        await tour({ app, page, t, ui, watchdog, sample, scene });
      },
    );
  }
}
