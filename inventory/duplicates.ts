// Finds the owned figures that a draft may duplicate, and a figure's copies in other sizes.
import { type Figure, type FigureSummary, type Size, SIZES } from './figure';
import { numberKey } from './search/fold';
import { hasName, identityOf, seriesAndNumberNeedle, titleKey } from './search/keys';
import { baseName } from './search/names';
import type { Shelf } from './shelf';

export interface DuplicateWarning {
  /** Best first: name, series and number (`same`); then number and series; then name alone. */
  matches: { figure: FigureSummary; reason: 'same' | 'number' | 'name' }[];
  /** The sizes of the best matches, if "You own this in X. This one is Y" is true. Else empty. */
  ownedSizes: Size[];
}

interface Draft {
  id: string | null;
  name: string;
  series: string;
  itemNumber: string;
  size: Size | null;
}

/** A copy with no size may be the very one in hand, so nothing can be said then. */
function sizesOtherThan(size: Size | null, copies: readonly FigureSummary[]): Size[] {
  if (!size || copies.some((copy) => copy.size === size || copy.size === null)) return [];
  return SIZES.filter((owned) => copies.some((copy) => copy.size === owned));
}

export function findDuplicates(shelf: Shelf, draft: Draft): DuplicateWarning | null {
  const name = titleKey(baseName(draft.name).base);
  const series = titleKey(draft.series);
  const number = numberKey(draft.itemNumber);
  const isNamed = hasName(name);
  const numberNeedle = series && number && seriesAndNumberNeedle(series, number);
  if (!name && !numberNeedle) return null;

  const same: FigureSummary[] = [];
  const numbered: FigureSummary[] = [];
  const inSeries: FigureSummary[] = [];
  const named: FigureSummary[] = [];
  shelf.figures.forEach((figure) => {
    const sameName = isNamed(figure);
    const sameNumber = numberNeedle && figure.searchText.includes(numberNeedle);
    if (!(sameName || sameNumber) || figure.id === draft.id) return;
    if (sameNumber) (sameName ? same : numbered).push(figure);
    else (series && identityOf(figure).series === series ? inSeries : named).push(figure);
  });

  const best = [same, numbered, inSeries, named].find((group) => group.length > 0);
  if (!best) return null;
  return {
    matches: [
      ...same.map((figure) => ({ figure, reason: 'same' as const })),
      ...numbered.map((figure) => ({ figure, reason: 'number' as const })),
      ...inSeries.concat(named).map((figure) => ({ figure, reason: 'name' as const })),
    ],
    // Another size often has another number, so every copy in the series counts.
    ownedSizes: sizesOtherThan(draft.size, best.concat(inSeries)),
  };
}

/** The figures with this one's name and series, in each size but its own. */
export function otherSizesOwned(
  shelf: Shelf,
  figure: FigureSummary | Figure,
): { size: Size; copies: FigureSummary[] }[] {
  const { name, series } = identityOf(figure);
  const others = shelf.figures
    .filter(hasName(name))
    .filter((other) => other.id !== figure.id && identityOf(other).series === series);
  return SIZES.filter((size) => size !== figure.size)
    .map((size) => ({ size, copies: others.filter((other) => other.size === size) }))
    .filter(({ copies }) => copies.length > 0);
}
