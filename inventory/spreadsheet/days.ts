// Reads a column of dates in the spellings that people and spreadsheet programs use.
import dayjs from 'dayjs';
import memoize from 'lodash/memoize';

import { localDay } from '../dates';
import type { PlainDate } from '../figure';
import { plainNumerals } from '../money';
import { pastDateSchema } from '../schema';
import { checked, type Reading, soleHint } from './reading';
import { isEastAsian } from './titles';

export const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const TIME =
  /(?:t|,? +(?:at )?|(?= ?[오上下]))(?: ?(?:오전|오후|上午|下午) ?)?\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)? ?(?:z|utc|gmt)?(?:[+-]\d\d?:?\d{0,2})?$/;
const WEEKDAY =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* |\([월화수목금토일]\)|[월화수목금토일]요일|(?:星期|周)[一二三四五六日天]/;
const BETWEEN_PARTS = /(?:[\s./,'年月日号년월일-]|(?<=\d)(?:st|nd|rd|th)|\bof\b)+/;
/** Day 0 of the count that spreadsheet programs keep dates in. */
const SERIAL_EPOCH = '1899-12-30';
const LAST_SHORT_YEAR_OF_THIS_CENTURY = '68';

/** A cell as read with the day before the month, and the other way round. */
interface Candidates {
  dayFirst?: string;
  monthFirst?: string;
}

function join(year: string, month: string, day: string): string | undefined {
  if (!/^(\d\d){1,2} \d\d? \d\d?$/.test(`${year} ${month} ${day}`)) return undefined;
  if (Number(month) > 12 || Number(day) > 31) return undefined;
  const century = year.length === 4 ? '' : year <= LAST_SHORT_YEAR_OF_THIS_CENTURY ? '20' : '19';
  return `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const certain = (day: string | undefined): Candidates => ({ dayFirst: day, monthFirst: day });

function monthNumber(word: string): string | undefined {
  const index = word.length < 3 ? -1 : MONTHS.findIndex((month) => month.startsWith(word));
  return index < 0 ? undefined : String(index + 1);
}

function candidatesIn(cell: string, yearLeads: boolean): Candidates {
  if (/^\d{4}-\d\d-\d\d$/.test(cell)) return certain(cell);
  const text = plainNumerals(cell).toLowerCase().replace(WEEKDAY, '').replace(TIME, '').trim();
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return certain(localDay(dayjs(SERIAL_EPOCH).add(parseInt(text, 10), 'day').toDate()));
  }
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.split(BETWEEN_PARTS);
  const [first, second, third, more] = parts.filter(Boolean);
  if (!first || !second || !third || more) return {};

  const leadingMonth = monthNumber(first);
  if (leadingMonth) return certain(join(third, leadingMonth, second));
  const middleMonth = monthNumber(second);
  if (first.length === 4) return certain(join(first, middleMonth ?? second, third));
  if (middleMonth) return certain(join(third, middleMonth, first));
  const yearFirst = yearLeads || /[年년]/.test(text) ? join(first, second, third) : undefined;
  if (yearFirst) return certain(yearFirst);
  return { dayFirst: join(third, second, first), monthFirst: join(third, first, second) };
}

export function dateReader(
  texts: Iterable<string>,
  title: string,
  answer: boolean | undefined,
  today: PlainDate,
): (text: string) => Reading<PlainDate> {
  const schema = pastDateSchema(today);
  const yearLeads = isEastAsian(title);
  const candidates = memoize((text: string) => candidatesIn(text, yearLeads));
  const columnDayFirst = soleHint(
    Array.from(texts, (text) => {
      const { dayFirst, monthFirst } = candidates(text);
      return !dayFirst === !monthFirst ? undefined : !!dayFirst;
    }),
  );

  return (text) => {
    const { dayFirst, monthFirst } = candidates(text);
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
      return checked(schema, dayFirst ?? monthFirst ?? '');
    }
    const order = columnDayFirst ?? answer;
    const reading = order === undefined ? {} : checked(schema, order ? dayFirst : monthFirst);
    return columnDayFirst === undefined ? { ...reading, question: 'dayFirst' } : reading;
  };
}
