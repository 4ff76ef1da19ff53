// Tells a full disk from other failures. The file library has no error code for it.
import { Paths } from 'expo-file-system';

import { NoSpaceError, RESERVE_BYTES } from './errors';

/** Null when iOS cannot tell, which the library's types leave out. */
export function freeBytes(): number | null {
  return Paths.availableDiskSpace ?? null;
}

export function lacksRoomFor(bytes: number): boolean {
  return (freeBytes() ?? Infinity) < bytes + RESERVE_BYTES;
}

/** The error to throw for a failed write. Ask before cleaning up, which frees space again. */
export function writeFailure(cause: unknown): unknown {
  // iOS words its errors in the user's language, so the message alone would miss some.
  const isFull = lacksRoomFor(0) || /ENOSPC|No space left|enough space/i.test(String(cause));
  return isFull ? new NoSpaceError(undefined, { cause }) : cause;
}
