// The twelve acceptance checks, at phone and tablet size, with the network off after loading.
import { picture } from './support/files';
import { GOLEM, OWL, RANGER, THREE, THREE_BY_VALUE } from './support/records';
import { test as online, expect } from './support/test';

const test = online.extend({
  openOffline: ({ app, context }, provide) =>
    provide(async (records) => {
      await app.open(records);
      await context.setOffline(true);
    }),
  /** The browser needs the network to fetch the app again; a phone has it installed. */
  restart: ({ page, context }, provide) =>
    provide(async () => {
      await context.setOffline(false);
      await page.reload();
    }),
});

test.describe('acceptance', { tag: '@tablet' }, () => {
  test('1. a fresh install is empty', async ({ app, ui, openOffline }) => {
    await openOffline();
    await expect(ui.heading('No figures yet')).toBeVisible();
    await app.goTo('Statistics');
    await expect(ui.heading('Add figures to see statistics.')).toBeVisible();
  });

  test('2. an added figure shows its gain and outlasts a restart', async ({
    app,
    ui,
    openOffline,
    restart,
  }) => {
    await openOffline();
    await app.startAdding();
    await ui.id('name').fill('Forest Ranger');
    await ui.id('series').fill('Trail Heroes');
    await ui.id('item-number').fill('42');
    await app.choose('Category', 'Movies');
    await ui.radio('Mint').click();
    await ui.id('price').fill('15.00');
    await ui.id('value').fill('40.00');
    await app.save();

    await expect(ui.text('Trail Heroes · #42 · Movies')).toBeVisible();
    await expect(ui.id('value-card')).toContainText('$25.00 (166.7%)');
    await app.backToList();
    for (const part of ['Forest Ranger', 'Trail Heroes · #42', 'Mint', '$40.00']) {
      await expect(ui.id('figure-row')).toContainText(part);
    }
    await restart();
    await app.expectRows(['Forest Ranger']);
  });

  test('3. a blank name is refused and nothing is saved', async ({ app, ui, openOffline }) => {
    await openOffline();
    await app.startAdding({ name: '   ', currentValue: '40' });
    await ui.id('save').click();
    await expect(ui.alert()).toHaveText(['Enter a name.']);
    await app.discard();
    await expect(ui.heading('No figures yet')).toBeVisible();
  });

  test('4. a possible duplicate is flagged and still saves', async ({ app, ui, openOffline }) => {
    await openOffline([RANGER]);
    await app.startAdding({ name: 'Park Warden', series: 'Trail Heroes', itemNumber: '42' });
    await expect(ui.id('duplicate-banner')).toContainText('Possible duplicate');
    await app.save();
    await app.backToList();
    await app.expectRows([RANGER.name, 'Park Warden']);
  });

  test('5. the list narrows at each keystroke', async ({ app, ui, openOffline }) => {
    await openOffline([
      RANGER,
      { name: 'Train Driver', category: 'Games', currentValue: '20.00' },
      { name: 'Tin Drummer', category: 'Music', currentValue: '10.00' },
    ]);
    const all = [RANGER.name, 'Train Driver', 'Tin Drummer'];
    for (const [key, left] of Object.entries({ t: 3, r: 2, a: 2, i: 2, l: 1 })) {
      await ui.id('search').press(key);
      await expect(ui.id('result-count')).toHaveText(`${left} of 3 figures`);
      await app.expectRows(all.slice(0, left));
    }
    await app.tap('Clear search');
    await app.expectRows(all);
  });

  test('6. Mint figures are listed by value, highest first', async ({ app, openOffline }) => {
    await openOffline(THREE);
    await app.filter('condition', 'Mint');
    await app.choose('Sort by', 'Value Lowest first');
    await app.expectRows([RANGER.name, GOLEM.name]);
    await app.choose('Sort by', 'Value Highest first');
    await app.expectRows([GOLEM.name, RANGER.name]);
  });

  test('7. with the camera denied, Library still adds a photo', async ({
    app,
    page,
    ui,
    openOffline,
  }) => {
    await openOffline();
    await app.startAdding({ name: 'Forest Ranger' });
    await app.tap('Camera');
    await expect(ui.text('Camera access is off')).toBeVisible();
    await app.tap('Open settings');
    await expect(ui.id('system-settings')).toBeVisible();
    await app.confirm('Done');

    await app.addPhotos(await picture(page));
    await expect(ui.id('strip-photo')).toHaveCount(1);
    await app.save();
    await expect(ui.id('photo-caption')).toHaveText('1/1');
  });

  test('8. a new value joins the history and the totals', async ({ app, ui, openOffline }) => {
    await openOffline([RANGER, OWL]);
    await app.goTo('Statistics');
    await expect(ui.id('total-value')).toContainText('$68.00');
    await app.goTo('Collection');
    await app.openFigure(RANGER.name);
    await app.updateValue('55.00');
    await expect(ui.id('history-entry')).toHaveText([/\$55\.00/, /\$40\.00/]);

    await app.backToList();
    await app.goTo('Statistics');
    await expect(ui.id('total-value')).toContainText('$83.00');
    await expect(ui.id('total-gain')).toContainText('+$40.00');
  });

  test('9. deleting a figure removes its photo files', async ({ app, openOffline }) => {
    await openOffline([{ ...RANGER, photos: 3 }, OWL]);
    expect(await app.photoFiles(), 'three photos and their thumbnails').toHaveLength(6);
    await app.openFigure(RANGER.name);
    await app.deleteFigure();
    await app.expectRows([OWL.name]);
    await expect.poll(() => app.photoFiles()).toEqual([]);
  });

  test('10. Share sends the name and link, and no price or notes', async ({
    app,
    ui,
    openOffline,
  }) => {
    await openOffline([{ ...RANGER, sellingUrl: 'https://shop.example/42', notes: 'In the safe' }]);
    await app.openFigure(RANGER.name);
    await app.tap('Share');
    await expect(ui.id('share-sheet').getByRole('paragraph')).toHaveText(
      'Forest Ranger · Trail Heroes · #42 https://shop.example/42',
    );
  });

  test('11. add, edit, search and Statistics work in airplane mode', async ({
    app,
    page,
    ui,
    openOffline,
  }) => {
    await openOffline(THREE);
    await expect.poll(() => page.evaluate(() => navigator.onLine)).toBe(false);
    await app.startAdding({ name: '钢铁侠', currentValue: '10' });
    await app.save();
    await app.tap('Edit');
    await app.fill({ currentValue: '12' });
    await app.save();
    await app.backToList();
    await app.expectRows([...THREE_BY_VALUE, '钢铁侠']);
    await app.search('gang tie');
    await app.expectRows(['钢铁侠']);
    await app.goTo('Statistics');
    await expect(ui.id('total-value')).toContainText('$180.00');
  });

  test('12. Dark and Korean apply at once and outlast a restart', async ({
    app,
    ui,
    openOffline,
    restart,
  }) => {
    await openOffline();
    await app.goTo('Settings');
    await expect(ui.heading('Settings')).toHaveCSS('color', 'rgb(32, 32, 32)');
    await ui.radio('Dark').click();
    await ui.radio('한국어').click();
    await expect(ui.heading('설정')).toHaveCSS('color', 'rgb(238, 238, 238)');
    await restart();
    await expect(ui.heading('컬렉션')).toHaveCSS('color', 'rgb(238, 238, 238)');
  });
});
