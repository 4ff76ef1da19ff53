// Holds search, with its signatures and its reuse of earlier keystrokes, to a plain reference.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { aShelf, lookUpIn } from '../../test/figures';
import { PRESET_ID } from '../presets';
import { fold } from './fold';

const PINYIN = { 八: 'ba', 马: 'ma', 安: 'an' };
const LABELS = {
  [PRESET_ID.TV]: ['TV', '电视'],
  [PRESET_ID.MOVIES]: ['Movies', '영화', '电影'],
  'Bomb 2': ['Bomb 2'],
};
// So few letters that matches are common. No d, so "and" is never spelt.
const CHARACTERS = [...'aabbemoÉB012  -나영电', ...Object.keys(PINYIN)];

const textOf = (characters, maxLength) =>
  fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength });
const title = textOf(
  CHARACTERS.filter((character) => character !== '电'),
  9,
);
const figure = fc.record({
  name: title,
  series: fc.option(title),
  itemNumber: fc.option(fc.oneof(textOf([...'012'], 3), textOf([...'ab'], 2))),
  categoryId: fc.constantFrom(...Object.keys(LABELS)),
});
const keys = fc.array(
  fc.constantFrom(...CHARACTERS, 'delete', 'delete', 'clear', 'clear', 'clear'),
  {
    minLength: 30,
    maxLength: 40,
  },
);

const withoutZeros = (text) => text.replace(/(?<!\d)0+(?=\d)/g, '');
const startsAPiece = (pieces, word) =>
  pieces.some((_, i) => fold(pieces.slice(i).join('')).startsWith(word));

function startsPinyin(text, word) {
  const pieces = text.split(/[ -]|([八马安])/).filter(Boolean);
  return [0, 1].some((initialsOnly) =>
    startsAPiece(
      pieces.map((piece) => PINYIN[piece]?.slice(0, initialsOnly || 9) ?? piece),
      word,
    ),
  );
}

/** 0 for an equal number, 1 if every word starts a word, 2 for any other match. */
function groupOf({ name, series, itemNumber, categoryId }, words) {
  const fields = [name, series ?? '', itemNumber ?? '', ...LABELS[categoryId]];
  const number = itemNumber && withoutZeros(itemNumber);
  const starts = (word) =>
    fields.some((field) => startsAPiece(field.split(/[ -]|(?<=[八马安])(?=\d)/), word)) ||
    (/^\d*[a-z]\w*$/.test(word) && [name, series ?? ''].some((text) => startsPinyin(text, word))) ||
    number?.startsWith(word.replace(/(?<!\d)0+/g, ''));
  const occurs = (word) => starts(word) || fields.some((field) => fold(field).includes(word));
  if (!words.every(occurs)) return null;
  if (words.some((word) => withoutZeros(word) === number)) return 0;
  return words.every(starts) ? 1 : 2;
}

test('every keystroke gives the matches of the reference, in its order', () => {
  let compared = 0;
  const property = fc.property(
    fc.array(figure, { minLength: 15, maxLength: 30 }),
    keys,
    (figures, typed) => {
      const shelf = aShelf(...figures);
      let query = '';
      for (const key of typed) {
        query = { delete: query.slice(0, -1), clear: '' }[key] ?? query + key;
        const { matches } = lookUpIn(shelf, query);
        const words = query.split(' ').map(fold).filter(Boolean);
        const groups = shelf.figures.map((each) => groupOf(each, words));
        const expected = [0, 1, 2].flatMap((group) =>
          shelf.figures.filter((_, i) => groups[i] === group),
        );
        // A half-typed "and", and numbers such as 1-2 and 0a, have tests of their own.
        const isHalfTyped = expected.length === 0 && words.at(-1) === 'a';
        if (isHalfTyped || /\d-+\d|0-*[^\d -]/.test(query)) continue;
        expect(matches.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
        if (words.length > 0 && expected.length > 0) compared++;
      }
    },
  );
  fc.assert(property, { seed: 7, numRuns: 150 });
  expect(compared).toBeGreaterThan(500);
});
