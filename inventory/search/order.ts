// The orders that the list can take. Blanks go last, and ties go by date added, then id.
import type { FigureSummary } from '../figure';
import { compareMoney } from '../money';

export const SORT_KEYS = ['value', 'added', 'name'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  descending: boolean;
}

export type Comparator = (a: FigureSummary, b: FigureSummary) => number;

export const oldestFirst: Comparator = (a, b) => {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
};

export const newestFirst: Comparator = (a, b) => oldestFirst(b, a);

function byName(direction: number): Comparator {
  return (a, b) => {
    if (a.sortName === b.sortName) return oldestFirst(a, b);
    return a.sortName < b.sortName ? -direction : direction;
  };
}

function byValue(direction: number): Comparator {
  return (a, b) => {
    if (a.currentValue === b.currentValue) return oldestFirst(a, b);
    if (a.currentValue === null) return 1;
    if (b.currentValue === null) return -1;
    return direction * compareMoney(a.currentValue, b.currentValue);
  };
}

const ASCENDING = { value: byValue(1), added: oldestFirst, name: byName(1) };
const DESCENDING = { value: byValue(-1), added: newestFirst, name: byName(-1) };

/** Equal sorts give the same function, so it can key a cache. */
export function comparatorFor({ key, descending }: Sort): Comparator {
  return (descending ? DESCENDING : ASCENDING)[key];
}
