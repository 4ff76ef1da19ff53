// Checks how text is cleaned and counted.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { cleanText, textLength } from './text';

test.each([
  ['  Forest Ranger\t', 'Forest Ranger'],
  ['\u3000피카츄'.normalize('NFD'), '피카츄'],
  ['Chef\u00a0E\u0301clair\0', 'Chef Éclair'],
  ['Dent\r\nTop left', 'Dent\nTop left'],
  ['👨‍🔬', '👨‍🔬'],
  ['４２', '４２'],
  ['\x1b[32mFox\x1b[0m', 'Fox'],
])('%j is stored as %j', (typed, stored) => {
  expect(cleanText(typed)).toBe(stored);
});

test.each([' ', '\u200b\u200d', '\ufeff \u2060', '\u3164', '\u2800', '\u00ad', '\ufe0f', '\0'])(
  'invisible %j is blank',
  (typed) => expect(cleanText(typed)).toBe(''),
);

test.each([
  [' ab ', 2],
  ['e\u0301', 1],
  ['피카츄'.normalize('NFD'), 3],
  ['🦊🦊', 2],
  ['👨‍🔬', 3],
])('%j counts as %i', (typed, length) => expect(textLength(typed)).toBe(length));

test('cleaning twice changes nothing more', () => {
  const unit = fc.constantFrom(...'e \r\n\0\u0301\u00a0\u2000\u200b\ufeff\u1112\u1161🦊');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(cleanText(cleanText(text))).toBe(cleanText(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
