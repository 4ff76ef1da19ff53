// Mends the quoting that people and some programs write and a CSV parser would misread.
import escapeRegExp from 'lodash/escapeRegExp';

/**
 * Drops spaces before an opening quote, and quotes a cell that merely starts with a quotation,
 * such as `"Big Al" Jones`. Well-quoted cells are matched too, so that nothing inside them is.
 */
export function mendQuotes(text: string, separator: string): string {
  const end = `${escapeRegExp(separator)}\\n`;
  const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${end}]|$)`;
  const startsWithQuotation = `("[^"${end}]+"[^${end}]+)`;
  return text.replace(
    new RegExp(`(^|[${end}]) *(?:${quoted}|${startsWithQuotation})`, 'g'),
    (_, before: string, whole: string | undefined, loose: string) =>
      before + (whole ?? `"${loose.replace(/"/g, '""')}"`),
  );
}

/** A stray quote that a later inch mark closes is valid CSV, with the rows between in one cell. */
export function holdsWholeRow(cell: string, separator: string, width: number): boolean {
  return cell.includes('\n') && width > 1 && cell.split(separator).length >= width;
}
