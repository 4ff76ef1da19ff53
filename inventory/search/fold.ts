// Folds text for comparison: case, accents, width, punctuation and spacing do not count.
// Folded text is stored with every figure, so a change here needs a migration.
import deburr from 'lodash/deburr';

import { plainNumerals } from '../money';
import { simplify } from './chinese';
import { toKeystrokes } from './korean';
import { ASCII, EVERY_HAN, HANGUL } from './scripts';

/** Signs that would pass for letters or emoji, and the dots of a half-typed Korean keypad vowel. */
const SIGNS = /[™℠®©№\u02b9-\u02ff\u318d\u119e\u11a2]/g;
/** Japanese voicing marks are not among these: they make a different letter. */
const ACCENTS_AND_INVISIBLES = /[\u0300-\u036f]|\u20e3|\p{Default_Ignorable_Code_Point}/gu;
const GAPS = /[^\p{L}\p{N}\p{M}\p{Extended_Pictographic}\u{1f1e6}-\u{1f1ff}]+/gu;

/** Lower-case words with one space between them. Korean syllables are still whole. */
export function plainWords(text: string): string {
  if (ASCII.test(text)) {
    return text
      .toLowerCase()
      .replace(/[^a-z0-9]+/g, ' ')
      .trim();
  }
  const bare = plainNumerals(text)
    .replace(SIGNS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .normalize('NFC');
  return deburr(bare)
    .replace(/ς/g, 'σ')
    .replace(EVERY_HAN, (character) => simplify(character))
    .replace(GAPS, ' ')
    .trim();
}

/** Takes `plainWords` the rest of the way, to the letters that are compared. */
export function spellOut(words: string): string {
  return HANGUL.test(words) ? toKeystrokes(words) : words;
}

export function fold(text: string): string {
  return spellOut(plainWords(text)).replaceAll(' ', '');
}

/** `042`, `#42` and `No. 42` all give `42`. A separator between digits stays, so `4-2` does not. */
export function numberKey(text: string): string {
  if (/^[1-9]\d*$/.test(text)) return text;
  return spellOut(plainWords(text))
    .replace(/(\d) (?=\d)/g, '$1-')
    .replace(/^no ?(?=\d)| /g, '')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}
