// The fault sweep. Each operation is run again and again with its first I/O step failing, then
// its second, and so on. Every time the collection must be as before or as after, with no row
// that lacks its file and no stray file.
import { beforeAll, describe, expect, test } from '@jest/globals';
import mapValues from 'lodash/mapValues';

import { writeSettings } from '../../storage/settings';
import { migrate, MIGRATIONS } from '../../storage/sqlite/migrations';
import { openSqliteRepository } from '../../storage/sqliteRepository';
import { memoryServices } from '../memoryServices';
import { sqljsDatabase } from '../sqljsDatabase';
import { aPhone, everythingOn, onSqlite, planOf, strayFiles } from './phone';

const TIME_LIMIT = 60_000;
const NOT_IO = ['uri', 'get'];
const WRITES_FILES = ['adopt', 'writeText', 'zip', 'unzip'];

/** An error fails one step. A crash fails that step and all later ones, clean-up included. */
function faultsOf(kind: string, database, disk?) {
  let stepsLeft = Infinity;
  const watch = (service) =>
    mapValues(service, (call, name) => (...values) => {
      if (NOT_IO.includes(name)) return call(...values);
      stepsLeft -= 1;
      if (stepsLeft > 0 || (stepsLeft < 0 && kind === 'error')) return call(...values);
      if (stepsLeft === 0 && WRITES_FILES.includes(name)) {
        // The failing write gets half-way.
        disk.isFull = true;
        call(...values).catch(() => undefined);
        disk.isFull = false;
      }
      if (name === 'set') throw new Error('Injected fault');
      return Promise.reject(new Error('Injected fault'));
    });

  async function during(step: number, work: () => Promise<unknown>) {
    stepsLeft = step;
    const succeeded = await work().then(
      () => true,
      () => false,
    );
    const struck = stepsLeft <= 0;
    stepsLeft = Infinity;
    // When SQLite next opens a file, it undoes the transaction that a crash left open.
    if (kind === 'crash') await database.execAsync('ROLLBACK').catch(() => undefined);
    return { succeeded, struck };
  }
  return { watch, during };
}

/** `attempt(step)` runs the operation afresh, failing that step, and says what it left. */
async function sweep(attempt) {
  const { before, left: after, succeeded } = await attempt(Infinity);
  expect(succeeded).toBe(true);
  expect(after).not.toEqual(before);
  let step = 0;
  let outcome;
  do {
    outcome = await attempt(++step);
    // What the caller was told is also what happened.
    expect({ step, left: outcome.left }).toEqual({
      step,
      left: outcome.succeeded ? after : before,
    });
  } while (outcome.struck);
  expect(step).toBeGreaterThan(5);
}

let backup: Uint8Array;

beforeAll(async () => {
  const other = await aPhone({ device: memoryServices('other') });
  const { id: categoryId } = await other.collection.addCategory('Aliens');
  await other.save(
    'a',
    { name: 'Restored', currentValue: '7.00', categoryId },
    await other.stage('x', 'y'),
  );
  writeSettings(other.services.settings, { theme: 'DARK', currencySymbol: '₩' });
  backup = await other.backUp();
});

const lastCategory = async ({ collection }) => (await collection.readCategories()).at(-1).id;

const OPERATIONS = {
  'adding a figure with photos': async (phone) =>
    phone.save('c', { currentValue: '9.00' }, await phone.stage('left', 'right')),
  async 'editing a figure and its photos'(phone) {
    const { photos } = await phone.collection.readFigure('a');
    await phone.save('a', { currentValue: '55.00' }, [...(await phone.stage('top')), photos[1]]);
  },
  'updating a value': (phone) => phone.collection.updateValue('a', '55.00'),
  'deleting an entry': async ({ collection }) =>
    collection.deleteValueEntry('a', (await collection.readFigure('a')).history[0].id),
  'deleting a figure': (phone) => phone.collection.deleteFigure('a'),
  'renaming a category': async (phone) =>
    phone.collection.renameCategory(await lastCategory(phone), 'Droids'),
  'deleting a category': async (phone) =>
    phone.collection.deleteCategory(await lastCategory(phone)),
  importing: (phone) =>
    phone.collection.importFigures(
      planOf([{ currentValue: '1.00', newCategory: 'Ghosts' }, {}], ['Ghosts']),
      {},
    ),
  restoring: (phone) => phone.restore(backup),
};

describe.each(['error', 'crash'])('%s at each step in turn', (kind) => {
  test.each(Object.keys(OPERATIONS))(
    '%s is all or nothing',
    (name) =>
      sweep(async (step) => {
        const { database, engine } = await sqljsDatabase();
        const device = memoryServices();
        const { watch, during } = faultsOf(kind, database, device.disk);
        const { newId, now, ...stores } = device.services;
        const phone = await aPhone({
          repository: await openSqliteRepository(watch(database)),
          device: { ...device, services: { newId, now, ...mapValues(stores, watch) } },
        });
        const { id: categoryId } = await phone.collection.addCategory('Robots');
        await phone.save(
          'a',
          { categoryId, currentValue: '40.00' },
          await phone.stage('front', 'back'),
        );
        await phone.save('b', { categoryId }, await phone.stage('side'));
        const before = await everythingOn(phone);

        const outcome = await during(step, () => OPERATIONS[name](phone));
        const stillRunning = kind === 'error' && (await everythingOn(phone));
        const restarted = await aPhone({ repository: await onSqlite(engine.export()), device });
        const left = await everythingOn(restarted);
        if (stillRunning) expect({ ...stillRunning, settings: left.settings }).toEqual(left);
        expect({ step, strays: await strayFiles(restarted) }).toEqual({ step, strays: [] });
        return { ...outcome, before, left };
      }),
    TIME_LIMIT,
  );

  const nextRelease = async (database) => {
    await database.execAsync('ALTER TABLE items ADD COLUMN shelf TEXT');
    await database.execAsync(`UPDATE items SET shelf = 'top', searchText = 'refolded'`);
  };

  test.each([
    ['the first migration', MIGRATIONS],
    ['a later migration', [...MIGRATIONS, nextRelease]],
  ])(
    '%s is all or nothing, and the next launch finishes it',
    (_, migrations) =>
      sweep(async (step) => {
        const { database, engine } = await sqljsDatabase();
        if (migrations !== MIGRATIONS) {
          await (await aPhone({ repository: await openSqliteRepository(database) })).save('a');
        }
        const rows = (sql: string) => engine.exec(sql)[0]?.values ?? [];
        const dump = () => ({
          version: rows('PRAGMA user_version')[0][0],
          tables: rows(`SELECT name, sql FROM sqlite_schema WHERE type = 'table'`).map(
            ([table, sql]) => [sql, rows(`SELECT * FROM ${table}`)],
          ),
        });
        const before = dump();
        const { watch, during } = faultsOf(kind, database);
        const outcome = await during(step, () => migrate(watch(database), migrations));
        const left = dump();
        await migrate(database, migrations);
        expect(dump().version).toBe(migrations.length);
        return { ...outcome, before, left };
      }),
    TIME_LIMIT,
  );
});
