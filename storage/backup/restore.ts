// Restores a backup in two steps: check all of it, then, once confirmed, replace all or nothing.
import type { PickedFile } from '../../device/services';
import type { Timestamp } from '../../inventory/figure';
import { checkpoint, partOf, type Task } from '../../inventory/task';
import type { Context } from '../context';
import { thumbnailPath } from '../photoPaths';
import { removeLoosePhotos } from '../photos';
import { replaceAll } from '../replace';
import { newWorkFolder, removeTemporary } from '../transferFiles';
import { type BackupRecords, readRecords } from './records';
import { unpack } from './unpack';

interface InspectedBackup {
  createdAt: Timestamp;
  figures: number;
  photos: number;
  /** One attempt. It also replaces the settings and drops the saved draft. */
  restore: (task: Task) => Promise<void>;
  /** Removes the unpacked files, as `restore` does however it ends. */
  discard: () => Promise<void>;
}

async function install(context: Context, { contents, moves }: BackupRecords, task: Task) {
  const { files } = context.services;
  const paths = moves.map((move) => move.to);
  await context.repository.write((writer) => writer.addLoosePhotos(paths));
  try {
    const moving = partOf(task, 0, 0.3);
    for (const [index, { from, to }] of moves.entries()) {
      await files.move(from, to);
      await files.move(thumbnailPath(from), thumbnailPath(to));
      await checkpoint(moving, (index + 1) / moves.length);
    }
    await replaceAll(context, contents, partOf(task, 0.3, 1));
  } catch (error) {
    await removeLoosePhotos(context, paths);
    throw error;
  }
}

export async function inspectBackup(
  context: Context,
  file: PickedFile,
  task: Task,
): Promise<InspectedBackup> {
  const { services } = context;
  const folder = newWorkFolder(services);
  const discard = () => removeTemporary(services.files, folder);
  try {
    const manifest = await unpack(services, file, folder, partOf(task, 0, 0.8));
    const records = await readRecords(services, folder, manifest, partOf(task, 0.8, 1));
    return {
      createdAt: manifest.createdAt,
      figures: manifest.figures,
      photos: records.moves.length,
      restore: (restoring) => install(context, records, restoring).finally(discard),
      discard,
    };
  } catch (error) {
    await discard();
    throw error;
  } finally {
    // The picker's copy is as large as the backup. It lies in the cache, should this fail.
    await file.release().catch(() => undefined);
  }
}
