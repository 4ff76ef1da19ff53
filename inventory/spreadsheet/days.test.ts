// Checks how a column of dates is read.
import { expect, test } from '@jest/globals';

import { previewColumn } from '../../test/spreadsheets';
import { inTimeZone } from '../../test/timeZone';
import { dateReader } from './days';

const bought = (cells, title = 'Purchase date') => previewColumn(title, 'purchaseDate', cells);

test.each([
  '2024/1/28',
  '2024.01.28',
  '20240128',
  '28/01/2024',
  '1/28/2024',
  '28.1.24',
  '1/28/24',
  '28 Jan 2024',
  '28-Jan-24',
  'January 28th, 2024',
  '28th of January 2024',
  'Sunday, January 28, 2024',
  "Jan. 28 '24",
  '2024-Jan-28',
  '45319',
  '45319.75',
  '2024-01-28 23:59:59',
  '2024-01-28T23:30:00.000Z',
  '2024-01-28T00:30:00+09:00',
  '1/28/2024 3:04 PM',
  'Jan 28, 2024 at 3:04\u202fPM',
  '2024-01-28 10:00:00 UTC',
  '2024년 1월 28일 일요일',
  '2024. 1. 28. 오후 3:04:05',
  '24년 1월 28일',
  '2024年1月28日 星期日',
  '２０２４／１／２８',
])('%s is 28 January 2024', async (cell) => {
  expect(await bought([cell])).toMatchObject({ results: ['2024-01-28'], questions: [] });
});

test.each([
  '2021',
  '2021/4',
  'Jan 2024',
  'Jan-24',
  '31/02/2024',
  '13/13/2024',
  'last summer',
  '########',
])('%s is no day', async (cell) => {
  expect(await bought([cell])).toMatchObject({
    results: ['badDate'],
    fields: [{ notes: `Purchase date: ${cell}` }],
  });
});

test('today passes and tomorrow does not', async () => {
  expect((await bought(['2026-01-15', '2026-01-16'])).results).toEqual([
    '2026-01-15',
    'futureDate',
  ]);
});

test.each([
  [['03/04/2024', '28/01/2024'], '2024-04-03'],
  [['03/04/2024', '1/28/2024'], '2024-03-04'],
  [['04/04/2024'], '2024-04-04'],
])('the column settles its own order: %j', async (cells, first) => {
  const { results, questions } = await bought(cells);
  expect([results[0], questions]).toEqual([first, []]);
});

test('a column that mixes orders asks about the cells in doubt', async () => {
  expect(await bought(['28/01/2024', '1/28/2024', '03/04/2024'])).toMatchObject({
    results: ['2024-01-28', '2024-01-28', null],
    questions: [{ kind: 'dayFirst', row: 4 }],
  });
});

test('under a Korean title a short year comes first', async () => {
  expect((await bought(['24.01.15'], '구매일')).results).toEqual(['2024-01-15']);
});

test.each(['America/Los_Angeles', 'Asia/Seoul'])(
  'serial numbers and times give the same day in %s',
  (zone) => {
    const cells = ['45319', '2024-01-28T00:00:00Z'];
    const readings = inTimeZone(zone, () =>
      cells.map(dateReader(cells, 'Date', undefined, '2026-01-15')),
    );
    expect(readings).toEqual([{ value: '2024-01-28' }, { value: '2024-01-28' }]);
  },
);
