// Small builders of figures and shelves for tests.
import type { FigureFields, FigureSummary } from '../inventory/figure';
import { PRESET_CATEGORIES, PRESET_ID } from '../inventory/presets';
import { NO_FILTERS } from '../inventory/search/filters';
import { figureKeys } from '../inventory/search/keys';
import { lookUp } from '../inventory/search/lookup';
import { buildShelf, type Shelf } from '../inventory/shelf';

const LISTED_FIELDS = {
  name: 'Forest Ranger',
  series: null,
  itemNumber: null,
  categoryId: PRESET_ID.OTHER,
  condition: null,
  size: null,
  variants: [],
  purchasePrice: null,
  currentValue: null,
};

export function aFields(overrides: Partial<FigureFields> = {}): FigureFields {
  return {
    ...LISTED_FIELDS,
    type: null,
    purchaseDate: null,
    hasProtector: false,
    sellingUrl: null,
    notes: null,
    ...overrides,
  };
}

let made = 0;

/** Each is added a second after the one before. A custom category's id is also its name. */
export function aSummary(overrides: Partial<FigureSummary> = {}): FigureSummary {
  made++;
  const fields = { ...LISTED_FIELDS, ...overrides };
  const id = fields.categoryId;
  const preset = PRESET_CATEGORIES.find((category) => category.id === id);
  return {
    id: `figure-${made}`,
    createdAt: new Date(Date.UTC(2025, 0, 1, 0, 0, made)).toISOString(),
    coverPath: null,
    ...figureKeys(fields, preset ?? { id, name: id, isPreset: false, sortOrder: 0 }),
    ...fields,
  };
}

export function aShelf(...figures: Partial<FigureSummary>[]): Shelf {
  return buildShelf(figures.map((figure) => aSummary(figure)));
}

/** Oldest first and unfiltered, unless the request says otherwise. */
export function lookUpIn(
  shelf: Shelf,
  query: string,
  request: Partial<Parameters<typeof lookUp>[1]> = {},
) {
  const sort = { key: 'added', descending: false } as const;
  return lookUp(shelf, { query, filters: NO_FILTERS, sort, ...request });
}

export const namesOf = (figures: readonly FigureSummary[]) => figures.map(({ name }) => name);
