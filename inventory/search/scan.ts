// Finds and ranks a query's matches in a list that is already sorted.
// Reading text is the costly step, so signatures and earlier keystrokes spare most reads.
import type { FigureSummary } from '../figure';
import { nameEndNeedle, wordStartNeedle } from './keys';
import { hasTrait, type Phrase, type Query } from './query';
import { IRREGULAR, readSignatures, SIGNATURE_LENGTH } from './signature';
import { hasNumberAmong, includesAny, type Word } from './word';

type Figures = readonly FigureSummary[];
type Test = (figure: FigureSummary) => boolean;
/** Positions in the sorted list, in ascending order. */
type Places = number[];

interface Scan {
  /** Equal numbers, then the figures where every query word starts a word, then the rest. */
  matches: Figures;
  /** The figures that the query may name, whatever its size or variant wording. */
  candidates: Figures;
}

interface Table extends ReturnType<typeof readSignatures> {
  figures: Figures;
  texts: string[];
  everyPlace: Places;
  /** The steps that led to the latest result. Each narrows the one before. */
  trail: { word: Word; places: Places }[];
  /** Every search begins with one of a few letters, which matches most of the collection. */
  firstKeys: Map<string, Scan>;
}

const tables = new WeakMap<Figures, Table>();

function createTable(figures: Figures): Table {
  const texts = figures.map((figure) => figure.searchText);
  const everyPlace = figures.map((_, place) => place);
  const table = {
    ...readSignatures(texts),
    figures,
    texts,
    everyPlace,
    trail: [],
    firstKeys: new Map(),
  };
  tables.set(figures, table);
  return table;
}

/** Signatures say all that there is to know about a single letter. */
const isOneLetter = (word: Word) => word.letters !== 0 && word.folded.length === 1;
const firstLettersOf = (words: Word[]) => words.reduce((bits, word) => bits | word.firstLetter, 0);

function withWord({ figures, texts, letters }: Table, places: Places, word: Word): Places {
  const { letters: wanted, folded } = word;
  const holdsWord = includesAny(word.anywhere);
  // In a regular figure, a word of plain letters can occur only as it is spelt.
  const regularBelow = wanted ? IRREGULAR : 0;
  const from = SIGNATURE_LENGTH;
  const kept = [];
  for (let i = 0, end = places.length; i < end; i++) {
    const place = places[i]!;
    const held = letters[place]!;
    if (held >= regularBelow) {
      if (holdsWord(figures[place]!)) kept.push(place);
    } else if ((held & wanted) === wanted && texts[place]!.includes(folded, from)) kept.push(place);
  }
  return kept;
}

/** Whether every figure that holds `word` must hold `earlier` too, as with `rang` and `ran`. */
function narrows(word: Word, earlier: Word): boolean {
  return word.anywhere.every((needle) => earlier.anywhere.some((part) => needle.includes(part)));
}

/** Typing on, or deleting, scans only what an earlier keystroke found. */
function withWords(table: Table, words: readonly Word[]): Places {
  const { trail } = table;
  const stale = trail.findIndex(
    (step) => !words.some((word) => word === step.word || narrows(word, step.word)),
  );
  if (stale >= 0) trail.length = stale;

  let places: Places = trail.at(-1)?.places ?? table.everyPlace;
  for (const word of words) {
    if (isOneLetter(word) || trail.some((step) => step.word === word)) continue;
    places = withWord(table, places, word);
    trail.push({ word, places });
  }
  return places;
}

function both(a: Test, b: Test): Test {
  return (figure) => a(figure) && b(figure);
}

function either(a: Test, b: Test): Test {
  return (figure) => a(figure) || b(figure);
}

const inTraits = ({ traits }: Phrase) => traits.map(hasTrait).reduce(either);
const inText = ({ words }: Phrase, where: 'anywhere' | 'atStart') =>
  words.map((word) => includesAny(word[where])).reduce(both);

const matchesPhrase = (phrase: Phrase) => either(inTraits(phrase), inText(phrase, 'anywhere'));

/** `10"` puts a Jumbo before number 1015, and `chase` alone puts Chase Stein before every Chase. */
function startsWithPhrase(phrase: Phrase, isAlone: boolean): Test {
  if (/\d/.test(phrase.words[0]?.folded ?? '')) return inTraits(phrase);
  return isAlone ? inText(phrase, 'atStart') : either(inTraits(phrase), inText(phrase, 'atStart'));
}

/** Also tests the query's single letters, so that a first keystroke takes only this one pass. */
function rank(table: Table, places: Places, { words, required, phrases }: Query): Scan {
  const { figures, texts, letters, starts } = table;
  const hasNumber = hasNumberAmong(required);
  const startsWords = required
    .map((word) => includesAny(word.atStart))
    .concat(phrases.map((phrase) => startsWithPhrase(phrase, required.length === 0)))
    .reduce(both);
  const loneLetters = firstLettersOf(required.filter(isOneLetter));
  const onlyLetters = words.every((word) => word.letters !== 0);
  const regularBelow = onlyLetters ? IRREGULAR : 0;
  const firstLetters = firstLettersOf(words);
  // One word of plain letters, the commonest query, needs two needles at most in a regular figure.
  const simpleBelow = words.length === 1 && phrases.length === 0 ? regularBelow : 0;
  const wordStart = wordStartNeedle(words[0]!.folded);
  const nameEnd = nameEndNeedle(words[0]!.folded);

  const candidates: FigureSummary[] = [];
  const numbered: FigureSummary[] = [];
  const started: FigureSummary[] = [];
  const rest: FigureSummary[] = [];
  for (let i = 0, end = places.length; i < end; i++) {
    const place = places[i]!;
    const held = letters[place]!;
    if ((held & loneLetters) !== loneLetters) continue;
    const figure = figures[place]!;
    if (!(starts[place]! & firstLetters) && onlyLetters) {
      // None of its words starts with the same letter as a query word.
      rest.push(figure);
    } else if (held >= simpleBelow) {
      // The rule in full. The branches below are short cuts to the same result.
      candidates.push(figure);
      if (held >= regularBelow && hasNumber(figure)) numbered.push(figure);
      else (startsWords(figure) ? started : rest).push(figure);
    } else if (loneLetters) {
      started.push(figure);
    } else if (texts[place]!.includes(wordStart)) {
      started.push(figure);
      if (texts[place]!.includes(nameEnd)) candidates.push(figure);
    } else {
      rest.push(figure);
    }
  }
  const ranked = numbered.concat(started, rest);
  const matches = phrases.reduce((kept, phrase) => kept.filter(matchesPhrase(phrase)), ranked);
  return { matches, candidates };
}

/** The query must have a word. */
export function scan(sorted: Figures, query: Query): Scan {
  const table = tables.get(sorted) ?? createTable(sorted);
  const word = query.words[0]!;
  if (query.words.length > 1 || !isOneLetter(word)) {
    return rank(table, withWords(table, query.required), query);
  }
  const found = table.firstKeys.get(word.folded) ?? rank(table, table.everyPlace, query);
  table.firstKeys.set(word.folded, found);
  return found;
}
