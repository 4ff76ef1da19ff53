// Answers one keystroke: the figures to list, in order, and whether the named one is owned.
import type { FigureSummary } from '../figure';
import { type Shelf, sortedFigures } from '../shelf';
import { type OwnedAnswer, ownedAnswer } from './answer';
import { applyFilters, type Filters } from './filters';
import type { Sort } from './order';
import { asHalfTyped, type Query, readQuery } from './query';
import { scan } from './scan';

export interface Lookup {
  matches: readonly FigureSummary[];
  /** The matches as they would be with no filter on. */
  unfiltered: readonly FigureSummary[];
  hasQuery: boolean;
  /** Zero without a query. */
  hiddenByFilters: number;
  answer: OwnedAnswer | null;
}

type Found = Pick<Lookup, 'unfiltered' | 'answer'>;

function search(sorted: readonly FigureSummary[], query: Query): Found {
  const { matches, candidates } = scan(sorted, query);
  const answer = ownedAnswer(candidates, query);
  const listsCopies = answer && (answer.verdict !== 'owned' || matches.length === 0);
  return {
    unfiltered: listsCopies ? [...new Set(answer.copies.concat(matches))] : matches,
    answer,
  };
}

function searchWhileTyping(sorted: readonly FigureSummary[], query: Query): Found {
  const found = search(sorted, query);
  const halfTyped = found.unfiltered.length === 0 && asHalfTyped(query);
  return halfTyped ? search(sorted, halfTyped) : found;
}

export function lookUp(
  shelf: Shelf,
  request: { query: string; filters: Filters; sort: Sort },
): Lookup {
  const sorted = sortedFigures(shelf, request.sort);
  const query = readQuery(request.query);
  const hasQuery = query.words.length > 0;
  const { unfiltered, answer } = hasQuery
    ? searchWhileTyping(sorted, query)
    : { unfiltered: sorted, answer: null };
  const matches = applyFilters(unfiltered, request.filters);
  const hiddenByFilters = hasQuery ? unfiltered.length - matches.length : 0;
  return { matches, unfiltered, hasQuery, hiddenByFilters, answer };
}
