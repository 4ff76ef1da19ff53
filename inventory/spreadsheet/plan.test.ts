// Checks which rows become figures, how words are read, and what is reported.
import { describe, expect, test } from '@jest/globals';

import { aSummary } from '../../test/figures';
import { preview, previewColumn, sampleSheet } from '../../test/spreadsheets';
import { PRESET_CATEGORIES, PRESET_ID } from '../presets';
import { fieldsSchema } from '../schema';

test.each([
  [
    'Condition',
    'condition',
    ['near-mint', 'NM', '全新', 'n/a', 'Shiny'],
    ['NEAR_MINT', 'NEAR_MINT', 'MINT', null, 'unknownChoice'],
  ],
  ['Type', 'type', ['POP.', 'Ｐｏｐ', 'Pop! Rides', '타운'], ['POP', 'POP', 'RIDE', 'TOWN']],
  [
    'Size',
    'size',
    ['Regular', 'Super', 'Mega', 'Super Sized 10"', 'Huge'],
    ['STANDARD', 'SUPER_SIZED', 'JUMBO', 'JUMBO', 'unknownChoice'],
  ],
  ['Height (cm)', 'size', ['10', '15', '25'], ['STANDARD', 'SUPER_SIZED', 'JUMBO']],
  [
    'Variant',
    'variants',
    ['GITD & Chase', 'flocked chase', 'Common', 'None', 'Glow in the Dark Chase'],
    [['CHASE', 'GLOW'], ['CHASE', 'FLOCKED'], [], [], ['CHASE', 'GLOW']],
  ],
  ['Chase', 'variants', ['x', 'FALSE', 'Chase'], [['CHASE'], [], ['CHASE']]],
  [
    'Protector',
    'hasProtector',
    ['TRUE', 'x', 'Hard', 'no', '0', 'maybe'],
    [true, true, true, false, false, 'unknownChoice'],
  ],
  ['Protector', 'hasProtector', ['O', 'X'], [true, false]],
  [
    'Number',
    'itemNumber',
    ['42.0', '2.410E+02', '1E+00', '="03"', '4.5', 'N/A', '1'.repeat(21)],
    ['42', '241', '1', '03', '4.5', null, 'tooLong'],
  ],
  ['Series', 'series', ["'66 Classics", 'None', '-'], ["'66 Classics", 'None', null]],
  [
    'Link',
    'sellingUrl',
    ['=HYPERLINK("https://x.example","Shop")', 'www.x.example'],
    ['https://x.example', 'badUrl'],
  ],
])('a column of %s', async (title, field, cells, results) => {
  expect((await previewColumn(title, field, cells)).results).toEqual(results);
});

test('a size in a name is not set silently', async () => {
  expect((await preview('Name\nSkeletor (10 inch)')).values('size')).toEqual([null]);
});

test('categories are matched in any language, and a new one is made once', async () => {
  const categories = [
    ...PRESET_CATEGORIES,
    { id: 'ads', name: 'Ad Icons', isPreset: false, sortOrder: 8 },
  ];
  const cells = ['电影', 'ad icons', 'Board games', 'BOARD-GAMES', '', 'x'.repeat(61)];
  const plan = await previewColumn('Category', 'categoryId', cells, { categories });
  expect(plan.figures.map(({ fields, newCategory }) => newCategory ?? fields.categoryId)).toEqual([
    PRESET_ID.MOVIES,
    'ads',
    'Board games',
    'Board games',
    PRESET_ID.OTHER,
    PRESET_ID.OTHER,
  ]);
  expect(plan).toMatchObject({
    newCategories: ['Board games'],
    unreadable: [{ row: 7, problem: 'tooLong' }],
  });
});

test.each([
  [
    'Status',
    ['Owned', 'SOLD', 'Wish list', '', 'For sale', 'Sold to Sam', 'Pre-ordered'],
    [3, 4, 7],
  ],
  ['状态', ['已拥有', '已售', '想要'], [3, 4]],
  ['보유 여부', ['O', 'X'], [3]],
  ['상태', ['최상', '판매 완료', '양호'], [3]],
  ['Owned', ['TRUE', 'FALSE', ''], [3]],
  ['Owned', ['x', '', 'x'], [3]],
  ['Owned', ['1', '', '2'], [3]],
  ['Sold', ['', 'Yes', 'No', '2024-05-06'], [3, 5]],
  ['Wishlist', ['x', ''], [2]],
  ['Quantity', ['0', '1', ''], [2]],
])('under %s, %j leaves out rows %j', async (title, cells, rows) => {
  const { leftOut } = await previewColumn(title, 'name', cells);
  expect(leftOut).toMatchObject(rows.map((row) => ({ row, reason: 'notOwned' })));
});

