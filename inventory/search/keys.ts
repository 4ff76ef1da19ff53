// Writes the keys that are stored with a figure, and reads their parts back.
// A change to their layout needs a migration.
import memoize from 'lodash/memoize';

import type { Category, FigureFields, FigureKeys, Variant } from '../figure';
import { cleanText } from '../text';
import { toPinyin } from './chinese';
import { numberKey, plainWords, spellOut } from './fold';
import { toInitials } from './korean';
import { baseName } from './names';
import { ASCII, HAN, HANGUL, splitSyllables } from './scripts';
import { SIGNATURE_LENGTH, withSignature } from './signature';

/*
 * `searchText` is laid out so that every question is a substring test. Folded text has no
 * punctuation or capitals, so neither can be matched by accident. For "Iron Man (Chase)", series
 * "Hero Club", number 04, in Movies:
 *
 *   <signature> ironman,|heroclub#4|!CHASE ironmanchase manchase chase heroclub club 04 4; movies.
 *
 *   ironman,    the name's key, then any other whole spellings of it, each with a comma
 *   |heroclub   the series' key
 *   #4|         the number's key
 *   !CHASE      variants that the name states
 *    iron…      each field from each of its words to its end, without spaces, and after a space
 *   ; movies.   the same for the category
 *
 * Pinyin is in capitals and is sought after a space, so it matches only from a syllable's start.
 */

const NAME_START = SIGNATURE_LENGTH + 1;

type Keyed = Pick<FigureKeys, 'searchText'>;

/** Text that folds to nothing (`???`), with ASCII moved to private use, clear of the separators. */
function asTyped(text: string): string {
  return cleanText(text).replace(/[^\u0080-\uffff]/g, (sign) =>
    String.fromCharCode(0xe000 + sign.charCodeAt(0)),
  );
}

/** What whole names and whole series are compared by. "And" is dropped, as `&` is. */
export function titleKey(title: string, words = plainWords(title)): string {
  return spellOut(words).replace(/ (?:and )*/g, '') || asTyped(title);
}

/** The other ways to type these words: Korean initials, pinyin, and pinyin initials. */
function readingsOf(words: string): string[] {
  if (ASCII.test(words)) return [];
  const readings = HANGUL.test(words) ? [toInitials(words)] : [];
  if (!HAN.test(words)) return readings;
  const pieces = splitSyllables(words);
  const syllables = toPinyin(pieces);
  const initials = syllables.map((sound, i) => (sound === pieces[i] ? sound : sound.charAt(0)));
  const full = syllables.join(' ');
  const forms = new Set([full, full.replace(/\b([ln])v/g, '$1u'), initials.join(' ')]);
  return [...readings, ...[...forms].map((form) => form.toUpperCase())];
}

function tails(words: string): string {
  if (!words) return '';
  let tail = '';
  return words.split(' ').reduceRight((all, word) => {
    tail = word + tail;
    return ` ${tail}${all}`;
  }, '');
}

function searchable(words: string): string {
  return tails(spellOut(words)) + readingsOf(words).map(tails).join('');
}

/** Puts its length before a run of digits, so that 2 sorts before 10. */
function sortableNumber(_: string, digits: string): string {
  return '9'.repeat(digits.length / 9) + String(digits.length % 9) + digits;
}

export function figureKeys(
  { name, series, itemNumber }: Pick<FigureFields, 'name' | 'series' | 'itemNumber'>,
  category: Category,
): FigureKeys {
  const { base, variants } = baseName(name);
  const nameWords = plainWords(name);
  const baseWords = base === name ? nameWords : plainWords(base);
  const seriesWords = plainWords(series ?? '');
  const numberWords = spellOut(plainWords(itemNumber ?? ''));
  const number = numberKey(itemNumber ?? '');
  const key = titleKey(base, baseWords);
  const spellings = [...readingsOf(baseWords), baseWords.includes(' and ') ? baseWords : '']
    .filter((spelling) => spelling.length > 1)
    .map((spelling) => nameEndNeedle(spelling.replaceAll(' ', '')));
  const sortWords = HAN.test(nameWords) ? toPinyin(splitSyllables(nameWords)).join(' ') : nameWords;

  const parts = [
    nameNeedle(key),
    spellings.join(''),
    `|${titleKey(series ?? '', seriesWords)}`,
    number ? numberNeedle(number) : '|',
    variants.map(variantNeedle).join(''),
    searchable(nameWords),
    searchable(seriesWords),
    tails(numberWords),
    numberWords.startsWith('0') ? wordStartNeedle(number) : '',
    categoryNeedle(category.name),
  ];
  const irregular = HAN.test(nameWords + seriesWords) || key.length === 1 || /^\D+$/.test(number);
  return {
    searchText: withSignature(parts.join(''), irregular),
    sortName: sortWords.replace(/0*(\d+)/g, sortableNumber) || key,
  };
}

export const nameEndNeedle = (word: string) => `${word},`;
const nameNeedle = (key: string) => ` ${nameEndNeedle(key)}`;
export const numberNeedle = (key: string) => `#${key}|`;
export const numberStartNeedle = (key: string) => `#${key}`;
export const seriesAndNumberNeedle = (series: string, number: string) =>
  `|${series}${numberNeedle(number)}`;
export const variantNeedle = (variant: Variant) => `!${variant}`;
export const categoryNeedle = memoize((name: string) => `;${tails(spellOut(plainWords(name)))}.`);
export const wordStartNeedle = (word: string) => ` ${word}`;

export function hasName(key: string): (figure: Keyed) => boolean {
  const needle = nameNeedle(key);
  return ({ searchText }) => searchText.startsWith(needle, NAME_START - 1);
}

export function withoutCategory({ searchText }: Keyed): string {
  return searchText.slice(0, searchText.lastIndexOf(';'));
}

/** The keys that say which figure this is. `spellings` are the name's, with `name` first. */
export function identityOf({ searchText }: Keyed) {
  const [names = '', seriesAndNumber = ''] = searchText.slice(NAME_START).split('|', 2);
  const [series = '', number = ''] = seriesAndNumber.split('#');
  const spellings = names.slice(0, -1).split(',');
  return { name: spellings[0] ?? '', spellings, series, number };
}
