// Checks how a column of amounts is read.
import { expect, test } from '@jest/globals';

import { preview, previewColumn } from '../../test/spreadsheets';

const paid = (cells, choices = {}, title = 'Paid') =>
  previewColumn(title, 'purchasePrice', cells, choices);

test.each([
  ['$14.95', '14.95'],
  [' $     14.95 ', '14.95'],
  ['US $14.95', '14.95'],
  ['14,95 EUR', '14.95'],
  ['$14.95 USD', '14.95'],
  ['R$ 1.250,50', '1250.50'],
  ['1\u00a0250,5 zł', '1250.50'],
  ["CHF 1'250.50", '1250.50'],
  ['15,-', '15.00'],
  ['45,000원', '45000.00'],
  ['4.5만원', '45000.00'],
  ['1.2万', '12000.00'],
  ['￥１２９．５', '129.50'],
  ['1.495E+01', '14.95'],
  ['14.949999999999999', '14.95'],
  ['14.9500', '14.95'],
  ['$ -', '0.00'],
  ['N/A', null],
  ['?', null],
  ['-', null],
  ['-$5', 'negative'],
  ['($5.00)', 'negative'],
  ['3.3333', 'tooPrecise'],
  ['10000000', 'tooLarge'],
  ['about 15', 'notAnAmount'],
  ['10-15', 'notAnAmount'],
  ['#VALUE!', 'notAnAmount'],
  ['$', 'notAnAmount'],
  ['1e3', 'notAnAmount'],
  ['99¢', 'notAnAmount'],
  ['was $15', 'notAnAmount'],
])('%s gives %s', async (cell, result) => {
  expect(await paid([cell])).toMatchObject({ results: [result], questions: [] });
});

test.each([
  [
    ['1,250', '14.95'],
    ['1250.00', '14.95'],
  ],
  [
    ['1.250', '14,95'],
    ['1250.00', '14.95'],
  ],
  [
    ['1.005', '14.95'],
    ['tooPrecise', '14.95'],
  ],
  [
    ['1,250', '1,250,000'],
    ['1250.00', '1250000.00'],
  ],
  [
    ['14.95', '14,95'],
    ['14.95', '14.95'],
  ],
])('the column settles its own marks: %j', async (cells, results) => {
  expect(await paid(cells)).toMatchObject({ results, questions: [] });
});

test('each column has its own marks', async () => {
  const { fields } = await preview('Name;Paid;Value\nFox;1.250;1,250\nOwl;9,50;9.50');
  expect(fields[0]).toMatchObject({ purchasePrice: '1250.00', currentValue: '1250.00' });
});

test.each([
  [undefined, ['15.00', null, null]],
  ['.', ['15.00', '1250.00', '2500.00']],
  [',', ['15.00', '1.25', '2.50']],
])('a column that does not say asks once; the answer: %s', async (decimalMark, results) => {
  expect(await paid(['15', '1,250', '2,500'], { decimalMark })).toMatchObject({
    results,
    questions: [{ kind: 'decimalMark', column: 'Paid', row: 3, example: '1,250' }],
  });
});

test('a column that mixes marks asks too', async () => {
  expect((await paid(['14.95', '14,95', '1,250'])).questions).toHaveLength(1);
});

test('a Korean title settles the marks, and may give the unit', async () => {
  expect((await paid(['45,000'], {}, '구매가')).results).toEqual(['45000.00']);
  expect((await paid(['4.5'], {}, '구매가(만원)')).results).toEqual(['45000.00']);
});

test('an amount in another currency is not added to the rest', async () => {
  const plan = await paid(['$15', '12 USD', '¥1500', '9']);
  expect(plan.results).toEqual(['15.00', '12.00', 'otherCurrency', '9.00']);
  expect(plan.fields[2].notes).toBe('Paid: ¥1500');
  expect((await paid(['15', '¥1500'], {}, 'Paid (USD)')).results).toEqual([
    '15.00',
    'otherCurrency',
  ]);
  expect((await paid(['$15'], {}, 'Paid (CAD)')).results).toEqual(['15.00']);
});