test('an unknown status or quantity adds one figure and says so', async () => {
  expect(await preview('Name,Status,Qty\nFox,Pre-ordered,1.5')).toMatchObject({
    fields: [{ notes: 'Status: Pre-ordered\nQty: 1.5' }],
    unreadable: [{ problem: 'unknownChoice' }, { problem: 'badQuantity' }],
  });
});

test('quantities count toward the limit of 100,000 figures', async () => {
  expect((await preview('Name,Qty\nFox,"99,996"\nOwl,2.0\nChef,2개')).figures).toHaveLength(
    100_000,
  );
  for (const quantity of ['100000', '9'.repeat(400)]) {
    await expect(preview(`Name,Qty\nFox,1\nOwl,${quantity}`)).rejects.toMatchObject({
      problem: 'tooManyFigures',
    });
  }
});

test('each row that is left out has its reason', async () => {
  const plan = await preview(
    `Shelf\nSeries,Name,Paid\nTales,${'x'.repeat(121)}\nTales,\u200b\nSERIES,NAME,PAID\nTales,Total,5\nTotal,3,29.95`,
  );
  expect(plan.leftOut.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
    '1 heading',
    '3 nameTooLong',
    '4 noName',
    '5 heading',
    '7 total',
  ]);
  expect(plan.values('name')).toEqual(['Total']);
});

test('a row with more cells than columns is reported, and the rest kept', async () => {
  expect(await preview('Name,Notes\nFox,Dent, top left\nOwl,,,')).toMatchObject({
    fields: [{ notes: 'Dent\nC: top left' }, { notes: null }],
    unreadable: [{ row: 2, column: 'C', text: 'top left', problem: 'extraCells' }],
  });
});

test('notes that do not fit are cut, and the cut is reported', async () => {
  const { fields, unreadable } = await preview(`Name,Notes\nFox,${'🦊'.repeat(5000)}end`);
  expect(fieldsSchema.parse(fields[0]).notes).toBe('🦊'.repeat(5000));
  expect(unreadable).toEqual([{ row: 2, column: 'Notes', text: 'end', problem: 'notesCut' }]);
});

test('columns can be reassigned, kept in Notes or left out', async () => {
  const roles = ['series', 'name', 'keepInNotes', 'leaveOut', 'name'];
  expect(
    (await preview('Name,Who,Paid,Value,Alias\nTales,Fox,5,9,Red', { roles })).fields,
  ).toMatchObject([
    {
      name: 'Fox',
      series: 'Tales',
      purchasePrice: null,
      currentValue: null,
      notes: 'Paid: 5\nAlias: Red',
    },
  ]);
});

describe('figures already owned', () => {
  const shelfFrom = async (file) => (await preview(file)).fields.map((fields) => aSummary(fields));

  test.each(['clean.csv', 'marketplace-export.csv', 'bad-cells.csv'])(
    '%s adds nothing the second time, unless asked',
    async (name) => {
      const file = sampleSheet(name);
      const owned = await shelfFrom(file);
      expect(await preview(file, { owned })).toMatchObject({
        figures: [],
        newCategories: [],
        alreadyOwned: 3,
      });
      expect(await preview(file, { owned, addOwned: true })).toMatchObject({
        figures: { length: 3 },
        alreadyOwned: 3,
      });
    },
  );

  const titles = 'Name,Series,Number,Size,Variant,Qty\n';
  test.each([
    ['spiderman,WEB  tales,#042,10 inch,glow|chase,1', 0],
    ['Spider-Man,Web Tales,42,Jumbo,chase|glow,3', 2],
    ['Spider-Man,Web Tales,42,Jumbo,chase|glow,1\nSpider-Man,Web Tales,42,Jumbo,chase|glow,1', 1],
    ['Spider-Man,Web Tales,4-2,Jumbo,chase|glow,1', 1],
    ['Spider-Man,,42,Jumbo,chase|glow,1', 1],
    ['Spider-Man,Web Tales,42,,chase|glow,1', 1],
    ['Spider-Man,Web Tales,42,Jumbo,chase,1', 1],
    ['???\n!!!', 1],
  ])('%j adds %i', async (rows, added) => {
    const owned = await shelfFrom(`${titles}Spider-Man,Web Tales,42,Jumbo,chase|glow,1\n???`);
    expect((await preview(titles + rows, { owned })).figures).toHaveLength(added);
  });
});
