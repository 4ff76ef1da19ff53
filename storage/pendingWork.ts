// Finishes what committed transactions left to do outside the database: settings and files.
import type { Context } from './context';
import { readDraft, writeDraft } from './draft';
import { removeLoosePhotos } from './photos';
import { writeSettings } from './settings';

/** Only for when no editor is open: staged photos that the saved draft lacks are removed. */
export async function finishPendingWork(context: Context): Promise<void> {
  const { repository, services } = context;
  const restored = await repository.read((reader) => reader.pendingSettings());
  if (restored) {
    const handOver = repository.write(async (writer) => {
      writeSettings(services.settings, restored);
      // The draft belongs to the collection that was replaced.
      writeDraft(services.settings, null);
      await writer.setPendingSettings(null);
    });
    // A full disk must not keep the app from opening.
    await handOver.catch(() => undefined);
  }

  const loose = await repository.read((reader) => reader.loosePhotos());
  const spared = new Set(readDraft(services.settings)?.photos.map((photo) => photo.filePath));
  const unwanted = loose.filter((path) => !spared.has(path));
  if (unwanted.length > 0) await removeLoosePhotos(context, unwanted);
}
