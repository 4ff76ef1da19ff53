// Checking a box against the collection: the owned answer, near matches, filters and sort.
import { GOLEM, JUMBO_RANGER, OWL, RANGER, THREE, THREE_BY_VALUE } from './support/records';
import { expect, test } from './support/test';

const robots = (length) =>
  Array.from({ length }, (_, at) => ({ name: `Robot ${at}`, currentValue: `${at}.00` }));

test('the owned answer counts copies, and says what is not owned', async ({ app, ui }) => {
  await app.open([...THREE, RANGER, JUMBO_RANGER, { ...OWL, size: null }]);
  const answer = ui.id('owned-answer');

  await app.search('ranger 42');
  await expect(answer).toContainText(/You own 3.*Forest Ranger · Trail Heroes #42/);
  await expect(answer).toContainText(/×2.*Standard.*None.*Super-Sized.*×1.*Jumbo/);
  const green = await answer.evaluate((card) => getComputedStyle(card).backgroundColor);

  for (const [query, verdict, copies] of [
    ['forest ranger 6"', 'Not in Super-Sized. You own 3 in other sizes', 3],
    ['night owl jumbo', 'None marked Jumbo; 1 has no size', 2],
    ['moss golem chase', 'Not as Chase', 1],
  ]) {
    await app.search(query);
    await expect(answer).toContainText(verdict);
    await expect(answer).not.toHaveCSS('background-color', green);
    await expect(ui.id('figure-row')).toHaveCount(copies);
  }

  await app.search('42');
  await expect(ui.id('result-count')).toHaveText('3 of 6 figures');
  await expect(answer).toBeHidden();
});

test('a typo or a pasted listing shows the closest matches', async ({ app, ui }) => {
  await app.open(THREE);
  await app.search('zzqx');
  await expect(ui.heading('Nothing matches')).toBeVisible();
  await expect(ui.id('closest-row')).toHaveCount(0);
  await app.tap('Clear filters');
  await app.expectRows(THREE_BY_VALUE);

  await app.search('mos golme');
  await app.expectRows([GOLEM.name], 'closest-row');
  await app.search('NEW Pop! Trail Heroes Forest Ranger #42 Vinyl w/ Protector');
  await expect(ui.id('closest-row').first()).toContainText(RANGER.name);
  await expect(ui.text('Closest matches')).toBeVisible();
  await expect(ui.id('owned-answer')).toBeHidden();
  await ui.id('closest-row').first().click();
  await expect(ui.heading(RANGER.name)).toBeVisible();
});

test('Add is filled in from the query', async ({ app, ui }) => {
  await app.open(THREE);
  await app.search('ranger 42 jumbo chase');
  await app.startAdding();
  await expect(ui.id('name')).toHaveValue('Forest Ranger');
  await expect(ui.id('series')).toHaveValue('Trail Heroes');
  await expect(ui.id('item-number')).toHaveValue('42');
  await expect(ui.radio(/^Jumbo/)).toBeChecked();
  await expect(ui.checkbox('Chase')).toBeChecked();
  await app.tap('Cancel');

  await app.search('Paper Fox #12');
  await app.tap('New figure from this search');
  await expect(ui.id('name')).toHaveValue('Paper Fox');
  await expect(ui.id('item-number')).toHaveValue('12');
});

test('tapping the active tab clears and focuses the search', async ({ app, page, ui }) => {
  await app.open(THREE);
  await app.search('owl');
  await app.goTo('Settings');
  await app.goTo('Collection');
  await app.expectRows([OWL.name]);

  await ui.tab('Collection').tap();
  await app.expectRows(THREE_BY_VALUE);
  await expect(ui.id('search')).toBeFocused();
  await page.keyboard.type('gol');
  await app.expectRows([GOLEM.name]);
  await expect(ui.text('Gol'), 'the match is marked').not.toHaveCSS(
    'background-color',
    'rgba(0, 0, 0, 0)',
  );
});

test('filters show live counts and own up to the matches they hide', async ({ app, ui }) => {
  await app.open(THREE);
  await app.filter('variants', 'Chase', 'Glow in the Dark');
  await app.expectRows([GOLEM.name, OWL.name]);

  await app.openSheet('Condition');
  await expect(ui.checkbox('Fair 0')).toBeVisible();
  await ui.checkbox('Mint 1').click();
  await app.tap('Show 1 figure');
  await app.expectRows([GOLEM.name]);

  await app.search('forest ranger');
  await expect(ui.id('owned-answer')).toContainText('You own 1');
  await app.search('trail');
  await app.tap('2 more hidden by filters');
  await app.expectRows([RANGER.name, OWL.name]);
});

test('a restart remembers the sort and resets the filters', async ({ app, page, ui }) => {
  await app.open(THREE);
  await app.choose('Sort by', 'Date added Oldest first');
  await app.expectRows([RANGER.name, OWL.name, GOLEM.name]);
  await app.choose('Sort by', 'Name Z to A');
  await app.filter('categoryId', 'Movies');
  await app.expectRows([OWL.name, RANGER.name]);

  await page.reload();
  await app.expectRows([OWL.name, GOLEM.name, RANGER.name]);
  await expect(ui.button('Sort by: Name, Z to A')).toBeVisible();
});

test('a search from far down a long list starts at its top', async ({ app, page, ui }) => {
  await app.open(robots(200));
  const top = ui.id('figure-row').filter({ hasText: 'Robot 199' });
  await top.hover();
  await page.mouse.wheel(0, 5000);
  await expect(top).toBeHidden();
  await app.search('robot');
  await expect(top).toBeInViewport();
});

test('a covered list of 2,000 figures still draws only a screenful', async ({ app, page, ui }) => {
  const expectFewRows = async () =>
    expect(await page.getByTestId('figure-row').count()).toBeLessThan(60);
  await app.open(robots(2000));
  await app.startEditing('Robot 1999');
  await app.fill({ notes: 'Edited over the list' });
  await app.save();
  await expectFewRows();

  await app.backToList();
  await app.goTo('Statistics');
  await expect(ui.id('total-count')).toContainText('2,000');
  await expectFewRows();
  await app.goTo('Collection');
  await expect(ui.text('Robot 1999')).toBeInViewport();
  await expectFewRows();
});

test('a key that lands while rows are being measured breaks nothing', async ({ app, ui }) => {
  await app.open(THREE);
  await app.search('zzqx');
  await ui.id('search').evaluate(async (box) => {
    box.select();
    document.execCommand('delete');
    await new Promise((measured) => new ResizeObserver(measured).observe(box));
    await scheduler.postTask(() => document.execCommand('insertText', false, 'owl'), {
      priority: 'user-blocking',
    });
  });
  await app.expectRows([OWL.name]);
});

test('Korean is found at every step of its composition', async ({ app, context, page, ui }) => {
  await app.open([...THREE, { name: '피카츄' }]);
  const keyboard = await context.newCDPSession(page);
  await ui.id('search').click();

  // Each syllable's states while it is composed, and what it becomes when the next one starts.
  const syllables = { 피: ['ㅍ', '피', '핔'], 카: ['카', '캋'], 츄: ['츄'] };
  let typed = '';
  for (const [syllable, states] of Object.entries(syllables)) {
    for (const text of states) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
      await expect(ui.id('search')).toHaveValue(typed + text);
      await app.expectRows(['피카츄']);
    }
    await page.keyboard.insertText(syllable);
    typed += syllable;
  }
  await expect(ui.id('search')).toHaveValue('피카츄');
  await expect(ui.id('owned-answer')).toContainText('You own 1');
});
