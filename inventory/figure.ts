// The collection's records, and the fixed choices that their fields take.

export const CONDITIONS = ['MINT', 'NEAR_MINT', 'GOOD', 'FAIR', 'POOR'] as const;
export const SIZES = ['STANDARD', 'SUPER_SIZED', 'JUMBO'] as const;
export const FIGURE_TYPES = ['POP', 'RIDE', 'TOWN', 'MOMENT'] as const;
export const VARIANTS = ['CHASE', 'CHROME', 'FLOCKED', 'GLOW'] as const;

export type Condition = (typeof CONDITIONS)[number];
export type Size = (typeof SIZES)[number];
export type FigureType = (typeof FIGURE_TYPES)[number];
export type Variant = (typeof VARIANTS)[number];

/** An exact amount with two decimals and no grouping, such as `1250.50`. */
export type Money = string;
/** A day with no time or zone, such as `2025-01-02`. */
export type PlainDate = string;
/** A moment in UTC, as `Date.prototype.toISOString` writes it. */
export type Timestamp = string;

/** What the collector says about a figure. */
export interface FigureFields {
  name: string;
  series: string | null;
  itemNumber: string | null;
  categoryId: string;
  condition: Condition | null;
  size: Size | null;
  type: FigureType | null;
  variants: readonly Variant[];
  purchasePrice: Money | null;
  currentValue: Money | null;
  purchaseDate: PlainDate | null;
  hasProtector: boolean;
  sellingUrl: string | null;
  notes: string | null;
}

/** Worked out at save and stored, so that start-up and keystrokes never fold a figure's text. */
export interface FigureKeys {
  searchText: string;
  sortName: string;
}

export interface Figure extends FigureFields, FigureKeys {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** The light record that is held in memory for every figure. */
export interface FigureSummary extends Omit<
  Figure,
  'type' | 'purchaseDate' | 'hasProtector' | 'sellingUrl' | 'notes' | 'updatedAt'
> {
  /** The `filePath` of the first photo. */
  coverPath: string | null;
}

export interface Photo {
  id: string;
  itemId: string;
  /** Relative to the app's private folder, whose own path changes when iOS updates the app. */
  filePath: string;
  width: number;
  height: number;
  caption: string | null;
  sortOrder: number;
  createdAt: Timestamp;
}

/** A photo as the editor holds it: its file exists, and its row waits for Save. */
export type DraftPhoto = Omit<Photo, 'itemId' | 'sortOrder'>;

export interface ValueEntry {
  id: string;
  itemId: string;
  value: Money;
  recordedAt: Timestamp;
}

export interface Category {
  id: string;
  /** A preset's name is its English label; screens show `categoryLabel` instead. */
  name: string;
  isPreset: boolean;
  sortOrder: number;
}
