// Unsaved work: it is guarded on the way out, outlives the app, and leaves nothing when discarded.
import { stallFileReads } from './support/faults';
import { picture } from './support/files';
import { RANGER } from './support/records';
import { expect, test } from './support/test';

test(
  'Cancel asks only when there is something to lose',
  { tag: '@tablet' },
  async ({ app, page, ui }) => {
    await app.open([RANGER]);
    await app.startEditing(RANGER.name);
    await app.fill({ name: 'Park Warden' });
    await app.tap('Cancel');
    await expect(ui.dialog('Discard changes?')).toBeVisible();
    await app.confirm('Keep editing');
    await expect(ui.id('name')).toHaveValue('Park Warden');
    await expect(ui.tab().or(ui.id('figure-row')), 'there is no way round it').toHaveCount(0);

    await app.fill({ name: RANGER.name });
    await app.tap('Cancel');
    await app.tap('Edit');
    await ui.checkbox('Chase').click();
    await app.discard();
    await expect(ui.id('figure')).toContainText(/Variant\s*—/);
    await page.reload();
    await app.expectRows([RANGER.name]);
  },
);

test('a new figure and its photos survive the app being killed', async ({ app, page, ui }) => {
  const typed = { name: 'Paper Fox', purchasePrice: '12,', notes: 'Half a thou' };
  await app.open();
  await app.startAdding(typed);
  await app.addPhotos(await picture(page));
  await app.tap('Photo 1');
  await app.confirm('Box back');
  await ui.radio(/^Jumbo/).click();

  await page.reload();
  await expect(ui.text('Your unsaved changes are still here.')).toBeVisible();
  await app.expectFields(typed);
  await expect(ui.radio(/^Jumbo/)).toBeChecked();
  await app.fill({ purchasePrice: '12,50' });
  await app.save();
  await expect(ui.id('photo-caption')).toHaveText('Box back · 1/1');
  expect(await app.photoFiles()).toHaveLength(2);

  await page.reload();
  await app.expectRows(['Paper Fox']);
});

test(
  'an edit survives the app being killed, still guarded',
  { tag: '@tablet' },
  async ({ app, page, ui }) => {
    await app.open([RANGER]);
    await app.startEditing(RANGER.name);
    await app.fill({ name: 'Park Warden' });

    await page.reload();
    await app.tap('Cancel');
    await app.confirm('Keep editing');
    await app.save();
    await expect(ui.heading('Park Warden')).toBeVisible();
    await app.backToList();
    await app.expectRows(['Park Warden']);
  },
);

test('photo edits wait for Save', async ({ app, page, ui }) => {
  await app.open([{ ...RANGER, photos: 1 }]);
  const stored = await app.photoFiles();
  async function replacePhoto() {
    await app.tap('Edit');
    await app.addPhotos(await picture(page));
    await expect(ui.id('strip-photo')).toHaveCount(2);
    await app.tap('Photo 1 · Out of box');
    await app.confirm('Remove');
    return (await app.photoFiles()).filter((path) => !stored.includes(path));
  }
  await app.openFigure(RANGER.name);

  await replacePhoto();
  await app.discard();
  await expect(ui.id('photo-caption')).toHaveText('Out of box · 1/1');
  await expect.poll(() => app.photoFiles()).toEqual(stored);

  const added = await replacePhoto();
  await app.save();
  await expect(ui.id('photo-caption')).toHaveText('1/1');
  await expect.poll(() => app.photoFiles()).toEqual(added);
});

test('Discard while Save is waiting for photos leaves nothing', async ({ app, page, ui }) => {
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  const photo = await picture(page);
  const resume = await stallFileReads(page);
  await app.addPhotos(photo);
  await expect(ui.progress()).toBeVisible();
  await ui.id('save').click();
  await app.discard();
  await resume();

  // A later figure with a photo of its own is saved after all the abandoned work has ended.
  await app.startAdding({ name: 'Paper Crane' });
  await app.addPhotos(photo);
  await expect(ui.id('strip-photo')).toHaveCount(1);
  await app.save();
  await expect.poll(() => app.photoFiles()).toHaveLength(2);
  await page.reload();
  await app.expectRows(['Paper Crane']);
});

test('typed text stays when the system turns dark', async ({ app, page, ui }) => {
  const typed = { name: 'Park Warden', series: '', notes: 'Repainted' };
  await app.open([RANGER]);
  await app.startEditing(RANGER.name);
  await app.fill(typed);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(ui.id('name')).toHaveCSS('color', 'rgb(238, 238, 238)');
  await app.expectFields(typed);
});
