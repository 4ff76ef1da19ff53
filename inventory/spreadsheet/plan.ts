// Works out what importing a sheet would do: the figures to add, the rows left out, the cells
// that could not be read and the questions that only the collector can answer.
import sortBy from 'lodash/sortBy';
import truncate from 'lodash/truncate';

import type { Category, FigureFields, FigureSummary, PlainDate } from '../figure';
import { inSteps } from '../steps';
import { checkpoint, partOf, type Task } from '../task';
import { cleanText } from '../text';
import type { DecimalMark } from './amounts';
import { type CellReader, cellReader } from './cells';
import { type ColumnRole, takesOneColumn } from './columns';
import { type Draft, emptyDraft, finishNotes, remark } from './draft';
import { ownedCopyCounter } from './owned';
import { columnLetter, MAX_IMPORTED_FIGURES, type Row, type Sheet, SpreadsheetError } from './read';
import type { CellProblem, QuestionKind } from './reading';
import { tableRowKind } from './rows';

export type { CellProblem };
export type LeftOutReason = 'noName' | 'nameTooLong' | 'notOwned' | 'heading' | 'total';

export interface ImportChoices {
  /** One for each of the sheet's columns. */
  roles: readonly ColumnRole[];
  dayFirst?: boolean;
  decimalMark?: DecimalMark;
  /** Also add the copies that match figures already owned. */
  addOwned: boolean;
}

export interface ImportedFigure {
  fields: FigureFields;
  /** One of the plan's `newCategories`, which then stands in for `fields.categoryId`. */
  newCategory: string | null;
  valuedOn: PlainDate | null;
}

export interface ImportPlan {
  figures: ImportedFigure[];
  newCategories: string[];
  alreadyOwned: number;
  needsNameColumn: boolean;
  /** One of each kind at most, listed whether answered or not. Until then its cells stay blank. */
  questions: { kind: QuestionKind; column: string; row: number; example: string }[];
  leftOut: { row: number; reason: LeftOutReason; text: string }[];
  /** Cells of figures that are added all the same, with the cell's text in their notes. */
  unreadable: { row: number; column: string; text: string; problem: CellProblem }[];
}

interface Context {
  owned: readonly FigureSummary[];
  categories: readonly Category[];
  today: PlainDate;
}

/** The columns that decide how many figures a row makes. */
const COUNTING_ROLES: ColumnRole[] = ['name', 'quantity', 'status'];
const EXCERPT_LENGTH = 120;

const excerpt = (text: string) =>
  text.length > EXCERPT_LENGTH ? truncate(text, { length: EXCERPT_LENGTH, omission: '…' }) : text;
const joinCells = (cells: string[]) => cells.map(cleanText).filter(Boolean).join(', ');

function leaveOut(plan: ImportPlan, { number, cells }: Row, reason: LeftOutReason): void {
  plan.leftOut.push({ row: number, reason, text: excerpt(joinCells(cells)) });
}

function reasonToLeaveOut(draft: Draft): LeftOutReason | null {
  if (draft.fields.name) return draft.owned && draft.copies > 0 ? null : 'notOwned';
  return draft.remarks?.some(({ problem }) => problem === 'tooLong') ? 'nameTooLong' : 'noName';
}

function report(plan: ImportPlan, row: number, { remarks }: Draft): void {
  remarks?.forEach(({ column, text, problem, question }) => {
    if (problem) plan.unreadable.push({ row, column, text: excerpt(text), problem });
    if (question && !plan.questions.some(({ kind }) => kind === question)) {
      plan.questions.push({ kind: question, column, row, example: text });
    }
  });
}

/** Throws `SpreadsheetError` when the rows and their quantities make too many figures. */
export async function planImport(
  sheet: Sheet,
  choices: ImportChoices,
  context: Context,
  task: Task,
): Promise<ImportPlan> {
  const { roles } = choices;
  const nameColumn = sheet.columns[roles.indexOf('name')];
  const plan: ImportPlan = {
    figures: [],
    newCategories: [],
    alreadyOwned: 0,
    needsNameColumn: !nameColumn,
    questions: [],
    leftOut: [],
    unreadable: [],
  };
  if (!nameColumn) return plan;

  sheet.headings.forEach((row) => leaveOut(plan, row, 'heading'));
  const kindOf = tableRowKind(sheet, nameColumn);
  const rows: Row[] = [];
  await inSteps(sheet.rows, partOf(task, 0, 0.1), (row) => {
    const kind = kindOf(row.cells);
    if (kind === 'figure') rows.push(row);
    else leaveOut(plan, row, kind);
  });

  async function readersFor(counting: boolean, progress: number): Promise<CellReader[]> {
    const readers: CellReader[] = [];
    for (const [place, column] of sheet.columns.entries()) {
      const chosen = roles[place] ?? 'leaveOut';
      const role = takesOneColumn(chosen) && roles.indexOf(chosen) < place ? 'keepInNotes' : chosen;
      if (role === 'leaveOut' || COUNTING_ROLES.includes(role) !== counting) continue;
      await checkpoint(task, progress);
      readers.push(cellReader(column, role, { ...context, rows, choices }));
    }
    return readers;
  }

  // Counting comes first, so that a file over the limit is refused before the rest is read.
  const counters = await readersFor(true, 0.1);
  const kept: { row: Row; draft: Draft }[] = [];
  let total = 0;
  await inSteps(rows, partOf(task, 0.1, 0.3), (row) => {
    const draft = emptyDraft();
    counters.forEach((read) => read(draft, row.cells));
    const reason = reasonToLeaveOut(draft);
    if (reason) return leaveOut(plan, row, reason);
    total += draft.copies;
    if (total > MAX_IMPORTED_FIGURES) throw new SpreadsheetError('tooManyFigures', row.number);
    kept.push({ row, draft });
  });

  const countOwned = await ownedCopyCounter(context.owned, partOf(task, 0.3, 0.4));
  const readers = await readersFor(false, 0.4);
  const notesTitle = (sheet.columns[roles.indexOf('notes')] ?? nameColumn).title;
  const newCategories = new Set<string>();
  await inSteps(kept, partOf(task, 0.4, 1), ({ row, draft }) => {
    const { number, cells } = row;
    readers.forEach((read) => read(draft, cells));
    if (!draft.owned) return leaveOut(plan, row, 'notOwned');
    const extra = cells.length > sheet.width && joinCells(cells.slice(sheet.width));
    if (extra) remark(draft, columnLetter(sheet.width), extra, { problem: 'extraCells' });
    finishNotes(draft, notesTitle);

    const { fields, newCategory } = draft;
    const owned = countOwned(fields, draft.copies);
    const copies = choices.addOwned ? draft.copies : draft.copies - owned;
    plan.alreadyOwned += owned;
    if (copies === 0) return;
    report(plan, number, draft);
    if (newCategory) newCategories.add(newCategory);
    const figure = { fields, newCategory, valuedOn: fields.currentValue ? draft.valuedOn : null };
    for (let copy = 0; copy < copies; copy++) plan.figures.push(figure);
  });

  return { ...plan, newCategories: [...newCategories], leftOut: sortBy(plan.leftOut, 'row') };
}
