// Which series the editor suggests.
import { expect, test } from '@jest/globals';

import { aShelf } from '../../test/figures';
import { suggestSeries } from './series';

const SERIES = [
  'Hero Club',
  'trail heroes',
  'Trail Heroes',
  null,
  'Salt & Pepper',
  'Sea Ants',
  'Sea Cows',
  'Zoo',
];
const shelf = aShelf(...SERIES.map((series) => ({ series })));

test.each([
  ['HERO', ['Hero Club', 'Trail Heroes']],
  ['salt an', ['Salt & Pepper']],
  ['salt and p', ['Salt & Pepper']],
  ['Hero Club', []],
  ['', ['Zoo', 'Sea Cows', 'Sea Ants', 'Salt & Pepper', 'Trail Heroes']],
])('%j', (typed, suggested) => {
  expect(suggestSeries(shelf, typed)).toEqual(suggested);
});
