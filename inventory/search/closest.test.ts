// Near matches for typos and pasted listings.
import { expect, test } from '@jest/globals';

import { aShelf, aSummary, lookUpIn, namesOf } from '../../test/figures';
import { patchShelf } from '../shelf';
import { closestMatches, warmClosest } from './closest';

const FIGURES = [
  ...Array.from({ length: 400 }, (_, i) => ({
    name: 'Park Ranger',
    series: 'Trail Heroes',
    itemNumber: String(i),
  })),
  { name: 'Forest Ranger (Holiday)', series: 'Trail Heroes', itemNumber: '43' },
  { name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' },
  { name: 'Iron Man' },
  { name: 'Iron Man (10 inch)', size: 'JUMBO' },
  { name: 'A-Train' },
  { name: '피카츄' },
  { name: '钢铁侠' },
];
const shelf = aShelf(...FIGURES);

test.each([
  ['forset ranger', 'Forest Ranger'],
  ['NEW Pop! Trail Heroes Forest Ranger #42 Vinyl w/ Protector', 'Forest Ranger'],
  ['Trail Heroes Forest Ranger Holiday 043 rare', 'Forest Ranger (Holiday)'],
  ['irnoman', 'Iron Man'],
  ['irn man', 'Iron Man'],
  ['boxed ironman 25cm', 'Iron Man (10 inch)'],
  ['피카추', '피카츄'],
  ['正版鋼鐵俠手办现货', '钢铁侠'],
])('%s matches nothing, and is closest to %s', (query, name) => {
  expect(lookUpIn(shelf, query)).toMatchObject({ matches: [], answer: null });
  expect(closestMatches(shelf, query)[0].name).toBe(name);
});

test('shows five at most, with the listed number first among namesakes', () => {
  expect(closestMatches(shelf, 'vaulted Park Ranger')).toHaveLength(5);
  expect(closestMatches(shelf, 'vaulted Park Ranger #377')[0].itemNumber).toBe('377');
});

test.each(['zzqx', 'zzqx a', '', '#'])('%j is close to nothing', (query) => {
  expect(closestMatches(shelf, query)).toEqual([]);
});

test('a patch in the middle of warming loses nothing, and leaves the old shelf right', () => {
  const before = aShelf(...FIGURES);
  expect(warmClosest(before)).toBe(false);
  const [first] = before.figures;
  const put = [{ ...aSummary({ name: 'Lighthouse Keeper' }), id: first.id }];
  const after = patchShelf(before, { put, remove: [before.figures.at(-2).id] });
  while (!warmClosest(after));

  expect(closestMatches(after, 'lihgthouse')).toEqual(put);
  expect(closestMatches(after, 'prak ranger 0')).not.toContain(first);
  expect(closestMatches(after, '피카추')).toEqual([]);
  expect(namesOf(closestMatches(before, '피카추'))).toEqual(['피카츄']);
});

test('a figure added after a search is found by the same search', () => {
  const before = aShelf({ name: 'Owl' });
  expect(closestMatches(before, 'badgre')).toEqual([]);
  const put = [aSummary({ name: 'Badger' })];
  expect(closestMatches(patchShelf(before, { put }), 'badgre')).toEqual(put);
});
