// Joins short facts into one line, such as "Trail Heroes · #42".
import type { FigureFields } from '../inventory/figure';

export function numberLabel(itemNumber: string): string {
  return /^[#＃]/.test(itemNumber) ? itemNumber : `#${itemNumber}`;
}

export function dotted(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function figureLine({ series, itemNumber }: Pick<FigureFields, 'series' | 'itemNumber'>) {
  return dotted(series, itemNumber && numberLabel(itemNumber));
}

export function shortList(names: readonly string[], most: number): string {
  return names.slice(0, most).join(', ') + (names.length > most ? '…' : '');
}
