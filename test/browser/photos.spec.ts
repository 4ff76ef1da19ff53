// Adding photos from the library and the camera, and arranging them.
import { stallFileReads } from './support/faults';
import { phonePicture, picture, UNREADABLE_PICTURE } from './support/files';
import { RANGER } from './support/records';
import { expect, test } from './support/test';
import { boxOf, fingersOn } from './support/touch';

/** Decodes the file behind a picture on screen. */
function storedPicture(holder) {
  return holder
    .locator('img')
    .last()
    .evaluate(async ({ src }) => {
      const file = await (await fetch(src)).blob();
      const bitmap = await createImageBitmap(file);
      const brush = new OffscreenCanvas(2, 2).getContext('2d');
      brush.drawImage(bitmap, 0, 0, 2, 2);
      const colourAt = (x, y) => (brush.getImageData(x, y, 1, 1).data[0] > 128 ? 'red' : 'blue');
      const bytes = await file.text();
      return {
        size: [bitmap.width, bitmap.height],
        corners: [0, 1].map((y) => `${colourAt(0, y)} ${colourAt(1, y)}`),
        isJpeg: bytes.includes('JFIF\0'),
        hasExif: bytes.includes('Exif\0\0'),
      };
    });
}

test('library photos are stored upright, scaled down and without location', async ({
  app,
  page,
  ui,
}) => {
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  await app.addPhotos(await phonePicture(page), UNREADABLE_PICTURE, await picture(page, 800, 600));
  await expect(ui.id('strip-photo')).toHaveCount(2);
  await expect(ui.text('A picture could not be read and was left out.')).toBeVisible();
  await app.save();

  expect(await storedPicture(page.getByLabel('View photo 1'))).toEqual({
    size: [1536, 2048],
    corners: ['red red', 'blue blue'],
    isJpeg: true,
    hasExif: false,
  });
  expect(await storedPicture(page.getByLabel('View photo 2'))).toMatchObject({
    size: [800, 600],
    corners: ['red blue', 'red blue'],
  });
  expect(await app.photoFiles()).toHaveLength(4);

  await app.backToList();
  const { size } = await storedPicture(ui.id('figure-row'));
  expect(Math.max(...size), 'the list shows a thumbnail').toBeLessThan(600);
});

test('Save waits for the photos that are still being added', async ({ app, page, ui }) => {
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  const photo = await picture(page);
  const resume = await stallFileReads(page);
  await app.addPhotos(photo, photo);
  await expect(ui.progress('Adding photo 1 of 2…')).toBeVisible();
  await ui.id('save').click();
  await resume();
  await expect(ui.id('photo-caption')).toHaveText('1/2');
});

test('the camera takes several shots in a row', async ({ app, context, ui }) => {
  await context.grantPermissions(['camera']);
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  await app.tap('Camera');
  for (const title of ['1 photo added', '2 photos added', '3 photos added']) {
    await app.takePhoto();
    await expect(ui.dialog(title)).toBeVisible();
  }
  await app.confirm('Done');
  await app.save();
  await expect(ui.id('photo-caption')).toHaveText('1/3');
  expect(await app.photoFiles()).toHaveLength(6);
});

test('a full disk keeps the figure and the photos that fitted', async ({ app, page, ui }) => {
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  const photo = await picture(page);
  await app.addPhotos(photo);
  await expect(ui.id('strip-photo')).toHaveCount(1);
  const fitted = await app.photoFiles();

  await app.setDiskFull(true);
  await app.addPhotos(photo, photo);
  await expect(ui.text('Not enough space to save photo')).toBeVisible();
  await app.expectToast('Not enough space to save photo', () => app.save());
  await expect(ui.id('photo-caption')).toHaveText('1/1');
  expect(await app.photoFiles()).toEqual(fitted);
});

test.describe('arranging', () => {
  test.beforeEach(async ({ app }) => {
    await app.open([{ ...RANGER, photos: 3 }]);
    await app.startEditing(RANGER.name);
  });

  test('a photo is dragged to a new place', async ({ app, page, ui }) => {
    const last = ui.button('Photo 3 · Box back');
    await last.scrollIntoViewIfNeeded();
    // The strip ignores touches until it has measured its tiles and placed each by itself.
    const tilesPlacedTogether = (tile) =>
      tile.closest('[style*="position: absolute"]')?.querySelectorAll('button').length;
    await expect.poll(() => last.evaluate(tilesPlacedTogether)).toBe(1);

    const { centre, width } = await boxOf(last);
    const fingers = await fingersOn(page);
    await fingers.press(centre);
    await expect.poll(async () => (await boxOf(last)).width, 'it is picked up').toBeLessThan(width);
    await fingers.slide(-2.2 * width);
    await expect
      .poll(async () => (await boxOf(ui.button(/^Photo 1/))).x, 'the others make room')
      .toBeGreaterThan(width);
    await fingers.lift();

    await expect(ui.button('Photo 1 · Box back')).toBeVisible();
    await app.save();
    await expect(ui.id('photo-caption')).toHaveText('Box back · 1/3');
  });

  test('a photo is moved with buttons and given a caption', async ({ app, ui }) => {
    await app.tap(/^Photo 2/);
    await app.confirm('Move later');
    await expect(ui.dialog('Photo 3 of 3')).toBeVisible();
    await expect(ui.button('Move later')).toBeDisabled();
    await app.confirm('Move earlier');
    await expect(ui.dialog('Photo 2 of 3')).toBeVisible();
    await app.confirm('Move earlier');
    await expect(ui.button('Move earlier')).toBeDisabled();

    await ui.field('Caption').fill('x'.repeat(81));
    await expect(ui.alert()).toHaveText('Use 80 characters or fewer.');
    await ui.field('Caption').fill('Torn flap');
    await app.confirm('Done');
    await app.save();
    await expect(ui.id('photo-caption')).toHaveText('Torn flap · 1/3');
  });
});
