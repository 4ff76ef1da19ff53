// Importing a spreadsheet through its preview, and exporting one.
import { REFUSE_WRITES, stallFileReads } from './support/faults';
import { sampleSpreadsheet, spreadsheet } from './support/files';
import { GOLEM, RANGER } from './support/records';
import { expect, test } from './support/test';

test(
  'a file is previewed and imported, and a second time adds nothing',
  { tag: '@tablet' },
  async ({ app, ui }) => {
    const summary = ui.id('import-summary');
    await app.open();
    await app.pickSpreadsheet(sampleSpreadsheet('clean.csv'));
    await expect(summary).toContainText(/3 figures will be added.*New category: Board games/);
    await app.expectToast('Added 3 figures', () => ui.id('import-confirm').click());
    await expect(ui.id('result-count')).toHaveText('3 figures · $1,300.49');

    await app.goTo('Settings');
    await app.pickSpreadsheet(sampleSpreadsheet('clean.csv'));
    await expect(summary).toContainText('3 in this file are already in your collection.');
    await expect(ui.id('import-confirm')).toBeDisabled();
    await ui.toggle('Add anyway').click();
    await app.tap('Add 3 figures');
    await expect(ui.id('result-count')).toHaveText('6 figures · $2,600.98');
  },
);

test('an ambiguous date is asked about before anything is added', async ({ app, ui }) => {
  await app.open();
  await app.pickSpreadsheet(sampleSpreadsheet('ambiguous-dates.csv'));
  await expect(ui.text('Does the day or the month come first?')).toBeVisible();
  await expect(ui.id('import-confirm')).toBeDisabled();
  await ui.radio('Month first').click();
  await expect(ui.id('import-summary')).toContainText('Mar 4, 2024');
  await ui.radio('Day first').click();
  await ui.id('import-confirm').click();
  await app.openFigure(RANGER.name);
  await expect(ui.id('figure')).toContainText(/Purchase date\s*Apr 3, 2024/);
});

test('columns can be reassigned', async ({ app, ui }) => {
  await app.open();
  await app.pickSpreadsheet(spreadsheet('Who,Series,Where\nPaper Fox,Folded Tales,Attic\n'));
  await expect(ui.text(/set the one that holds the figures’ names to Name/)).toBeVisible();
  await app.choose('Who: Leave out', 'Name');
  await expect(ui.id('import-summary')).toContainText('Columns left out: Where');
  await app.choose('Where: Leave out', 'Keep in Notes');
  await app.tap('Add 1 figure');
  await app.openFigure('Paper Fox');
  await expect(ui.id('figure')).toContainText(/Folded Tales.*Notes.*Attic/);
});

test('the preview names what it leaves out and cannot read', async ({ app, ui }) => {
  await app.open();
  await app.pickSpreadsheet(sampleSpreadsheet('status.csv'));
  await expect(ui.id('import-left-out')).toContainText(/2 rows left out.*Row 3.*Not owned.*Row 4/);
  await app.tap('Back');
  await expect(ui.heading('No figures yet')).toBeVisible();

  await app.pickSpreadsheet(sampleSpreadsheet('bad-cells.csv'));
  await expect(ui.id('import-left-out')).toContainText(/Row 3.*No name/);
  for (const cell of [
    /Row 2 · Paid\s*Not an amount/,
    /Row 4 · Purchase date\s*In the future/,
    /Row 4 · Condition\s*Not one of the choices/,
  ]) {
    await expect(ui.id('import-unreadable')).toContainText(cell);
  }
  await ui.id('import-confirm').click();
  await app.openFigure(RANGER.name);
  await expect(ui.id('figure')).toContainText('£21.52 + £2.45 P&P');
});

test('a refusal names its cause, and nothing is added', async ({ app, ui }) => {
  await app.open();
  for (const [file, cause] of [
    [sampleSpreadsheet('windows-1252.csv'), /encoding is not UTF-8.*CSV UTF-8/],
    [spreadsheet('PK\x03\x04', 'figures.xlsx'), /This is a workbook.*CSV UTF-8/],
    [spreadsheet('%PDF-1.7', 'figures.pdf'), /not a spreadsheet/],
    [spreadsheet('Name,Series\n'), /no rows/],
  ]) {
    await app.pickSpreadsheet(file);
    await expect(ui.dialog('This file cannot be imported')).toContainText(cause);
    await app.confirm('Close');
  }

  await app.pickSpreadsheet(spreadsheet('Name,Quantity\nPaper Fox,100001\n'));
  await expect(ui.text(/more than 100,000 figures/)).toBeVisible();
  await expect(ui.id('import-confirm')).toBeDisabled();

  await app.choose('Quantity', 'Leave out');
  await app.sql(REFUSE_WRITES);
  await app.tap('Add 1 figure');
  await expect(ui.dialog('Nothing was imported')).toBeVisible();
  await app.confirm('Close');
  await app.tap('Back');
  await expect(ui.heading('No figures yet')).toBeVisible();
});

test('an export imported into an empty app gives the same figures', async ({ app, ui }) => {
  const figures = [
    { ...GOLEM, type: 'TOWN', purchaseDate: '2024-03-04', hasProtector: true, notes: 'A, "b"\nc' },
    { name: '숲지기', series: '云上茶馆', itemNumber: '007', sellingUrl: 'https://shop.example/7' },
    { name: '=1+1', purchasePrice: '0.00' },
  ];
  async function readFigures() {
    const texts = [];
    for (const { name } of figures) {
      await app.openFigure(name);
      // The day that a figure was added is not exported, and midnight may pass meanwhile.
      texts.push((await ui.id('figure').innerText()).replace(/Date added\n.*/, ''));
      await app.backToList();
    }
    return texts;
  }
  await app.open(figures);
  const before = await readFigures();
  const exported = await app.shareFile('export');
  expect(exported.name).toMatch(/\.csv$/);

  await app.load([]);
  await app.pickSpreadsheet(exported);
  await app.tap('Add 3 figures');
  expect(await readFigures()).toEqual(before);
});

test('Cancel while a file is being read leads to no preview and no error', async ({
  app,
  page,
  ui,
}) => {
  await app.open();
  const resume = await stallFileReads(page);
  await app.pickSpreadsheet(sampleSpreadsheet('clean.csv'));
  await expect(ui.dialog('Reading the file…')).toBeVisible();
  await app.confirm('Cancel');
  await resume();
  await expect(ui.dialog()).toBeHidden();
  await expect(ui.heading('No figures yet')).toBeVisible();
});
