// Takes a spreadsheet's text or a sample file through reading and planning, as the preview does.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PRESET_CATEGORIES } from '../inventory/presets';
import { guessRoles } from '../inventory/spreadsheet/columns';
import { planImport } from '../inventory/spreadsheet/plan';
import { readSheet } from '../inventory/spreadsheet/read';

export const sampleSheet = (name: string) =>
  readFileSync(join(__dirname, 'fixtures/spreadsheets', name));

export async function preview(
  file: string | Uint8Array,
  { owned = [], categories = PRESET_CATEGORIES, task = {}, ...choices } = {},
) {
  const sheet = await readSheet(Buffer.from(file), task);
  const roles = guessRoles(sheet);
  const context = { owned, categories, today: '2026-01-15' };
  const plan = await planImport(sheet, { roles, addOwned: false, ...choices }, context, task);
  const fields = plan.figures.map((figure) => figure.fields);
  return { ...plan, sheet, roles, fields, values: (field) => fields.map((one) => one[field]) };
}

/** A sheet with a name column and one other. Each result is the cell's problem, or its value. */
export async function previewColumn(title: string, field: string, cells: string[], choices = {}) {
  const lines = cells.map((cell) => `Fox\t${cell}`);
  const plan = await preview([`Name\t${title}`, ...lines].join('\n'), choices);
  const problemAt = (index) => plan.unreadable.find(({ row }) => row === index + 2)?.problem;
  return { ...plan, results: plan.values(field).map((value, index) => problemAt(index) ?? value) };
}
