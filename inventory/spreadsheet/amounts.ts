// Reads a column of amounts. Its decimal mark and currency come from its own cells, never from
// the device.
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';

import type { Money } from '../figure';
import { Exact, parseMoney, plainNumerals } from '../money';
import { type Reading, soleHint } from './reading';
import { isEastAsian, titleUnit } from './titles';

export type DecimalMark = '.' | ',';

const MARKS = { '.': { decimal: '.', group: ',' }, ',': { decimal: ',', group: '.' } };

/** Other spellings of one currency. */
const SIGNS: Record<string, string> = {
  USD: '$',
  US$: '$',
  USD$: '$',
  $USD: '$',
  EUR: '€',
  GBP: '£',
  KRW: '₩',
  원: '₩',
  '￦': '₩',
  CNY: '¥',
  RMB: '¥',
  元: '¥',
  '￥': '¥',
};
const CODES =
  'USD|EUR|GBP|KRW|CNY|RMB|JPY|CAD|AUD|NZD|HKD|TWD|SGD|MYR|PHP|THB|IDR|INR|AED|CHF|SEK|NOK|DKK|' +
  'PLN|CZK|HUF|MXN|BRL|ZAR';
const DOLLARS = 'US|CA?|AU?|NZ|HK|NT|SG?|MX|R';
const CURRENCY = `(?:(?:${DOLLARS}|${CODES}) ?)?\\$|(?!¢)\\p{Sc}|${CODES}|RM|kr\\.?|zł|Kč|[원元円]`;
const PRICED = new RegExp(`^(-?)(${CURRENCY})? ?(.*?) ?([만万萬천千]?) ?(${CURRENCY})?$`, 'isu');
const UNIT_SIZES: Record<string, number> = { 만: 1e4, 万: 1e4, 萬: 1e4, 천: 1e3, 千: 1e3 };

const BARE = /^[\d.,]+$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** `1.495E+01` and `14.949999999999999`: a program's ways of writing 14.95. */
const FLOAT = /^\d+([.,]\d+)?E[+-]\d\d?$|^\d+[.,]\d{10,}$/i;

interface Amount {
  number: string;
  currency: string;
  unit: string;
}

function takeApart(text: string): Amount {
  if (BARE.test(text)) return { number: text, currency: '', unit: '' };
  const signed = plainNumerals(text)
    .replace(/ +/g, ' ')
    .replace(/^\((.*)\)$/, '-$1');
  const [, minus = '', before = '', digits = '', unit = '', after = ''] = PRICED.exec(signed) ?? [];
  const currency = (before + after).toUpperCase().replace(/ /g, '');
  const number = minus + digits.replace(/[.,]-+$/, '');
  return { number, currency: SIGNS[currency] ?? currency, unit };
}

function decimalMarkIn({ number, currency, unit }: Amount): DecimalMark | undefined {
  if (!EITHER_WAY.test(number)) {
    if (/^[\d, ']*\.\d+$|^\d+(,\d+){2,}$/.test(number)) return '.';
    return /^[\d. ']*,\d+$|^\d+(\.\d+){2,}$/.test(number) ? ',' : undefined;
  }
  // The won has no cents, so its only mark is a group separator.
  if (currency === '₩' && !unit) return number.includes(',') ? '.' : ',';
  return undefined;
}

function readNumber(number: string, mark: DecimalMark, unitSize?: number): Reading<Money> {
  const written = FLOAT.test(number)
    ? new Exact(number.replace(',', '.')).toSignificantDigits(12).toFixed().replace('.', mark)
    : number;
  const trimmed = written.replace(/([.,])(\d\d)0+$/, (all, found: string, cents: string) =>
    found === mark ? found + cents : all,
  );
  const parsed = parseMoney(trimmed, MARKS[mark]);
  if ('problem' in parsed) return parsed;
  if (parsed.value === null) return { problem: 'notAnAmount' };
  return unitSize ? parseMoney(Exact.mul(parsed.value, unitSize).toFixed(), MARKS['.']) : parsed;
}

/** `texts` holds each of the column's distinct cells with how often it occurs. */
export function amountReader(
  texts: ReadonlyMap<string, number>,
  title: string,
  answer: DecimalMark | undefined,
): (text: string) => Reading<Money> {
  const amountIn = memoize(takeApart);
  const heading = takeApart(`1${titleUnit(title)}`);
  const currencies = new Map<string, number>();
  const hints: (DecimalMark | undefined)[] = [];
  texts.forEach((count, text) => {
    const amount = amountIn(text);
    const currency = amount.currency || heading.currency;
    if (currency) currencies.set(currency, (currencies.get(currency) ?? 0) + count);
    hints.push(decimalMarkIn(amount));
  });

  const usualCurrency = maxBy([...currencies], ([, count]) => count)?.[0];
  const ownCurrencies = ['', heading.currency, usualCurrency];
  const columnMark = soleHint<DecimalMark>([...hints, isEastAsian(title) ? '.' : undefined]);

  return (text) => {
    const amount = amountIn(text);
    const { number, currency } = amount;
    // The accounting format writes zero as a sign and a dash.
    if (currency && number === '-') return { value: '0.00' };
    if (!ownCurrencies.includes(currency)) return { problem: 'otherCurrency' };
    const unitSize = UNIT_SIZES[amount.unit || (currency ? '' : heading.unit)];
    if (!EITHER_WAY.test(number)) return readNumber(number, decimalMarkIn(amount) ?? '.', unitSize);
    if (columnMark) return readNumber(number, columnMark, unitSize);
    return { ...(answer && readNumber(number, answer, unitSize)), question: 'decimalMark' };
  };
}
