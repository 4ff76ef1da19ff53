// What only the real SQL can show: versions, unreadable files, a full disk and query plans.
import { expect, jest, test } from '@jest/globals';

import { NoSpaceError } from '../device/errors';
import { sqljsDatabase } from '../test/sqljsDatabase';
import { aPhone, everythingOn, planOf } from '../test/storage/phone';
import { NewerDatabaseError } from './errors';
import { migrate } from './sqlite/migrations';
import { openSqliteRepository } from './sqliteRepository';

async function aPhoneWithItsDatabase() {
  const { database, engine } = await sqljsDatabase();
  const phone = await aPhone({ repository: await openSqliteRepository(database) });
  await phone.save('a', { currentValue: '40.00' }, await phone.stage('front'));
  return { phone, database, engine };
}

async function expectRefusedAndUntouched(file: Uint8Array, error) {
  const { database } = await sqljsDatabase(file);
  const spies = Object.keys(database).map((method) => jest.spyOn(database, method));
  await expect(openSqliteRepository(database)).rejects.toThrow(error);
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([['PRAGMA user_version', []]]);
}

test('a database from a later release is refused, and only its version is read', async () => {
  const { engine } = await aPhoneWithItsDatabase();
  engine.run('PRAGMA user_version = 1000');
  await expectRefusedAndUntouched(engine.export(), NewerDatabaseError);
});

test('a file that is no database is refused, and only its version is read', async () => {
  await expectRefusedAndUntouched(Buffer.alloc(8192, 'damaged'), 'not a database');
});

test('each migration runs once, and commits together with its number', async () => {
  const { database, engine } = await sqljsDatabase();
  const step = (sql: string) => () => database.execAsync(sql);
  const first = step('CREATE TABLE steps (n); INSERT INTO steps VALUES (1)');
  const broken = step('INSERT INTO steps VALUES (0); nonsense');
  await expect(migrate(database, [first, broken])).rejects.toThrow('syntax error');
  expect(engine.exec('PRAGMA user_version')[0].values).toEqual([[1]]);
  await migrate(database, [first, step('INSERT INTO steps VALUES (2)')]);
  expect(engine.exec('SELECT n FROM steps')[0].values).toEqual([[1], [2]]);
});

test('a full database gives NoSpaceError, loses nothing, and works once there is room', async () => {
  const { phone, engine } = await aPhoneWithItsDatabase();
  const before = await everythingOn(phone);
  const long = { notes: 'n'.repeat(5000) };
  engine.run('PRAGMA max_page_count = 1');
  await expect(phone.save('b', long)).rejects.toThrow(NoSpaceError);
  await expect(phone.collection.importFigures(planOf([{}, long]), {})).rejects.toThrow(
    NoSpaceError,
  );
  expect(await everythingOn(phone)).toEqual(before);
  engine.run('PRAGMA max_page_count = 1000');
  expect(await phone.save('b', long)).toMatchObject({ id: 'b' });
});

test('a row cannot point at a figure that is not there', async () => {
  const { phone } = await aPhoneWithItsDatabase();
  const entry = { id: 'e', itemId: 'gone', value: '1.00', recordedAt: phone.clock.now };
  const adding = phone.repository.write((writer) => writer.addEntries([entry]));
  await expect(adding).rejects.toThrow('FOREIGN KEY');
});

async function queryPlansOf(work) {
  const { phone, database, engine } = await aPhoneWithItsDatabase();
  const { mock } = jest.spyOn(database, 'getAllAsync');
  await work(phone);
  const steps = mock.calls.flatMap(
    ([sql, values]) => engine.exec(`EXPLAIN QUERY PLAN ${sql}`, values)[0]?.values ?? [],
  );
  return steps.map((step) => step.at(-1)).join('\n');
}

const GROWS_WITH_THE_COLLECTION = /SCAN (items|photos|valueEntries)/;

test('work on one figure never scans the collection', async () => {
  const plans = await queryPlansOf(async ({ collection, save, stage }) => {
    await save('a', { currentValue: '41.00' }, await stage('back'));
    await collection.setSize('a', 'JUMBO');
    await collection.updateValue('a', '55.00');
    await collection.deleteValueEntry('a', (await collection.readFigure('a')).history[0].id);
    await collection.deleteFigure('a');
  });
  expect(plans).toMatch(/SEARCH valueEntries/);
  expect(plans).not.toMatch(GROWS_WITH_THE_COLLECTION);
});

test('each page of a long read starts where the last ended, and needs no sorting', async () => {
  const plans = await queryPlansOf(({ repository }) =>
    repository.write(async (writer) => {
      const page = { after: undefined, limit: 10 };
      await writer.refileFigures(await writer.figures(page));
      await writer.summaries(page, 'a category');
      await writer.historyPoints('', 10);
    }),
  );
  expect(plans).toMatch(/SEARCH items USING INDEX itemsInOrder/);
  expect(plans).not.toMatch(GROWS_WITH_THE_COLLECTION);
  expect(plans).not.toMatch(/TEMP B-TREE/);
});
