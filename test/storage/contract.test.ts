// What every repository must do, run on the in-memory one and on the real SQL.
import { beforeEach, describe, expect, test } from '@jest/globals';

import { PRESET_CATEGORIES, PRESET_ID } from '../../inventory/presets';
import type { Repository } from '../../storage/repository';
import { aFields } from '../figures';
import { REPOSITORIES } from './phone';

const march = (day: number) => `2025-03-0${day}T12:00:00.000Z`;
const ALL = { after: undefined, limit: 100 };
const ROBOTS = { id: 'robots', name: 'Robots', isPreset: false, sortOrder: 8 };

const figure = (id, overrides = {}) => ({
  ...aFields({}),
  id,
  searchText: 'text',
  sortName: 'name',
  coverPath: null,
  createdAt: march(1),
  updatedAt: march(1),
  ...overrides,
});
const photo = (itemId, sortOrder) => ({
  id: `${itemId}${sortOrder}`,
  itemId,
  filePath: `${itemId}${sortOrder}.jpg`,
  width: 800,
  height: 600,
  caption: sortOrder ? 'Box back' : null,
  sortOrder,
  createdAt: march(1),
});
const entry = (itemId, value, day) => ({
  id: itemId + value,
  itemId,
  value,
  recordedAt: march(day),
});
const ids = (records) => records.map((record) => record.id);

