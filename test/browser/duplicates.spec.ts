// The "Possible duplicate" banner in the editor.
import { OWL, RANGER } from './support/records';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

test('it gives its reason, ranks its matches and names the sizes', async ({ app, ui }) => {
  await app.open([{ name: RANGER.name, series: 'Park Life', itemNumber: '9' }, RANGER]);
  const banner = ui.id('duplicate-banner');

  await app.startAdding({ name: ' forest  RANGER' });
  await expect(banner).toContainText('Same name.');
  await app.fill({ name: 'Forest' });
  await expect(banner).toBeHidden();
  await app.fill({ series: 'trail heroes', itemNumber: '#042' });
  await expect(banner).toContainText('Same series and number.');
  await app.fill({ name: RANGER.name });
  await expect(banner).toContainText('Same name, series and number.');
  await ui.radio(/^Jumbo/).click();
  await expect(banner).toContainText('You own this in Standard. This one is Jumbo.');

  await expect(ui.id('duplicate-match')).toHaveText([/Trail Heroes · #42.*Standard/]);
  await app.tap('Show 1 more');
  await expect(ui.id('duplicate-match')).toHaveText([/Trail Heroes/, /Park Life · #9/]);
});

test('it is announced without taking the focus or covering the field', async ({
  app,
  page,
  ui,
}) => {
  await app.open([OWL]);
  await app.startAdding();
  await expect(ui.id('name')).toBeFocused();
  await page.keyboard.type(OWL.name);

  const banner = ui.id('duplicate-banner');
  await expect(banner.locator('[aria-live]')).toContainText('Possible duplicate');
  expect((await boxOf(banner)).y).toBeGreaterThan((await boxOf(ui.id('item-number'))).bottom);
  await page.keyboard.type('et');
  await expect(ui.id('name')).toHaveValue('Night Owlet');
  await expect(banner).toBeHidden();
});

test(
  'following its link and coming back keeps the draft',
  { tag: '@tablet' },
  async ({ app, ui }) => {
    await app.open([RANGER, OWL]);
    await app.startEditing(OWL.name);
    await expect(ui.id('name')).toHaveValue(OWL.name);
    await expect(ui.id('duplicate-banner'), 'a figure is not its own duplicate').toBeHidden();

    await app.fill({ itemNumber: '42', notes: 'Misprinted box' });
    await ui.id('duplicate-match').click();
    await expect(ui.heading(RANGER.name)).toBeVisible();
    await app.tap('Back');
    await expect(ui.field('Notes')).toHaveValue('Misprinted box');
    await app.save();
    await expect(ui.id('figure')).toContainText(/Night Owl.*#42.*Misprinted box/);
  },
);
