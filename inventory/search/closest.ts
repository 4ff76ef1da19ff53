// The near matches for a query that matches nothing: a typo, or a whole pasted listing.
import type { FigureSummary } from '../figure';
import type { Shelf } from '../shelf';
import { OLDEST_FIRST } from './order';
import { hasTrait, readQuery } from './query';
import { type Entry, splitWords, WordIndex } from './wordIndex';

const MOST_SHOWN = 5;
const FIGURES_PER_STEP = 150;
/** More than any listing's title has. */
const MOST_CHARACTERS = 400;
const SERIES_WEIGHT = 0.5;
const WHOLE_NAME_WEIGHT = 2;
const TRAIT_BONUS = 1.1;
/** A figure that scores under this share of the best one is noise. */
const WEAKEST_SHARE = 0.2;

function indexOf({ figures, cache }: Shelf): WordIndex {
  return (cache.words ??= new WordIndex(figures));
}

/** Does a few milliseconds of indexing. True when there is no more to do. */
export function warmClosest(shelf: Shelf): boolean {
  return indexOf(shelf).advance(FIGURES_PER_STEP);
}

/** The collection's words that the query may mean, each with its best likeness. */
function wordsMeant(index: WordIndex, query: string): Map<Entry, number> {
  const meant = new Map<Entry, number>();
  const note = (likeness: number, entry: Entry) => {
    for (const each of [entry, ...(entry.parts ?? [])]) {
      meant.set(each, Math.max(likeness, meant.get(each) ?? 0));
    }
  };
  splitWords(query).forEach((word, i, words) => {
    index.near(word).forEach(note);
    const joined = index.exactly(word + (words[i + 1] ?? ''));
    if (joined) note(1, joined);
  });
  if ([...meant.keys()].every(({ word }) => /^[a-z]$/.test(word))) meant.clear();
  return meant;
}

/** Rare words count most, and so does having all of a figure's name in the query. */
function scoreFigures(
  index: WordIndex,
  query: string,
  report: (place: number, score: number) => void,
) {
  const total = index.figures.length;
  const rarity = (count: number) => Math.log(1 + total / count);
  const scores = new Float32Array(total);
  const lettersNamed = new Float32Array(total);
  const scored: number[] = [];
  const credit = (places: readonly number[], score: number, letters = 0) =>
    places.forEach((place) => {
      const before = scores[place] ?? 0;
      if (before === 0) scored.push(place);
      scores[place] = before + score;
      lettersNamed[place] = (lettersNamed[place] ?? 0) + letters;
    });

  wordsMeant(index, query).forEach((likeness, { word, inName, inSeries }) => {
    const score = likeness * rarity(inName.length + inSeries.length);
    credit(inName, score, likeness * word.length);
    credit(inSeries, score * SERIES_WEIGHT);
  });
  for (const number of new Set(readQuery(query).required.map((word) => word.number))) {
    const places = index.byNumber.get(number) ?? [];
    credit(places, rarity(places.length));
  }
  scored.forEach((place) => {
    const named = (lettersNamed[place] ?? 0) / (index.nameLengths[place] || 1);
    report(place, (scores[place] ?? 0) * (1 + WHOLE_NAME_WEIGHT * named ** 3));
  });
}

export function closestMatches(shelf: Shelf, typed: string): FigureSummary[] {
  const query = typed.slice(0, MOST_CHARACTERS);
  const index = indexOf(shelf);
  index.advance(Infinity);
  const traits = readQuery(query).phrases.flatMap((phrase) => phrase.traits.map(hasTrait));

  const best: { figure: FigureSummary; score: number }[] = [];
  const bonus = traits.length > 0 ? TRAIT_BONUS : 1;
  let toBeat = 0;
  scoreFigures(index, query, (place, score) => {
    const figure = index.figures[place];
    if (!figure || score * bonus <= toBeat) return;
    best.push({ figure, score: traits.every((has) => has(figure)) ? score * bonus : score });
    best
      .sort((a, b) => b.score - a.score || OLDEST_FIRST.compare(a.figure, b.figure))
      .splice(MOST_SHOWN);
    toBeat = best[MOST_SHOWN - 1]?.score ?? 0;
  });
  const weakest = (best[0]?.score ?? 0) * WEAKEST_SHARE;
  return best.filter(({ score }) => score >= weakest).map(({ figure }) => figure);
}
