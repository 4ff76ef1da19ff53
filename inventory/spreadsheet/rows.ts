// Tells a table's own furniture, its totals and its repeated titles, from rows of figures.
import { type Column, isFilled, type Sheet } from './read';
import { titleMeanings } from './titles';

const TOTAL =
  /^\s*(?:(?:grand |sub-? ?)?totals?(?: (?:value|paid|cost|spent|figures|items))?|sum|합계|총계|소계|총합|[合总總小][计計])\s*[:：]?\s*$/i;

/** A figure may be called Total too, but then some other cell of its row holds words. */
function isTotal(cells: string[]): boolean {
  const label = cells.find(isFilled) ?? '';
  if (!TOTAL.test(label)) return false;
  return cells.every((cell) => cell === label || /\d|^\P{L}*$/u.test(cell));
}

export function tableRowKind(
  { columns }: Sheet,
  name: Column,
): (cells: string[]) => 'figure' | 'heading' | 'total' {
  const repeats = (cell: string, title: string) =>
    cell.length === title.length && cell.toLowerCase() === title.toLowerCase();
  const isHeading = (cells: string[]) =>
    repeats(cells[name.index]?.trim() ?? '', name.title) &&
    columns.every(({ index, title }) => {
      const cell = cells[index]?.trim();
      return !cell || repeats(cell, title) || titleMeanings(cell).length > 0;
    });
  return (cells) => (isHeading(cells) ? 'heading' : isTotal(cells) ? 'total' : 'figure');
}
