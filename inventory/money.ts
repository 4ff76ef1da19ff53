// Reads, adds, compares and writes amounts, which are exact decimal strings throughout.
import { Decimal } from 'decimal.js';

import type { Money } from './figure';
import { cleanText } from './text';
import type { Language } from './vocabulary';

/** A locale's decimal mark and group separator. */
export interface Marks {
  decimal: string;
  group: string;
}
type MoneyStyle = Marks & { symbol: string };

export type MoneyProblem = 'notAnAmount' | 'negative' | 'tooPrecise' | 'tooLarge';

/** Precise enough that no total is ever rounded. Halves round away from zero. */
export const Exact = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

const MAX_WHOLE_DIGITS = 7;
const PLAIN_AMOUNT = /^(\d+)(?:[.,](\d{1,2}))?$/;
/** `1,250,000`, or `12,50,000` as in India, with one separator throughout. */
const GROUPED_WHOLE = /^[1-9]\d{0,2}([., '])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Turns the digits and marks of every number pad into ASCII. */
export function plainNumerals(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (arabic) => String(arabic.charCodeAt(0) % 16))
    .replace(/[。｡\u066b]/g, '.')
    .replace(/[’\u066c]/g, "'")
    .replace(/[−–]/g, '-')
    .replace(/\s/g, ' ');
}

function splitAmount(text: string, marks: Marks): [whole: string, fraction: string] | null {
  const separator = GROUPED_WHOLE.exec(text)?.[1];
  if (separator) {
    const groups = text.split(separator);
    const couldBeDecimal = groups.length === 2 && '.,'.includes(separator);
    if (!couldBeDecimal || separator === marks.group) return [groups.join(''), ''];
  }
  const [, whole = '', mark, fraction = ''] = /^(.*?)(?:([.,])(\d*))?$/.exec(text) ?? [];
  if (/^\d*$/.test(whole)) return whole || fraction ? [whole, fraction] : null;
  const wholeSeparator = GROUPED_WHOLE.exec(whole)?.[1];
  return wholeSeparator && wholeSeparator !== mark ? [whole.replace(/\D/g, ''), fraction] : null;
}

function joinAmount(whole: string, fraction: string): { value: Money } | { problem: MoneyProblem } {
  const digits = whole.replace(/^0+/, '') || '0';
  if (fraction.length > 2) return { problem: 'tooPrecise' };
  if (digits.length > MAX_WHOLE_DIGITS) return { problem: 'tooLarge' };
  return { value: `${digits}.${fraction.padEnd(2, '0')}` };
}

/** Takes either decimal mark, since a number pad offers only one. Blank text gives null. */
export function parseMoney(
  text: string,
  marks: Marks,
): { value: Money | null } | { problem: MoneyProblem } {
  const plain = PLAIN_AMOUNT.exec(text);
  if (plain) return joinAmount(plain[1] ?? '', plain[2] ?? '');

  const typed = plainNumerals(cleanText(text));
  if (!typed) return { value: null };
  const parts = splitAmount(typed.replace(/^- ?/, ''), marks);
  if (!parts) return { problem: 'notAnAmount' };
  return isNegative(typed) ? { problem: 'negative' } : joinAmount(...parts);
}

function isNegative(amount: string): boolean {
  return amount[0] === '-';
}

const ZERO_CODE = '0'.charCodeAt(0);

/**
 * Long addition: digits are tallied by column, and decimal.js does the carrying once at the end.
 * A Decimal for each amount is too slow for start-up and for long histories.
 */
export class RunningTotal {
  private readonly columns: number[] = [];

  add(value: Money, sign: 1 | -1 = 1): void {
    const { columns } = this;
    const weight = isNegative(value) ? -sign : sign;
    for (let i = value.length - 1, column = 0; i >= 0; i--) {
      const digit = value.charCodeAt(i) - ZERO_CODE;
      if (digit < 0) continue;
      columns[column] = (columns[column] ?? 0) + weight * digit;
      column++;
    }
  }

  total(): Money {
    return Exact.sum(0, ...this.columns.map((sum, column) => `${sum}e${column - 2}`)).toFixed(2);
  }
}

export function sumMoney(values: Iterable<Money | null>): Money {
  const sum = new RunningTotal();
  for (const value of values) if (value !== null) sum.add(value);
  return sum.total();
}

export function subtractMoney(a: Money, b: Money): Money {
  return Exact.sub(a, b).toFixed(2);
}

/** Amounts have two decimals and no leading zeros, so the longer one is the further from zero. */
export function compareMoney(a: Money, b: Money): number {
  if (a === b) return 0;
  const away = isNegative(a) ? -1 : 1;
  if (isNegative(a) !== isNegative(b)) return away;
  return (a.length === b.length ? a > b : a.length > b.length) ? away : -away;
}

export function moneyInputText(value: Money | null, marks: Marks): string {
  return value?.replace('.', marks.decimal) ?? '';
}

function formatDecimal(number: string, marks: Marks, prefix = ''): string {
  if (isNegative(number)) return `−${formatDecimal(number.slice(1), marks, prefix)}`;
  const [whole = '', fraction] = number.split('.');
  const grouped = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, marks.group) : whole;
  return prefix + grouped + (fraction ? marks.decimal + fraction : '');
}

function withSymbol(number: string, style: MoneyStyle): string {
  const gap = /\p{L}\.?$/u.test(style.symbol) ? '\u00a0' : '';
  return formatDecimal(number, style, style.symbol + gap);
}

const WON_SYMBOLS = ['₩', '￦', '원', 'KRW'];

function withoutZeroCents(value: Money): string {
  return value.endsWith('.00') ? value.slice(0, -3) : value;
}

export function formatMoney(value: Money, style: MoneyStyle): string {
  return withSymbol(WON_SYMBOLS.includes(style.symbol) ? withoutZeroCents(value) : value, style);
}

/** Korean and Chinese count in ten thousands. The phone's engine has no compact notation. */
const SHORT_UNITS: Record<Language, { digits: number; units: string }> = {
  en: { digits: 3, units: 'KMBT' },
  ko: { digits: 4, units: '만억조' },
  zh: { digits: 4, units: '万亿' },
};

/** For chart axes: large amounts keep three significant digits. */
export function shortMoney(value: Money, style: MoneyStyle, language: Language): string {
  const { digits, units } = SHORT_UNITS[language];
  const rounded = new Exact(value).toSignificantDigits(3);
  const steps = Math.min(Math.floor(rounded.e / digits), units.length);
  if (steps < 1) return withSymbol(withoutZeroCents(value), style);
  return withSymbol(rounded.div(`1e${steps * digits}`).toFixed(), style) + units.charAt(steps - 1);
}

export function formatCount(count: number, marks: Marks): string {
  return formatDecimal(String(count), marks);
}

export function formatPercent(percent: string, marks: Marks): string {
  return `${formatDecimal(percent, marks)}%`;
}
