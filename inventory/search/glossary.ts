// A fixed list of words in several languages, looked up by folded text.
import { fold } from './fold';
import { ASCII, HAN, HANGUL } from './scripts';

function scriptOf(text: string) {
  if (ASCII.test(text)) return 'other';
  if (HANGUL.test(text)) return 'hangul';
  return HAN.test(text) ? 'han' : 'other';
}

interface Glossary<Meaning> {
  meaningOf: (folded: string) => Meaning | null;
  /** The meanings of the entries that start with, or include, this text. */
  search: (folded: string, how: 'startsWith' | 'includes') => Meaning[];
}

/** Folds one script's entries at a time, so that English loads no Korean or Chinese tables. */
export function createGlossary<Meaning>(
  meanings: readonly Meaning[],
  wordsFor: (meaning: Meaning) => string[],
): Glossary<Meaning> {
  const byScript: Record<string, Map<string, Meaning>> = {};
  const foldEntries = (script: string) =>
    meanings.flatMap((meaning) =>
      wordsFor(meaning)
        .filter((word) => scriptOf(word) === script)
        .map((word) => [fold(word), meaning] as const),
    );
  const entriesLike = (folded: string) => {
    const script = scriptOf(folded);
    return (byScript[script] ??= new Map(foldEntries(script)));
  };
  return {
    meaningOf: (folded) => entriesLike(folded).get(folded) ?? null,
    search(folded, how) {
      const entries = [...entriesLike(folded)].filter(([word]) => word[how](folded));
      return [...new Set(entries.map(([, meaning]) => meaning))];
    },
  };
}

/** "Glow in the Dark" is the longest entry. */
export const LONGEST_PHRASE = 4;

/** The longest run of folded words, from `start` on, that has a meaning. */
export function phraseAt<Meaning>(
  words: readonly string[],
  start: number,
  meaningOf: (folded: string) => Meaning | null,
): { meaning: Meaning; length: number } | null {
  for (let length = Math.min(LONGEST_PHRASE, words.length - start); length > 0; length--) {
    const meaning = meaningOf(words.slice(start, start + length).join(''));
    if (meaning) return { meaning, length };
  }
  return null;
}
