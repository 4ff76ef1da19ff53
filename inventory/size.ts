// The one reader of size wording, for search, the editor's suggestion and import.
import { type Size, SIZES } from './figure';
import { plainNumerals } from './money';
import { fold } from './search/fold';
import { createGlossary } from './search/glossary';
import { cleanText } from './text';
import { LANGUAGES, VOCABULARY } from './vocabulary';

/** The heights at which Super-Sized and Jumbo begin. Sellers round 6 inches down to 15 cm. */
const INCHES = {
  superSized: 6,
  jumbo: 9,
  words: ['inches', 'inch', '인치', '英寸', '英吋', '寸', '吋'],
};
const CENTIMETRES = {
  superSized: 15,
  jumbo: 22.86,
  words: ['cm', '㎝', '센티미터', '센티', '센치', '厘米', '公分'],
};

/** Not the tail of an item number, a code or a height in feet. A fraction changes no size. */
const HEIGHT = /(?<![a-z\d#']|\d[.,/])(\d\d?(?:[.,]\d\d?)?)(?:[ -]\d\/\d| ?[¼½¾])?/.source;
/** Unless it closes a quotation, as in `"Agent 47"`. */
const INCH_MARK = /(?<!(?:^|[ (])["“][^"”]*)(?:["”“″]|''|′′)/.source;
/** "In" is also a word: `2 in 1`, `Ben 10 in Space`. */
const SHORT_INCH = /-?in\b(?![ -]*\d\b)| in(?=\.| *(?:$|[()[\],/]))/.source;
const unitPattern = ({ words }: typeof INCHES) => `[ -]?(?:${words.join('|')})(?![a-z])`;
const MEASURE = new RegExp(
  `${HEIGHT}(?:(${unitPattern(CENTIMETRES)})|${unitPattern(INCHES)}|${INCH_MARK}|${SHORT_INCH})`,
  'gi',
);
/** A figure may be called Jumbo, so in a name a label needs "size" or brackets of its own. */
const LABEL_WITH_SIZE = /\b(?:super|jumbo|standard)[ -]?sized?\b|슈퍼 ?사이즈/gi;
export const BRACKETED = /(?<=[([【])[^()[\]【】]+(?=[)\]】])/g;

const OTHER_LABELS: Record<Size, string[]> = {
  STANDARD: ['Standard Size', 'Standard Sized', '스탠더드'],
  SUPER_SIZED: ['Super Size'],
  JUMBO: ['Jumbo Size', 'Jumbo Sized'],
};
/** Too common in names to mean a size anywhere but in a Size column. */
const COLUMN_LABELS: Record<Size, string[]> = {
  STANDARD: ['Regular', 'Normal', '일반', '普通'],
  SUPER_SIZED: ['Super', '슈퍼'],
  JUMBO: ['Mega', '메가'],
};

export const SIZE_WORDS = createGlossary(SIZES, (size) => [
  ...LANGUAGES.map((language) => VOCABULARY[language].size[size]),
  ...OTHER_LABELS[size],
]);
const COLUMN_WORDS = createGlossary(SIZES, (size) => COLUMN_LABELS[size]);
const UNIT_WORDS = createGlossary([INCHES, CENTIMETRES], (unit) => unit.words);

function sizeOfHeight(digits: string, unit: typeof INCHES): Size {
  const height = Number(digits.replace(',', '.'));
  if (height >= unit.jumbo) return 'JUMBO';
  return height >= unit.superSized ? 'SUPER_SIZED' : 'STANDARD';
}

/** Cuts text into its measures, which have a size, and the stretches between them. */
export function splitAtMeasures(typed: string): { text: string; size: Size | null }[] {
  const text = plainNumerals(cleanText(typed));
  const parts = [];
  let end = 0;
  for (const match of /\d/.test(text) ? text.matchAll(MEASURE) : []) {
    const [wording, digits = '', metric] = match;
    parts.push(
      { text: text.slice(end, match.index), size: null },
      { text: wording, size: sizeOfHeight(digits, metric ? CENTIMETRES : INCHES) },
    );
    end = match.index + wording.length;
  }
  return [...parts, { text: text.slice(end), size: null }];
}

/** The size that a name states, and the name without that wording. A measure beats a label. */
export function takeSize(name: string): { size: Size | null; rest: string } {
  const parts = splitAtMeasures(name);
  let size = parts.find((part) => part.size)?.size ?? null;
  const takeLabel = (wording: string) => {
    const labelled = SIZE_WORDS.meaningOf(fold(wording));
    size ??= labelled;
    return labelled ? ' ' : wording;
  };
  const rest = parts
    .map((part) => (part.size ? ' ' : part.text))
    .join('')
    .replace(LABEL_WITH_SIZE, takeLabel)
    .replace(BRACKETED, takeLabel);
  return { size, rest };
}

export function sizeInName(name: string): Size | null {
  return takeSize(name).size;
}

export function sizeInCell(text: string): Size | null {
  const label = fold(text).replace(/sized?$/, '');
  return sizeInName(text) ?? SIZE_WORDS.meaningOf(label) ?? COLUMN_WORDS.meaningOf(label);
}

/** The sizes that unfinished wording (`jum`, `10 inc`) may become. A bare number is none. */
export function sizesBegunBy(text: string): Size[] {
  const [, digits, rest = ''] = /^(\d\d?(?:\.\d\d?)?)?(.*)/.exec(text) ?? [];
  const begun = fold(rest);
  if (!begun) return [];
  if (!digits) return SIZE_WORDS.search(begun, 'startsWith');
  return UNIT_WORDS.search(begun, 'startsWith').map((unit) => sizeOfHeight(digits, unit));
}
