// Finds the stretches of a row's text that the query matched, so that the row can mark them.
import memoize from 'lodash/memoize';

import { toPinyin } from './chinese';
import { fold } from './fold';
import { readQuery } from './query';
import { ASCII, HAN } from './scripts';
import { KOREAN_INITIALS, type Word } from './word';

/** A character with all that is drawn as part of it, which a mark must never cut off. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[^]|[\p{M}\p{Emoji_Modifier}\uff9e\uff9f\u1160-\u11ff])*/gu;

const foldCharacter = memoize(fold);

/** The first and last character of a match. */
type Span = [number, number];

/** Every place where the word occurs, given how each character of the text is spelt. */
function spansOf(word: string, spelt: readonly string[], fromStartOnly = false): Span[] {
  const letters = spelt.join('');
  let at = letters.indexOf(word);
  if (at < 0) return [];
  const owners: number[] = [];
  spelt.forEach((spelling, character) => {
    for (let i = 0; i < spelling.length; i++) owners.push(character);
  });
  const spans: Span[] = [];
  for (; at >= 0; at = letters.indexOf(word, at + 1)) {
    if (fromStartOnly && owners[at - 1] === owners[at]) continue;
    spans.push([owners[at] ?? 0, owners[at + word.length - 1] ?? 0]);
  }
  return spans;
}

function bestSpan({ folded, number }: Word, spelt: readonly string[]): Span | undefined {
  const asInitials = (syllables: readonly string[]) =>
    spansOf(
      folded,
      syllables.map((syllable) => syllable.charAt(0)),
    )[0];
  if (KOREAN_INITIALS.test(folded)) return asInitials(spelt);

  const spans = spansOf(folded, spelt).concat(number === folded ? [] : spansOf(number, spelt));
  if (spans.length > 0) return spans.find(([first]) => !spelt[first - 1]) ?? spans[0];
  if (!HAN.test(spelt.join(''))) return undefined;
  const syllables = toPinyin(spelt);
  return spansOf(folded, syllables, true)[0] ?? asInitials(syllables);
}

/** Marks each query word once, at the start of a word if it can. The parts add up to the text. */
export function markMatches(text: string, query: string): { text: string; marked: boolean }[] {
  const { words } = readQuery(query);
  if (words.length === 0 || !text) return [{ text, marked: false }];

  const characters = ASCII.test(text) ? text.split('') : (text.match(CHARACTER) ?? []);
  const spelt = characters.map((character) => foldCharacter(character));
  const marks = characters.map(() => false);
  for (const word of words) {
    const span = bestSpan(word, spelt);
    if (span) marks.fill(true, span[0], span[1] + 1);
  }

  const parts = [];
  for (let start = 0; start < marks.length;) {
    const marked = marks[start] === true;
    const next = marks.indexOf(!marked, start);
    const end = next < 0 ? marks.length : next;
    parts.push({ text: characters.slice(start, end).join(''), marked });
    start = end;
  }
  return parts;
}
