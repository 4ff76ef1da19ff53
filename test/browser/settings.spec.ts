// Categories, the currency symbol, the device's locale and About.
import { GOLEM, RANGER, THREE } from './support/records';
import { expect, test } from './support/test';

test('categories are added, renamed and deleted', async ({ app, ui }) => {
  const custom = ui.id('custom-category');
  async function expectGolemUnder(category) {
    await app.tap('Back');
    await app.goTo('Collection');
    await app.search(category);
    await app.expectRows([GOLEM.name]);
  }
  await app.open(THREE);
  await app.openSetting('Categories');
  await expect(ui.button(/^Delete/), 'presets cannot be deleted').toHaveCount(1);

  await app.tap('New category');
  await app.answerPrompt(' ');
  await expect(ui.alert()).toHaveText('Enter a name.');
  await app.answerPrompt('영화');
  await expect(ui.alert()).toHaveText('There is already a category with this name.');
  await app.answerPrompt('Comics');
  await app.tap('Rename Board games');
  await app.answerPrompt('Tabletop');
  await expect(custom).toHaveText([/Tabletop.*1 figure/, /Comics.*0 figures/]);
  await expectGolemUnder('tabletop');

  await app.openSetting('Categories');
  await app.tap('Delete Tabletop');
  await expect(ui.dialog()).toContainText('1 figure moves to Other.');
  await app.confirm('Delete');
  await expect(custom).toHaveText([/Comics/]);
  await expectGolemUnder('other');
});

test('deleting the category that the list is filtered to hides nothing', async ({ app }) => {
  await app.open([RANGER, GOLEM]);
  await app.filter('categoryId', 'Board games');
  await app.openSetting('Categories');
  await app.tap('Delete Board games');
  await app.confirm('Delete');
  await app.tap('Back');
  await app.goTo('Collection');
  await app.expectRows([GOLEM.name, RANGER.name]);
});

test('the currency symbol relabels amounts and is remembered', async ({ app, page, ui }) => {
  await app.open([RANGER]);
  await app.openSetting('Currency symbol');
  await expect(ui.dialog()).toContainText('Amounts are never converted.');
  await app.answerPrompt('');
  await expect(ui.alert()).toHaveText('Enter a symbol.');
  await app.answerPrompt('R$');
  await app.goTo('Collection');
  await expect(ui.id('figure-row')).toContainText('R$40.00');

  await app.openSetting('Currency symbol');
  await app.confirm('₩');
  await expect(ui.button(/^Currency symbol · ₩/)).toBeVisible();
  await page.reload();
  await expect(ui.id('result-count')).toHaveText('1 figure · ₩40');
});

test('About states privacy, data loss and independence', async ({ app, ui }) => {
  await app.open();
  await app.openSetting('About');
  for (const statement of [
    /^Version \d+\.\d+\.\d+$/,
    /No data leaves this device/,
    /Uninstalling Figshelf deletes your collection/,
    /not affiliated with/,
  ]) {
    await expect(ui.text(statement)).toBeVisible();
  }
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('numbers and dates are German, whatever the language', async ({ app, ui }) => {
    await app.open([{ ...RANGER, purchaseDate: '2024-03-04' }]);
    await app.startEditing(RANGER.name);
    await expect(ui.id('price')).toHaveValue('15,00');
    await app.fill({ purchasePrice: '12.000', currentValue: '15.000,5' });
    await app.save();
    const inGerman = /15\.000,50.*12\.000,00.*3\.000,50 \(25,0%\).*4\. März 2024/;
    await expect(ui.id('figure')).toContainText(inGerman);

    await app.backToList();
    await app.goTo('Settings');
    await ui.radio('中文').click();
    await ui.tab('收藏').click();
    await app.openFigure(RANGER.name);
    await expect(ui.id('figure')).toContainText('购买日期');
    await expect(ui.id('figure')).toContainText(inGerman);
  });
});
