// What the app needs from a database. It only keeps records: the rules live above it.
import type { Category, Figure, FigureSummary, Photo, ValueEntry } from '../inventory/figure';
import type { HistoryPoint } from '../inventory/timeline';
import type { Settings } from './settings';

/** The cover is stored with the figure, so that start-up reads one table. */
export type StoredFigure = Figure & Pick<FigureSummary, 'coverPath'>;

/** A stretch of the figures in their order: by `createdAt`, then `id`. */
export interface Page {
  after: Pick<Figure, 'createdAt' | 'id'> | undefined;
  limit: number;
}

export interface Reader {
  /** By `sortOrder`, then `id`. */
  categories(): Promise<Category[]>;
  countFigures(): Promise<number>;
  figure(id: string): Promise<StoredFigure | null>;
  figures(page: Page): Promise<StoredFigure[]>;
  summaries(page: Page, categoryId?: string): Promise<FigureSummary[]>;
  /** By `itemId`, then `sortOrder`. */
  photos(itemIds: readonly string[]): Promise<Photo[]>;
  /** In the order in which they were added. */
  history(itemIds: readonly string[]): Promise<ValueEntry[]>;
  /**
   * The entries of the figures whose ids follow `afterItemId`, by `itemId`, time and insertion.
   * It runs past `limit` to finish a figure.
   */
  historyPoints(afterItemId: string, limit: number): Promise<HistoryPoint[]>;
  /** The sorted paths of photos that may be on disk but have no row. */
  loosePhotos(): Promise<string[]>;
  /** A restored backup's settings, until they have reached the settings store. */
  pendingSettings(): Promise<Partial<Settings> | null>;
}

export interface Writer extends Reader {
  /** Adds, or updates by id. So does `putFigures`. */
  putCategories(categories: readonly Category[]): Promise<void>;
  deleteCategory(id: string): Promise<void>;
  putFigures(figures: readonly StoredFigure[]): Promise<void>;
  refileFigures(
    figures: readonly Pick<Figure, 'id' | 'categoryId' | 'searchText'>[],
  ): Promise<void>;
  /** Deletes its photo rows and history too. */
  deleteFigure(id: string): Promise<void>;
  /** Their paths stop being loose. Any call that deletes a photo's row makes its path loose. */
  addPhotos(photos: readonly Photo[]): Promise<void>;
  deletePhotos(itemId: string): Promise<void>;
  addEntries(entries: readonly ValueEntry[]): Promise<void>;
  deleteEntry(itemId: string, id: string): Promise<void>;
  addLoosePhotos(paths: readonly string[]): Promise<void>;
  /** Strikes paths off the list, and returns those that were on it. */
  takeLoosePhotos(paths: readonly string[]): Promise<string[]>;
  setPendingSettings(settings: Partial<Settings> | null): Promise<void>;
  /** Deletes every figure, photo row, entry and custom category. */
  clear(): Promise<void>;
}

/** Work runs one piece at a time, in the order asked, so it must not wait for other work. */
export interface Repository {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** One transaction: if `work` throws, nothing was written. A full disk throws `NoSpaceError`. */
  write<Result>(work: (writer: Writer) => Promise<Result>): Promise<Result>;
}
