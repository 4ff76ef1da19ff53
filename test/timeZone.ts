// Runs part of a test with the process really set to another time zone.
import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and Node only notices a change to the real one.
const { env } = runInThisContext('process');

export function inTimeZone<Result>(zone: string, run: () => Result): Result {
  const before = env.TZ;
  env.TZ = zone;
  try {
    if (new Intl.DateTimeFormat().resolvedOptions().timeZone !== zone) {
      throw new Error(`The time zone did not change to ${zone}`);
    }
    return run();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
