// A row on its way to becoming a figure, with all that the preview must say about its cells.
import type { FigureFields, PlainDate } from '../figure';
import { PRESET_ID } from '../presets';
import { cleanText, LIMITS, textLength } from '../text';
import type { CellProblem, QuestionKind, Reading } from './reading';

interface Remark {
  column: string;
  text: string;
  problem?: CellProblem;
  question?: QuestionKind;
}

export interface Draft {
  fields: FigureFields;
  newCategory: string | null;
  valuedOn: PlainDate | null;
  copies: number;
  owned: boolean;
  /** Lines of text that no field took. They follow the row's own notes. */
  unread: string;
  remarks: Remark[] | null;
}

export function emptyDraft(): Draft {
  return {
    fields: {
      name: '',
      series: null,
      itemNumber: null,
      categoryId: PRESET_ID.OTHER,
      condition: null,
      size: null,
      type: null,
      variants: [],
      purchasePrice: null,
      currentValue: null,
      purchaseDate: null,
      hasProtector: false,
      sellingUrl: null,
      notes: null,
    },
    newCategory: null,
    valuedOn: null,
    copies: 1,
    owned: true,
    unread: '',
    remarks: null,
  };
}

const withLine = (lines: string | null, line: string) => (lines ? `${lines}\n${line}` : line);

export function addNote({ fields }: Draft, note: string): void {
  fields.notes = withLine(fields.notes, note);
}

export function remark(
  draft: Draft,
  column: string,
  cell: string,
  reading: Reading<unknown>,
): void {
  const { problem, question, unread } = reading;
  const text = unread ?? cell;
  if (problem ?? unread) draft.unread = withLine(draft.unread, `${column}: ${text}`);
  if (problem ?? question) (draft.remarks ??= []).push({ column, text, problem, question });
}

/** Moves the unread text into Notes, and reports the end of any that does not fit. */
export function finishNotes(draft: Draft, column: string): void {
  if (draft.unread) addNote(draft, draft.unread);
  const { notes } = draft.fields;
  if (!notes || notes.length <= LIMITS.notes || textLength(notes) <= LIMITS.notes) return;
  const kept = [...notes.slice(0, 2 * LIMITS.notes)].slice(0, LIMITS.notes).join('');
  draft.fields.notes = cleanText(kept);
  (draft.remarks ??= []).push({ column, text: notes.slice(kept.length), problem: 'notesCut' });
}
