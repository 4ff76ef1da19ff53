// What the collector sees when the database fails or a screen breaks, and that nothing is lost.
import {
  ACCEPT_WRITES,
  FIND_TABLE,
  FROM_NEWER_VERSION,
  LOSE_TABLE,
  REFUSE_WRITES,
  SPOIL_DATES,
} from './support/faults';
import { picture } from './support/files';
import { RANGER } from './support/records';
import { expect, test } from './support/test';
import { uiOf } from './support/ui';

const FAILED = 'That did not work, and nothing was changed. Try again.';

test('a failed save keeps the editor, and can be tried again', async ({ app, page, ui }) => {
  const typed = { name: 'Paper Fox', notes: 'A long story' };
  await app.open();
  await app.startAdding(typed);
  await app.addPhotos(await picture(page));
  await expect(ui.id('strip-photo')).toHaveCount(1);
  await app.sql(REFUSE_WRITES);
  await ui.id('save').click();
  await expect(ui.text(FAILED)).toBeInViewport();
  await app.expectFields(typed);

  await app.sql(ACCEPT_WRITES);
  await app.save();
  await expect(ui.id('photo-caption')).toHaveText('1/1');
  expect(await app.photoFiles()).toHaveLength(2);
});

test('a failed revaluation or delete says so and changes nothing', async ({ app, page, ui }) => {
  await app.open([{ ...RANGER, photos: 1 }]);
  const files = await app.photoFiles();
  await app.openFigure(RANGER.name);
  await app.sql(REFUSE_WRITES);

  await app.updateValue('55');
  await expect(ui.alert()).toHaveText(FAILED);
  await expect(ui.field('Current value')).toHaveValue('55');
  await app.confirm('Cancel');
  await app.deleteFigure();
  await expect(ui.dialog()).toContainText(FAILED);

  await page.reload();
  await expect(ui.id('figure-row')).toContainText('$40.00');
  expect(await app.photoFiles()).toEqual(files);
});

test('an unexpected error has a screen with a way back', async ({ app, ui, watchdog }) => {
  watchdog.allow(SPOIL_DATES.error);
  await app.open([RANGER]);
  await app.sql(SPOIL_DATES.sql);
  await ui.id('figure-row').click();
  await expect(ui.heading('Something went wrong')).toBeVisible();
  await app.tap('Back to the app');
  await app.expectRows([RANGER.name]);
});

test('a database that will not open, or is newer, is left as it is', async ({ app, page, ui }) => {
  await app.open([RANGER]);
  await app.sql(LOSE_TABLE);
  await page.reload();
  await expect(ui.heading('Your collection will not open')).toBeVisible();
  await app.sql(FIND_TABLE);
  await app.tap('Try again');
  await app.expectRows([RANGER.name]);

  await app.sql(FROM_NEWER_VERSION);
  await page.reload();
  await expect(ui.heading('Figshelf needs an update')).toBeVisible();
});

test('a second tab waits for the first to let go', async ({ app, context, page }) => {
  await app.open([RANGER]);
  const secondTab = await context.newPage();
  const second = uiOf(secondTab);
  await secondTab.goto('/');
  await expect(second.heading('Figshelf is open elsewhere')).toBeVisible();

  await page.goto('about:blank');
  await second.button('Try again').click();
  await expect(second.id('figure-row')).toContainText(RANGER.name);
});
