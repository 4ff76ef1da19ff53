// Checks the stored form of fields, which is what a restore accepts.
import { expect, test } from '@jest/globals';

import { aFields } from '../test/figures';
import { captionSchema, fieldsSchema } from './schema';

const problems = (result) => result.error?.issues.map(({ message }) => message);

test.each([
  [{ currentValue: '40' }, 'notAnAmount'],
  [{ currentValue: '040.00' }, 'notAnAmount'],
  [{ currentValue: '-1.00' }, 'negative'],
  [{ currentValue: '1.005' }, 'tooPrecise'],
  [{ currentValue: '10000000.00' }, 'tooLarge'],
  [{ purchaseDate: '2023-02-29' }, 'badDate'],
  [{ purchaseDate: '2024-01-28T00:00:00Z' }, 'badDate'],
])('%j is refused as %s', (change, problem) => {
  expect(problems(fieldsSchema.safeParse(aFields(change)))).toEqual([problem]);
});

test('there are exactly three sizes', () => {
  expect(fieldsSchema.safeParse({ ...aFields({}), size: 'MINI' }).success).toBe(false);
});

test('a caption is short, or null', () => {
  expect([' Box back ', ' ', null].map((text) => captionSchema.parse(text))).toEqual([
    'Box back',
    null,
    null,
  ]);
  expect(problems(captionSchema.safeParse('a'.repeat(81)))).toEqual(['tooLong']);
});
