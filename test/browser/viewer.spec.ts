// The carousel and the full-screen viewer, under real fingers and with animations on.
import { RANGER } from './support/records';
import { expect, test } from './support/test';
import { boxOf, fingersOn, shifted } from './support/touch';

test.beforeEach(async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await app.open([{ ...RANGER, photos: 3 }]);
  await app.openFigure(RANGER.name);
  await page.getByLabel('View photo 1').hover();
});

test('swipes and buttons turn the photos, and the carousel follows', async ({ app, page, ui }) => {
  const fingers = await fingersOn(page);
  // By label, since the carousel's web build keeps all but its first page aria-hidden.
  const { centre } = await boxOf(page.getByLabel('View photo 1'));
  await fingers.swipe(shifted(centre, 120), -240);
  await expect(ui.id('photo-caption')).toHaveText('Box front · 2/3');

  await page.getByLabel('View photo 2').click();
  await expect(ui.dialog('Photo 2 of 3')).toContainText('Box front');
  await app.tap('Previous photo');
  await expect(ui.dialog('Photo 1 of 3')).toBeVisible();
  await fingers.swipe(shifted(centre, 120), -240);
  await expect(ui.dialog('Photo 2 of 3')).toBeVisible();
  await app.tap('Next photo');
  await expect(ui.button('Next photo')).toBeDisabled();

  await app.tap('Close');
  await expect(ui.id('photo-caption')).toHaveText('Box back · 3/3');
  await expect(page.getByLabel('View photo 3')).toBeInViewport({ ratio: 0.9 });
});

test('a photo zooms by pinch and double tap, and pans while zoomed', async ({ app, page, ui }) => {
  const fingers = await fingersOn(page);
  await app.tap(/^View photo 1/);
  const photo = ui.id('zoomable-photo').first();
  const { centre, width } = await boxOf(photo);
  const zoom = async () => (await boxOf(photo)).width / width;

  await fingers.pinchOpen(centre);
  await expect.poll(zoom).toBeGreaterThan(2);

  await fingers.swipe(shifted(centre, 120), -240);
  await expect.poll(async () => (await boxOf(photo)).centre.x).toBeLessThan(centre.x - 100);
  await expect(ui.dialog('Photo 1 of 3')).toBeVisible();

  await fingers.doubleTap(centre);
  await expect.poll(zoom).toBe(1);
  await fingers.doubleTap(centre);
  await expect.poll(zoom).toBe(2.5);
});
