// Finds and ranks a query's matches in a list that is already sorted.
import type { FigureSummary } from '../figure';
import { numberNeedle } from './keys';
import { hasTrait, type Phrase, type Query } from './query';
import { includesAny, type Word } from './word';

type Figures = readonly FigureSummary[];
type Test = (figure: FigureSummary) => boolean;

/** For each sorted list, the steps that led to its latest result. Each narrows the one before. */
const trails = new WeakMap<Figures, { word: Word; found: Figures }[]>();

/** Whether every figure that holds `word` must hold `earlier` too, as with `rang` and `ran`. */
function narrows(word: Word, earlier: Word): boolean {
  return word.anywhere.every((needle) => earlier.anywhere.some((part) => needle.includes(part)));
}

/** The figures that hold every word. Typing on, or deleting, scans only an earlier key's result. */
export function withWords(sorted: Figures, words: readonly Word[]): Figures {
  const trail = trails.get(sorted) ?? [];
  trails.set(sorted, trail);
  const stale = trail.findIndex((step) => !words.some((word) => narrows(word, step.word)));
  if (stale >= 0) trail.length = stale;

  let found = trail.at(-1)?.found ?? sorted;
  for (const word of words) {
    if (found.length === 0 || trail.some((step) => narrows(step.word, word))) continue;
    found = found.filter(includesAny(word.anywhere));
    trail.push({ word, found });
  }
  return found;
}

const both =
  (a: Test, b: Test): Test =>
  (figure) =>
    a(figure) && b(figure);
const either =
  (a: Test, b: Test): Test =>
  (figure) =>
    a(figure) || b(figure);

function phraseTest({ words, traits }: Phrase, where: 'anywhere' | 'atStart'): Test {
  const inText = words.map((word) => includesAny(word[where])).reduce(both);
  return [...traits.map(hasTrait), inText].reduce(either);
}

export function withPhrases(figures: Figures, phrases: readonly Phrase[]): Figures {
  return phrases.reduce((found, phrase) => found.filter(phraseTest(phrase, 'anywhere')), figures);
}

/** Equal numbers, then figures where every query word starts a word, then the rest. */
export function rank(matches: Figures, { required, phrases }: Query): Figures {
  if (matches.length < 2) return matches;
  const hasNumber = includesAny(required.map((word) => numberNeedle(word.number)));
  const startsWords = [
    ...required.map((word) => includesAny(word.atStart)),
    ...phrases.map((phrase) => phraseTest(phrase, 'atStart')),
  ].reduce(both);

  const numbered: FigureSummary[] = [];
  const started: FigureSummary[] = [];
  const rest = matches.filter((figure) => {
    if (hasNumber(figure)) numbered.push(figure);
    else if (startsWords(figure)) started.push(figure);
    else return true;
    return false;
  });
  return numbered.concat(started, rest);
}
