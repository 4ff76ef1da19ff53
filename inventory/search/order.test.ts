// The list's orders.
import { expect, test } from '@jest/globals';

import { aShelf, namesOf } from '../../test/figures';
import { sortedFigures } from '../shelf';

test.each([
  [true, ['100.00', '40.00', '9.00', '0.00', null]],
  [false, ['0.00', '9.00', '40.00', '100.00', null]],
])('blank values go last (descending: %s)', (descending, values) => {
  const shelf = aShelf(
    ...['9.00', null, '100.00', '0.00', '40.00'].map((currentValue) => ({ currentValue })),
  );
  const sorted = sortedFigures(shelf, { key: 'value', descending });
  expect(sorted.map((figure) => figure.currentValue)).toEqual(values);
});

test.each([
  [['Éclair', 'robot 2', 'Robot 10', 'Zed']],
  [['0', '007', '99999999', '100000000', '12345678901234567890', 'Abe']],
  [['阿童木', 'Batman', '钢铁侠', '가나', '각시', '피카츄']],
])('names sort as %j', (names) => {
  const shelf = aShelf(...names.map((name) => ({ name })).reverse());
  expect(namesOf(sortedFigures(shelf, { key: 'name', descending: false }))).toEqual(names);
});

test.each(['name', 'value'])('ties in %s go by date added, then id', (key) => {
  const [early, late] = ['2025-01-01T00:00:00.000Z', '2025-01-02T00:00:00.000Z'];
  const shelf = aShelf(
    { id: 'c', createdAt: early },
    { id: 'a', createdAt: late },
    { id: 'b', createdAt: late },
  );
  for (const descending of [false, true]) {
    expect(sortedFigures(shelf, { key, descending }).map(({ id }) => id)).toEqual(['c', 'a', 'b']);
  }
});
