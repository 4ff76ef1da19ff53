// Checks reading, adding and writing amounts, and the arithmetic against whole cents.
import { describe, expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { gainOf } from './gain';
import {
  compareMoney,
  formatCount,
  formatMoney,
  formatPercent,
  moneyInputText,
  parseMoney,
  shortMoney,
  subtractMoney,
  sumMoney,
} from './money';

const english = { decimal: '.', group: ',' };
const german = { decimal: ',', group: '.' };
const french = { decimal: ',', group: '\u202f' };
const swiss = { decimal: '.', group: '’' };
const locales = [english, german, french, swiss];
const dollars = { ...english, symbol: '$' };
const won = { ...english, symbol: '₩' };

describe('parseMoney', () => {
  test.each([
    ['14.95', '14.95'],
    ['14,95', '14.95'],
    ['1,250.50', '1250.50'],
    ['1.250,50', '1250.50'],
    ['1\u202f250,5', '1250.50'],
    ['1’250.50', '1250.50'],
    ['1,250,000', '1250000.00'],
    ['12,50,000', '1250000.00'],
    ['１２。５０', '12.50'],
    ['١٢٫٥', '12.50'],
    [' 40 ', '40.00'],
    ['40.', '40.00'],
    [',5', '0.50'],
    ['007', '7.00'],
    ['0', '0.00'],
    ['9999999.99', '9999999.99'],
    ['', null],
    ['  ', null],
  ])('%j is %s in every locale', (text, value) => {
    for (const marks of locales) expect(parseMoney(text, marks)).toEqual({ value });
  });

  test.each([
    ['15,000', english],
    ['15.000', german],
    ['15 000', french],
    ["15'000", swiss],
  ])('three digits after the group separator are grouping: %s', (text, marks) =>
    expect(parseMoney(text, marks)).toEqual({ value: '15000.00' }),
  );

  test.each([
    ['1.005', english],
    ['1,005', german],
    ['15.000', french],
    ['0,005', english],
    ['1,250.505', english],
  ])('%s has too many decimals', (text, marks) =>
    expect(parseMoney(text, marks)).toEqual({ problem: 'tooPrecise' }),
  );

  test.each([
    ...[
      '1e3',
      '0x10',
      'NaN',
      'Infinity',
      '.',
      '-',
      '1.2.3',
      '1,25,0',
      '1.250.50',
      '12 5',
      '2²',
    ].map((text) => [text, 'notAnAmount']),
    ['-1', 'negative'],
    ['−0.50', 'negative'],
    ['10000000', 'tooLarge'],
    ['10,000,000.00', 'tooLarge'],
  ])('%s is refused as %s', (text, problem) =>
    expect(parseMoney(text, english)).toEqual({ problem }),
  );
});

test('totals skip blanks and have no cap', () => {
  expect(sumMoney([])).toBe('0.00');
  expect(sumMoney(['0.10', null, '0.20'])).toBe('0.30');
  expect(sumMoney(Array(5000).fill('9999999.99'))).toBe('49999999950.00');
  expect(sumMoney(['99999999999999999999999.99', '0.02'])).toBe('100000000000000000000000.01');
});

test.each([
  ['1250.50', dollars, '$1,250.50'],
  ['-10.00', dollars, '−$10.00'],
  ['49999999950.00', dollars, '$49,999,999,950.00'],
  ['45000.00', won, '₩45,000'],
  ['45000.50', won, '₩45,000.50'],
  ['1250.50', { ...german, symbol: '€' }, '€1.250,50'],
  ['1250.50', { ...swiss, symbol: 'CHF' }, 'CHF\u00a01’250.50'],
  ['0.00', { ...english, symbol: '' }, '0.00'],
])('%s in %j is written %s', (value, style, text) => expect(formatMoney(value, style)).toBe(text));

test.each([
  ['0.00', dollars, 'en', '$0'],
  ['12.50', dollars, 'en', '$12.50'],
  ['7400.00', dollars, 'en', '$7.4K'],
  ['1250.00', dollars, 'en', '$1.25K'],
  ['999950.00', dollars, 'en', '$1M'],
  ['49999999950.00', dollars, 'en', '$50B'],
  ['7400.00', won, 'ko', '₩7,400'],
  ['160000.00', won, 'ko', '₩16만'],
  ['250000000.00', { ...english, symbol: '¥' }, 'zh', '¥2.5亿'],
] as const)('%s in %j and %s is shortened to %s', (value, style, language, text) => {
  expect(shortMoney(value, style, language)).toBe(text);
});

test('counts and percentages follow the locale', () => {
  expect([999, 5000].map((count) => formatCount(count, german))).toEqual(['999', '5.000']);
  expect(formatPercent('166.7', english)).toBe('166.7%');
  expect(formatPercent('-1.3', german)).toBe('−1,3%');
  expect(moneyInputText(null, english)).toBe('');
});

describe('against whole cents', () => {
  const cents = fc.oneof(fc.bigInt(0n, 20_000n), fc.bigInt(0n, 999_999_999n));
  const run = { seed: 7, numRuns: 500 };
  function written(units: bigint, places = 2) {
    if (units < 0n) return `-${written(-units, places)}`;
    const digits = String(units).padStart(places + 1, '0');
    return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  }

  test('sums, differences and order agree', () => {
    const signed = fc.tuple(cents, cents).map(([a, b]) => a - b);
    fc.assert(
      fc.property(fc.array(signed, { minLength: 2, maxLength: 40 }), (amounts) => {
        const [a, b] = amounts;
        expect(sumMoney(amounts.map((one) => written(one)))).toBe(
          written(amounts.reduce((x, y) => x + y)),
        );
        expect(subtractMoney(written(a), written(b))).toBe(written(a - b));
        expect(compareMoney(written(a), written(b))).toBe(Math.sign(Number(a - b)));
      }),
      run,
    );
  });

  test('percentages agree', () => {
    fc.assert(
      fc.property(cents.filter(Boolean), cents, (price, value) => {
        const sign = value < price ? -1n : 1n;
        const tenths = sign * ((sign * (value - price) * 2000n + price) / (2n * price));
        expect(gainOf(written(price), written(value))?.percent).toBe(written(tenths, 1));
      }),
      run,
    );
  });

  test('what the app writes reads back the same', () => {
    fc.assert(
      fc.property(cents, fc.constantFrom(...locales), (amount, marks) => {
        const value = written(amount);
        expect(parseMoney(moneyInputText(value, marks), marks)).toEqual({ value });
        expect(parseMoney(formatMoney(value, { ...marks, symbol: '' }), marks)).toEqual({ value });
      }),
      run,
    );
  });
});
