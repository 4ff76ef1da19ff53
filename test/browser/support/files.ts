// Makes the files that a test hands to a picker: spreadsheets and real JPEG pictures.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function spreadsheet(contents: string | Uint8Array, name = 'figures.csv'): TestFile {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(contents) };
}

export function sampleSpreadsheet(name: string): TestFile {
  return spreadsheet(readFileSync(path.join(__dirname, '../../fixtures/spreadsheets', name)), name);
}

const jpeg = (buffer: Buffer): TestFile => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

export const UNREADABLE_PICTURE = jpeg(Buffer.from('This is not a picture.'));

/** Its left half is red and its right half blue. */
export async function picture(page: Page, width = 800, height = 600): Promise<TestFile> {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const brush = canvas.getContext('2d', { willReadFrequently: true })!;
      for (const [half, colour] of ['red', 'blue'].entries()) {
        brush.fillStyle = colour;
        brush.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return jpeg(Buffer.from(address.slice(address.indexOf(',') + 1), 'base64'));
}

const EXIF_SEGMENT = [
  'ffe1 0064 457869660000', // APP1, 100 bytes, "Exif"
  '4d4d 002a 00000008', // big-endian TIFF header
  '0002', // the main directory
  '0112 0003 00000001 00060000', // orientation: turn a quarter clockwise
  '8825 0004 00000001 00000026 00000000', // where the GPS directory is
  '0002', // the GPS directory
  '0001 0002 00000002 4e000000', // north
  '0002 0005 00000003 00000044 00000000', // where the latitude is
  '00000025 00000001 00000021 00000001 0000003b 00000001', // 37° 33′ 59″
];

/** As a phone held upright saves it: 4032 × 3024 pixels on their side, with a location. */
export async function phonePicture(page: Page): Promise<TestFile> {
  const { buffer } = await picture(page, 4032, 3024);
  const exif = Buffer.from(EXIF_SEGMENT.join('').replaceAll(' ', ''), 'hex');
  return jpeg(Buffer.concat([buffer.subarray(0, 2), exif, buffer.subarray(2)]));
}
