// Goes through a long list a step at a time, so that the screen can draw and Cancel works.
import { checkpoint, type Task } from './task';

const ITEMS_PER_STEP = 1000;

export async function inSteps<Item>(
  items: readonly Item[],
  task: Task,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    const step = items.slice(start, start + ITEMS_PER_STEP);
    step.forEach(visit);
    await checkpoint(task, (start + step.length) / items.length);
  }
}
