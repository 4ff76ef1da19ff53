// Moves between moments, which are stored in UTC, and days on the device's calendar.
import dayjs from 'dayjs';
import memoize from 'lodash/memoize';

import type { PlainDate, Timestamp } from './figure';

export function localDay(at: Timestamp | Date): PlainDate {
  return dayjs(at).format('YYYY-MM-DD');
}

export function startOfDay(day: PlainDate): Date {
  return dayjs(day).toDate();
}

/**
 * `localDay` for a long run of moments: it asks the calendar once a day and compares text for the
 * rest. Make a new one for each run, since the device's time zone can change.
 */
export function createDayFinder(): (at: Timestamp) => PlainDate {
  const dayAround = memoize((utc: string) => {
    const moment = new Date(utc);
    return { day: localDay(moment), end: dayjs(moment).add(1, 'day').startOf('day').toISOString() };
  });
  return (at) => {
    const first = dayAround(at.slice(0, 10));
    if (at < first.end) return first.day;
    const second = dayAround(first.end);
    return at < second.end ? second.day : localDay(at);
  };
}
