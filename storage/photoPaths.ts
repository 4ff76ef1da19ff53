// Where a photo and its thumbnail are kept, relative to the app's private folder.

export const MEDIA_FOLDER = 'media';

export function photoPath(id: string): string {
  return `${MEDIA_FOLDER}/photos/${id}.jpg`;
}

export function thumbnailPath(filePath: string): string {
  return filePath.replace(/\.jpg$/, '.thumb.jpg');
}
