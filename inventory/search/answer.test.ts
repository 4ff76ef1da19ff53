// When the owned card appears, and what it says.
import { expect, test } from '@jest/globals';

import { aShelf, lookUpIn } from '../../test/figures';

const RANGER = { name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' };
const shelf = aShelf(
  { ...RANGER, size: 'STANDARD' },
  { ...RANGER, itemNumber: '042', size: 'SUPER_SIZED', variants: ['GLOW'] },
  { name: 'Theon Greyjoy' },
  { name: 'Roronoa Zoro', itemNumber: '611' },
  { name: 'Skeletor (10 inch)', itemNumber: '73', size: 'JUMBO' },
  { name: 'Skeletor (Flocked)', itemNumber: '7' },
  { name: 'Toothless (Hidden World)' },
  { name: 'Chase Stein' },
  { name: 'Jumbo', size: 'STANDARD' },
  { name: 'Ruth', series: 'GLOW' },
  { name: 'Chef', series: 'Wave 4', itemNumber: 'SE-07' },
  { name: 'Ben 10' },
  { name: 'Lilo and Stitch' },
  { name: 'Spider-Man' },
  { name: 'Q' },
  { name: 'Batman', series: 'Night Shift', itemNumber: '01' },
  { name: 'Batman', series: 'Day Off', itemNumber: '12' },
  { name: '피카츄' },
  { name: '钢铁侠' },
);
const answerTo = (query) => lookUpIn(shelf, query).answer;

test('names the figure and its numbers, and counts the copies by size', () => {
  expect(answerTo('skeletor')).toMatchObject({
    verdict: 'owned',
    name: 'Skeletor',
    numbers: ['73', '7'],
    bySize: { STANDARD: 0, SUPER_SIZED: 0, JUMBO: 1 },
    unsized: 1,
    matching: 2,
  });
  expect(answerTo('forest ranger')).toMatchObject({ series: 'Trail Heroes', numbers: ['42'] });
});

test.each([
  ['RANGER forest', 'Forest Ranger', 2],
  ['forestranger trail', 'Forest Ranger', 2],
  ['ran #042', 'Forest Ranger', 2],
  ['42 heroes', 'Forest Ranger', 2],
  ['forest ranger gitd', 'Forest Ranger', 1],
  ['forest ranger 15 cm glow in the dark', 'Forest Ranger', 1],
  ['skeletor 10"', 'Skeletor', 1],
  ['skeletor 7', 'Skeletor', 1],
  ['skeletor flocked', 'Skeletor', 1],
  ['zoro 611', 'Roronoa Zoro', 1],
  ['toothless hidden world', 'Toothless (Hidden World)', 1],
  ['chase stein', 'Chase Stein', 1],
  ['jumbo', 'Jumbo', 1],
  ['ruth glow', 'Ruth', 1],
  ['chef wave 4', 'Chef', 1],
  ['chef se 07', 'Chef', 1],
  ['ben 10', 'Ben 10', 1],
  ['lilo & stitch', 'Lilo and Stitch', 1],
  ['lilo-and-stitch', 'Lilo and Stitch', 1],
  ['spider man', 'Spider-Man', 1],
  ['q', 'Q', 1],
  ['batman 1', 'Batman', 1],
  ['batman night', 'Batman', 1],
  ['ㅍㅋㅊ', '피카츄', 1],
  ['gang tie xia', '钢铁侠', 1],
  ['gtx', '钢铁侠', 1],
  ['鋼鐵俠', '钢铁侠', 1],
])('%s is owned', (query, name, matching) => {
  expect(answerTo(query)).toMatchObject({ verdict: 'owned', name, matching });
});

test.each([
  'joy',
  'ranger',
  '42',
  '42 other',
  '42 anger',
  'zoro 61',
  'roronoa zoro 61',
  'skeletor 10',
  'ben 1',
  'toothless',
  'batman',
  'ㅍㅋ',
  'gang tie',
])('%s finds figures but gets no card', (query) => {
  expect(lookUpIn(shelf, query).matches).not.toHaveLength(0);
  expect(answerTo(query)).toBeNull();
});

test.each([
  ['forest ranger jumbo', { verdict: 'notInSize', askedSize: 'JUMBO' }],
  ['forest ranger jum', { verdict: 'notInSize', askedSize: 'JUMBO' }],
  ['ranger 42 10"', { verdict: 'notInSize', askedSize: 'JUMBO' }],
  ['jumbo jumbo', { verdict: 'notInSize', name: 'Jumbo' }],
  ['skeletor 6"', { verdict: 'sizeUnknown', askedSize: 'SUPER_SIZED', unsized: 1 }],
  ['forest ranger chase', { verdict: 'notAsVariant', askedVariants: ['CHASE'] }],
  ['forest ranger standard gitd', { verdict: 'notAsVariant', askedSize: 'STANDARD' }],
  ['chase stein chase', { verdict: 'notAsVariant', askedVariants: ['CHASE'] }],
])('%s is not owned, and lists the copies that are', (query, expected) => {
  const { answer, matches } = lookUpIn(shelf, query);
  expect(answer).toMatchObject({ ...expected, matching: 0 });
  expect(matches.slice(0, answer.copies.length)).toEqual(answer.copies);
});
