// Checks days and moments with the process set to real time zones.
import { expect, test } from '@jest/globals';

import { inTimeZone } from '../test/timeZone';
import { createDayFinder, localDay, startOfDay } from './dates';

test.each([
  ['America/Los_Angeles', '2025-01-02T08:00:00.000Z'],
  ['Asia/Seoul', '2025-01-01T15:00:00.000Z'],
])('a plain date stays the same day in %s', (zone, midnight) => {
  inTimeZone(zone, () => {
    expect(startOfDay('2025-01-02').toISOString()).toBe(midnight);
    expect(localDay(startOfDay('2025-01-02'))).toBe('2025-01-02');
  });
});

test('a day whose midnight the clocks skip is still that day', () => {
  expect(inTimeZone('America/Santiago', () => localDay(startOfDay('2024-09-08')))).toBe(
    '2024-09-08',
  );
});

test.each(['Europe/London', 'Atlantic/Azores', 'America/Santiago', 'Pacific/Chatham'])(
  'the day finder agrees with the calendar through a year in %s',
  (zone) => {
    const step = 95 * 60_000;
    const moments = Array.from({ length: 5600 }, (_, i) =>
      new Date(Date.UTC(2024, 0) + i * step).toISOString(),
    );
    inTimeZone(zone, () => expect(moments.map(createDayFinder())).toEqual(moments.map(localDay)));
  },
);
