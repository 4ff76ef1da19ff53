// Suggests series that the collection already has, so that one series keeps one spelling.
import type { Shelf } from '../shelf';
import { identityOf, titleKey } from './keys';

const MOST_SUGGESTED = 5;

const seriesByShelf = new WeakMap<Shelf, [key: string, series: string][]>();

/** Each series once, the most recently added first, since a haul tends to share one. */
function seriesOf(shelf: Shelf): [key: string, series: string][] {
  const seen = new Set<string>();
  const byKey = new Map<string, string>();
  for (let i = shelf.figures.length - 1; i >= 0; i--) {
    const figure = shelf.figures[i];
    if (!figure?.series || seen.has(figure.series)) continue;
    seen.add(figure.series);
    const key = identityOf(figure).series;
    if (!byKey.has(key)) byKey.set(key, figure.series);
  }
  return [...byKey];
}

/** Those that start with the text come first. One that is typed exactly is not offered again. */
export function suggestSeries(shelf: Shelf, typed: string): string[] {
  const all = seriesByShelf.get(shelf) ?? seriesOf(shelf);
  seriesByShelf.set(shelf, all);
  // Keys have no "and", so one that is being typed must not count.
  const begun = titleKey(typed.replace(/ (?:a|an|and) *$/i, ''));
  const found = all.filter(([key, series]) => key.includes(begun) && series !== typed.trim());
  return [
    ...found.filter(([key]) => key.startsWith(begun)),
    ...found.filter(([key]) => !key.startsWith(begun)),
  ]
    .slice(0, MOST_SUGGESTED)
    .map(([, series]) => series);
}
