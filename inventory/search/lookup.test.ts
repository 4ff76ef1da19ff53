// What a query finds, in what order, and under which filters.
import { describe, expect, test } from '@jest/globals';

import { aShelf, lookUpIn, namesOf } from '../../test/figures';
import { LOOKUP_EXAMPLES } from '../../test/lookupExamples';
import { PRESET_ID } from '../presets';
import { countFacet, NO_FILTERS } from './filters';

const found = (shelf, query) => namesOf(lookUpIn(shelf, query).matches);
const finds = (owned, query) => found(aShelf(owned), query).length === 1;
const RANGER = { name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' };
const IN_MOVIES = { name: 'Usher', categoryId: PRESET_ID.MOVIES };

test.each(LOOKUP_EXAMPLES)('$query finds $owned.name: $isFound', ({ owned, query, isFound }) => {
  expect(finds(owned, query)).toBe(isFound);
});

test.each([
  [RANGER, 'ange', true],
  [RANGER, 'ranger#42', true],
  [RANGER, 'rangertrail', false],
  [RANGER, 'heroes42', false],
  [{ name: 'Unnumbered' }, '#0', false],
  [{ name: 'Chef', itemNumber: 'SE-7' }, 'se-07', true],
  [{ name: 'Lilo and Stitch' }, 'lilo&stitch', true],
  [{ name: 'Lilo and Stitch' }, 'lilostitch', true],
  [{ name: 'Lilo & Stitch' }, 'and', false],
  [{ name: 'Sandy' }, 'and', true],
  [{ name: 'Straße' }, 'strasse', true],
  [{ name: 'Ёжик' }, 'ЕЖ', true],
  [{ name: 'Pumpkin 🎃' }, '🎃', true],
  [{ name: 'Pumpkin 🎃' }, '👻', false],
  [{ name: 'Love ❤' }, '❤️', true],
  [{ name: '鋼鐵俠' }, '钢铁', true],
  [{ name: '绿巨人' }, 'lvjuren', true],
  [{ name: '绿巨人' }, 'lǜ jù', true],
  [{ name: 'Hulk', series: '复仇者联盟' }, 'lianmeng', true],
  [{ name: '아이언 맨' }, 'ㅇㅇㅇㅁ', true],
  [{ name: '과자' }, '고', true],
  [{ name: '로봇' }, 'ㄼ', true],
  [{ name: '울버린' }, 'ㄹㅂ', false],
  [IN_MOVIES, '電影', true],
  [IN_MOVIES, 'dianying', false],
  [IN_MOVIES, 'ㅇㅎ', false],
  [{ name: 'Pawn', categoryId: 'Movies at home' }, '영화', false],
  [{ name: 'Pawn', categoryId: '桌游' }, '桌游', true],
  [{ name: 'Pawn', categoryId: '桌游' }, 'zhuo', false],
])('%j is found by %s: %s', (owned, query, isFound) => {
  expect(finds(owned, query)).toBe(isFound);
});

test.each(['', '   ', '#', '“-”', '&'])('%j is an empty query', (query) => {
  expect(lookUpIn(aShelf(RANGER), query)).toMatchObject({ hasQuery: false, matches: [RANGER] });
});

test('equal numbers come first, then word starts, and the sort holds within each group', () => {
  const shelf = aShelf(
    { name: 'Iron Man', itemNumber: '142' },
    { name: 'Ronan', itemNumber: '420' },
    { name: 'Ron', itemNumber: '421' },
    { name: 'Tron', itemNumber: '042' },
  );
  expect(found(shelf, 'ron')).toEqual(['Ronan', 'Ron', 'Iron Man', 'Tron']);
  expect(found(shelf, 'ron 42')).toEqual(['Tron', 'Ronan', 'Ron', 'Iron Man']);
  const { matches } = lookUpIn(shelf, 'ron', { sort: { key: 'added', descending: true } });
  expect(namesOf(matches)).toEqual(['Ron', 'Ronan', 'Tron', 'Iron Man']);
});

describe('size and variant words', () => {
  const shelf = aShelf(
    { name: 'Desert Ranger', size: 'STANDARD', itemNumber: '1815' },
    { name: 'Forest Ranger', size: 'JUMBO' },
    { name: 'Night Ranger', size: 'SUPER_SIZED', variants: ['GLOW'] },
    { name: 'Jumbo', size: 'STANDARD' },
    { name: 'Owl (Glows in the Dark)' },
  );

  test.each([
    ['ranger jumbo', ['Forest Ranger']],
    ['ranger 10"', ['Forest Ranger']],
    ['ranger super sized 10 inch', ['Forest Ranger']],
    ['ranger 18”', ['Forest Ranger', 'Desert Ranger']],
    ['ranger gitd', ['Night Ranger']],
    ['super-sized 夜光', ['Night Ranger']],
    ['gitd', ['Night Ranger', 'Owl (Glows in the Dark)']],
    ['점보', ['Forest Ranger']],
    ['jumbo', ['Jumbo', 'Forest Ranger']],
    ['stan', []],
    ['super', []],
    ['ranger 25', []],
    ['ranger jum', ['Forest Ranger']],
    ['ranger st', ['Forest Ranger']],
  ])('%s', (query, names) => {
    expect(found(shelf, query)).toEqual(names);
  });

  test.each([
    ['night ', 'glow in the dark'],
    ['night ', 'super sized'],
    ['night ', 'and ranger'],
    ['night 6 ', 'inches'],
    ['night 15', 'cm'],
    ['night ', '슈퍼 사이즈'],
  ])('the list never blinks empty while typing %s%s', (start, rest) => {
    for (let length = 1; length <= rest.length; length++) {
      expect(found(shelf, start + rest.slice(0, length))).toEqual(['Night Ranger']);
    }
  });
});

describe('filters', () => {
  const shelf = aShelf(
    { name: 'Red Fox', size: 'JUMBO', condition: 'MINT', variants: ['CHASE', 'GLOW'] },
    { name: 'Snow Fox', size: 'STANDARD', condition: 'MINT', categoryId: PRESET_ID.TV },
    { name: 'Sand Fox', condition: 'GOOD', variants: ['FLOCKED'] },
    { name: 'Owl', size: 'JUMBO' },
  );
  const under = (chosen, query = '') =>
    lookUpIn(shelf, query, { filters: { ...NO_FILTERS, ...chosen } });

  test.each([
    [{ size: ['STANDARD', null] }, ['Snow Fox', 'Sand Fox']],
    [{ size: ['JUMBO'], condition: ['MINT', 'GOOD'] }, ['Red Fox']],
    [{ variant: ['GLOW', 'FLOCKED'] }, ['Red Fox', 'Sand Fox']],
    [{ variant: [null], category: [PRESET_ID.OTHER] }, ['Owl']],
  ])('are any-of within a chip and all-of across chips: %j', (chosen, names) => {
    expect(namesOf(under(chosen).matches)).toEqual(names);
  });

  test('say how many matches of a query they hide', () => {
    expect(under({ size: ['JUMBO'] }, 'fox').hiddenByFilters).toBe(2);
    expect(under({ size: ['JUMBO'] }).hiddenByFilters).toBe(0);
  });

  test('never hide the owned answer', () => {
    expect(under({ size: ['STANDARD'] }, 'owl')).toMatchObject({
      matches: [],
      answer: { verdict: 'owned' },
    });
  });

  test("count each chip under the other chips' filters", () => {
    const filters = { ...NO_FILTERS, size: ['JUMBO'], condition: ['MINT', null] };
    const counts = (facet) => Object.fromEntries(countFacet(shelf.figures, filters, facet));
    expect(counts('size')).toEqual({ JUMBO: 2, STANDARD: 1 });
    expect(counts('variant')).toEqual({ CHASE: 1, GLOW: 1, null: 1 });
  });
});
