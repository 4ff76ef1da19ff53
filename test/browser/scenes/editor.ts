// The scenes of adding a figure and its photos.
import { REFUSE_WRITES, stallFileReads } from '../support/faults';
import { picture, UNREADABLE_PICTURE } from '../support/files';
import { starting } from '../support/ui';
import type { Tour } from './tour';

export const editor: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open(sample.figures);
  await app.startAdding();
  await scene('new', ui.id('name'), 'long');
  await app.fill({ name: 'Pine Giant (10 inch)', series: 't' });
  await scene('suggestions', ui.button(t('editor.useSeries', { series: 'Trail Heroes' })));

  await app.fill({ name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' });
  await ui.radio(starting(t('size.SUPER_SIZED'))).click();
  await scene('duplicate', ui.id('duplicate-banner'));
  await app.tap(t('common.showMore', { count: 2 }));
  await app.sql(REFUSE_WRITES);
  await ui.id('save').click();
  await scene('not-saved', ui.text(t('editor.failed')));

  await app.fill({
    name: '',
    itemNumber: '4'.repeat(21),
    purchasePrice: '-1',
    currentValue: 'lots',
    sellingUrl: 'shop',
  });
  await ui.id('save').click();
  await scene('errors', ui.text(t('problem.required')), 'long');
  await app.tap(t('common.cancel'));
  await scene('discard', ui.dialog());
};

export const pickers: Tour = async ({ app, page, scene, t, ui }) => {
  await app.open();
  await app.startAdding({ name: 'Paper Fox' });
  await app.openSheet(t('field.categoryId'));
  await scene('category', ui.dialog());
  await ui.searchBox().fill('Comics');
  await scene('new-category', ui.button(t('categories.create', { name: 'Comics' })));
  await app.confirm(t('common.close'));

  await app.openSheet(t('field.purchaseDate'));
  await ui.radio().nth(8).click();
  await app.openSheet(t('field.purchaseDate'));
  await scene('date', ui.dialog());
  await page.reload();
  await scene('resumed-draft', ui.text(t('editor.resumed')));
};

export const photos: Tour = async ({ app, page, sample, scene, t, ui }) => {
  await app.open([sample.star]);
  await app.startEditing(sample.star.name);
  await scene('strip', ui.button(t('photos.library')));
  await ui.id('strip-photo').first().click();
  await scene('caption', ui.dialog());
  await app.confirm(t('common.done'));

  await app.tap(t('photos.camera'));
  await scene('camera-denied', ui.button(t('photos.openSettings')));
  await page.context().grantPermissions(['camera']);
  await app.tap(t('photos.camera'));
  await app.takePhoto();
  await scene('camera', ui.dialog(t('photos.taken', { count: 1 })));
  await app.confirm(t('common.done'));

  await app.addPhotos(UNREADABLE_PICTURE);
  await scene('unreadable', ui.text(t('photos.unreadable')));
  const resume = await stallFileReads(page);
  await app.addPhotos(await picture(page));
  await scene('adding', ui.progress());
  await app.setDiskFull(true);
  await resume();
  await scene('no-space', ui.text(t('photos.noSpace')));
};
