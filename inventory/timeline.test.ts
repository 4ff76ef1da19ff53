// Checks the collection's value over time.
import { expect, test } from '@jest/globals';

import { inTimeZone } from '../test/timeZone';
import { createTimeline } from './timeline';

const entry = (itemId, value, time) => ({
  itemId,
  value: `${value}.00`,
  recordedAt: `2025-03-${time}:00.000Z`,
});

function points(pages, zone = 'Europe/London') {
  return inTimeZone(zone, () => {
    const timeline = createTimeline();
    for (const page of pages) timeline.add(page);
    return timeline.finish().map(({ day, value }) => `${day} ${value}`);
  });
}

const a = [entry('A', 40, '01T10:00'), entry('A', 550, '03T10:00'), entry('A', 55, '03T10:00')];
const b = [entry('B', 10, '02T10:00')];

test.each([0, 1, 2, 3, 4])(
  "a day sums each figure's latest value, with a page break at %i",
  (cut) => {
    const all = [...a, ...b];
    expect(points([all.slice(0, cut), all.slice(cut)])).toEqual([
      '2025-03-01 40.00',
      '2025-03-02 50.00',
      '2025-03-03 65.00',
    ]);
  },
);

test('a deleted figure takes its days with it', () => {
  expect(points([a])).toEqual(['2025-03-01 40.00', '2025-03-03 55.00']);
  expect(points([])).toEqual([]);
});

test('an unchanged value still makes a point', () => {
  expect(points([[...b, entry('B', 10, '09T10:00')]])).toEqual([
    '2025-03-02 10.00',
    '2025-03-09 10.00',
  ]);
});

test("entries are grouped by the device's day", () => {
  const page = [entry('A', 40, '01T14:30'), entry('A', 55, '01T15:30')];
  expect(points([page], 'Asia/Seoul')).toEqual(['2025-03-01 40.00', '2025-03-02 55.00']);
  expect(points([page], 'Europe/London')).toEqual(['2025-03-01 55.00']);
});
