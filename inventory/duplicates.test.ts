// The duplicate warning, and the links to other sizes.
import { expect, test } from '@jest/globals';

import { aShelf, namesOf } from '../test/figures';
import { findDuplicates, otherSizesOwned } from './duplicates';

const RANGER = { name: 'Forest Ranger', series: 'Trail Heroes', itemNumber: '42' };
const warn = (shelf, draft) =>
  findDuplicates(shelf, { id: null, name: '', series: '', itemNumber: '', size: null, ...draft });
const reason = (owned, draft) => warn(aShelf(owned), draft)?.matches[0].reason ?? null;

test.each([
  ['42', '042', 'number'],
  ['42', '#42', 'number'],
  ['42', '４２', 'number'],
  ['42', 'No. 42', 'number'],
  ['0', '00', 'number'],
  ['SE-07', 'se 7', 'number'],
  ['4-2', '4/2', 'number'],
  ['42', '42A', null],
  ['42', '4-2', null],
  ['42', '4', null],
  ['100', '10', null],
  ['#', '#', null],
])('number %s against %s in one series: %s', (owned, itemNumber, expected) => {
  expect(reason({ ...RANGER, itemNumber: owned }, { series: 'TRAIL-heroes', itemNumber })).toBe(
    expected,
  );
});

test.each([
  [RANGER, { series: 'Heroes', itemNumber: '42' }],
  [RANGER, { itemNumber: '42' }],
  [{ ...RANGER, series: null }, { itemNumber: '42' }],
  [{ ...RANGER, itemNumber: null }, { series: 'Trail Heroes' }],
])('the number rule needs the same series and a number on both sides: %j, %j', (owned, draft) => {
  expect(reason(owned, { ...draft, name: 'Owl' })).toBeNull();
});

test.each([
  ['Forest Ranger', ' forest  RANGER', 'name'],
  ['Spider-Man', 'Spiderman', 'name'],
  ['Lilo & Stitch', 'Lilo and Stitch', 'name'],
  ['钢铁侠', '鋼鐵俠（夜光）', 'name'],
  ['Skeletor', 'Skeletor (10 inch)', 'name'],
  ['Skeletor (Flocked)', 'Super Sized Skeletor 6"', 'name'],
  ['Skeletor [Chase – Glow in the Dark]', 'Skeletor (Jumbo)', 'name'],
  ['Thanos (Gold/Chrome)', 'Thanos (Gold)', 'name'],
  ['???', ' ??? ', 'name'],
  ['???', '!!!', null],
  ['(Chase)', '(Flocked)', null],
  ['Forest Ranger', 'Forest', null],
  ['Forest Ranger', '', null],
  ['Scare Glow', 'Scare', null],
  ['Toothless (Hidden World)', 'Toothless', null],
  ['钢铁侠', 'gtx', null],
])('name %s against %j: %s', (owned, name, expected) => {
  expect(reason({ name: owned }, { name })).toBe(expected);
});

test('ranks name, series and number; then number and series; then name, own series first', () => {
  const shelf = aShelf(
    { ...RANGER, id: 'elsewhere', series: 'Park Life' },
    { ...RANGER, id: 'renumbered', itemNumber: '7' },
    { ...RANGER, id: 'renamed', name: 'Owl' },
    { ...RANGER, id: 'twin' },
  );
  expect(warn(shelf, RANGER).matches.map((match) => `${match.figure.id} ${match.reason}`)).toEqual([
    'twin same',
    'renamed number',
    'renumbered name',
    'elsewhere name',
  ]);
});

test('the figure being edited is not its own duplicate', () => {
  expect(reason({ ...RANGER, id: 'a' }, { ...RANGER, id: 'a' })).toBeNull();
});

test.each([
  [['SUPER_SIZED', 'STANDARD'], 'JUMBO', ['STANDARD', 'SUPER_SIZED']],
  [['STANDARD', 'JUMBO'], 'JUMBO', []],
  [['STANDARD', null], 'JUMBO', []],
  [['STANDARD'], null, []],
])('owning %j, a %s still warns, and is told of %j', (sizes, size, ownedSizes) => {
  const warning = warn(aShelf(...sizes.map((each) => ({ ...RANGER, size: each }))), {
    ...RANGER,
    size,
  });
  expect(warning.matches).toHaveLength(sizes.length);
  expect(warning.ownedSizes).toEqual(ownedSizes);
});

test('other sizes owned share the name and series', () => {
  const shelf = aShelf(
    { name: 'Skeletor', size: 'STANDARD' },
    { name: 'Skeletor (Flocked)', size: 'STANDARD' },
    { name: 'Skeletor (10 inch)', size: 'JUMBO' },
    { name: 'Skeletor (Battle Armor)', size: 'SUPER_SIZED' },
    { name: 'Skeletor', series: 'Retro', size: 'SUPER_SIZED' },
    { name: 'Skeletor' },
  );
  const others = otherSizesOwned(shelf, shelf.figures[0]);
  expect(others.map(({ size, copies }) => [size, namesOf(copies)])).toEqual([
    ['JUMBO', ['Skeletor (10 inch)']],
  ]);
});
