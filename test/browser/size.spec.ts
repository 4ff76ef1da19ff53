// Choosing a size, setting the missing ones, and finding a figure's other sizes.
import { JUMBO_RANGER, RANGER } from './support/records';
import { expect, test } from './support/test';

test('a size in the name is offered, never set, and a second tap clears it', async ({
  app,
  page,
  ui,
}) => {
  await app.open();
  await app.startAdding({ name: 'Moss Golem (10 inch)' });
  const offer = ui.button('The name says Jumbo. Use it');
  const chosen = page.getByRole('radio', { checked: true });
  await expect(offer).toBeVisible();
  await expect(chosen).toHaveCount(0);

  await offer.click();
  await expect(chosen).toHaveAccessibleName('Jumbo 10 in+ · 25 cm+');
  await expect(offer).toBeHidden();
  await chosen.click();
  await app.save();
  await expect(ui.id('size-card')).toContainText('Not set');
});

test('missing sizes are set at one tap each, with skip and undo', async ({ app, page, ui }) => {
  await app.open([RANGER, { name: 'Ant' }, { name: 'Bee' }, { name: 'Cat 6"' }]);
  const asked = ui.id('sizing-name');
  await app.openSheet('Size');
  await app.tap('3 figures need a size');

  await ui.radio(/^Jumbo/).click();
  await expect(asked).toHaveText('Bee');
  await ui.radio(/^Standard/).click();
  await expect(asked).toHaveText('Cat 6"');
  await app.tap('Undo');
  await expect(asked).toHaveText('Bee');
  await app.tap('Skip');
  await app.tap('The name says Super-Sized. Use it');
  await expect(ui.heading('2 sizes set')).toBeVisible();
  await app.tap('Done');

  await app.filter('size', 'Not set');
  await app.expectRows(['Bee']);
  await page.reload();
  await app.filter('size', 'Jumbo');
  await app.expectRows(['Ant']);
  await app.goTo('Statistics');
  await app.tap('1 figure needs a size');
  await expect(asked).toHaveText('Bee');
});

test('a figure links to its other sizes', { tag: '@tablet' }, async ({ app, ui }) => {
  await app.open([RANGER, RANGER, JUMBO_RANGER]);
  await app.openFigure(RANGER.name);
  await expect(ui.id('size-card')).toContainText('10 in+ · 25 cm+');
  await ui.link('Standard ×2').click();
  await expect(ui.link('Jumbo ×1')).toBeVisible();
  await expect(ui.id('size-card')).toContainText('4 in · 10 cm');
});

test.describe('with the clock held', () => {
  test.use({ now: '2025-03-01T12:00:00Z' });

  test('a double tap in the size flow sizes one figure', async ({ app, now, page, ui }) => {
    await app.open([{ name: 'Ant' }, { name: 'Bee' }]);
    await app.goTo('Statistics');
    await app.tap('2 figures need a size');
    await expect(ui.id('sizing-name')).toHaveText('Ant');
    await page.clock.pauseAt(now);
    await ui.radio(/^Jumbo/).click();
    await expect(ui.radio(/^Jumbo/)).toBeChecked();
    await ui.radio(/^Jumbo/).click();
    await page.clock.resume();

    await expect(ui.id('sizing-name')).toHaveText('Bee');
    await app.tap('Back');
    await expect(ui.button('1 figure needs a size')).toBeVisible();
  });
});
