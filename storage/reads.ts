// What the screens read: the shelf, one figure in full, and the collection's value over time.
import sortBy from 'lodash/sortBy';

import type { Figure, FigureSummary, Photo, ValueEntry } from '../inventory/figure';
import type { Task } from '../inventory/task';
import { createTimeline, type DayValue } from '../inventory/timeline';
import type { Context } from './context';
import { eachHistoryPage, eachPage } from './pages';

export interface FigureDetail {
  figure: Figure;
  photos: Photo[];
  /** Oldest first. */
  history: ValueEntry[];
}

/** Nothing can be drawn until the shelf is read, so its pages are large. */
const SUMMARIES_PER_PAGE = 10_000;

export function readShelf({ repository }: Context): Promise<FigureSummary[]> {
  return repository.read(async (reader) => {
    let shelf: FigureSummary[] = [];
    await eachPage(
      SUMMARIES_PER_PAGE,
      (page) => reader.summaries(page),
      (figures) => (shelf = shelf.concat(figures)),
    );
    return shelf;
  });
}

export function readFigure({ repository }: Context, id: string): Promise<FigureDetail | null> {
  return repository.read(async (reader) => {
    const figure = await reader.figure(id);
    if (!figure) return null;
    const photos = await reader.photos([id]);
    return { figure, photos, history: sortBy(await reader.history([id]), 'recordedAt') };
  });
}

/** Each page takes its own turn in the queue, so a save does not wait for the whole chart. */
export async function readTimeline({ repository }: Context, task: Task): Promise<DayValue[]> {
  const timeline = createTimeline();
  await eachHistoryPage(
    {
      countFigures: () => repository.read((reader) => reader.countFigures()),
      historyPoints: (...page) => repository.read((reader) => reader.historyPoints(...page)),
    },
    task,
    (points) => timeline.add(points),
  );
  return timeline.finish();
}
