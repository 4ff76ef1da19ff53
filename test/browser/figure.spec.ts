// A figure's own screen: its value history, its selling link and deleting it.
import { inMarch, RANGER } from './support/records';
import { expect, test } from './support/test';

test('Update value says what is wrong, and records even an unchanged value', async ({
  app,
  ui,
}) => {
  await app.open([RANGER]);
  await app.startEditing(RANGER.name);
  await app.fill({ currentValue: '40' });
  await app.save();
  await expect(ui.id('history-entry')).toHaveCount(1);

  await app.updateValue('1e3');
  await expect(ui.alert()).toHaveText(/^Enter an amount in digits/);
  await app.answerPrompt('10000000');
  await expect(ui.alert()).toHaveText(/^The most is \$?9,999,999\.99/);
  await app.answerPrompt('40');
  await expect(ui.id('history-entry')).toHaveText([/\$40\.00/, /\$40\.00/]);
});

test('deleting a mistyped entry restores the value before it', async ({ app, ui }) => {
  const history = [inMarch(1, '40.00'), inMarch(3, '550.00')];
  await app.open([{ ...RANGER, currentValue: '550.00', history }]);
  await app.openFigure(RANGER.name);
  await app.tap('Delete $550.00 from Mar 3, 2024');
  await app.confirm('Cancel');
  await app.tap('Delete $550.00 from Mar 3, 2024');
  await app.confirm('Delete');
  await expect(ui.id('history-entry')).toHaveText([/Mar 1, 2024.*\$40\.00/]);
  await expect(ui.id('value-card')).toContainText(/Current value\s*\$40\.00/);

  await app.tap('Delete $40.00 from Mar 1, 2024');
  await app.confirm('Delete');
  await expect(ui.id('value-card')).toContainText(/Current value\s*—.*Gain\s*—/);
  await app.backToList();
  await expect(ui.id('figure-row')).not.toContainText('$');
});

test('the selling link is fetched only when it is tapped', async ({
  app,
  context,
  ui,
  watchdog,
}) => {
  const fetched = [];
  watchdog.allow(/^Request to https:\/\/shop\.example\/42$/);
  await context.route('https://shop.example/**', (route) => {
    fetched.push(route.request().url());
    return route.fulfill({ body: 'The listing' });
  });
  await app.open();
  await app.startAdding({ name: RANGER.name, sellingUrl: ' HTTPS://shop.example/42 ' });
  await app.save();
  await expect(ui.link(/^Selling URL/)).toBeVisible();
  expect(fetched).toEqual([]);

  const [browser] = await Promise.all([
    context.waitForEvent('page'),
    ui.link(/^Selling URL/).click(),
  ]);
  await expect(browser.getByText('The listing')).toBeVisible();
  expect(fetched).toEqual(['https://shop.example/42']);
});

test(
  'Delete asks first, and the last figure leaves an empty shelf',
  { tag: '@tablet' },
  async ({ app, ui }) => {
    await app.open([RANGER]);
    await app.openFigure(RANGER.name);
    await app.tap('Delete');
    await expect(ui.dialog('Delete “Forest Ranger”?')).toBeVisible();
    await app.confirm('Cancel');
    await app.deleteFigure();
    await expect(ui.heading('No figures yet')).toBeVisible();
  },
);
