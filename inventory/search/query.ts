// Reads what was typed into the search box as plain words and size or variant wording.
import { type FigureSummary, type Size, SIZES, type Variant } from '../figure';
import { SIZE_WORDS, sizesBegunBy, splitAtMeasures } from '../size';
import { fold } from './fold';
import { LONGEST_PHRASE, phraseAt } from './glossary';
import { variantNeedle } from './keys';
import { VARIANT_WORDS } from './variants';
import { readWord, type Word } from './word';

type Trait = Size | Variant;

/** Size or variant wording. It matches a figure that has the trait, or holds the words. */
export interface Phrase {
  words: Word[];
  /** More than one only while it is half typed: `ch` may become Chase or Chrome. */
  traits: Trait[];
}

export interface Query {
  /** Every word, in the order typed. */
  words: Word[];
  /** The words that a figure's text must hold. */
  required: Word[];
  phrases: Phrase[];
}

/** Other punctuation joins instead, so that `spider-man` and `c-3po` are one word each. */
const WORD = /[^\s#&,/()[\]【】、]+/g;

export function isSize(trait: Trait): trait is Size {
  return SIZES.some((size) => size === trait);
}

/** A variant that the name states counts. A size counts only once it is set. */
export function hasTrait(trait: Trait): (figure: FigureSummary) => boolean {
  if (isSize(trait)) return (figure) => figure.size === trait;
  const needle = variantNeedle(trait);
  return (figure) => figure.variants.includes(trait) || figure.searchText.includes(needle);
}

const traitOf = (folded: string) => SIZE_WORDS.meaningOf(folded) ?? VARIANT_WORDS.meaningOf(folded);

function labelsIn(words: Word[], measured: Size | null | undefined): Phrase[] {
  const folded = words.map((word) => word.folded);
  const phrases = [];
  for (let i = 0; i < words.length; i++) {
    const phrase = phraseAt(folded, i, traitOf);
    if (!phrase) continue;
    const trait = measured && isSize(phrase.meaning) ? measured : phrase.meaning;
    phrases.push({ words: words.slice(i, i + phrase.length), traits: [trait] });
    i += phrase.length - 1;
  }
  return phrases;
}

function queryOf(words: Word[], phrases: Phrase[]): Query {
  const needed = words.filter((word) => word.folded !== 'and');
  const isPlain = (word: Word) => !phrases.some((phrase) => phrase.words.includes(word));
  return { words, required: needed.length ? needed.filter(isPlain) : words, phrases };
}

/** Words that are unchanged since the last keystroke are reused. */
function parse(text: string, known: readonly Word[]): Query {
  const parts = splitAtMeasures(text);
  const measured = parts.find((part) => part.size)?.size;
  const phrases: Phrase[] = [];
  const words: Word[] = [];
  for (const part of parts) {
    const start = words.length;
    part.text.match(WORD)?.forEach((typed) => {
      const before = known[words.length];
      const word = before?.typed === typed ? before : readWord(typed);
      if (word) words.push(word);
    });
    if (part.size) phrases.push({ words: words.slice(start), traits: [part.size] });
    else phrases.push(...labelsIn(words.slice(start), measured));
  }
  return queryOf(words, phrases);
}

let latest = { text: '', query: queryOf([], []) };

/** Remembers the last query, since the list and each of its rows ask for the same one. */
export function readQuery(text: string): Query {
  if (text !== latest.text) latest = { text, query: parse(text, latest.query.words) };
  return latest.query;
}

/** The query with its end read as an unfinished size, variant or "and", if it can be. */
export function asHalfTyped({ words, phrases }: Query): Query | null {
  if (words.length < 2) return null;
  for (let start = Math.max(0, words.length - LONGEST_PHRASE); start < words.length; start++) {
    const end = words.slice(start);
    const typed = end.map((word) => word.typed).join(' ');
    const traits = [...sizesBegunBy(typed), ...VARIANT_WORDS.search(fold(typed), 'startsWith')];
    const earlier = phrases.filter((phrase) => !phrase.words.some((word) => end.includes(word)));
    if (traits.length) return queryOf(words, [...earlier, { words: end, traits }]);
    if (start > 0 && 'and'.startsWith(fold(typed))) return queryOf(words.slice(0, start), earlier);
  }
  return null;
}
