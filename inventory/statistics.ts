// The collection's totals, most valuable figures and breakdowns, worked out in one pass.
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  type Condition,
  CONDITIONS,
  type FigureSummary,
  type Money,
  type Size,
  SIZES,
} from './figure';
import { type Gain, gainOf } from './gain';
import { compareMoney, RunningTotal, sumMoney } from './money';
import { inSteps } from './steps';
import type { Task } from './task';

export interface Tally {
  count: number;
  value: Money;
  cost: Money;
  /** Over the `gainCount` figures that have both a price and a value. */
  gain: Gain | null;
  gainCount: number;
}

export interface Statistics {
  total: Tally;
  top: FigureSummary[];
  bySize: ({ key: Size | null } & Tally)[];
  /** Most figures first. */
  byCategory: { key: string; count: number }[];
  byCondition: { key: Condition | null; count: number }[];
}

const TOP_COUNT = 10;

class Sums {
  count = 0;
  gainCount = 0;
  readonly value = new RunningTotal();
  readonly cost = new RunningTotal();
  readonly pairedValue = new RunningTotal();
  readonly pairedCost = new RunningTotal();

  add({ purchasePrice, currentValue }: FigureSummary): void {
    this.count++;
    if (currentValue !== null) this.value.add(currentValue);
    if (purchasePrice !== null) this.cost.add(purchasePrice);
    if (currentValue === null || purchasePrice === null) return;
    this.gainCount++;
    this.pairedValue.add(currentValue);
    this.pairedCost.add(purchasePrice);
  }
}

function tally(groups: Sums[]): Tally {
  const sum = (amount: 'value' | 'cost' | 'pairedValue' | 'pairedCost') =>
    sumMoney(groups.map((group) => group[amount].total()));
  const gainCount = sumBy(groups, 'gainCount');
  return {
    count: sumBy(groups, 'count'),
    value: sum('value'),
    cost: sum('cost'),
    gain: gainCount > 0 ? gainOf(sum('pairedCost'), sum('pairedValue')) : null,
    gainCount,
  };
}

/** Keeps `top` in order, with the earlier figure ahead in a tie. */
function rank(top: FigureSummary[], figure: FigureSummary): void {
  const value = figure.currentValue;
  if (value === null) return;
  const ahead = top.findLastIndex((other) => compareMoney(other.currentValue ?? value, value) >= 0);
  if (ahead === TOP_COUNT - 1) return;
  top.splice(ahead + 1, 0, figure);
  top.splice(TOP_COUNT);
}

function increment<Key>(counts: Map<Key, number>, key: Key): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

export async function collectionStatistics(
  figures: readonly FigureSummary[],
  task: Task,
): Promise<Statistics> {
  const sizes = new Map([...SIZES, null].map((size) => [size, new Sums()]));
  const conditions = new Map([...CONDITIONS, null].map((condition) => [condition, 0]));
  const categories = new Map<string, number>();
  const top: FigureSummary[] = [];

  await inSteps(figures, task, (figure) => {
    sizes.get(figure.size)?.add(figure);
    increment(conditions, figure.condition);
    increment(categories, figure.categoryId);
    rank(top, figure);
  });

  const bars = <Key>(counts: Map<Key, number>) =>
    [...counts].map(([key, count]) => ({ key, count }));
  return {
    total: tally([...sizes.values()]),
    top,
    bySize: [...sizes].map(([key, sums]) => ({ key, ...tally([sums]) })),
    byCategory: sortBy(bars(categories), [({ count }) => -count, 'key']),
    byCondition: bars(conditions),
  };
}
