// Checks the editor's validation, and through it the rules that import and restore share.
import { expect, test } from '@jest/globals';

import { aFields } from '../test/figures';
import { formFromFields, formSchema } from './form';
import { PRESET_ID } from './presets';

const marks = { decimal: ',', group: '.' };

function submit(typed, storedDate: string | null = null) {
  const form = { ...formFromFields({ name: 'Forest Ranger' }, marks), ...typed };
  const { data, error } = formSchema({ marks, today: '2025-01-02', storedDate }).safeParse(form);
  const problems = Object.fromEntries(
    (error?.issues ?? []).map(({ path, message }) => [path[0], message]),
  );
  return { data, problems };
}

test('a name is enough: the category is Other and nothing else is set', () => {
  const { name, categoryId, variants, hasProtector, ...rest } = submit({ series: ' ' }).data!;
  expect([name, categoryId, variants, hasProtector]).toEqual([
    'Forest Ranger',
    PRESET_ID.OTHER,
    [],
    false,
  ]);
  expect(Object.values(rest)).toEqual(Array(10).fill(null));
});

test('a figure that is opened and saved stays the same', () => {
  const fields = aFields({
    itemNumber: '03',
    purchasePrice: '1250.50',
    currentValue: '0.00',
    purchaseDate: '2025-01-02',
    variants: ['CHASE', 'GLOW'],
    notes: 'Dent\nTop left',
  });
  expect(submit(formFromFields(fields, marks)).data).toEqual(fields);
});

test('typed text is stored in one form, so 40 is no change from 40.00', () => {
  expect(
    submit({ name: ' E\u0301clair ', currentValue: '40', variants: ['GLOW', 'CHASE', 'GLOW'] })
      .data,
  ).toMatchObject({
    name: 'Éclair',
    currentValue: '40.00',
    variants: ['CHASE', 'GLOW'],
  });
});

test('every problem is reported at once', () => {
  const typed = {
    name: '\u200b ',
    itemNumber: '1'.repeat(21),
    purchasePrice: '-1',
    currentValue: '1,005',
    purchaseDate: '2025-01-03',
    sellingUrl: 'www.x.example',
  };
  expect(submit(typed).problems).toEqual({
    name: 'required',
    itemNumber: 'tooLong',
    purchasePrice: 'negative',
    currentValue: 'tooPrecise',
    purchaseDate: 'futureDate',
    sellingUrl: 'badUrl',
  });
});

test.each([
  ['name', 120],
  ['series', 120],
  ['itemNumber', 20],
  ['notes', 5000],
])('%s takes %i code points', (field, limit) => {
  for (const letter of ['a', '🦊', 'e\u0301']) {
    expect(submit({ [field]: ` ${letter.repeat(limit)} ` }).problems).toEqual({});
    expect(submit({ [field]: letter.repeat(limit + 1) }).problems).toEqual({ [field]: 'tooLong' });
  }
});

test.each([
  'HTTPS://x.example',
  ' http://x.example/a b?c#d ',
  'https://x.example/'.padEnd(2048, 'a'),
])('link %# passes', (sellingUrl) => {
  expect(submit({ sellingUrl }).data?.sellingUrl).toBe(sellingUrl.trim());
});

test.each([
  'https://',
  'https:///a',
  'https:// x',
  'www.x.example',
  'javascript:alert(1)',
  'ftp://x.example',
])('%s is no link', (sellingUrl) => {
  expect(submit({ sellingUrl }).problems).toEqual({ sellingUrl: 'badUrl' });
});

test('a link has a limit', () => {
  expect(submit({ sellingUrl: 'https://x.example/'.padEnd(2049, 'a') }).problems).toEqual({
    sellingUrl: 'tooLong',
  });
});

test('a date is checked against today only when changed', () => {
  expect(submit({ purchaseDate: '2025-01-03' }, '2025-01-03').problems).toEqual({});
  expect(submit({ purchaseDate: '2025-01-04' }, '2025-01-03').problems).toEqual({
    purchaseDate: 'futureDate',
  });
});
