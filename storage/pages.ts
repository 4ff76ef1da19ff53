// Splits long reads into pages, so that no text is huge and the screen can draw.
import type { Figure } from '../inventory/figure';
import { checkpoint, type Task } from '../inventory/task';
import type { HistoryPoint } from '../inventory/timeline';
import type { Page, Reader, StoredFigure } from './repository';

export const FIGURES_PER_PAGE = 1000;
const POINTS_PER_PAGE = 5000;

export async function eachPage<Row extends Pick<Figure, 'createdAt' | 'id'>>(
  limit: number,
  read: (page: Page) => Promise<Row[]>,
  visit: (rows: Row[]) => unknown,
): Promise<void> {
  let rows: Row[] = [];
  do {
    rows = await read({ after: rows.at(-1), limit });
    if (rows.length > 0) await visit(rows);
  } while (rows.length === limit);
}

export async function eachFigurePage(
  reader: Reader,
  task: Task,
  visit: (figures: StoredFigure[]) => unknown,
): Promise<void> {
  const total = await reader.countFigures();
  let done = 0;
  await eachPage(
    FIGURES_PER_PAGE,
    (page) => reader.figures(page),
    async (figures) => {
      await visit(figures);
      done += figures.length;
      await checkpoint(task, done / total);
    },
  );
}

/** Progress is by figures, since counting the entries would mean reading them all. */
export async function eachHistoryPage(
  reader: Pick<Reader, 'countFigures' | 'historyPoints'>,
  task: Task,
  visit: (points: HistoryPoint[]) => void,
): Promise<void> {
  const total = await reader.countFigures();
  let done = 0;
  let itemId = '';
  let points: HistoryPoint[];
  do {
    points = await reader.historyPoints(itemId, POINTS_PER_PAGE);
    visit(points);
    for (const point of points) {
      if (point.itemId !== itemId) done += 1;
      itemId = point.itemId;
    }
    await checkpoint(task, done < total ? done / total : 1);
  } while (points.length >= POINTS_PER_PAGE);
}
