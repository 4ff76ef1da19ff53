// How long work reports progress, lets the screen draw between steps, and stops when cancelled.

export interface Task {
  signal?: AbortSignal;
  /** Called with the share of the work that is done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export class CancelledError extends Error {}

const WORK_SLICE_MS = 30;
let sliceStart = 0;

/** Await between the steps of long work. It pauses only once a slice of time is used up. */
export async function checkpoint(task: Task, fraction: number): Promise<void> {
  if (Math.abs(Date.now() - sliceStart) >= WORK_SLICE_MS) {
    await new Promise((resume) => setTimeout(resume, 0));
    sliceStart = Date.now();
  }
  task.onProgress?.(fraction);
  if (task.signal?.aborted) throw new CancelledError();
}

/** The stretch of a task from one fraction to another, for a step that counts from 0 to 1. */
export function partOf(task: Task, from: number, to: number): Task {
  return { ...task, onProgress: (fraction) => task.onProgress?.(from + (to - from) * fraction) };
}
