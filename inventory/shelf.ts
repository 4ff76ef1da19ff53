// The collection as it is held in memory: read once, then patched after each write.
import type { FigureSummary, Money } from './figure';
import { subtractMoney, sumMoney } from './money';
import { OLDEST_FIRST, type Order, orderFor, type Sort } from './search/order';
import type { WordIndex } from './search/wordIndex';

type Figures = readonly FigureSummary[];

export interface Shelf {
  /** By date added. */
  readonly figures: Figures;
  readonly totalValue: Money;
  /** Filled on first use and carried across patches. Only `inventory/` looks inside. */
  readonly cache: { orders: Map<Order, Figures>; words?: WordIndex };
}

/** Beyond this many changes, sorting afresh is quicker than moving figures one by one. */
const MOST_PATCHED = 64;

const valueOf = (figures: Figures) => sumMoney(figures.map((figure) => figure.currentValue));

/** `figures` must be ordered by date added, then id. */
export function buildShelf(figures: Figures): Shelf {
  return { figures, totalValue: valueOf(figures), cache: { orders: new Map() } };
}

export function sortedFigures({ figures, cache }: Shelf, sort: Sort): Figures {
  const order = orderFor(sort);
  const sorted = cache.orders.get(order) ?? order.arrange(figures);
  cache.orders.set(order, sorted);
  return sorted;
}

function placeFor(figure: FigureSummary, sorted: Figures, { compare }: Order): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    const other = sorted[middle];
    if (other && compare(other, figure) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `put` adds figures, or replaces those with the same id. The given shelf stays as it was. */
export function patchShelf(
  shelf: Shelf,
  { put = [], remove = [] }: { put?: Figures; remove?: readonly string[] },
): Shelf {
  const ids = new Set([...remove, ...put.map((figure) => figure.id)]);
  if (ids.size > MOST_PATCHED) {
    const kept = shelf.figures.filter((figure) => !ids.has(figure.id));
    return buildShelf(kept.concat(put).sort(OLDEST_FIRST.compare));
  }

  const gone = shelf.figures.filter((figure) => ids.has(figure.id));
  const patch = (before: Figures, order: Order) => {
    const sorted = before.slice();
    for (const figure of gone) sorted.splice(sorted.indexOf(figure), 1);
    for (const figure of put) sorted.splice(placeFor(figure, sorted, order), 0, figure);
    return sorted;
  };
  const orders = new Map<Order, Figures>();
  shelf.cache.orders.forEach((sorted, order) => orders.set(order, patch(sorted, order)));

  // The word index is too large to copy, so it moves. The old shelf would build another if asked.
  const { words } = shelf.cache;
  shelf.cache.words = undefined;
  words?.replace(gone, put);

  return {
    figures: patch(shelf.figures, OLDEST_FIRST),
    totalValue: subtractMoney(sumMoney([shelf.totalValue, valueOf(put)]), valueOf(gone)),
    cache: { orders, words },
  };
}
