// Size wording in names and in spreadsheet cells.
import { expect, test } from '@jest/globals';

import { sizeInCell, sizeInName } from './size';

const cases = (bySize) =>
  Object.entries(bySize).flatMap(([size, texts]) => texts.map((text) => [text, size]));

test.each(
  cases({
    STANDARD: ['3.75"', '4 inch', '10cm', '3 3/4"', '3¾”', '9,5 cm', '5.9 in', '14.9cm'],
    SUPER_SIZED: [
      '6"',
      '6-Inch',
      '6inch',
      'Super Sized (15 cm)',
      'supersized',
      '6인치',
      '8.9in',
      '22cm',
    ],
    JUMBO: [
      '10"',
      "10''",
      '10”',
      '10-Inch',
      '9”',
      '25cm',
      '10寸',
      '18 inch',
      'Super Sized 10"',
      '１０＂',
      '10’’',
      '23 厘米',
      '(Jumbo)',
      'Jumbo Size',
    ],
  }),
)('%s is %s', (text, size) => {
  expect(sizeInName(text)).toBe(size);
  expect(sizeInName(`Mortimer "Morty" Smith (${text})`)).toBe(size);
  expect(sizeInCell(text)).toBe(size);
});

test.each([
  'Super Saiyan Goku',
  'Mega Man',
  'Jumbo',
  'The Grinch',
  'Ben 10',
  '2 in 1',
  '2-in-1',
  'Ben 10 in Space',
  'Hitman "Agent 47"',
  'Room 237"',
  'R2"',
  '3 Inchworms',
  'Charizard (Mega)',
  "70's Bob",
])('the name %s states no size', (name) => {
  expect(sizeInName(name)).toBeNull();
});

test.each(
  cases({
    STANDARD: ['Regular', 'standard', 'Regular size', '스탠다드', '標準'],
    SUPER_SIZED: ['Super', 'SUPER_SIZED', '슈퍼 사이즈', '加大'],
    JUMBO: ['Jumbo', ' MEGA ', '점보', '巨型', 'Jumbo 10 in (25 cm)'],
  }),
)('in a Size column, %s is %s', (text, size) => {
  expect(sizeInCell(text)).toBe(size);
});

test.each(['', 'huge', '10', 'size'])('in a Size column, %j is not read', (text) => {
  expect(sizeInCell(text)).toBeNull();
});
