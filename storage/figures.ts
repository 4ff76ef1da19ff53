// Saves, revalues and deletes one figure, keeping its history and photos in step.
import differenceBy from 'lodash/differenceBy';
import omit from 'lodash/omit';

import type {
  Category,
  DraftPhoto,
  FigureFields,
  FigureSummary,
  Money,
  Photo,
  Size,
} from '../inventory/figure';
import { figureKeys } from '../inventory/search/keys';
import { categoryFinder } from './categories';
import type { Context } from './context';
import { MissingRecordError } from './errors';
import { thumbnailPath } from './photoPaths';
import { discardPhotos } from './photos';
import type { Reader, StoredFigure, Writer } from './repository';

export interface FigureSave {
  /** The editor picks it, so saving twice makes one figure. */
  id: string;
  fields: FigureFields;
  photos: readonly DraftPhoto[];
}

/** Spelt out because spreading these objects was the slowest step of a large import. */
export function storedFigure(
  fields: FigureFields,
  category: Category,
  {
    id,
    createdAt,
    updatedAt,
    coverPath,
  }: Pick<StoredFigure, 'id' | 'createdAt' | 'updatedAt' | 'coverPath'>,
): StoredFigure {
  const { searchText, sortName } = figureKeys(fields, category);
  return {
    id,
    createdAt,
    updatedAt,
    coverPath,
    searchText,
    sortName,
    categoryId: category.id,
    name: fields.name,
    series: fields.series,
    itemNumber: fields.itemNumber,
    condition: fields.condition,
    size: fields.size,
    type: fields.type,
    variants: fields.variants,
    purchasePrice: fields.purchasePrice,
    currentValue: fields.currentValue,
    purchaseDate: fields.purchaseDate,
    hasProtector: fields.hasProtector,
    sellingUrl: fields.sellingUrl,
    notes: fields.notes,
  };
}

export function summaryOf(figure: StoredFigure): FigureSummary {
  return omit(figure, 'type', 'purchaseDate', 'hasProtector', 'sellingUrl', 'notes', 'updatedAt');
}

async function recordValue({ services }: Context, writer: Writer, figure: StoredFigure) {
  const { id: itemId, currentValue: value, updatedAt: recordedAt } = figure;
  if (value !== null)
    await writer.addEntries([{ id: services.newId(), itemId, value, recordedAt }]);
}

/** A draft can outlive its files. Only this figure's own photos and whole staged ones count. */
async function photosToKeep(
  { services: { files } }: Context,
  reader: Reader,
  save: FigureSave,
  stored: readonly Photo[],
): Promise<Photo[]> {
  if (save.photos.length === 0) return [];
  const own = new Set(stored.map((photo) => photo.filePath));
  const staged = new Set(await reader.loosePhotos());
  const isWhole = async (path: string) =>
    (await files.exists(path)) && files.exists(thumbnailPath(path));

  const kept: Photo[] = [];
  for (const photo of save.photos) {
    const path = photo.filePath;
    if (own.delete(path) || (staged.delete(path) && (await isWhole(path)))) {
      kept.push({ ...photo, itemId: save.id, sortOrder: kept.length });
    }
  }
  return kept;
}

export async function saveFigure(context: Context, save: FigureSave): Promise<FigureSummary> {
  const { id, fields } = save;
  const saved = await context.repository.write(async (writer) => {
    const now = context.services.now().toISOString();
    const before = await writer.figure(id);
    const photosBefore = before ? await writer.photos([id]) : [];
    const photos = await photosToKeep(context, writer, save, photosBefore);
    const category = categoryFinder(await writer.categories())(fields.categoryId);
    const figure = storedFigure(fields, category, {
      id,
      createdAt: before?.createdAt ?? now,
      updatedAt: now,
      coverPath: photos[0]?.filePath ?? null,
    });

    await writer.putFigures([figure]);
    if (photosBefore.length > 0) await writer.deletePhotos(id);
    await writer.addPhotos(photos);
    if (figure.currentValue !== before?.currentValue) await recordValue(context, writer, figure);
    return { figure, dropped: differenceBy(photosBefore, photos, 'filePath') };
  });
  await discardPhotos(context, saved.dropped);
  return summaryOf(saved.figure);
}

/** `change` gets the figure with `updatedAt` already set to now. */
function changeFigure(
  { repository, services }: Context,
  id: string,
  change: (figure: StoredFigure, writer: Writer) => StoredFigure | Promise<StoredFigure>,
): Promise<FigureSummary> {
  return repository.write(async (writer) => {
    const before = await writer.figure(id);
    if (!before) throw new MissingRecordError(`No figure ${id}`);
    const figure = await change({ ...before, updatedAt: services.now().toISOString() }, writer);
    await writer.putFigures([figure]);
    return summaryOf(figure);
  });
}

export function setSize(context: Context, id: string, size: Size | null) {
  return changeFigure(context, id, (figure) => ({ ...figure, size }));
}

/** Adds an entry even at the same value: the collector has checked it again. */
export function updateValue(context: Context, id: string, currentValue: Money) {
  return changeFigure(context, id, async (figure, writer) => {
    const revalued = { ...figure, currentValue };
    await recordValue(context, writer, revalued);
    return revalued;
  });
}

/** Deleting the entry that set the current value brings back the one added before it. */
export function deleteValueEntry(context: Context, id: string, entryId: string) {
  return changeFigure(context, id, async (figure, writer) => {
    const history = await writer.history([id]);
    await writer.deleteEntry(id, entryId);
    const latest = history.at(-1);
    const setTheValue = latest?.id === entryId && latest.value === figure.currentValue;
    return setTheValue ? { ...figure, currentValue: history.at(-2)?.value ?? null } : figure;
  });
}

export async function deleteFigure(context: Context, id: string): Promise<void> {
  const dropped = await context.repository.write(async (writer) => {
    const photos = await writer.photos([id]);
    await writer.deleteFigure(id);
    return photos;
  });
  await discardPhotos(context, dropped);
}
