// Writes the collection as CSV that spreadsheet programs open safely and import reads back.
import chunk from 'lodash/chunk';
import Papa from 'papaparse';

import { createDayFinder } from '../dates';
import type { Category, FigureFields, Timestamp } from '../figure';
import { gainOf } from '../gain';
import { categoryLabel } from '../presets';
import { checkpoint, type Task } from '../task';
import { type Language, VOCABULARY } from '../vocabulary';
import { inertText } from './inert';
import { EXPORT_WORDS } from './titles';

type ExportedFigure = FigureFields & { valuedAt: Timestamp | null };

/** Without it, Excel reads the file in the system's code page and garbles Korean and Chinese. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_STEP = 500;

/** Some programs split at semicolons and tabs as well as commas. */
const hasOtherSeparator = (cell: string) => /[;\t]/.test(cell);

export async function writeSheet(
  figures: readonly ExportedFigure[],
  categories: readonly Category[],
  language: Language,
  task: Task,
): Promise<string> {
  const labels = VOCABULARY[language];
  const { yes, no, ...extraTitles } = EXPORT_WORDS[language];
  const titles = { ...labels.field, ...extraTitles };
  const dayOf = createDayFinder();
  const categoryNames = new Map(
    categories.map((category) => [category.id, inertText(categoryLabel(category, language))]),
  );

  type Line = Record<keyof typeof titles, string | null | undefined>;
  function lineOf(figure: ExportedFigure): Line {
    const gain = gainOf(figure.purchasePrice, figure.currentValue);
    return {
      name: inertText(figure.name),
      series: figure.series && inertText(figure.series),
      itemNumber: figure.itemNumber && inertText(figure.itemNumber),
      categoryId: categoryNames.get(figure.categoryId),
      condition: figure.condition && labels.condition[figure.condition],
      size: figure.size && labels.size[figure.size],
      type: figure.type && labels.type[figure.type],
      variants: figure.variants.map((variant) => labels.variant[variant]).join(', '),
      purchasePrice: figure.purchasePrice,
      currentValue: figure.currentValue,
      purchaseDate: figure.purchaseDate,
      hasProtector: figure.hasProtector ? yes : no,
      sellingUrl: figure.sellingUrl,
      notes: figure.notes && inertText(figure.notes),
      gain: gain?.amount,
      gainPercent: gain?.percent,
      valuedOn: figure.valuedAt && dayOf(figure.valuedAt),
    };
  }

  const columns = Object.keys(titles);
  const write = (lines: Line[]) =>
    Papa.unparse(lines, { columns, header: false, newline: LINE_END, quotes: hasOtherSeparator }) +
    LINE_END;

  const parts = [BYTE_ORDER_MARK, write([titles])];
  const steps = chunk(figures, ROWS_PER_STEP);
  for (const [done, step] of steps.entries()) {
    parts.push(write(step.map(lineOf)));
    await checkpoint(task, (done + 1) / steps.length);
  }
  return parts.join('');
}
