// One word of a query, and what to look for in a figure's `searchText` to match it.
import { PRESET_WORDS } from '../categories';
import type { FigureSummary } from '../figure';
import { fold, numberKey } from './fold';
import { categoryNeedle, numberStartNeedle, wordStartNeedle } from './keys';
import { toInitials } from './korean';
import { ASCII } from './scripts';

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
}

export const KOREAN_INITIALS = /^[^ㅏ-ㅣ]*[ㄱ-ㅎ][^ㅏ-ㅣ]*$/;

/** Null for a word of only punctuation. */
export function readWord(typed: string): Word | null {
  const folded = fold(typed);
  if (!folded) return null;
  const number = /\d/.test(folded) ? numberKey(typed) : folded;
  const isInitials = KOREAN_INITIALS.test(folded);
  const reading = isInitials ? toInitials(folded) : folded.toUpperCase();

  // As keystrokes, two consonants would match the end of one syllable and the start of the next.
  const spellings = isInitials && /^[ㄱ-ㅎ]{2}/.test(folded) ? [] : [folded];
  if (isInitials) spellings.push(reading);

  const onlyAtStart = [];
  if (/[a-z]/.test(folded)) onlyAtStart.push(wordStartNeedle(reading));
  // `#0` and `#04` are on the way to `#042`, which is 42.
  if (number !== folded || /(^|\D)0$/.test(number)) {
    onlyAtStart.push(numberStartNeedle(number.replace(/(^|\D)0$/, '$1')));
  }

  // Only a preset's English label is stored.
  const presets = (how: 'includes' | 'startsWith') =>
    ASCII.test(folded) || spellings[0] !== folded
      ? []
      : PRESET_WORDS.search(folded, how).map(categoryNeedle);

  return {
    typed,
    folded,
    number,
    reading,
    anywhere: spellings.concat(onlyAtStart, presets('includes')),
    atStart: spellings.map(wordStartNeedle).concat(onlyAtStart, presets('startsWith')),
  };
}

/** Runs for every figure on a keystroke, so the usual one or two needles get no inner loop. */
export function includesAny(needles: readonly string[]): (figure: FigureSummary) => boolean {
  const [first = '', second = ''] = needles;
  if (needles.length === 1) return (figure) => figure.searchText.includes(first);
  if (needles.length === 2) {
    return ({ searchText }) => searchText.includes(first) || searchText.includes(second);
  }
  return ({ searchText }) => needles.some((needle) => searchText.includes(needle));
}
