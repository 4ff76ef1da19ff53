// Checks that the database is opened once, and that a failure to open is not remembered.
import { expect, jest, test } from '@jest/globals';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { databaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('after a failed attempt, all callers share the handle of the next', async () => {
  jest
    .mocked(openDatabaseAsync)
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockImplementation(async () => ({}) as SQLiteDatabase);
  const open = databaseOpener('figshelf');
  await expect(open()).rejects.toThrow('disk I/O error');
  const handles = [...(await Promise.all([open(), open()])), await open()];
  expect(new Set(handles).size).toBe(1);
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['figshelf.db'], ['figshelf.db']]);
});
