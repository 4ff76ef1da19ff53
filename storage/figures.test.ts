// Saving and revaluing a figure: its value history, its dates, and the chart that follows.
import { beforeEach, describe, expect, test } from '@jest/globals';

import { parseMoney, sumMoney } from '../inventory/money';
import { aPhone, type Phone, REPOSITORIES } from '../test/storage/phone';
import { MissingRecordError } from './errors';

const march = (day: number) => new Date(2025, 2, day, 12).toISOString();

describe.each(REPOSITORIES)('$kind', ({ open }) => {
  let phone: Phone;
  const read = (id = 'a') => phone.collection.readFigure(id);
  const deleteEntry = async (index: number) =>
    (await phone.collection.deleteValueEntry('a', (await read()).history[index].id)).currentValue;

  beforeEach(async () => {
    phone = await aPhone({ repository: await open() });
    phone.clock.now = march(1);
    await phone.save('a', { currentValue: '40.00' });
    phone.clock.now = march(2);
  });

  test('a value makes the first entry; zero is a value and a blank is none', async () => {
    await phone.save('zero', { currentValue: '0.00' });
    await phone.save('blank', { currentValue: null });
    expect((await read()).history).toMatchObject([{ value: '40.00', recordedAt: march(1) }]);
    expect(await phone.values('zero')).toEqual(['0.00']);
    expect(await phone.values('blank')).toEqual([]);
  });

  test('editing 40 to 40.00 adds no entry, and Update value at the same 40 does', async () => {
    for (const typed of ['40', '40.00']) {
      await phone.save('a', {
        currentValue: parseMoney(typed, { decimal: '.', group: ',' }).value,
      });
    }
    expect(await phone.values('a')).toEqual(['40.00']);
    await phone.collection.updateValue('a', '40.00');
    expect(await phone.values('a')).toEqual(['40.00', '40.00']);
  });

  test('an edit keeps the date added, and records a changed value now', async () => {
    await phone.save('a', { currentValue: '55.00' });
    expect(await read()).toMatchObject({
      figure: { createdAt: march(1), updatedAt: march(2) },
      history: [{ value: '40.00' }, { value: '55.00', recordedAt: march(2) }],
    });
  });

  test('a double tap on Save makes one figure, one entry and one photo', async () => {
    const photos = await phone.stage('front');
    await Promise.all([1, 2].map(() => phone.save('b', { currentValue: '9.00' }, photos)));
    expect(await phone.collection.readShelf()).toHaveLength(2);
    expect(await read('b')).toMatchObject({ history: [{ value: '9.00' }], photos });
  });

  test('deleting the entry that set the value restores the one before, or blank', async () => {
    await phone.collection.updateValue('a', '550.00');
    expect(await deleteEntry(1)).toBe('40.00');
    expect(await deleteEntry(0)).toBeNull();
    expect(await read()).toMatchObject({ figure: { currentValue: null }, history: [] });
  });

  test('deleting an earlier entry leaves the value', async () => {
    await phone.collection.updateValue('a', '55.00');
    await phone.collection.updateValue('a', '40.00');
    expect(await deleteEntry(0)).toBe('40.00');
  });

  test('a cleared value stays blank when its last entry is deleted', async () => {
    await phone.collection.updateValue('a', '55.00');
    await phone.save('a', { currentValue: null });
    expect(await deleteEntry(1)).toBeNull();
  });

  test('an entry made after the clock was set back still counts as setting the value', async () => {
    phone.clock.now = march(-5);
    await phone.collection.updateValue('a', '55.00');
    expect(await phone.values('a')).toEqual(['55.00', '40.00']);
    expect(await deleteEntry(0)).toBe('40.00');
  });

  test('the chart sums the latest values by day, and forgets only deleted figures', async () => {
    const { collection } = phone;
    const chart = async () =>
      (await collection.readTimeline({})).map(({ day, value }) => `${day.slice(5)} ${value}`);
    await phone.save('b', { currentValue: '10.00' });
    phone.clock.now = march(3);
    await collection.updateValue('a', '550.00');
    await collection.updateValue('a', '55.00');
    expect(await chart()).toEqual(['03-01 40.00', '03-02 50.00', '03-03 65.00']);

    await phone.save('b', { currentValue: null });
    expect(sumMoney((await collection.readShelf()).map((each) => each.currentValue))).toBe('55.00');
    expect((await chart()).at(-1)).toBe('03-03 65.00');

    await collection.deleteFigure('b');
    expect(await chart()).toEqual(['03-01 40.00', '03-03 55.00']);
  });

  test('a purchase date stays the same day after any number of saves', async () => {
    await phone.save('a', { purchaseDate: '2025-01-02' });
    for (let saves = 0; saves < 3; saves++) await phone.save('a', (await read()).figure);
    expect((await read()).figure.purchaseDate).toBe('2025-01-02');
  });

  test('a size can be set and cleared, and adds no entry', async () => {
    for (const size of ['JUMBO', null]) {
      const summary = await phone.collection.setSize('a', size);
      expect(await phone.collection.readShelf()).toEqual([{ ...summary, size }]);
    }
    expect(await phone.values('a')).toEqual(['40.00']);
  });

  test('a deleted figure reads as null and cannot be revalued', async () => {
    await phone.collection.deleteFigure('a');
    expect(await read()).toBeNull();
    await expect(phone.collection.updateValue('a', '1.00')).rejects.toThrow(MissingRecordError);
  });
});
