// The filter chips: any of the choices within a chip, and all of the chips together.
import type { Condition, FigureSummary, Size, Variant } from '../figure';

/** `null` is "Not set", or for variants, having none. Categories are ids. */
export interface Filters {
  size: readonly (Size | null)[];
  category: readonly string[];
  condition: readonly (Condition | null)[];
  variant: readonly (Variant | null)[];
}
export type Facet = keyof Filters;
type Choice = string | null;

export const NO_FILTERS: Filters = { size: [], category: [], condition: [], variant: [] };

const FIELD = { size: 'size', category: 'categoryId', condition: 'condition' } as const;

export function applyFilters(
  figures: readonly FigureSummary[],
  { size, category, condition, variant }: Filters,
): readonly FigureSummary[] {
  let kept = figures;
  if (size.length) kept = kept.filter((figure) => size.includes(figure.size));
  if (category.length) kept = kept.filter((figure) => category.includes(figure.categoryId));
  if (condition.length) kept = kept.filter((figure) => condition.includes(figure.condition));
  if (variant.length) {
    const isChosen = (choice: Variant | null) => variant.includes(choice);
    kept = kept.filter(({ variants }) =>
      variants.length ? variants.some(isChosen) : isChosen(null),
    );
  }
  return kept;
}

/** How many figures each choice of one chip would show, under the other chips' filters. */
export function countFacet(
  unfiltered: readonly FigureSummary[],
  filters: Filters,
  facet: Facet,
): Map<Choice, number> {
  const counts = new Map<Choice, number>();
  const count = (choice: Choice) => counts.set(choice, (counts.get(choice) ?? 0) + 1);
  applyFilters(unfiltered, { ...filters, [facet]: [] }).forEach((figure) => {
    if (facet !== 'variant') count(figure[FIELD[facet]]);
    else if (figure.variants.length) figure.variants.forEach(count);
    else count(null);
  });
  return counts;
}
