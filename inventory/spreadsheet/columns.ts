// What each column of a sheet is used for: the first guess, and the collector's changes to it.
import maxBy from 'lodash/maxBy';

import type { FigureFields } from '../figure';
import { variantFromWord } from '../search/variants';
import { VOCABULARY } from '../vocabulary';
import { readCondition, readOwnership, readQuantity, tickReader } from './choices';
import { cellText } from './inert';
import type { Column, Sheet } from './read';
import { type Meaning, titleMeanings } from './titles';

export const COLUMN_ROLES = [
  ...(Object.keys(VOCABULARY.en.field) as (keyof FigureFields)[]),
  ...(['valuedOn', 'quantity', 'status', 'keepInNotes', 'leaveOut'] as const),
];
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const SHARED_ROLES: ColumnRole[] = ['variants', 'notes', 'status', 'keepInNotes', 'leaveOut'];
const SAMPLE_ROWS = 200;

export function takesOneColumn(role: ColumnRole): boolean {
  return !SHARED_ROLES.includes(role);
}

function countsRows(title: string, texts: string[]): boolean {
  if (!/^(#|no\.?)$/i.test(title) || texts.length < 5) return false;
  return texts.every((text, place) => text === String(place + 1));
}

/** Where a title has two meanings, the one that reads more of the column's cells wins. */
function likeliestMeaning(sheet: Sheet, { index, title }: Column): Meaning | undefined {
  const sample = sheet.rows.slice(0, SAMPLE_ROWS);
  const texts = sample.map(({ cells }) => cellText(cells[index] ?? '')).filter(Boolean);
  if (countsRows(title, texts)) return undefined;
  if (variantFromWord(title)) return { role: 'variants', rank: 0 };
  const meanings = titleMeanings(title);
  if (meanings.length < 2) return meanings[0];
  const ticked = tickReader(texts, title);
  const readAs = (role: ColumnRole, text: string) => {
    if (role === 'status') return readOwnership(text, title, ticked);
    return role === 'quantity' ? readQuantity(text) : readCondition(text);
  };
  const fit = (role: ColumnRole) => texts.filter((text) => !readAs(role, text).problem).length;
  return maxBy(meanings, ({ role, rank }) => fit(role) - rank / SAMPLE_ROWS);
}

/** A column that loses its role to a better-named one is kept in Notes. */
export function guessRoles(sheet: Sheet): ColumnRole[] {
  const meanings = sheet.columns.map((column) => likeliestMeaning(sheet, column));
  return meanings.map((meaning, index) => {
    if (!meaning) return 'leaveOut';
    const beaten = meanings.some(
      (other, place) =>
        other?.role === meaning.role && (other.rank - meaning.rank || place - index) < 0,
    );
    return beaten && takesOneColumn(meaning.role) ? 'keepInNotes' : meaning.role;
  });
}

export function assignRole(
  roles: readonly ColumnRole[],
  index: number,
  role: ColumnRole,
): ColumnRole[] {
  return roles.map((held, place) => {
    if (place === index) return role;
    return held === role && takesOneColumn(role) ? 'keepInNotes' : held;
  });
}