describe.each(REPOSITORIES)('$kind', ({ open }) => {
  let repository: Repository;
  const read = (method, ...values) => repository.read((reader) => reader[method](...values));
  const write = (method, ...values) => repository.write((writer) => writer[method](...values));

  beforeEach(async () => {
    repository = await open();
  });

  async function fill() {
    await write('putCategories', [ROBOTS]);
    await write('putFigures', [figure('a', { categoryId: ROBOTS.id }), figure('b')]);
    await write('addPhotos', [photo('b', 0), photo('a', 1), photo('a', 0)]);
    await write('addEntries', [
      entry('b', '9.00', 2),
      entry('a', '550.00', 3),
      entry('a', '55.00', 3),
      entry('a', '40.00', 1),
    ]);
  }

  test('starts with the presets and nothing else', async () => {
    expect(await read('categories')).toEqual(PRESET_CATEGORIES);
    expect(await read('summaries', ALL)).toEqual([]);
    expect(await read('figure', 'a')).toBeNull();
    expect(await read('historyPoints', '', 10)).toEqual([]);
    expect(await read('pendingSettings')).toBeNull();
  });

  test('keeps every field, and leaves the heavy ones out of summaries', async () => {
    const heavy = {
      type: 'RIDE',
      purchaseDate: '2025-01-02',
      hasProtector: true,
      sellingUrl: 'https://x.example/?a=1&b=2',
      notes: 'Two\nlines',
      updatedAt: march(2),
    };
    const light = {
      id: 'a',
      name: '피카츄',
      series: '钢铁侠 🤖',
      itemNumber: '0042',
      categoryId: PRESET_ID.GAMES,
      condition: 'MINT',
      size: 'JUMBO',
      variants: ['CHASE', 'GLOW'],
      purchasePrice: '15.00',
      currentValue: '0.00',
      searchText: 'a\u0001b',
      sortName: '007',
      coverPath: 'a0.jpg',
      createdAt: march(1),
    };
    await write('putFigures', [{ ...light, ...heavy }]);
    expect(await read('figure', 'a')).toEqual({ ...light, ...heavy });
    expect(await read('figures', ALL)).toEqual([{ ...light, ...heavy }]);
    expect(await read('summaries', ALL)).toEqual([light]);
  });

  test.each([
    `'); DROP TABLE items; --`,
    '["a"]',
    '{"a":1}',
    'null',
    'true',
    '1e3',
    '"\\',
    '?1 $a',
    'a\0b',
  ])('the text %j stays text', async (text) => {
    const stored = figure('a', { name: text, itemNumber: text, notes: text });
    await write('putFigures', [stored]);
    await write('refileFigures', [{ ...stored, searchText: text }]);
    expect(await read('figure', 'a')).toEqual({ ...stored, searchText: text });
    expect(await read('summaries', ALL)).toMatchObject([{ name: text }]);
  });

  test('pages figures by date added, then id', async () => {
    await write('putFigures', [
      figure('a', { createdAt: march(2) }),
      ...['d', 'c', 'b'].map((id) => figure(id)),
    ]);
    for (const method of ['summaries', 'figures']) {
      const first = await read(method, { after: undefined, limit: 2 });
      expect(ids(first)).toEqual(['b', 'c']);
      expect(ids(await read(method, { after: first[1], limit: 5 }))).toEqual(['d', 'a']);
    }
  });

  test('updating a figure or a category keeps what hangs on it', async () => {
    await fill();
    await write('putCategories', [{ ...ROBOTS, name: 'Droids' }]);
    await write('putFigures', [figure('a', { name: 'Renamed', categoryId: ROBOTS.id })]);
    expect((await read('categories')).slice(8)).toEqual([{ ...ROBOTS, name: 'Droids' }]);
    expect(await read('summaries', ALL, ROBOTS.id)).toMatchObject([{ name: 'Renamed' }]);
    expect(await read('photos', ['b', 'a'])).toEqual([photo('a', 0), photo('a', 1), photo('b', 0)]);
    expect(await read('countFigures')).toBe(2);
  });

  test('refiling changes only the category and search text', async () => {
    await fill();
    const change = { categoryId: PRESET_ID.TV, searchText: 'new' };
    await write('refileFigures', [{ id: 'a', name: 'Ignored', ...change }]);
    await write('deleteCategory', ROBOTS.id);
    expect(await read('figures', ALL)).toEqual([figure('a', change), figure('b')]);
    expect(await read('categories')).toEqual(PRESET_CATEGORIES);
  });

  test('history comes as added, and points by time with whole figures to a page', async () => {
    await fill();
    const values = async (...call) => (await read(...call)).map((each) => each.value);
    expect(await values('history', ['a'])).toEqual(['550.00', '55.00', '40.00']);
    expect(await values('historyPoints', '', 2)).toEqual(['40.00', '550.00', '55.00']);
    expect(await values('historyPoints', 'a', 2)).toEqual(['9.00']);
    await write('deleteEntry', 'a', 'a55.00');
    await write('deleteEntry', 'b', 'a40.00');
    expect(await values('history', ['a', 'b'])).toEqual(['9.00', '550.00', '40.00']);
  });

  test('deleting a figure takes its rows and lists its files', async () => {
    await fill();
    await write('deleteFigure', 'a');
    expect(ids(await read('figures', ALL))).toEqual(['b']);
    expect(ids(await read('photos', ['a', 'b']))).toEqual(['b0']);
    expect(ids(await read('history', ['a', 'b']))).toEqual(['b9.00']);
    expect(await read('loosePhotos')).toEqual(['a0.jpg', 'a1.jpg']);
  });

  test('a path is loose until it has a row or is taken', async () => {
    await write('addLoosePhotos', ['x.jpg', 'a0.jpg', 'y.jpg', 'x.jpg']);
    await fill();
    expect(await write('takeLoosePhotos', ['a0.jpg', 'x.jpg'])).toEqual(['x.jpg']);
    expect(await read('loosePhotos')).toEqual(['y.jpg']);
  });

  test('clearing leaves the presets and a list of every photo', async () => {
    await fill();
    await write('clear');
    expect(await read('categories')).toEqual(PRESET_CATEGORIES);
    expect(await read('countFigures')).toBe(0);
    expect(await read('history', ['a', 'b'])).toEqual([]);
    expect(await read('loosePhotos')).toEqual(['a0.jpg', 'a1.jpg', 'b0.jpg']);
  });

  test('holds one set of pending settings', async () => {
    for (const settings of [{ theme: 'DARK' }, { language: 'KO' }, null]) {
      await write('setPendingSettings', settings);
      expect(await read('pendingSettings')).toEqual(settings);
    }
  });

  test('a failed write leaves nothing, is never seen, and spares the next write', async () => {
    const failing = repository.write(async (writer) => {
      await writer.putFigures([figure('a')]);
      await new Promise((resume) => setTimeout(resume));
      throw new Error('Stopped');
    });
    const meanwhile = read('countFigures');
    const next = write('putFigures', [figure('b')]);
    await expect(failing).rejects.toThrow('Stopped');
    expect(await meanwhile).toBe(0);
    await next;
    expect(ids(await read('figures', ALL))).toEqual(['b']);
  });
});
