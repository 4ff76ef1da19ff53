// Seeded random sequences of operations: the real SQL agrees with the in-memory repository, and
// a backup of whatever they leave restores to the same collection.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';

import { FIGURES_PER_PAGE } from '../../storage/pages';
import { memoryRepository } from '../memoryRepository';
import { memoryServices } from '../memoryServices';
import { operationSequences, perform } from './operations';
import { aPhone, everythingOn, planOf, strayFiles } from './phone';

const RUNS = { seed: 2025, numRuns: 40 };
const TIME_LIMIT = 60_000;

test(
  'SQLite and the in-memory repository agree after every step',
  async () => {
    const agreement = fc.asyncProperty(operationSequences, async (operations) => {
      const [real, model] = [await aPhone(), await aPhone({ repository: memoryRepository() })];
      for (const operation of operations) {
        const result = await perform(real, operation);
        expect(result).toEqual(await perform(model, operation));
        expect(await everythingOn(real)).toEqual(await everythingOn(model));
        // The shelf in memory is patched with what a write returns, so that must be what is stored.
        const patches = [result].flat().filter((each) => each?.searchText);
        expect(await real.collection.readShelf()).toEqual(expect.arrayContaining(patches));
      }
      expect(await real.collection.readTimeline({})).toEqual(
        await model.collection.readTimeline({}),
      );
      expect(await strayFiles(real)).toEqual([]);
    });
    await fc.assert(agreement, RUNS);
  },
  TIME_LIMIT,
);

const twoPhones = async () => [await aPhone(), await aPhone({ device: memoryServices('new') })];

test(
  'backup then restore returns what went in, whatever the other phone held',
  async () => {
    const roundTrip = fc.asyncProperty(
      operationSequences,
      operationSequences,
      async (onOld, onNew) => {
        const [oldPhone, newPhone] = await twoPhones();
        for (const operation of onOld) await perform(oldPhone, operation);
        for (const operation of onNew) await perform(newPhone, operation);
        const wentIn = await everythingOn(oldPhone);
        await newPhone.restore(await oldPhone.backUp());
        expect(await everythingOn(newPhone)).toEqual(wentIn);
        expect(await strayFiles(newPhone)).toEqual([]);
      },
    );
    await fc.assert(roundTrip, RUNS);
  },
  TIME_LIMIT,
);

test(
  'a backup of several pages restores whole',
  async () => {
    const [oldPhone, newPhone] = await twoPhones();
    const rows = Array(FIGURES_PER_PAGE * 2).fill({ currentValue: '1.00' });
    await oldPhone.collection.importFigures(planOf(rows), {});
    await newPhone.restore(await oldPhone.backUp());
    expect(await newPhone.collection.readShelf()).toEqual(await oldPhone.collection.readShelf());
    expect(await newPhone.collection.readTimeline({})).toMatchObject([
      { value: `${rows.length}.00` },
    ]);
  },
  TIME_LIMIT,
);
