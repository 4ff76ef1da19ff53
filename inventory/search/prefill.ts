// Turns a query into the fields that Add opens with.
import type { FigureFields, Variant } from '../figure';
import { splitAtMeasures } from '../size';
import type { OwnedAnswer } from './answer';
import { numberKey } from './fold';
import { closeGaps } from './names';
import { isSize, readQuery } from './query';
import type { Word } from './word';

/** What listings add to a name. "New" counts only in capitals, since names have it too. */
const SALES_TALK = /\bpop!|\bvinyl(?: figure)?\b|(?:\bw\/|\bwith |\+) ?protector\b/gi;
const SALES_CAPITALS = /\b(?:NEW|NIB|MINT)\b/g;
const ITEM_NUMBER = /^(?:[a-z]{1,3}-)?\d+[a-z]?$/i;

/** The last word, if it looks like an item number and is not a name (BB-8) or a bracketed year. */
function closingNumber(words: readonly Word[], text: string): Word | undefined {
  const last = words.at(-1);
  if (!last || text.includes(`${last.typed})`)) return undefined;
  return (words.length > 1 ? ITEM_NUMBER : /^\d+$/).test(last.typed) ? last : undefined;
}

function fieldsFromAnswer(query: string, answer: OwnedAnswer): Partial<FigureFields> {
  const { name, series, numbers, verdict } = answer;
  const typed = readQuery(query).required.map((word) => word.number);
  // Another size usually has a number of its own. A variant shares its figure's.
  const isSameBox = numbers.length === 1 && (verdict === 'owned' || verdict === 'notAsVariant');
  const itemNumber = numbers.find((number) => isSameBox || typed.includes(numberKey(number)));
  return {
    name,
    series,
    categoryId: answer.copies[0]?.categoryId,
    itemNumber: itemNumber ?? null,
    size: answer.askedSize,
    variants: answer.askedVariants,
  };
}

export function fieldsFromQuery(query: string, answer: OwnedAnswer | null): Partial<FigureFields> {
  if (answer) return fieldsFromAnswer(query, answer);
  const { words, required, phrases } = readQuery(query);
  if (words.length === 0) return {};

  let rest = splitAtMeasures(query)
    .map((part) => part.text)
    .join('');
  const number =
    required.find((word) => rest.includes(`#${word.typed}`)) ?? closingNumber(required, rest);
  // A query that opens with a variant word is more likely a name, such as Chase Stein.
  const wording = phrases.filter(
    (phrase) => phrase.words[0] !== words[0] || phrase.traits.some(isSize),
  );
  const traits = [...new Set(wording.flatMap((phrase) => phrase.traits))];
  const taken = new Set<Word | undefined>([number, ...wording.flatMap((phrase) => phrase.words)]);

  let name = '';
  for (const word of words) {
    const start = rest.indexOf(word.typed);
    const before = rest.slice(0, start);
    name += taken.has(word) ? before.replace('#', '') : before + word.typed;
    rest = rest.slice(start + word.typed.length);
  }
  name = closeGaps(name + rest);

  return {
    name: closeGaps(name.replace(SALES_TALK, '').replace(SALES_CAPITALS, '')) || name,
    itemNumber: number?.typed ?? null,
    size: traits.find(isSize) ?? null,
    variants: traits.filter((trait): trait is Variant => !isSize(trait)),
  };
}
