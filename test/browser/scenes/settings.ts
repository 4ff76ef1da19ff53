// The scenes of Settings, of moving data in and out, and of the app failing to start.
import {
  ACCEPT_WRITES,
  FROM_NEWER_VERSION,
  LOSE_TABLE,
  REFUSE_WRITES,
  SPOIL_DATES,
  stallFileReads,
} from '../support/faults';
import { sampleSpreadsheet, spreadsheet } from '../support/files';
import { GOLEM, RANGER, THREE } from '../support/records';
import type { Tour } from './tour';

export const settings: Tour = async ({ app, scene, t, ui }) => {
  await app.open(THREE);
  await app.goTo('Settings');
  await scene('overview', ui.heading(t('settings.display')), 'long');
  await app.openSetting(t('settings.currency'));
  await scene('currency', ui.dialog());
  await app.confirm(t('common.cancel'));
  await app.openSetting(t('about.title'));
  await scene('about', ui.heading('Figshelf'), 'long');
  await app.tap(t('common.back'));

  await app.openSetting(t('categories.title'));
  await scene('categories', ui.id('custom-category'));
  await app.tap(t('categories.renameNamed', { name: GOLEM.category }));
  await scene('rename-category', ui.dialog());
  await app.confirm(t('common.cancel'));
  await app.tap(t('categories.new'));
  await app.answerPrompt(t('preset.MOVIES'));
  await scene('category-taken', ui.alert());
  await app.confirm(t('common.cancel'));
  await app.tap(t('categories.deleteNamed', { name: GOLEM.category }));
  await scene('delete-category', ui.dialog());
};

export const spreadsheets: Tour = async ({ app, scene, t, ui }) => {
  await app.open([RANGER]);
  await app.goTo('Settings');
  await app.pickSpreadsheet(sampleSpreadsheet('windows-1252.csv'));
  await scene('refused', ui.dialog(t('job.read.failed')));
  await app.confirm(t('common.close'));

  for (const name of ['clean', 'ambiguous-dates', 'bad-cells']) {
    await app.pickSpreadsheet(sampleSpreadsheet(`${name}.csv`));
    await scene(name, ui.id('import-summary'), 'long');
    await app.tap(t('common.back'));
  }
  await app.pickSpreadsheet(spreadsheet('Who,Series\nPaper Fox,Folded Tales\n'));
  await scene('no-name-column', ui.text(t('import.needsName')));
  await app.openSheet('Who');
  await scene('column', ui.dialog());
};

export const backup: Tour = async ({ app, page, scene, t, ui }) => {
  await app.open(THREE);
  const file = await app.shareFile('backUp');
  await app.pickBackup(sampleSpreadsheet('clean.csv'));
  await scene('refused', ui.dialog(t('job.check.failed')));
  await app.confirm(t('common.close'));

  const resume = await stallFileReads(page);
  await app.pickBackup(file);
  await scene('progress', ui.progress());
  await resume();
  await scene('restore', ui.dialog(t('data.restoreTitle')));
};

export const trouble: Tour = async ({ app, page, scene, t, ui, watchdog }) => {
  watchdog.allow(SPOIL_DATES.error);
  await app.open(THREE);
  await app.openFigure(RANGER.name);
  await app.sql(`${SPOIL_DATES.sql}; ${REFUSE_WRITES}`);
  await app.deleteFigure();
  await scene('not-deleted', ui.text(t('error.failed')));
  await app.confirm(t('common.cancel'));
  await app.backToList();
  await ui.text(GOLEM.name).click();
  await scene('unexpected', ui.heading(t('trouble.unexpected.title')));

  await app.sql(`${ACCEPT_WRITES}; ${LOSE_TABLE}`);
  await page.reload();
  await scene('will-not-open', ui.heading(t('trouble.wontOpen.title')));
  await app.sql(FROM_NEWER_VERSION);
  await page.reload();
  await scene('newer', ui.heading(t('trouble.newer.title')));

  await page.goto('about:blank');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await otherTab.getByText(t('trouble.newer.title')).waitFor();
  await page.goto('/');
  await scene('second-tab', ui.heading(t('trouble.inUse.title')));
};
