// The Statistics tab, and the ways that it leads back into the collection.
import { GOLEM, inMarch, OWL, RANGER, THREE } from './support/records';
import { expect, test } from './support/test';
import { boxOf, fingersOn, shifted } from './support/touch';

test('the totals add up, and each bar opens the figures that it counts', async ({ app, ui }) => {
  await app.open([...THREE, { name: 'Paper Fox', purchasePrice: '20.00' }]);
  await app.search('zzqx');
  await app.goTo('Statistics');
  await expect(ui.id('total-count')).toHaveText(/^Figures\s*4$/);
  await expect(ui.id('total-value')).toContainText('$168.00');
  await expect(ui.id('total-cost')).toContainText('$35.00');
  await expect(ui.id('total-gain')).toContainText(/166\.7%.*\+\$25\.00.*1 of 4 figures/);

  for (const [bar, names] of [
    ['Movies: 2 figures', [RANGER.name, OWL.name]],
    ['Mint: 2 figures', [GOLEM.name, RANGER.name]],
    ['Not set: 1 figure', ['Paper Fox']],
    [/^Standard 1 \$40\.00.*\$25\.00 \(166\.7%\)/, [RANGER.name]],
  ]) {
    await app.tap(bar);
    await app.expectRows(names);
    await app.goTo('Statistics');
  }
});

test(
  'the top 10 is ranked by value and opens its figures',
  { tag: '@tablet' },
  async ({ app, ui }) => {
    const robots = [...'ABCDEFGHIJKL'].map((letter, at) => ({
      name: `Robot ${letter}`,
      currentValue: `${at + 1}.00`,
    }));
    const ranked = robots.map(({ name }) => name).reverse();
    await app.open([{ name: 'Priceless' }, ...robots]);
    await app.goTo('Statistics');
    await app.expectRows(ranked.slice(0, 10), 'top-row');

    await ui.id('top-row').first().click();
    await expect(ui.heading('Robot L')).toBeVisible();
    await app.deleteFigure();
    await app.expectRows(ranked.slice(1, 11), 'top-row');
  },
);

test('touching the chart shows that day, and a caption explains cleared values', async ({
  app,
  page,
  ui,
}) => {
  await app.open([
    { name: 'Ant', history: [inMarch(1, '40.00'), inMarch(3, '550.00'), inMarch(3, '55.00')] },
    { name: 'Bee', history: [inMarch(2, '10.00')] },
  ]);
  await app.goTo('Statistics');
  const reading = ui.id('chart-reading');
  await expect(reading).toHaveText('Mar 3, 2024 · $65.00');
  await expect(
    ui.image(/^Chart of value from Mar 1.*Lowest \$40\.00, highest \$65\.00/),
  ).toBeVisible();

  await ui.id('chart').tap();
  await expect(reading).toHaveText('Mar 2, 2024 · $50.00');
  const { centre, width } = await boxOf(ui.id('chart'));
  await (await fingersOn(page)).swipe(shifted(centre, 0.4 * width), -0.8 * width);
  await expect(reading).toHaveText('Mar 1, 2024 · $40.00');

  await ui.id('top-row').filter({ hasText: 'Bee' }).click();
  await app.tap('Edit');
  await app.fill({ currentValue: '' });
  await app.save();
  await app.tap('Back');
  await expect(ui.id('total-value')).toContainText('$55.00');
  await expect(ui.id('timeline')).toContainText(/\$65\.00.*values that you have since cleared/);
});
