// Keeps text as text in a spreadsheet program. Export puts an apostrophe before whatever would be
// run as a formula, turned into a number or date, or read back as blank; import takes it off.
import { cleanText } from '../text';
import { MONTHS } from './days';

const MONTH_NAME = [...MONTHS, ...MONTHS.map((month) => month.slice(0, 3)), 'sept'].join('|');
const NUMERIC = '[\\d０-９\\s.,:/()%$€£¥₩+-]';

const FORMULA = '[=+\\-@＝＋－＠]';
const PLACEHOLDER = '(?:[-–—]+|#?n/a|null)$';
/** A short whole number is left alone, since it is saved again just as it was. */
const CONVERTED =
  `(?!(?:0|[1-9]\\d{0,10})$)(?=\\D*[\\d０-９])` +
  `${NUMERIC}*(?:(?:${MONTH_NAME}|\\de(?=[+\\d-])|[ap]m$)${NUMERIC}*)?$`;

const NEEDS_APOSTROPHE = new RegExp(
  `^'*(?:${FORMULA}|${PLACEHOLDER}|(?:true|false)$|${CONVERTED})`,
  'i',
);
const MEANS_BLANK = new RegExp(`^${PLACEHOLDER}`, 'i');
/** `="03"` is how other programs keep a leading zero. */
const QUOTED_FORMULA = /^="([^"]*)"$/;

export function inertText(text: string): string {
  return NEEDS_APOSTROPHE.test(text) ? `'${text}` : text;
}

/** What a cell says; empty for a placeholder such as `-` or `N/A`. */
export function cellText(cell: string): string {
  const text = cleanText(cell);
  if (text[0] === "'") return NEEDS_APOSTROPHE.test(text) ? text.slice(1) : text;
  if (text[0] === '=') return text.replace(QUOTED_FORMULA, '$1').trim();
  return MEANS_BLANK.test(text) ? '' : text;
}
