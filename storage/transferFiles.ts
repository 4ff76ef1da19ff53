// The temporary files of exports, backups and restores, and the room that they need.
import { NoSpaceError, RESERVE_BYTES } from '../device/errors';
import type { FileStore } from '../device/services';
import { localDay } from '../inventory/dates';
import type { StorageServices } from './context';

/** Emptied at every launch. */
export const TRANSFER_FOLDER = 'transfer';
const OUTBOX = `${TRANSFER_FOLDER}/out`;

/** Never fails: whatever stays is removed at the next launch. */
export function removeTemporary(files: FileStore, path: string): Promise<void> {
  return files.remove(path).catch(() => undefined);
}

export function newWorkFolder(services: StorageServices): string {
  return `${TRANSFER_FOLDER}/${services.newId()}`;
}

/**
 * Removes the previous export and names the next. A shared file cannot be removed when the share
 * sheet closes, because the receiving app may still be reading it.
 */
export async function nextExportPath(services: StorageServices, title: string, extension: string) {
  await removeTemporary(services.files, OUTBOX);
  return `${OUTBOX}/${title}-${localDay(services.now())}.${extension}`;
}

export async function requireSpace(files: FileStore, bytes: number): Promise<void> {
  const free = await files.freeBytes();
  if (free !== null && free < bytes + RESERVE_BYTES) throw new NoSpaceError();
}
