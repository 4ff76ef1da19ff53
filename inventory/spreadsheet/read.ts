// Turns a CSV or TSV file's bytes into columns and numbered rows, or says why it cannot.
import Papa from 'papaparse';

import { checkpoint, type Task } from '../task';
import { cleanText } from '../text';
import { findLayout, type Layout } from './layout';
import { holdsWholeRow, mendQuotes } from './quotes';
import { titleMeanings } from './titles';

export const MAX_SPREADSHEET_BYTES = 50 * 1024 * 1024;
export const MAX_IMPORTED_FIGURES = 100_000;
/** Reading stops here. Rows that are left out do not count as figures, hence the room. */
const MAX_ROWS = 2 * MAX_IMPORTED_FIGURES;
const ROWS_PER_STEP = 5000;

export type SpreadsheetProblem =
  | 'tooLarge'
  | 'tooManyFigures'
  | 'workbook'
  | 'encoding'
  | 'empty'
  | 'notASpreadsheet'
  | 'brokenQuotes';

export class SpreadsheetError extends Error {
  constructor(
    readonly problem: SpreadsheetProblem,
    readonly row?: number,
  ) {
    super(problem);
  }
}

export interface Column {
  /** Its place in a row's cells. */
  index: number;
  title: string;
  example: string;
}

export interface Row {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Those with a title or any content. */
  columns: Column[];
  /** How many cells the row of titles has. */
  width: number;
  /** What stands above the titles. */
  headings: Row[];
  /** What stands below them, without empty rows. */
  rows: Row[];
}

/** How files begin that people pick by mistake, and that no change of encoding would help. */
const SIGNATURES: [start: string, problem: SpreadsheetProblem][] = [
  ['PK\x03\x04', 'workbook'],
  ['\xd0\xcf\x11\xe0', 'workbook'],
  ['%PDF-', 'notASpreadsheet'],
  ['\x89PNG', 'notASpreadsheet'],
  ['\xff\xd8\xff', 'notASpreadsheet'],
  ['GIF8', 'notASpreadsheet'],
  ['\0\0\0', 'notASpreadsheet'],
  ['SQLite format', 'notASpreadsheet'],
];
const MARKUP_OR_JSON = /^\s*(<[?!]|<(html|table|svg)\b|\{\\rtf|\{\s*"|\[\s*[{[\]])/i;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
const RULED_LINE = /^(`{3}\w*|[-=_]{3,})$/;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SpreadsheetError('encoding');
  }
}

function textOf(bytes: Uint8Array): string {
  if (bytes.length > MAX_SPREADSHEET_BYTES) throw new SpreadsheetError('tooLarge');
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  const mistaken = SIGNATURES.find(([signature]) => start.startsWith(signature));
  if (mistaken) throw new SpreadsheetError(mistaken[1]);
  // Latin letters in UTF-16 pass for UTF-8 with a zero after each.
  if (/\0.\0/.test(start)) throw new SpreadsheetError('encoding');
  const text = decode(bytes);
  if (MARKUP_OR_JSON.test(text)) throw new SpreadsheetError('notASpreadsheet');
  return text.replace(/\r\n?/g, '\n');
}

export const isFilled = (cell: string | undefined) => !!cell && cell.trim() !== '';
const hasContent = (cell: string) => isFilled(cell) && !RULED_LINE.test(cell);

function parseRows(text: string, layout: Layout, task: Task): Promise<Row[]> {
  const { separator, titles } = layout;
  const oneLineColumns = titles.flatMap((title, index) => {
    const role = titleMeanings(title)[0]?.role;
    return role && role !== 'notes' && role !== 'keepInNotes' ? index : [];
  });
  const swallowsRows = (cells: string[]) =>
    oneLineColumns.some((index) => holdsWholeRow(cells[index] ?? '', separator, titles.length));
  const rows: Row[] = [];
  let number = 0;
  let parsed = 0;

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: separator,
      newline: '\n',
      // Fast mode would split all the remaining lines again after each pause.
      fastMode: false,
      step({ data: cells, errors }, parser) {
        const line = cells.join(separator);
        number++;
        parsed += line.length;
        if (errors.length > 0 || (line.includes('\n') && swallowsRows(cells))) {
          throw new SpreadsheetError('brokenQuotes', number);
        }
        if (cells.some(hasContent)) rows.push({ number, cells });
        if (rows.length > MAX_ROWS) throw new SpreadsheetError('tooManyFigures');
        if (number % ROWS_PER_STEP !== 0) return;
        parser.pause();
        checkpoint(task, parsed / text.length)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Mending costs a pass over the whole text, so only files that need it get it. */
async function readRows(text: string, layout: Layout, task: Task): Promise<Row[]> {
  try {
    if (!text.includes(`${layout.separator} "`)) return await parseRows(text, layout, task);
  } catch (error) {
    if (!(error instanceof SpreadsheetError && error.problem === 'brokenQuotes')) throw error;
  }
  return parseRows(mendQuotes(text, layout.separator), layout, task);
}

/** A, B, … Z, AA, as spreadsheet programs name columns. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

export async function readSheet(bytes: Uint8Array, task: Task): Promise<Sheet> {
  const whole = textOf(bytes);
  await checkpoint(task, 0);
  const [separatorLine = '', declaredSeparator] = SEPARATOR_LINE.exec(whole) ?? [];
  const text = whole.slice(separatorLine.length);
  const layout = findLayout(text, declaredSeparator);
  const all = await readRows(text, layout, task);
  const rows = all.filter(({ number }) => number > layout.titleRow);
  if (rows.length === 0) throw new SpreadsheetError('empty');

  const columns = layout.titles.flatMap((cell, index) => {
    const title = cleanText(cell).replace(/\s+/g, ' ');
    const example = cleanText(rows.find(({ cells }) => isFilled(cells[index]))?.cells[index] ?? '');
    return title || example ? { index, title: title || columnLetter(index), example } : [];
  });
  const headings = all.filter(({ number }) => number < layout.titleRow);
  return { columns, width: layout.titles.length, headings, rows };
}
