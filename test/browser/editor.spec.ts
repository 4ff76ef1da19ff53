// Filling in and saving a figure.
import { RANGER, THREE } from './support/records';
import { expect, test } from './support/test';
import { boxOf, fingersOn } from './support/touch';

test('every field is saved, shown and offered for editing again', async ({ app, page, ui }) => {
  const typed = {
    name: 'Chef Éclair',
    series: 'Bake Brigade',
    itemNumber: 'SE-07',
    purchasePrice: '14.95',
    currentValue: '12.50',
    sellingUrl: 'https://shop.example/chef',
    notes: 'Dent, top left\nSigned',
  };
  const choices = [
    ui.radio(/^Super-Sized/),
    ui.radio('Near Mint'),
    ui.radio('Ride'),
    ui.checkbox('Glow in the Dark'),
    ui.checkbox('Chase'),
    ui.toggle('Protector case'),
  ];
  await app.open();
  await app.startAdding(typed);
  for (const choice of choices) await choice.click();
  await app.save();

  await page.reload();
  await app.openFigure(typed.name);
  for (const fact of [
    'Bake Brigade · #SE-07 · Other',
    '−$2.45 (−16.4%)',
    /Size\s*Super-Sized/,
    /Condition\s*Near Mint/,
    /Type\s*Ride/,
    /Variant\s*Chase, Glow in the Dark/,
    /Protector case\s*Yes/,
    typed.sellingUrl,
    typed.notes,
  ]) {
    await expect(ui.id('figure')).toContainText(fact);
  }

  await app.tap('Edit');
  await app.expectFields(typed);
  for (const choice of choices) await expect(choice).toBeChecked();
});

test('each error is shown by its field, and Save goes to the first', async ({ app, ui }) => {
  const mistakes = [
    ['Name', 'x'.repeat(121), 'Use 120 characters or fewer.', 'Paper Fox'],
    ['Series', 'x'.repeat(121), 'Use 120 characters or fewer.', ''],
    ['Item number', '1'.repeat(21), 'Use 20 characters or fewer.', ''],
    ['Purchase price', '-1', 'The amount cannot be negative.', '14,95'],
    ['Current value', '1.005', 'Use two decimal places at most.', '15,000'],
    ['Selling URL', 'www.x.example', 'Enter a full link that begins with http:// or https://', ''],
    ['Notes', 'x'.repeat(5001), 'Use 5,000 characters or fewer.', ''],
  ];
  await app.open();
  await app.startAdding();
  for (const [label, mistake] of mistakes) await ui.field(label).fill(mistake);

  for (const [at, [label, mistake, , correction]] of mistakes.entries()) {
    await ui.id('save').click();
    await expect(ui.alert()).toHaveText(mistakes.slice(at).map(([, , error]) => error));
    await expect(ui.field(label)).toBeFocused();
    await expect(ui.field(label)).toBeInViewport();
    await expect(ui.field(label)).toHaveValue(mistake);
    await ui.field(label).fill(correction);
  }
  await app.save();
  await expect(ui.id('value-card')).toContainText(/\$15,000\.00.*\$14\.95/);
});

test('the category picker finds a category or creates it', async ({ app, ui }) => {
  await app.open();
  await app.startAdding({ name: 'Wool Baron' });
  await app.openSheet('Category: Other');
  await ui.searchBox().fill('영화');
  await expect(ui.radio()).toHaveText([/^Movies/]);
  await expect(ui.button(/^Create/)).toBeHidden();

  await ui.searchBox().fill(' Board games ');
  await app.tap('Create “Board games”');
  await expect(ui.button('Category: Board games')).toBeVisible();
  await app.save();
  await app.backToList();
  await app.search('board');
  await expect(ui.id('result-count')).toHaveText('1 of 1 figure');
});

test('Series suggests those already used', async ({ app, ui }) => {
  await app.open(THREE);
  await app.startAdding({ name: 'Cellar Dragon' });
  await ui.id('series').click();
  await expect(ui.button(/^Use series/)).toHaveText(['Deep Dungeon', 'Trail Heroes']);
  await ui.id('series').fill('dun');
  await expect(ui.button(/^Use series/)).toHaveText(['Deep Dungeon']);
  await app.tap('Use series Deep Dungeon');
  await expect(ui.id('series')).toHaveValue('Deep Dungeon');
  await expect(ui.id('item-number')).toBeFocused();
  await app.save();
  await expect(ui.text('Deep Dungeon · Other')).toBeVisible();
});

test('Save and add another keeps the series, category and date', async ({ app, ui }) => {
  await app.open();
  await app.startAdding({
    name: 'Paper Fox',
    series: 'Folded Tales',
    itemNumber: '12',
    currentValue: '9',
  });
  await app.choose('Category', 'Animation');
  await ui.radio(/^Jumbo/).click();
  await app.openSheet('Purchase date');
  await app.tap('Today');
  await app.expectToast('Added Paper Fox', () => app.tap('Save and add another'));

  await app.expectFields({ name: '', series: 'Folded Tales', itemNumber: '', currentValue: '' });
  await expect(ui.id('name')).toBeFocused();
  await expect(ui.radio(/^Jumbo/)).not.toBeChecked();
  await expect(ui.button('Category: Animation')).toBeVisible();
  await expect(ui.button(/^Purchase date: .* \d{4}$/)).toBeVisible();
  await app.fill({ name: 'Paper Crane' });
  await app.save();
  await app.backToList();
  await app.expectRows(['Paper Fox', 'Paper Crane']);
});

test('a double tap on Save makes one figure and one entry', async ({ app, page, ui }) => {
  await app.open();
  await app.startAdding({ name: RANGER.name, currentValue: '40' });
  const fingers = await fingersOn(page);
  await fingers.doubleTap((await boxOf(ui.id('save'))).centre);
  await expect(page.getByTestId('figure')).toBeVisible();

  await page.reload();
  await app.expectRows([RANGER.name]);
  await app.openFigure(RANGER.name);
  await expect(ui.id('history-entry')).toHaveCount(1);
});
