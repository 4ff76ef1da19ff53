// The columns that this release reads and writes in each table.
import type { Category, Photo, ValueEntry } from '../../inventory/figure';
import type { StoredFigure } from '../repository';
import type { Table } from './json';

export const CATEGORIES: Table<Category> = {
  name: 'categories',
  columns: ['id', 'name', 'isPreset', 'sortOrder'],
};

export const SUMMARY_COLUMNS = [
  'id',
  'createdAt',
  'name',
  'series',
  'itemNumber',
  'categoryId',
  'condition',
  'size',
  'variants',
  'purchasePrice',
  'currentValue',
  'searchText',
  'sortName',
  'coverPath',
] as const;

export const ITEMS: Table<StoredFigure> = {
  name: 'items',
  columns: [
    ...SUMMARY_COLUMNS,
    'updatedAt',
    'type',
    'purchaseDate',
    'hasProtector',
    'sellingUrl',
    'notes',
  ],
};

export const PHOTOS: Table<Photo> = {
  name: 'photos',
  columns: ['id', 'itemId', 'filePath', 'width', 'height', 'caption', 'sortOrder', 'createdAt'],
};

export const VALUE_ENTRIES: Table<ValueEntry> = {
  name: 'valueEntries',
  columns: ['id', 'itemId', 'value', 'recordedAt'],
};
