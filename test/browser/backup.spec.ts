// Backing up and restoring, and a new collector's whole first visit in each language.
import { DEVICE_LOCALES } from './support/devices';
import { stallFileReads } from './support/faults';
import { sampleSpreadsheet } from './support/files';
import { GOLEM, inMarch, OWL, RANGER } from './support/records';
import { expect, test } from './support/test';

test('a backup brings back figures, photos, history and settings', async ({ app, page, ui }) => {
  const history = [inMarch(1, '30.00'), inMarch(2, '40.00')];
  await app.open([{ ...RANGER, photos: 2, history }, GOLEM]);
  await app.openSetting('Currency symbol');
  await app.confirm('£');
  await expect(ui.text('No backup yet')).toBeVisible();
  const backup = await app.shareFile('backUp');
  await expect(ui.text(/^Last backup: .+, if you saved its file$/)).toBeVisible();

  await app.load([{ ...OWL, photos: 1 }]);
  await app.openSetting('Currency symbol');
  await app.confirm('€');
  await app.pickBackup(backup);
  await expect(ui.dialog('Restore this backup?')).toContainText(
    /with 2 figures and 2 photos.*replaces the 1 figure/,
  );
  await app.expectToast('Restored 2 figures', () => app.confirm('Restore'));
  await app.goTo('Collection');
  await app.expectRows([GOLEM.name, RANGER.name]);
  await expect(ui.id('result-count')).toHaveText('2 figures · £140.00');

  await page.reload();
  await app.openFigure(RANGER.name);
  await expect(ui.id('history-entry')).toHaveText([/Mar 2.*£40\.00/, /Mar 1.*£30\.00/]);
  await expect(ui.id('photo-caption')).toHaveText('Out of box · 1/2');
  await expect(
    ui
      .button(/^View photo 1/)
      .locator('img')
      .last(),
  ).not.toHaveJSProperty('naturalWidth', 0);
  expect(await app.photoFiles()).toHaveLength(4);
});

test('a truncated, foreign or declined backup changes nothing', async ({ app, page, ui }) => {
  await app.open([RANGER]);
  const backup = await app.shareFile('backUp');
  await app.load([{ ...OWL, photos: 1 }]);
  const files = await app.photoFiles();

  const truncated = { ...backup, buffer: backup.buffer.subarray(0, -100) };
  for (const file of [truncated, sampleSpreadsheet('clean.csv')]) {
    await app.pickBackup(file);
    await expect(ui.dialog('This file cannot be restored')).toContainText(
      'collection is unchanged',
    );
    await app.confirm('Close');
  }
  await app.pickBackup(backup);
  await expect(ui.dialog('Restore this backup?')).toBeVisible();
  await app.confirm('Cancel');

  await page.reload();
  await app.expectRows([OWL.name]);
  expect(await app.photoFiles()).toEqual(files);
});

test('a backup that is cancelled or does not fit is not counted as made', async ({
  app,
  page,
  ui,
}) => {
  await app.open([{ ...RANGER, photos: 1 }]);
  const resume = await stallFileReads(page);
  await app.openSetting('Back up');
  await expect(ui.progress('Backing up…')).toBeVisible();
  await app.confirm('Cancel');
  await resume();
  await expect(ui.text('No backup yet')).toBeVisible();

  await app.setDiskFull(true);
  await app.openSetting('Back up');
  await expect(ui.dialog('No backup was made')).toContainText('not enough space');
  await app.confirm('Close');
  await expect(ui.text('No backup yet')).toBeVisible();
});

for (const [language, file, query] of [
  ['en', 'clean.csv', 'ranger 42'],
  ['ko', 'korean.csv', 'ㅅㅈㄱ'],
  ['zh', 'chinese.csv', 'senlin hulinyuan'],
]) {
  test.describe(`in ${language}`, () => {
    test.use({ locale: DEVICE_LOCALES[language] });

    test('a collector imports, looks up, backs up and restores', async ({
      app,
      context,
      t,
      ui,
    }) => {
      async function expectOwned() {
        await app.search(query);
        await expect(ui.id('owned-answer')).toContainText(t('answer.owned', { count: 1 }));
      }
      await app.open();
      await context.setOffline(true);
      await app.pickSpreadsheet(sampleSpreadsheet(file));
      await ui.id('import-confirm').click();
      await expectOwned();

      const backup = await app.shareFile('backUp');
      await app.load([]);
      await app.pickBackup(backup);
      await app.confirm(t('data.restoreConfirm'));
      await app.goTo('Collection');
      await expectOwned();
    });
  });
}
