// Custom categories: which names are refused, and how their figures follow a rename or a delete.
import { beforeEach, expect, test } from '@jest/globals';

import { PRESET_CATEGORIES, PRESET_ID } from '../inventory/presets';
import { aPhone, idsFound, type Phone, planOf } from '../test/storage/phone';
import { MissingRecordError } from './errors';
import { FIGURES_PER_PAGE } from './pages';

let phone: Phone;
let robots;
let savedAt: string;

beforeEach(async () => {
  phone = await aPhone();
  robots = await phone.collection.addCategory('  Robots ');
  await phone.save('a', { categoryId: robots.id });
  await phone.save('b', { categoryId: PRESET_ID.MOVIES });
  savedAt = phone.clock.now;
  phone.clock.now = '2025-06-01T12:00:00.000Z';
});

test('new categories are tidied and listed last', async () => {
  await phone.collection.addCategory('Aliens');
  const names = (await phone.collection.readCategories()).map((category) => category.name);
  expect(names.slice(-3)).toEqual(['Other', 'Robots', 'Aliens']);
});

test.each([
  [' ', 'required'],
  ['movies ', 'taken'],
  ['영화', 'taken'],
  ['x'.repeat(61), 'tooLong'],
])('the name %j is refused as %s', async (name, problem) => {
  await expect(phone.collection.addCategory(name)).rejects.toMatchObject({ problem });
  await expect(phone.collection.renameCategory(robots.id, name)).rejects.toMatchObject({ problem });
});

test('a category may be respelt, but not added twice', async () => {
  await phone.collection.renameCategory(robots.id, 'ROBOTS');
  expect((await phone.collection.readCategories()).at(-1)).toEqual({ ...robots, name: 'ROBOTS' });
  await expect(phone.collection.addCategory('robots')).rejects.toMatchObject({ problem: 'taken' });
});

test.each([
  ['a rename', 'droids', () => phone.collection.renameCategory(robots.id, 'Droids')],
  ['a delete', '기타', () => phone.collection.deleteCategory(robots.id)],
])('after %s the figure is found by %s, and does not count as edited', async (_, query, change) => {
  const changed = await change();
  expect(changed).toEqual((await phone.collection.readShelf()).slice(0, 1));
  expect(await idsFound(phone, query)).toEqual(['a']);
  expect(await idsFound(phone, 'robots')).toEqual([]);
  expect((await phone.collection.readFigure('a')).figure.updatedAt).toBe(savedAt);
});

test('a delete moves every figure to Other, however many pages they fill', async () => {
  const rows = Array(FIGURES_PER_PAGE * 2).fill({ categoryId: robots.id });
  await phone.collection.importFigures(planOf(rows), {});
  expect(await phone.collection.deleteCategory(robots.id)).toHaveLength(rows.length + 1);
  expect(await idsFound(phone, '기타')).toHaveLength(rows.length + 1);
  expect(await phone.collection.readCategories()).toEqual(PRESET_CATEGORIES);
});

test('presets cannot be renamed or deleted', async () => {
  const { renameCategory, deleteCategory } = phone.collection;
  await expect(renameCategory(PRESET_ID.MOVIES, 'Films')).rejects.toThrow(MissingRecordError);
  await expect(deleteCategory(PRESET_ID.MOVIES)).rejects.toThrow(MissingRecordError);
});

test('a draft whose category was deleted meanwhile is saved under Other', async () => {
  await phone.collection.deleteCategory(robots.id);
  expect((await phone.save('c', { categoryId: robots.id })).categoryId).toBe(PRESET_ID.OTHER);
});
