// Adds a spreadsheet's figures to the collection, and writes the collection as a spreadsheet.
import memoize from 'lodash/memoize';

import { findCategory } from '../inventory/categories';
import { startOfDay } from '../inventory/dates';
import type { Category, PlainDate, Timestamp, ValueEntry } from '../inventory/figure';
import type { ImportPlan } from '../inventory/spreadsheet/plan';
import { writeSheet } from '../inventory/spreadsheet/write';
import { inBatches } from '../inventory/steps';
import { partOf, type Task } from '../inventory/task';
import type { Language } from '../inventory/vocabulary';
import { categoryFinder, nextCategory } from './categories';
import type { Context } from './context';
import { storedFigure } from './figures';
import { eachFigurePage, eachHistoryPage } from './pages';
import type { StoredFigure, Writer } from './repository';
import { nextExportPath, removeTemporary } from './transferFiles';

export type FiguresToImport = Pick<ImportPlan, 'figures' | 'newCategories'>;

/** A category of the same name may have been added since the preview was made. */
async function ensureCategories({ services }: Context, writer: Writer, names: readonly string[]) {
  const existing = await writer.categories();
  const all = [...existing];
  const byName = new Map<string | null, Category>();
  for (const name of names) {
    const found = findCategory(existing, name);
    const category = found ?? nextCategory(all, services.newId(), name);
    if (!found) all.push(category);
    byName.set(name, category);
  }
  await writer.putCategories(all.slice(existing.length));
  return { byName, withId: categoryFinder(existing) };
}

export function importFigures(context: Context, plan: FiguresToImport, task: Task): Promise<void> {
  const { repository, services } = context;
  return repository.write(async (writer) => {
    const categories = await ensureCategories(context, writer, plan.newCategories);
    const now = services.now().toISOString();
    const valuedAt = memoize((day: PlainDate | null) => {
      const start = day ? startOfDay(day).toISOString() : now;
      return start < now ? start : now;
    });
    // Figures added at one moment are ordered by id, so rising ids keep the sheet's order.
    const ids = plan.figures
      .map(() => services.newId())
      .sort()
      .reverse();

    await inBatches(plan.figures, task, async (batch) => {
      const entries: ValueEntry[] = [];
      const figures = batch.map(({ fields, newCategory, valuedOn }) => {
        const id = ids.pop() as string;
        const value = fields.currentValue;
        if (value !== null) {
          entries.push({ id: services.newId(), itemId: id, value, recordedAt: valuedAt(valuedOn) });
        }
        const category = categories.byName.get(newCategory) ?? categories.withId(fields.categoryId);
        return storedFigure(fields, category, {
          id,
          createdAt: now,
          updatedAt: now,
          coverPath: null,
        });
      });
      await writer.putFigures(figures);
      await writer.addEntries(entries);
    });
  });
}

export async function exportSpreadsheet(
  { repository, services }: Context,
  language: Language,
  task: Task,
): Promise<string> {
  const rows: (StoredFigure & { valuedAt: Timestamp | null })[] = [];
  const categories = await repository.read(async (reader) => {
    const lastValued = new Map<string, Timestamp>();
    await eachHistoryPage(reader, partOf(task, 0, 0.2), (points) => {
      for (const point of points) lastValued.set(point.itemId, point.recordedAt);
    });
    await eachFigurePage(reader, partOf(task, 0.2, 0.5), (figures) => {
      for (const figure of figures) {
        const valuedAt = figure.currentValue === null ? null : lastValued.get(figure.id);
        rows.push({ valuedAt: valuedAt ?? null, ...figure });
      }
    });
    return reader.categories();
  });

  const text = await writeSheet(rows, categories, language, partOf(task, 0.5, 1));
  const path = await nextExportPath(services, 'figshelf', 'csv');
  try {
    await services.files.writeText(path, text);
    return path;
  } catch (error) {
    await removeTemporary(services.files, path);
    throw error;
  }
}
