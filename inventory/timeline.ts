// The collection's value over time: for each day with an entry, the sum of every figure's latest
// value. It takes history a page at a time and keeps only each day's change.
import { createDayFinder } from './dates';
import type { Money, PlainDate, ValueEntry } from './figure';
import { Exact, RunningTotal } from './money';

export interface DayValue {
  day: PlainDate;
  value: Money;
}

export type HistoryPoint = Pick<ValueEntry, 'itemId' | 'value' | 'recordedAt'>;

interface Timeline {
  /** Entries come grouped by figure, each figure's by time and then by insertion. */
  add(page: readonly HistoryPoint[]): void;
  finish(): DayValue[];
}

export function createTimeline(): Timeline {
  const dayOf = createDayFinder();
  const changes = new Map<PlainDate, RunningTotal>();
  let previous: HistoryPoint | undefined;

  function changeOn(day: PlainDate): RunningTotal {
    let change = changes.get(day);
    if (!change) changes.set(day, (change = new RunningTotal()));
    return change;
  }

  return {
    add(page) {
      for (const entry of page) {
        const change = changeOn(dayOf(entry.recordedAt));
        change.add(entry.value);
        if (previous?.itemId === entry.itemId) change.add(previous.value, -1);
        previous = entry;
      }
    },
    finish() {
      let total = new Exact(0);
      return [...changes.keys()].sort().map((day) => {
        total = total.plus(changeOn(day).total());
        return { day, value: total.toFixed(2) };
      });
    },
  };
}
