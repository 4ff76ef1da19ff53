// Unpacks a backup, checking its version, entry names, sizes and checksums, and the free space.
import sumBy from 'lodash/sumBy';
import type { ZodType } from 'zod';

import { NoSpaceError } from '../../device/errors';
import type { FileStore, PickedFile } from '../../device/services';
import { CancelledError, checkpoint, partOf, type Task } from '../../inventory/task';
import type { StorageServices } from '../context';
import { BackupError } from '../errors';
import { requireSpace } from '../transferFiles';
import {
  COLLECTION_ENTRY,
  FIGURES_ENTRY,
  headerSchema,
  IMAGE_ENTRY,
  type Manifest,
  MANIFEST_ENTRY,
  manifestSchema,
  VERSION,
} from './format';

/** A JSON file is read whole. Real ones stay far below this. */
const JSON_SIZE_LIMIT = 100 * 1024 * 1024;
/** The records are held unpacked, in SQLite's log, and in the database with its indexes. */
const SPACE_PER_JSON_BYTE = 4;

export function demand(isSound: boolean, fault: string): asserts isSound {
  if (!isSound) throw new BackupError('damaged', { cause: fault });
}

export async function readJson<Value>(files: FileStore, path: string, schema: ZodType<Value>) {
  const text = await files.readText(path);
  try {
    return schema.parse(JSON.parse(text));
  } catch (cause) {
    throw new BackupError('damaged', { cause });
  }
}

async function entrySizes({ archive }: StorageServices, file: PickedFile) {
  const entries = await archive.entries(file.uri).catch((cause: unknown) => {
    // A zip's index is at its end, so only the name tells a cut-off one from another kind of file.
    throw new BackupError(/\.zip$/i.test(file.name) ? 'damaged' : 'notABackup', { cause });
  });
  const sizes = new Map(entries.map((entry) => [entry.path, entry.size]));
  if (!sizes.has(MANIFEST_ENTRY)) throw new BackupError('notABackup');
  demand(sizes.size === entries.length, 'Two entries share a name');
  return sizes;
}

function checkEntries(sizes: Map<string, number>, manifest: Manifest) {
  const listed = new Set(manifest.files.map((file) => file.path));
  demand(listed.has(COLLECTION_ENTRY), `${COLLECTION_ENTRY} is not listed`);
  for (const { path, size } of manifest.files) demand(sizes.get(path) === size, `Size of ${path}`);
  for (const [path, size] of sizes) {
    // Photos need not be listed: those of an unsaved draft are packed too, and are not restored.
    if (path === MANIFEST_ENTRY || IMAGE_ENTRY.test(path)) continue;
    const isKnown = path === COLLECTION_ENTRY || FIGURES_ENTRY.test(path);
    demand(isKnown && listed.has(path) && size <= JSON_SIZE_LIMIT, `Unexpected entry ${path}`);
  }
}

export async function unpack(
  services: StorageServices,
  file: PickedFile,
  folder: string,
  task: Task,
): Promise<Manifest> {
  const { archive, files } = services;
  async function unzip(part: Task, only?: string[]) {
    try {
      await archive.unzip(file.uri, folder, part, only);
    } catch (cause) {
      if (cause instanceof CancelledError || cause instanceof NoSpaceError) throw cause;
      await requireSpace(files, 0);
      throw new BackupError('damaged', { cause });
    }
  }

  const sizes = await entrySizes(services, file);
  demand((sizes.get(MANIFEST_ENTRY) ?? 0) <= JSON_SIZE_LIMIT, 'The manifest is too large');

  // The version comes first, since a later one may use other names.
  await unzip(partOf(task, 0, 0), [MANIFEST_ENTRY]);
  const manifestPath = `${folder}/${MANIFEST_ENTRY}`;
  const header = await readJson(files, manifestPath, headerSchema.nullable().catch(null));
  if (!header) throw new BackupError('notABackup');
  if (header.version > VERSION) throw new BackupError('newer');
  const manifest = await readJson(files, manifestPath, manifestSchema);
  checkEntries(sizes, manifest);

  const needed = sumBy([...sizes], ([path, size]) =>
    IMAGE_ENTRY.test(path) ? size : size * SPACE_PER_JSON_BYTE,
  );
  await requireSpace(files, needed);
  await unzip(partOf(task, 0, 0.6));

  const checking = partOf(task, 0.6, 1);
  for (const [index, { path, size, md5 }] of manifest.files.entries()) {
    const print = await files.fingerprint(`${folder}/${path}`);
    demand(print?.size === size && print.md5 === md5, `Checksum of ${path}`);
    await checkpoint(checking, (index + 1) / manifest.files.length);
  }
  return manifest;
}
