// The backup's entry names, and the schema of each JSON file in it. See docs/stored-data.md.
import { z } from 'zod';

import { categoryNameProblem } from '../../inventory/categories';
import { captionSchema, fieldsSchema, moneySchema } from '../../inventory/schema';

export const FORMAT = 'figshelf-backup';
export const VERSION = 1;

export const MANIFEST_ENTRY = 'manifest.json';
export const COLLECTION_ENTRY = 'collection.json';
export const FIGURES_ENTRY = /^figures-\d+\.json$/;
export const IMAGE_ENTRY = /^photos\/[\w-]+(\.thumb)?\.jpg$/;
const PHOTO_ENTRY = /^photos\/[\w-]+\.jpg$/;

export const figuresEntry = (page: number) => `figures-${page}.json`;

const id = z.string().regex(/^[\w-]{1,64}$/);
const count = z.int().nonnegative();
// One fixed width, because times are ordered as text.
const timestamp = z.iso.datetime({ precision: 3 });

/** The part of the manifest that no version may change. */
export const headerSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });

export const manifestSchema = headerSchema.extend({
  createdAt: timestamp,
  figures: count,
  files: z.array(z.object({ path: z.string(), size: count, md5: z.string() })),
});

export const collectionSchema = z.object({
  settings: z.record(z.string(), z.unknown()),
  categories: z.array(
    z.object({
      id,
      name: z.string().refine((name) => categoryNameProblem([], name) === null),
      sortOrder: count,
    }),
  ),
});

export const figuresSchema = z.array(
  fieldsSchema.extend({
    id,
    createdAt: timestamp,
    updatedAt: timestamp,
    photos: z.array(
      z.object({
        file: z.string().regex(PHOTO_ENTRY),
        width: z.int().positive(),
        height: z.int().positive(),
        caption: captionSchema,
        createdAt: timestamp,
      }),
    ),
    history: z.array(z.object({ id, value: moneySchema, recordedAt: timestamp })),
  }),
);

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupCollection = z.infer<typeof collectionSchema>;
export type BackupFigure = z.infer<typeof figuresSchema>[number];
