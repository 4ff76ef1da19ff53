// Storing an import, and exporting what is stored.
import { beforeEach, expect, test } from '@jest/globals';

import { NoSpaceError } from '../device/errors';
import { localDay } from '../inventory/dates';
import { guessRoles } from '../inventory/spreadsheet/columns';
import { planImport } from '../inventory/spreadsheet/plan';
import { readSheet } from '../inventory/spreadsheet/read';
import { CancelledError } from '../inventory/task';
import {
  aPhone,
  cancelledAt,
  everythingOn,
  idsFound,
  type Phone,
  planOf,
} from '../test/storage/phone';

let phone: Phone;
const importRows = (rows, newCategories = [], task = {}) =>
  phone.collection.importFigures(planOf(rows, newCategories), task);
const manyRows = (length: number) =>
  Array.from({ length }, (_, row) => ({ name: `Robot ${row}`, currentValue: '1.00' }));

beforeEach(async () => {
  phone = await aPhone();
});

test("a long import keeps the sheet's order, and every page of it is read back", async () => {
  const rows = manyRows(10_001);
  const progress: number[] = [];
  await importRows(rows, [], { onProgress: (done) => progress.push(done) });
  const names = (figures) => figures.map((figure) => figure.name).join();
  expect(names(await phone.collection.readShelf())).toBe(names(rows));
  expect(await phone.collection.readTimeline({})).toMatchObject([{ value: '10001.00' }]);
  expect(progress[0]).toBeLessThan(0.2);
  expect(progress.at(-1)).toBe(1);
}, 30_000);

test('a value is recorded on the day that the sheet gives, but never in the future', async () => {
  const days = ['2024-12-31', '2099-01-01', null];
  await importRows([
    ...days.map((valuedOn) => ({ currentValue: '5.00', valuedOn })),
    { currentValue: null },
  ]);
  const histories = (await everythingOn(phone)).figures.map(({ history }) =>
    history.map((entry) => entry.recordedAt),
  );
  const { now } = phone.clock;
  expect(histories).toEqual([[new Date(2024, 11, 31).toISOString()], [now], [now], []]);
});

test('new categories are made, unless they were added since the preview', async () => {
  await phone.collection.addCategory('ROBOTS');
  const names = ['Robots', 'Ghosts', 'Aliens'];
  await importRows(
    names.map((newCategory) => ({ newCategory })),
    names,
  );
  const custom = (await phone.collection.readCategories()).slice(8);
  expect(custom.map((category) => category.name)).toEqual(['ROBOTS', 'Ghosts', 'Aliens']);
  expect(await phone.collection.readShelf()).toMatchObject(
    custom.map(({ id }) => ({ categoryId: id })),
  );
  expect(await idsFound(phone, 'ghosts')).toHaveLength(1);
});

test('a cancelled import adds nothing', async () => {
  const before = await everythingOn(phone);
  await expect(importRows(manyRows(2500), ['Robots'], cancelledAt(0.5))).rejects.toThrow(
    CancelledError,
  );
  expect(await everythingOn(phone)).toEqual(before);
});

test('an export carries the fields, the category and the last valuation to another phone', async () => {
  const { id } = await phone.collection.addCategory('로봇');
  const fields = {
    name: '=피카츄',
    itemNumber: '042',
    size: 'JUMBO',
    variants: ['GLOW'],
    hasProtector: true,
  };
  await phone.save('a', { ...fields, categoryId: id, currentValue: '40.00' });
  phone.clock.now = '2025-04-05T12:00:00.000Z';
  await phone.collection.updateValue('a', '55.00');

  const today = localDay(phone.clock.now);
  const path = await phone.collection.exportSpreadsheet('ko', {});
  const sheet = await readSheet(phone.disk.read(path), {});
  const context = {
    owned: [],
    categories: await (await aPhone()).collection.readCategories(),
    today,
  };
  const plan = await planImport(sheet, { roles: guessRoles(sheet), addOwned: false }, context, {});
  expect(path).toBe(`transfer/out/figshelf-${today}.csv`);
  expect(plan.figures).toMatchObject([
    { fields: { ...fields, currentValue: '55.00' }, newCategory: '로봇', valuedOn: today },
  ]);
});

test('an exported file lasts until the next export or launch, and a failed one leaves none', async () => {
  await phone.collection.createBackup({});
  const path = await phone.collection.exportSpreadsheet('en', {});
  expect(phone.disk.paths()).toEqual([path]);
  await phone.relaunch();
  expect(phone.disk.paths()).toEqual([]);
  phone.disk.isFull = true;
  await expect(phone.collection.exportSpreadsheet('en', {})).rejects.toThrow(NoSpaceError);
  expect(phone.disk.paths()).toEqual([]);
});
