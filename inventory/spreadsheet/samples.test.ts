// Checks the result of importing each sample file.
import { expect, test } from '@jest/globals';

import { preview, sampleSheet } from '../../test/spreadsheets';
import { sumMoney } from '../money';
import { PRESET_ID } from '../presets';

test('clean.csv gives every field', async () => {
  const plan = await preview(sampleSheet('clean.csv'));
  expect(plan.fields[0]).toEqual({
    name: 'Forest Ranger',
    series: 'Trail Heroes',
    itemNumber: '42',
    categoryId: PRESET_ID.MOVIES,
    condition: 'MINT',
    size: 'STANDARD',
    type: 'POP',
    variants: [],
    purchasePrice: '15.00',
    currentValue: '40.00',
    purchaseDate: '2024-01-28',
    hasProtector: true,
    sellingUrl: 'https://shop.example/42',
    notes: null,
  });
  expect(plan.fields.slice(1)).toMatchObject([
    {
      name: 'Chef Éclair',
      condition: 'NEAR_MINT',
      variants: ['CHASE', 'GLOW'],
      notes: 'Dent, top left',
    },
    { itemNumber: '03', size: 'JUMBO', type: 'TOWN', purchasePrice: null, hasProtector: false },
  ]);
  expect(sumMoney(plan.values('currentValue'))).toBe('1300.49');
  expect(plan.figures[2].newCategory).toBe('Board games');
  expect(plan).toMatchObject({
    newCategories: ['Board games'],
    leftOut: [],
    unreadable: [],
    questions: [],
  });
});

test('european.csv has a title, semicolons, decimal commas and the day first', async () => {
  const plan = await preview(sampleSheet('european.csv'));
  expect(plan.values('purchasePrice')).toEqual(['14.95', '1250.50', '0.00']);
  expect(plan.values('purchaseDate')).toEqual(['2024-01-28', '2023-03-04', null]);
  expect(plan.values('size')).toEqual(['STANDARD', 'SUPER_SIZED', null]);
  expect(plan.fields[0]).toMatchObject({ series: 'Trail Heroes', itemNumber: '#42' });
  expect(plan).toMatchObject({
    leftOut: [{ row: 1, reason: 'heading', text: 'My figures' }],
    unreadable: [],
    questions: [],
  });
});

test('marketplace-export.csv has quantities and many columns that only look right', async () => {
  const plan = await preview(sampleSheet('marketplace-export.csv'));
  const ranger = {
    name: 'Forest Ranger',
    itemNumber: '03',
    size: 'STANDARD',
    variants: ['CHASE'],
    notes: 'Production Status: Exclusive\nStorage Location: Attic\nPackaging Condition: Good',
  };
  expect(plan.fields).toMatchObject([
    ranger,
    ranger,
    {
      itemNumber: 'SE',
      size: 'SUPER_SIZED',
      variants: [],
      notes: 'Signed\nPackaging Condition: Mint',
    },
  ]);
  expect(plan.fields).toMatchObject(
    Array(3).fill({ condition: 'MINT', purchaseDate: null, sellingUrl: null }),
  );
  expect(sumMoney(plan.values('currentValue'))).toBe('236.00');
});

test('inch-marks.csv has bare quotes', async () => {
  const plan = await preview(sampleSheet('inch-marks.csv'));
  expect(plan.values('name')).toEqual(['Moss Golem 10"', 'Paper Fox', 'Night Owl']);
  expect(plan.values('size')).toEqual(['JUMBO', 'STANDARD', 'SUPER_SIZED']);
});

test('status.csv has rows that are not owned', async () => {
  expect(await preview(sampleSheet('status.csv'))).toMatchObject({
    fields: [
      { itemNumber: '42', variants: ['CHASE', 'GLOW'], purchaseDate: '2024-05-06', notes: null },
      { name: 'Paper Fox', variants: [], notes: 'variant_flags: metallic' },
    ],
    leftOut: [
      { row: 3, reason: 'notOwned' },
      { row: 4, reason: 'notOwned', text: '45, River Scout, wishlist' },
    ],
  });
});

test.each([
  ['korean.csv', '숲지기', '45000.00'],
  ['chinese.csv', '森林护林员', '129.50'],
])('%s is read with no question', async (file, name, purchasePrice) => {
  expect(await preview(sampleSheet(file))).toMatchObject({
    fields: [
      {
        name,
        categoryId: PRESET_ID.MOVIES,
        size: 'JUMBO',
        purchasePrice,
        purchaseDate: '2024-01-28',
      },
    ],
    questions: [],
    unreadable: [],
  });
});

test.each([
  [undefined, [null, null]],
  [true, ['2024-04-03', '2024-06-05']],
  [false, ['2024-03-04', '2024-05-06']],
])('ambiguous-dates.csv asks once; day first: %s', async (dayFirst, dates) => {
  const plan = await preview(sampleSheet('ambiguous-dates.csv'), { dayFirst });
  expect(plan.questions).toEqual([
    { kind: 'dayFirst', column: 'Purchase date', row: 2, example: '03/04/2024' },
  ]);
  expect(plan.values('purchaseDate')).toEqual(dates);
});

test('bad-cells.csv names what it cannot read and keeps the text', async () => {
  const plan = await preview(sampleSheet('bad-cells.csv'));
  expect(plan.fields).toMatchObject([
    { name: 'Forest Ranger', purchasePrice: null, notes: 'Paid: £21.52 + £2.45 P&P' },
    { name: 'Paper Fox', purchaseDate: null, notes: 'Purchase date: 2999-01-01\nCondition: Shiny' },
    { name: '=1+1', purchasePrice: '5.00' },
  ]);
  expect(plan.leftOut).toEqual([{ row: 3, reason: 'noName', text: '12.00' }]);
  expect(plan.unreadable).toEqual([
    { row: 2, column: 'Paid', text: '£21.52 + £2.45 P&P', problem: 'notAnAmount' },
    { row: 4, column: 'Purchase date', text: '2999-01-01', problem: 'futureDate' },
    { row: 4, column: 'Condition', text: 'Shiny', problem: 'unknownChoice' },
  ]);
});

test('windows-1252.csv is refused for its encoding', async () => {
  await expect(preview(sampleSheet('windows-1252.csv'))).rejects.toMatchObject({
    problem: 'encoding',
  });
});
