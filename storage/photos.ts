// Writes and removes photo files. Files cannot roll back, so a path is listed as loose whenever
// its file may exist without a row: from before it is written, and from when its row is deleted.
import chunk from 'lodash/chunk';

import type { DraftPhoto } from '../inventory/figure';
import type { Context, StorageServices } from './context';
import { photoPath, thumbnailPath } from './photoPaths';

const PHOTO_EDGE = 2048;
const THUMBNAIL_EDGE = 256;
const REMOVALS_PER_TURN = 50;

export async function writeThumbnail({ files, images }: StorageServices, filePath: string) {
  const thumbnail = await images.scale(files.uri(filePath), THUMBNAIL_EDGE);
  await files.adopt(thumbnail.uri, thumbnailPath(filePath));
}

export async function stagePhoto(context: Context, sourceUri: string): Promise<DraftPhoto> {
  const { repository, services } = context;
  const { files, images } = services;
  const id = services.newId();
  const filePath = photoPath(id);
  await repository.write((writer) => writer.addLoosePhotos([filePath]));
  try {
    const { uri, width, height } = await images.scale(sourceUri, PHOTO_EDGE);
    await files.adopt(uri, filePath);
    await writeThumbnail(services, filePath);
    return { id, filePath, width, height, caption: null, createdAt: services.now().toISOString() };
  } catch (error) {
    await removeLoosePhotos(context, [filePath]);
    throw error;
  }
}

/** Removes those of `paths` that are loose. It never fails: what is left waits for next launch. */
export async function removeLoosePhotos(
  { repository, services }: Context,
  paths: readonly string[],
): Promise<void> {
  for (const batch of chunk(paths, REMOVALS_PER_TURN)) {
    // Inside the transaction, so that no save can claim a photo while its file is going.
    const removal = repository.write(async (writer) => {
      for (const path of await writer.takeLoosePhotos(batch)) {
        await services.files.remove(path);
        await services.files.remove(thumbnailPath(path));
      }
    });
    await removal.catch(() => undefined);
  }
}

export function discardPhotos(context: Context, photos: readonly DraftPhoto[]): Promise<void> {
  const paths = photos.map((photo) => photo.filePath);
  return removeLoosePhotos(context, paths);
}
