// Decides whether a query names one figure for certain, and if so what is owned of it.
import uniqBy from 'lodash/uniqBy';

import type { FigureSummary, Size, Variant } from '../figure';
import { numberKey, plainWords, spellOut } from './fold';
import { identityOf, nameEndNeedle, withoutCategory } from './keys';
import { baseName } from './names';
import { hasTrait, isSize, type Phrase, type Query } from './query';
import { hasNumberAmong, includesAny, type Word } from './word';

export interface OwnedAnswer {
  verdict: 'owned' | 'notInSize' | 'sizeUnknown' | 'notAsVariant';
  name: string;
  series: string | null;
  numbers: string[];
  copies: readonly FigureSummary[];
  bySize: Record<Size, number>;
  unsized: number;
  askedSize: Size | null;
  askedVariants: readonly Variant[];
  /** How many copies have the asked size and variants. */
  matching: number;
}

/** Whether some of the words, whole and in any order, make up the key. */
function spells(words: readonly Word[], key: string): boolean {
  if (!key) return true;
  const tried = new Set<string>();
  return words.some((word) => {
    const fits = key.startsWith(word.folded) || key.startsWith(word.reading);
    if (!fits || tried.has(word.folded)) return false;
    tried.add(word.folded);
    return spells(
      words.filter((other) => other !== word),
      key.slice(word.folded.length),
    );
  });
}

/** The one word, or two in a row (`se 07`), that are this item number. */
function wordsOfNumber(words: readonly Word[], number: string): Word[] {
  const whole = words.find((word) => word.number === number);
  if (whole) return [whole];
  if (!/\D/.test(number)) return [];
  const start = words.findIndex(
    (word, i) => numberKey(`${word.typed} ${words[i + 1]?.typed ?? ''}`) === number,
  );
  return start < 0 ? [] : words.slice(start, start + 2);
}

const digitRuns = (text: string): string[] => plainWords(text).match(/\d+/g) ?? [];

/** Whether the word's digits stand whole in the name or series, as the 4 of "Wave 4" does. */
function isNumberInTitle(word: Word, { name, series }: FigureSummary): boolean {
  const runs = digitRuns(`${baseName(name).base} ${series ?? ''}`);
  return digitRuns(word.typed).every((run) => runs.includes(run));
}

function isNamedBy({ words, required }: Query, figure: FigureSummary): boolean {
  const { spellings, number } = identityOf(figure);
  const numberWords = wordsOfNumber(required, number);
  const others = required.filter((word) => !numberWords.includes(word));
  const startsTitleWord = (word: Word) =>
    word.atStart.some((needle) => withoutCategory(figure).includes(needle));
  return (
    (spellings.some((spelling) => spells(words, spelling)) ||
      (numberWords.length > 0 && others.some(startsTitleWord))) &&
    others.every((word) => !/\d/.test(word.folded) || isNumberInTitle(word, figure))
  );
}

/** The figures that the query names, or none unless they all share one name and series. */
function namedCopies(candidates: readonly FigureSummary[], query: Query): FigureSummary[] {
  // Two cheap tests spare nearly every candidate the full one.
  const hasNumber = hasNumberAmong(query.required);
  const endsName = includesAny(
    query.words.flatMap((word) => [nameEndNeedle(word.folded), nameEndNeedle(word.reading)]),
  );
  const likely = candidates.filter(
    query.required.length > 1 ? (figure) => endsName(figure) || hasNumber(figure) : endsName,
  );

  const copies = [];
  let shared;
  for (const figure of likely) {
    if (!isNamedBy(query, figure)) continue;
    const identity = identityOf(figure);
    shared ??= identity;
    if (identity.name !== shared.name || identity.series !== shared.series) return [];
    copies.push(figure);
  }
  return copies;
}

/** Leaves out wording that is only the figure's name or series: `chase stein` asks for no Chase. */
function askedPhrases({ words, phrases }: Query, figure: FigureSummary): Phrase[] {
  if (phrases.length === 0) return [];
  const series = spells(words, identityOf(figure).series) ? (figure.series ?? '') : '';
  const spaced = (text: string) => ` ${spellOut(plainWords(text))} `;
  let title = spaced(`${baseName(figure.name).base} ${series}`);
  return phrases.filter((phrase) => {
    const before = title;
    title = title.replace(spaced(phrase.words.map((word) => word.typed).join(' ')), ' ');
    return title === before;
  });
}

/** `candidates` are the figures that match, ignoring filters and size or variant wording. */
export function ownedAnswer(
  candidates: readonly FigureSummary[],
  query: Query,
): OwnedAnswer | null {
  const copies = namedCopies(candidates, query);
  const [first] = copies;
  if (!first) return null;

  const asked = askedPhrases(query, first).flatMap(
    ({ traits }) => traits.find((trait) => copies.some(hasTrait(trait))) ?? traits.slice(0, 1),
  );
  const askedSize = asked.find(isSize) ?? null;
  const askedVariants = [...new Set(asked.filter((trait): trait is Variant => !isSize(trait)))];
  const inVariant = askedVariants.reduce((kept, variant) => kept.filter(hasTrait(variant)), copies);
  const count = (size: Size | null, among = copies) =>
    among.filter((copy) => copy.size === size).length;
  const matching = askedSize ? count(askedSize, inVariant) : inVariant.length;

  let verdict: OwnedAnswer['verdict'] = 'notAsVariant';
  if (matching > 0) verdict = 'owned';
  else if (askedSize && count(askedSize) === 0) {
    verdict = count(null) > 0 ? 'sizeUnknown' : 'notInSize';
  }

  return {
    verdict,
    name: baseName(first.name).base,
    series: first.series,
    numbers: uniqBy(
      copies.flatMap((copy) => copy.itemNumber ?? []),
      numberKey,
    ),
    copies,
    bySize: {
      STANDARD: count('STANDARD'),
      SUPER_SIZED: count('SUPER_SIZED'),
      JUMBO: count('JUMBO'),
    },
    unsized: count(null),
    askedSize,
    askedVariants,
    matching,
  };
}
