// Finds a file's separator and its row of column titles, from the file's first lines.
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { mendQuotes } from './quotes';
import { titleMeanings } from './titles';

export interface Layout {
  separator: string;
  /** Counted from 1; 0 when the file starts straight with figures. */
  titleRow: number;
  titles: string[];
}

const SEPARATORS = [',', ';', '\t', '|', '，'];
const SAMPLE_CHARACTERS = 64_000;
const SAMPLE_ROWS = 50;

const filledCount = (row: string[]) => row.filter((cell) => cell.trim()).length;

const hasNumber = (row: string[]) => row.some((cell) => /\d/.test(cell) && !/\p{L}/u.test(cell));

/** A figure's own cells can read as titles (`Pop`, `Sold`), so a row with a number needs more. */
function knownTitleCount(row: string[]): number {
  const { size } = new Set(row.flatMap((cell) => titleMeanings(cell.trim())[0]?.role ?? []));
  return hasNumber(row) && size < 3 && !hasNameLabel(row) ? 0 : size;
}

function hasNameLabel(row: string[]): boolean {
  return row.flatMap(titleMeanings).some(({ role, rank }) => role === 'name' && rank === 0);
}

function findTitles(rows: string[][]): string[] | undefined {
  const best = maxBy(rows, knownTitleCount);
  if (best && knownTitleCount(best) > 1) return best;
  const named = rows.find(hasNameLabel);
  if (named) return named;
  // Titles in another language are words, while a row of figures has a number somewhere.
  const wide = rows.find((row) => filledCount(row) > 1);
  if (wide) return hasNumber(wide) ? undefined : wide;
  const first = rows.find(filledCount);
  return first && knownTitleCount(first) > 0 ? first : undefined;
}

function layoutWith(sample: string, separator: string) {
  const rows = Papa.parse<string[]>(mendQuotes(sample, separator), {
    delimiter: separator,
    newline: '\n',
    preview: SAMPLE_ROWS,
  }).data;
  const found = findTitles(rows);
  const titles = found ?? maxBy(rows, 'length')?.map(() => '') ?? [];
  return {
    layout: { separator, titleRow: found ? rows.indexOf(found) + 1 : 0, titles },
    known: knownTitleCount(titles),
    evenSplits: (titles.length - 1) * rows.filter((row) => row.length === titles.length).length,
    cells: sumBy(rows, 'length'),
  };
}

/** Papa Parse's own guess goes by cell counts, which title rows and decimal commas mislead. */
export function findLayout(text: string, declaredSeparator: string | undefined): Layout {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const tried = declaredSeparator ? [] : SEPARATORS.map((one) => layoutWith(sample, one));
  const [best] = orderBy(tried, ['known', 'evenSplits', 'cells'], ['desc', 'desc', 'asc']);
  return (best ?? layoutWith(sample, declaredSeparator ?? ',')).layout;
}
