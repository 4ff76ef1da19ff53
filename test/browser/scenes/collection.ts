// The scenes of looking through the collection: the list, a figure, sizes and Statistics.
import { starting } from '../support/ui';
import type { Tour } from './tour';

export const empty: Tour = async ({ app, scene, t, ui }) => {
  await app.open();
  await scene('collection', ui.id('add'));
  await app.goTo('Statistics');
  await scene('statistics', ui.heading(t('statistics.empty')));
  await app.goTo('Settings');
  await scene('settings', ui.id('import'));
  await app.openSetting(t('categories.title'));
  await scene('categories', ui.text(t('categories.none')));
};

export const lookup: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open(sample.figures);
  await scene('list', ui.id('result-count'));
  for (const [name, query] of Object.entries({
    owned: 'forest ranger',
    'not-in-size': 'forest ranger 6"',
    'not-as-variant': 'forest ranger chase',
    'size-unknown': 'swamp usher jumbo',
  })) {
    await app.search(query);
    await scene(name, ui.id('owned-answer'));
  }
  await app.search('forset ranger');
  await scene('closest', ui.id('closest-row'));
  await app.search('zzqx');
  await scene('nothing', ui.text(t('collection.nothingHint')));
};

export const filters: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open(sample.figures);
  await app.filter('size', t('size.JUMBO'));
  for (const [name, chip] of Object.entries({
    sort: t('sort.title'),
    variant: t('field.variants'),
    condition: t('field.condition'),
    category: t('field.categoryId'),
    size: t('field.size'),
  })) {
    await app.openSheet(chip);
    await scene(name, ui.dialog());
    await app.confirm(t('common.close'));
  }
  await app.search('forest');
  await scene('hidden', ui.button(t('collection.hidden', { count: 2 })));
};

export const sizing: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open([{ name: 'Moss Golem (10 inch)' }, { ...sample.wordy, size: null }]);
  await app.openSheet(t('field.size'));
  await app.tap(t('sizing.needed', { count: 2 }));
  await scene('question', ui.id('sizing-name'));
  await ui.radio(starting(t('size.JUMBO'))).click();
  await scene('long-text', ui.text(sample.wordy.name));
  await app.tap(t('sizing.skip'));
  await scene('done', ui.button(t('common.done')));
};

export const figure: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open(sample.figures);
  await app.openFigure(sample.star.name);
  await scene('detail', ui.id('photo-caption'), 'long');
  await app.tap(starting(t('photos.view', { at: 1 })));
  await scene('viewer', ui.dialog());
  await app.confirm(t('common.close'));

  await app.tap(t('figure.updateValue'));
  await scene('update-value', ui.dialog());
  await app.answerPrompt('-1');
  await scene('update-value-error', ui.alert());
  await app.confirm(t('common.cancel'));
  await ui.id('history-entry').first().getByRole('button').click();
  await scene('delete-entry', ui.dialog());
  await app.confirm(t('common.cancel'));
  await app.tap(t('common.delete'));
  await scene('delete', ui.dialog());
};

export const extremes: Tour = async ({ app, sample: { wordy }, scene, t, ui }) => {
  await app.open([{ ...wordy, currentValue: '9999999.99' }, { name: 'Mystery Astronaut' }]);
  await app.openFigure('Mystery Astronaut');
  await scene('bare-detail', ui.id('value-card'), 'long');
  await app.backToList();
  await app.goTo('Statistics');
  await scene('large-amounts', ui.id('chart'), 'long');

  await app.goTo('Collection');
  await app.search(wordy.name);
  await scene('long-text-list', ui.id('owned-answer'));
  await app.openFigure(wordy.name);
  await scene('long-text-detail', ui.id('value-card'), 'long');
  await app.tap(t('common.delete'));
  await scene('long-text-delete', ui.dialog());
  await app.confirm(t('common.cancel'));
  await app.tap(t('figure.edit'));
  await scene('long-text-editor', ui.id('name'), 'long');
};

export const statistics: Tour = async ({ app, sample, scene, t, ui }) => {
  await app.open(sample.figures);
  await app.goTo('Statistics');
  await scene('overview', ui.id('timeline').getByTestId('chart'), 'long');
  await app.load([{ name: 'Mystery Astronaut' }]);
  await app.goTo('Statistics');
  await scene('no-values', ui.text(t('statistics.noValues')));
};
