// What Add takes from the query.
import { expect, test } from '@jest/globals';

import { aShelf, lookUpIn } from '../../test/figures';
import { PRESET_ID } from '../presets';
import { fieldsFromQuery } from './prefill';

const OWL = {
  name: 'Snow Owl',
  series: 'Night Watch',
  itemNumber: '07',
  categoryId: PRESET_ID.GAMES,
};
const shelf = aShelf({ ...OWL, size: 'STANDARD' });
const fieldsFor = (query) => fieldsFromQuery(query, lookUpIn(shelf, query).answer);

test.each([
  ['Lilo & Stitch', { name: 'Lilo & Stitch' }],
  ['Forest Ranger 43', { name: 'Forest Ranger', itemNumber: '43' }],
  ['#042 Ben 10', { name: 'Ben 10', itemNumber: '042' }],
  ['Chef SE-07', { name: 'Chef', itemNumber: 'SE-07' }],
  ['BB-8', { name: 'BB-8' }],
  ['Batman (1989)', { name: 'Batman (1989)' }],
  ['42', { name: '', itemNumber: '42' }],
  ['Skeletor (10") gitd', { name: 'Skeletor', size: 'JUMBO', variants: ['GLOW'] }],
  ['Chase Stein', { name: 'Chase Stein' }],
  ['＃４２ 피카츄 점보', { name: '피카츄', itemNumber: '42', size: 'JUMBO' }],
  ['NEW Pop! Forest Ranger #42 Vinyl w/ Protector', { name: 'Forest Ranger', itemNumber: '42' }],
  ['snow owl chase', { ...OWL, variants: ['CHASE'] }],
  ['snow owl jumbo', { ...OWL, itemNumber: null, size: 'JUMBO' }],
  ['owl 7 jumbo', { ...OWL, size: 'JUMBO' }],
])('%s', (query, fields) => {
  expect(fieldsFor(query)).toEqual({ itemNumber: null, size: null, variants: [], ...fields });
});

test('an empty query fills in nothing', () => {
  expect(fieldsFor(' # ')).toEqual({});
});
