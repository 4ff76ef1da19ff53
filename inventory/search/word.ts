// One word of a query, and what to look for in a figure's `searchText` to match it.
import { PRESET_WORDS } from '../categories';
import type { FigureSummary } from '../figure';
import { fold, numberKey } from './fold';
import { categoryNeedle, numberNeedle, numberStartNeedle, wordStartNeedle } from './keys';
import { toInitials } from './korean';
import { ASCII } from './scripts';
import { letterBits, SIGNATURE_LENGTH } from './signature';

export interface Word {
  typed: string;
  folded: string;
  /** Its key as an item number. */
  number: string;
  /** How it is written in `searchText` if it is pinyin or Korean initials. */
  reading: string;
  /** The word occurs in a figure whose `searchText` includes any of these. */
  anywhere: string[];
  /** The same, for starting one of the figure's words. */
  atStart: string[];
  /** As signature bits. Both are zero unless the word has only the letters a to z. */
  letters: number;
  firstLetter: number;
}

export const KOREAN_INITIALS = /^[^ㅏ-ㅣ]*[ㄱ-ㅎ][^ㅏ-ㅣ]*$/;

/** Null for a word of only punctuation. */
export function readWord(typed: string): Word | null {
  const folded = fold(typed);
  if (!folded) return null;
  const number = /\d/.test(folded) ? numberKey(typed) : folded;
  const isInitials = KOREAN_INITIALS.test(folded);
  const reading = isInitials ? toInitials(folded) : folded.toUpperCase();

  // Inside a word, two consonants would match the end of one syllable and the start of the next.
  const spansSyllables = isInitials && /^[ㄱ-ㅎ]{2}/.test(folded);
  const spellings = spansSyllables ? [] : [folded];
  const onlyAtStart = spansSyllables ? [wordStartNeedle(folded)] : [];
  if (isInitials) spellings.push(reading);
  if (/[a-z]/.test(folded)) onlyAtStart.push(wordStartNeedle(reading));
  // `#0` and `#04` are on the way to `#042`, which is 42.
  if (number !== folded || /(^|\D)0$/.test(number)) {
    onlyAtStart.push(numberStartNeedle(number.replace(/(^|\D)0$/, '$1')));
  }

  // Only a preset's English label is stored.
  const presets = (how: 'includes' | 'startsWith') =>
    ASCII.test(folded) || spansSyllables
      ? []
      : PRESET_WORDS.search(folded, how).map(({ name }) => categoryNeedle(name));

  const signed = /^[a-z]+$/.test(folded) ? folded : '';
  return {
    typed,
    folded,
    number,
    reading,
    anywhere: spellings.concat(onlyAtStart, presets('includes')),
    atStart: spellings.map(wordStartNeedle).concat(onlyAtStart, presets('startsWith')),
    letters: letterBits(signed),
    firstLetter: letterBits(signed.charAt(0)),
  };
}

/** Runs for many figures on a keystroke, so the usual one or two needles get no inner loop. */
export function includesAny(needles: readonly string[]): (figure: FigureSummary) => boolean {
  const from = SIGNATURE_LENGTH;
  const first = needles[0];
  const second = needles[1];
  if (!first || needles.length > 2) {
    return ({ searchText }) => needles.some((needle) => searchText.includes(needle, from));
  }
  if (!second) return ({ searchText }) => searchText.includes(first, from);
  return ({ searchText }) => searchText.includes(first, from) || searchText.includes(second, from);
}

export function hasNumberAmong(words: readonly Word[]): (figure: FigureSummary) => boolean {
  return includesAny(words.map((word) => numberNeedle(word.number)));
}
