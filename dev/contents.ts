// Turns plain records into the rows of a collection.
import dayjs from 'dayjs';
import memoize from 'lodash/memoize';
import times from 'lodash/times';

import type { Services } from '../device/services';
import { findCategory } from '../inventory/categories';
import type { Category, Money, ValueEntry } from '../inventory/figure';
import { PRESET_CATEGORIES, PRESET_ID } from '../inventory/presets';
import type { FigureRecord } from './records';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** A wavering climb or fall from the price to the value. `place`, 0 to 1, staggers the start. */
function inventHistory(
  record: FigureRecord,
  value: Money,
  count: number,
  place: number,
  now: number,
) {
  const bought = record.purchaseDate ? dayjs(record.purchaseDate).valueOf() : 0;
  const isRecent = bought <= now && bought >= now - YEAR_MS;
  const start = isRecent ? bought : now - (1 - 0.9 * place) * YEAR_MS;
  const span = (now - start) * (0.9 + 0.1 * ((place * 37) % 1));
  const last = Number(value);
  const first = Number(record.purchasePrice ?? 0) || last * 0.6;
  return times(count, (step) => {
    const along = count === 1 ? 0 : step / (count - 1);
    const waver = 1 - 0.12 * Math.abs(Math.sin(step * (2 + place * 40)));
    return {
      value: step === count - 1 ? value : ((first + (last - first) * along) * waver).toFixed(2),
      recordedAt: new Date(start + span * along).toISOString(),
    };
  });
}

/** Figures count as added just now, in the order given. */
export function rowsOf(
  records: readonly FigureRecord[],
  services: Pick<Services, 'newId' | 'now'>,
) {
  const now = services.now().getTime();
  const categories: Category[] = [];
  const history: ValueEntry[] = [];

  const categoryIdOf = memoize((name: string) => {
    const known = [...PRESET_CATEGORIES, ...categories];
    const found = findCategory(known, name);
    if (found) return found.id;
    const id = services.newId();
    categories.push({ id, name, isPreset: false, sortOrder: known.length });
    return id;
  });

  function entriesOf(record: FigureRecord, index: number, addedAt: string) {
    const { currentValue: value, history: wanted } = record;
    if (typeof wanted === 'object') return wanted;
    if (!value) return [];
    if (!wanted) return [{ value, recordedAt: addedAt }];
    return inventHistory(record, value, wanted, index / records.length, now);
  }

  const figures = records.map((record, index) => {
    const id = services.newId();
    const addedAt = new Date(now - records.length + index).toISOString();
    const entries = entriesOf(record, index, addedAt);
    for (const { value, recordedAt } of entries) {
      history.push({ id: services.newId(), itemId: id, value, recordedAt });
    }
    return {
      id,
      name: record.name,
      series: record.series ?? null,
      itemNumber: record.itemNumber ?? null,
      categoryId: record.category ? categoryIdOf(record.category) : PRESET_ID.OTHER,
      condition: record.condition ?? null,
      size: record.size ?? null,
      type: record.type ?? null,
      variants: record.variants ?? [],
      purchasePrice: record.purchasePrice ?? null,
      currentValue: record.currentValue ?? entries.at(-1)?.value ?? null,
      purchaseDate: record.purchaseDate ?? null,
      hasProtector: record.hasProtector ?? false,
      sellingUrl: record.sellingUrl ?? null,
      notes: record.notes ?? null,
      createdAt: addedAt,
      updatedAt: addedAt,
    };
  });

  return { categories, figures, history };
}
