// Checks the exported file, and that importing it gives back what went in.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import Papa from 'papaparse';

import { aFields } from '../../test/figures';
import { preview, sampleSheet } from '../../test/spreadsheets';
import { localDay } from '../dates';
import { CONDITIONS, FIGURE_TYPES, SIZES, VARIANTS } from '../figure';
import { PRESET_CATEGORIES } from '../presets';
import { cleanText, LIMITS } from '../text';
import { LANGUAGES } from '../vocabulary';
import { writeSheet } from './write';

const cellsOf = (csv) => Papa.parse<string[]>(csv, { delimiter: ',', skipEmptyLines: true }).data;

test('an export has every field, the gain and the last valuation, after a byte order mark', async () => {
  const { fields } = await preview(sampleSheet('clean.csv'));
  const valuedAt = new Date(2025, 2, 1, 23, 30).toISOString();
  expect(await writeSheet([{ ...fields[0], valuedAt }], PRESET_CATEGORIES, 'en', {})).toBe(
    '\ufeffName,Series,Item number,Category,Condition,Size,Type,Variant,Purchase price,Current value,' +
      'Purchase date,Protector case,Selling URL,Notes,Gain,Gain %,Last valued\r\n' +
      'Forest Ranger,Trail Heroes,42,Movies,Mint,Standard,Pop,,15.00,40.00,' +
      '2024-01-28,Yes,https://shop.example/42,,25.00,166.7,2025-03-01\r\n',
  );
});

const CHANGED_BY_SPREADSHEETS = [
  '=1+1',
  '+1',
  '-',
  '@home',
  '＝1',
  '="03"',
  "'=1",
  'N/A',
  '03',
  '4-2',
  '1/2',
  '42.0',
  '1e3',
  '1E+3',
  '50%',
  '(5)',
  '3:16',
  'MAR-5',
  'May 4',
  'Sept 1',
  'TRUE',
  '889698123456',
];
const LEFT_ALONE = [
  '42',
  '#42',
  'SE-07',
  '4A',
  'May',
  "'66 Classics",
  "'",
  'Total',
  'Name',
  '名称',
  'None',
  '10"',
  '"Big Al" Jones',
  'a, "b"',
  'sep=;',
  '피카츄',
  '🦊',
];

test('only text that a spreadsheet would change gets an apostrophe', async () => {
  const figures = [...CHANGED_BY_SPREADSHEETS, ...LEFT_ALONE].map((name) => ({
    ...aFields({ name }),
    valuedAt: null,
  }));
  const [, ...rows] = cellsOf(await writeSheet(figures, PRESET_CATEGORIES, 'en', {}));
  expect(rows.map(([name]) => name)).toEqual([
    ...CHANGED_BY_SPREADSHEETS.map((name) => `'${name}`),
    ...LEFT_ALONE,
  ]);
});

const piece = fc.oneof(
  fc.constantFrom(...CHANGED_BY_SPREADSHEETS, ...LEFT_ALONE),
  fc.constantFrom(...'\'",;|\t\n\r =-'),
  fc.string({ unit: 'grapheme', maxLength: 3 }),
);
const text = (limit) =>
  fc
    .array(piece, { minLength: 1, maxLength: 4 })
    .map((pieces) => cleanText(pieces.join('')))
    .filter((one) => one !== '' && one.length <= limit);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const money = fc.nat(999_999_999).map((cents) => (cents / 100).toFixed(2));
const moment = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2026-01-01'),
  noInvalidDate: true,
});
const custom = ['=Sums', 'N/A', '보드, "게임"', '007'].map((name) => ({
  id: name,
  name,
  isPreset: false,
  sortOrder: 8,
}));
const categories = [...PRESET_CATEGORIES, ...custom];

const figure = fc.record({
  name: text(LIMITS.name),
  series: maybe(text(LIMITS.series)),
  itemNumber: maybe(text(LIMITS.itemNumber)),
  categoryId: fc.constantFrom(...categories.map(({ id }) => id)),
  condition: maybe(fc.constantFrom(...CONDITIONS)),
  size: maybe(fc.constantFrom(...SIZES)),
  type: maybe(fc.constantFrom(...FIGURE_TYPES)),
  variants: fc.subarray([...VARIANTS]),
  purchasePrice: maybe(money),
  currentValue: maybe(money),
  purchaseDate: maybe(moment.map(localDay)),
  hasProtector: fc.boolean(),
  sellingUrl: maybe(fc.webUrl({ withQueryParameters: true })),
  notes: maybe(text(LIMITS.notes)),
  valuedAt: maybe(moment.map((date) => date.toISOString())),
});

test.each(LANGUAGES)('export in %s, then import, returns what went in', async (language) => {
  const roundTrip = fc.asyncProperty(fc.array(figure, { minLength: 1 }), async (figures) => {
    const csv = await writeSheet(figures, categories, language, {});
    const formulas = cellsOf(csv)
      .flat()
      .filter((cell) => /^\s*[=+@-]/.test(cell) && !/^-\d+\.\d+$/.test(cell));
    expect(formulas).toEqual([]);

    const plan = await preview(csv);
    expect(plan).toMatchObject({ leftOut: [], unreadable: [], questions: [] });
    expect(
      plan.figures.map(({ fields, newCategory, valuedOn }) => ({
        ...fields,
        categoryId: newCategory ?? fields.categoryId,
        valuedOn,
      })),
    ).toEqual(
      figures.map(({ valuedAt, ...fields }) => ({
        ...fields,
        valuedOn: fields.currentValue && valuedAt && localDay(valuedAt),
      })),
    );
  });
  await fc.assert(roundTrip, { seed: 11 + LANGUAGES.indexOf(language), numRuns: 100 });
});
