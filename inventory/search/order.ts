// The orders that the list can take. Blanks go last, and ties go by date added, then id.
import type { FigureSummary } from '../figure';

export const SORT_KEYS = ['value', 'added', 'name'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  descending: boolean;
}

export interface Order {
  compare: (a: FigureSummary, b: FigureSummary) => number;
  /** Sorts figures that are in order of date added. */
  arrange: (figures: readonly FigureSummary[]) => readonly FigureSummary[];
}

export const OLDEST_FIRST: Order = {
  compare(a, b) {
    if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
    return a.id < b.id ? -1 : Number(a.id > b.id);
  },
  arrange: (figures) => figures,
};

const NEWEST_FIRST: Order = {
  compare: (a, b) => OLDEST_FIRST.compare(b, a),
  arrange: (figures) => figures.slice().reverse(),
};

/** Amounts have two decimals and no leading zeros, so padded to one width they sort as text. */
const WIDTH = { currentValue: '9999999.99'.length, sortName: 0 };

function orderBy(field: keyof typeof WIDTH, direction: 1 | -1): Order {
  const padded = (text: string) => text.padStart(WIDTH[field]);
  return {
    compare(a, b) {
      const [first, second] = [a[field], b[field]];
      if (first === second) return OLDEST_FIRST.compare(a, b);
      if (first === null || second === null) return first === null ? 1 : -1;
      return padded(first) < padded(second) ? -direction : direction;
    },
    // Sorts the distinct texts with no comparator, whose calls are slow on an interpreter.
    arrange(figures) {
      const groups = new Map<string | null, FigureSummary[]>();
      figures.forEach((figure) => {
        const group = groups.get(figure[field]);
        if (group) group.push(figure);
        else groups.set(figure[field], [figure]);
      });
      const texts = [...groups.keys()]
        .filter((text) => text !== null)
        .map(padded)
        .sort();
      if (direction < 0) texts.reverse();
      return texts
        .flatMap((text) => groups.get(text.trimStart()) ?? [])
        .concat(groups.get(null) ?? []);
    },
  };
}

const ASCENDING = {
  value: orderBy('currentValue', 1),
  added: OLDEST_FIRST,
  name: orderBy('sortName', 1),
};
const DESCENDING = {
  value: orderBy('currentValue', -1),
  added: NEWEST_FIRST,
  name: orderBy('sortName', -1),
};

/** Equal sorts give the same object, so it can key a cache. */
export function orderFor({ key, descending }: Sort): Order {
  return (descending ? DESCENDING : ASCENDING)[key];
}
