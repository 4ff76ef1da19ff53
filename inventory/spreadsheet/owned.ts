// Matches a file's rows against the shelf, so that importing the same file again adds nothing.
import memoize from 'lodash/memoize';

import { type FigureFields, VARIANTS } from '../figure';
import { numberKey } from '../search/fold';
import { titleKey } from '../search/keys';
import { inSteps } from '../steps';
import type { Task } from '../task';

type Identity = Pick<FigureFields, 'name' | 'series' | 'itemNumber' | 'size' | 'variants'>;

/** The result says how many of a row's copies are owned. Each owned figure counts once. */
export async function ownedCopyCounter(
  owned: readonly Identity[],
  task: Task,
): Promise<(figure: Identity, copies: number) => number> {
  if (owned.length === 0) return () => 0;
  const folded = memoize(titleKey);
  const number = memoize(numberKey);
  const keyOf = ({ name, series, itemNumber, size, variants }: Identity) =>
    [
      folded(name),
      folded(series ?? ''),
      number(itemNumber ?? ''),
      size,
      variants.length > 1 ? VARIANTS.filter((variant) => variants.includes(variant)) : variants,
    ].join('\0');

  const unmatched = new Map<string, number>();
  await inSteps(owned, task, (figure) => {
    const key = keyOf(figure);
    unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  });

  return (figure, copies) => {
    const key = keyOf(figure);
    const available = unmatched.get(key) ?? 0;
    const matched = Math.min(available, copies);
    if (matched > 0) unmatched.set(key, available - matched);
    return matched;
  };
}
