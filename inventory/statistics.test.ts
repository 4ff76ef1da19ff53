// Checks totals, the most valuable figures and the breakdowns.
import { expect, test } from '@jest/globals';

import { aSummary } from '../test/figures';
import { collectionStatistics } from './statistics';
import { CancelledError } from './task';

const figures = [
  aSummary({
    purchasePrice: '15.00',
    currentValue: '40.00',
    size: 'JUMBO',
    condition: 'MINT',
    categoryId: 'a',
  }),
  aSummary({
    purchasePrice: '20.00',
    currentValue: null,
    size: 'JUMBO',
    condition: null,
    categoryId: 'b',
  }),
  aSummary({
    purchasePrice: null,
    currentValue: '100.00',
    size: null,
    condition: null,
    categoryId: 'b',
  }),
];

test('overall gain uses only figures with both amounts', async () => {
  expect((await collectionStatistics(figures, {})).total).toEqual({
    count: 3,
    value: '140.00',
    cost: '35.00',
    gain: { amount: '25.00', percent: '166.7', direction: 'up' },
    gainCount: 1,
  });
  expect((await collectionStatistics(figures.slice(1), {})).total.gain).toBeNull();
});

test('breakdowns include what is not set, so they add up to the count', async () => {
  const { bySize, byCondition, byCategory } = await collectionStatistics(figures, {});
  expect(bySize.map(({ key, count, value }) => [key, count, value])).toEqual([
    ['STANDARD', 0, '0.00'],
    ['SUPER_SIZED', 0, '0.00'],
    ['JUMBO', 2, '40.00'],
    [null, 1, '100.00'],
  ]);
  expect(byCondition.filter(({ count }) => count)).toEqual([
    { key: 'MINT', count: 1 },
    { key: null, count: 2 },
  ]);
  expect(byCategory).toEqual([
    { key: 'b', count: 2 },
    { key: 'a', count: 1 },
  ]);
});

test('the top ten rank by value, with ties in the order added', async () => {
  const values = [9, 100, 40, 40, 1, 2, 3, 4, 5, 6, 7, 1000];
  const many = values.map((value, id) => aSummary({ id: String(id), currentValue: `${value}.00` }));
  const { top } = await collectionStatistics(many, {});
  expect(top.map(({ id }) => id).join(' ')).toBe('11 1 2 3 0 10 9 8 7 6');
});

test('zero is ranked and a blank is not', async () => {
  const { top } = await collectionStatistics([aSummary({ currentValue: '0.00' }), ...figures], {});
  expect(top.map(({ currentValue }) => currentValue)).toEqual(['100.00', '40.00', '0.00']);
});

test('it stops when cancelled', async () => {
  await expect(collectionStatistics(figures, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancelledError,
  );
});
