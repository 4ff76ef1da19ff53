// Moving between phone and tablet layouts, and keeping clear of the system's bars.
import { VIEWPORTS } from './support/devices';
import { GOLEM, OWL, RANGER, THREE } from './support/records';
import { expect, test } from './support/test';
import { boxOf } from './support/touch';

test('resizing keeps the query, the selection and the draft', async ({ app, page, ui }) => {
  await app.open(THREE);
  await app.search('trail');
  await app.openFigure(OWL.name);

  await page.setViewportSize(VIEWPORTS.tablet);
  await expect(ui.id('search')).toHaveValue('trail');
  await expect(ui.heading(OWL.name)).toBeVisible();
  const list = await boxOf(ui.id('search'));
  expect((await boxOf(ui.tab('Settings'))).right).toBeLessThan(list.x);
  expect((await boxOf(ui.id('figure'))).x).toBeGreaterThan(list.right);

  await page.setViewportSize(VIEWPORTS.phone);
  await expect(ui.button('Back')).toBeVisible();
  await expect(ui.heading(OWL.name)).toBeVisible();

  for (const [notes, viewport] of Object.entries({
    Wide: VIEWPORTS.tablet,
    Narrow: VIEWPORTS.phone,
  })) {
    await app.tap('Edit');
    await app.fill({ notes });
    await page.setViewportSize(viewport);
    await app.expectFields({ name: OWL.name, notes });
    await app.save();
    await expect(ui.text(notes)).toBeVisible();
  }
  await app.backToList();
  await expect(ui.id('search')).toHaveValue('trail');
  await app.expectRows([RANGER.name, OWL.name]);
});

test('turning a phone keeps an open viewer or dialog', async ({ app, page, ui }) => {
  await app.open([{ ...RANGER, photos: 2 }]);
  await app.openFigure(RANGER.name);
  await app.tap(/^View photo 1/);
  await app.tap('Next photo');
  await expect(ui.dialog('Photo 2 of 2')).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect
    .poll(() => boxOf(page.getByTestId('zoomable-photo').last()))
    .toMatchObject({ x: 0, width: 844 });
  await app.confirm('Close');
  await expect(page.getByLabel('View photo 2')).toBeInViewport({ ratio: 0.6 });
  await expect(ui.id('search'), 'there is no list beside the figure').toBeHidden();

  await app.tap('Update value');
  await ui.field('Current value').fill('55');
  await page.setViewportSize(VIEWPORTS.phone);
  await app.confirm('Save');
  await expect(ui.id('value-card')).toContainText(/Current value\s*\$55\.00/);
});

test('the pane keeps its figure when a new value moves it down the list', async ({
  app,
  page,
  ui,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await app.open(THREE);
  await app.updateValue('1');
  await app.expectRows([RANGER.name, OWL.name, GOLEM.name]);
  await expect(ui.heading(GOLEM.name)).toBeVisible();
});

test('controls stay inside the safe area', { tag: '@tablet' }, async ({ app, ui, viewport }) => {
  const [top, side, bottom] = [59, viewport.width > viewport.height ? 59 : 0, 34];
  async function expectClear(...controls) {
    for (const control of controls) {
      await expect(async () => {
        const box = await boxOf(control);
        expect(box.y).toBeGreaterThanOrEqual(top);
        expect(box.x).toBeGreaterThanOrEqual(side);
        expect(box.right).toBeLessThanOrEqual(viewport.width - side);
        expect(box.bottom).toBeLessThanOrEqual(viewport.height - bottom);
      }, `${control} is clear of the bars`).toPass();
    }
  }
  await app.open([{ ...RANGER, size: null, photos: 1 }], `/?insets=${[top, side, bottom, side]}`);
  await expectClear(ui.button(/^Sort by/), ui.id('add'), ui.tab('Collection'), ui.tab('Settings'));

  await app.openSheet('Size');
  await expectClear(ui.button('Close'), ui.button('Show 1 figure'));
  await app.tap('1 figure needs a size');
  await expectClear(ui.button('Back'), ui.button('Skip'));
  await app.tap('Back');

  await app.openFigure(RANGER.name);
  await expectClear(ui.button('Delete'));
  await app.tap(/^View photo 1/);
  await expectClear(ui.button('Close'), ui.button('Previous photo'), ui.button('Next photo'));
  await app.tap('Close');

  await app.tap('Edit');
  await expectClear(ui.button('Cancel'), ui.id('save'));
  await app.openSheet('Category');
  await expectClear(ui.button('Close'));
});
