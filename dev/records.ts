// The plain shape in which the sample, browser tests and benchmarks describe a figure.
import type { FigureFields, ValueEntry } from '../inventory/figure';

export interface FigureRecord extends Partial<Omit<FigureFields, 'categoryId'>> {
  name: string;
  /** A category's name in any language. An unknown one is created; none means Other. */
  category?: string | null;
  /**
   * The value history: its entries, oldest first, or how many to invent over the past year on the
   * way to `currentValue`. Without it, a value makes one entry.
   */
  history?: number | readonly Pick<ValueEntry, 'value' | 'recordedAt'>[];
  /** How many drawn pictures the figure gets. */
  photos?: number;
}
