// What comes of reading one cell.
import type { z } from 'zod';

import type { FieldProblem } from '../schema';

export type CellProblem =
  FieldProblem | 'unknownChoice' | 'badQuantity' | 'otherCurrency' | 'extraCells' | 'notesCut';

export type QuestionKind = 'dayFirst' | 'decimalMark';

/** Empty for a blank cell. */
export interface Reading<Value> {
  value?: Value | null;
  problem?: CellProblem;
  /** The words that go to Notes. With a problem, that is the whole cell unless this says less. */
  unread?: string;
  /** The cell can be read two ways, and the file does not say which. */
  question?: QuestionKind;
}

export function checked<Value>(schema: z.ZodType<Value>, value: unknown): Reading<Value> {
  const result = schema.safeParse(value);
  if (result.success) return { value: result.data };
  return { problem: result.error.issues[0]?.message as FieldProblem };
}

/** The convention that a column follows, if its cells show exactly one. */
export function soleHint<Hint>(hints: (Hint | undefined)[]): Hint | undefined {
  const distinct = new Set(hints);
  distinct.delete(undefined);
  return distinct.size === 1 ? [...distinct][0] : undefined;
}
