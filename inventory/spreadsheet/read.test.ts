// Checks that a table is found however it was saved, and that other files are refused by cause.
import { expect, test } from '@jest/globals';
import Papa from 'papaparse';

import { preview, sampleSheet } from '../../test/spreadsheets';
import { CancelledError } from '../task';
import { MAX_SPREADSHEET_BYTES, readSheet } from './read';

const clean = sampleSheet('clean.csv').toString();
const table = Papa.parse<string[]>(clean.trim()).data;

test.each(
  Object.entries({
    'a byte order mark': `\ufeff${clean}`,
    'old Mac line ends': clean.replaceAll('\n', '\r'),
    'mixed line ends': clean.replace('\n', '\r\n'),
    semicolons: Papa.unparse(table, { delimiter: ';' }),
    tabs: Papa.unparse(table, { delimiter: '\t' }),
    bars: Papa.unparse(table, { delimiter: '|' }),
    'a declared separator': `sep=^\n${Papa.unparse(table, { delimiter: '^' })}`,
    'spaces after separators': Papa.unparse(table, { delimiter: ', ' }),
    'spaces and quotes everywhere': Papa.unparse(table, { delimiter: ', ', quotes: true }),
    'reversed columns': Papa.unparse(table.map((row) => [...row].reverse())),
    'empty columns at both sides': Papa.unparse(table.map((row) => ['', ...row, ''])),
    'empty rows': `\n${clean.replaceAll('\n', '\n  \n,,,\n')}`,
    'short rows': clean.replace(/,+$/gm, ''),
    'details above the table': `Collection\nName,Sam\nDate,2025-01-02\n\n${clean}`,
    'a title with a quotation': `"Big Al" and his shelf\n${clean}`,
    'a code fence': `\`\`\`csv\n${clean}\`\`\`\n`,
    'a totals row': `${clean}Total:,,,,,,,,$29.95,"1,300.49 USD"\n`,
    'repeated titles': Papa.unparse([table[0], table[1], table[0], ...table.slice(2)]),
  }),
)('the same figures come from a file with %s', async (_, text) => {
  const plan = await preview(text);
  expect(plan.figures).toEqual((await preview(clean)).figures);
  expect(plan.unreadable).toEqual([]);
});

test.each(
  [
    ['workbook', Buffer.from('504b030414000600', 'hex')],
    ['workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['encoding', Buffer.from(`\ufeff${clean}`, 'utf16le')],
    ['encoding', Buffer.from('Name\nFox', 'utf16le')],
    ['encoding', Buffer.from('c0ccb8a70a', 'hex')],
    ['notASpreadsheet', Buffer.from('ffd8ffe000104a46', 'hex')],
    ['notASpreadsheet', Buffer.from('%PDF-1.7\n1 0 obj')],
    ['notASpreadsheet', Buffer.from('<!DOCTYPE html>\n<table>')],
    ['notASpreadsheet', Buffer.from('[\n{"name": "Fox"}]')],
    ['empty', Buffer.from('')],
    ['empty', Buffer.from('Name,Series\n,\n')],
    ['tooManyFigures', Buffer.from(`Name\n${'Fox\n'.repeat(200_001)}`)],
  ].map(([problem, bytes]) => ({ problem, bytes })),
)('file %# is refused: $problem', async ({ problem, bytes }) => {
  await expect(readSheet(bytes, {})).rejects.toMatchObject({ problem });
});

test('a file over the size limit is refused unread', async () => {
  await expect(readSheet(new Uint8Array(MAX_SPREADSHEET_BYTES + 1), {})).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});

test.each([
  ['is never closed', 'Name,Size\nOwl,4\n"Fox,4\nGolem,10'],
  ['is closed by an inch mark', 'Name,Size\nOwl,4\n"Fox,4\nGolem,10"'],
  ['stands for "the same"', 'Name,Series,Number\nOwl,Tales,1\nFox,",2\nGolem,",3'],
])('a quote that %s is refused with its row, and swallows no figures', async (_, text) => {
  await expect(preview(text)).rejects.toMatchObject({ problem: 'brokenQuotes', row: 3 });
});

test('a name may start with a quotation', async () => {
  expect(
    (await preview('Name,Notes\n"Big Al" Jones,"Says ""hi"", ""bye"""\nFox,')).fields,
  ).toMatchObject([{ name: '"Big Al" Jones', notes: 'Says "hi", "bye"' }, { name: 'Fox' }]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  const { leftOut } = await preview('sep=,\nName,Notes\nFox,"Two,\nlines"\n\n,Lost');
  expect(leftOut).toEqual([{ row: 4, reason: 'noName', text: 'Lost' }]);
});

test('a list of names is not split at its commas', async () => {
  expect((await preview('Name\nFox, the Elder\nOwl')).values('name')).toEqual([
    'Fox, the Elder',
    'Owl',
  ]);
});

test.each(['Fox;Pop;Sold;12\nOwl;Pop;Owned;44', 'Fox\nOwl'])(
  'a file with no titles loses no row: %j',
  async (text) => {
    const { sheet, needsNameColumn } = await preview(text);
    expect(needsNameColumn).toBe(true);
    expect(sheet.columns[0]).toMatchObject({ title: 'A', example: 'Fox' });
    expect((await preview(text, { roles: ['name'] })).values('name')).toEqual(['Fox', 'Owl']);
  },
);

test('titles in another language are offered for matching by hand', async () => {
  const { sheet } = await preview('Mis figuras\nNombre;Precio\nZorro;14,95\nBúho;9,50');
  expect(sheet.columns).toMatchObject([{ title: 'Nombre' }, { title: 'Precio', example: '14,95' }]);
});

const long = `Name,Notes\n${Array.from({ length: 10_001 }, (_, i) => `Fox ${i},"a\nb"`).join('\n')}`;

test('a long file is read whole, with progress', async () => {
  const progress: number[] = [];
  const { rows } = await readSheet(Buffer.from(long), {
    onProgress: (done) => progress.push(done),
  });
  expect(rows).toHaveLength(10_001);
  expect(rows.filter(({ number, cells }) => cells.join() !== `Fox ${number - 2},a\nb`)).toEqual([]);
  expect(progress.map((done) => Math.round(done * 2))).toEqual([0, 1, 2]);
});

test('reading stops half-way when cancelled', async () => {
  const stop = new AbortController();
  const task = { signal: stop.signal, onProgress: (done) => done > 0 && stop.abort() };
  await expect(readSheet(Buffer.from(long), task)).rejects.toThrow(CancelledError);
});
