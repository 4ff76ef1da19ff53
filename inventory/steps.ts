// Goes through a long list a step at a time, so that the screen can draw and Cancel works.
import { checkpoint, type Task } from './task';

const ITEMS_PER_STEP = 1000;

export async function inBatches<Item>(
  items: readonly Item[],
  task: Task,
  visit: (batch: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    const batch = items.slice(start, start + ITEMS_PER_STEP);
    await visit(batch);
    await checkpoint(task, (start + batch.length) / items.length);
  }
}

export function inSteps<Item>(items: readonly Item[], task: Task, visit: (item: Item) => void) {
  return inBatches(items, task, (batch) => batch.forEach(visit));
}
