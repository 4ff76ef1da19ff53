// A patched shelf must equal one built afresh from the same figures.
import { expect, test } from '@jest/globals';
import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { aSummary, lookUpIn } from '../test/figures';
import { SORT_KEYS } from './search/order';
import { buildShelf, patchShelf } from './shelf';

const id = fc.nat(120).map(String);
const figure = fc
  .record({
    id,
    name: fc.constantFrom('Owl', 'Snow Owl', 'Robot 2', 'Robot 10', 'Howl'),
    currentValue: fc.constantFrom(null, '0.00', '0.10', '9.99', '9999999.99'),
    createdAt: fc.constantFrom('2025-01-01T00:00:00.000Z', '2025-06-01T00:00:00.000Z'),
  })
  .map((fields) => aSummary(fields));
const some = (minLength, maxLength) =>
  fc.uniqueArray(figure, { minLength, maxLength, selector: (each) => each.id });
const change = fc.record({
  put: fc.oneof({ weight: 4, arbitrary: some(0, 4) }, { weight: 1, arbitrary: some(65, 70) }),
  remove: fc.array(id, { maxLength: 3 }),
});

function observe(shelf) {
  const lists = SORT_KEYS.flatMap((key) =>
    [false, true].flatMap((descending) =>
      ['', 'o', 'owl'].map(
        (query) => lookUpIn(shelf, query, { sort: { key, descending } }).matches,
      ),
    ),
  );
  const describe = (each) => [each.id, each.name, each.currentValue].join();
  return [shelf.totalValue, ...lists.map((list) => list.map(describe).join(';'))];
}

test('after any changes, a patched shelf equals a rebuilt one, and the old shelf is untouched', () => {
  const property = fc.property(fc.array(change, { minLength: 5, maxLength: 10 }), (changes) => {
    const byId = new Map();
    let shelf = buildShelf([]);
    for (const { put, remove } of changes) {
      const [old, seen] = [shelf, observe(shelf)];
      shelf = patchShelf(shelf, { put, remove });
      for (const gone of remove) byId.delete(gone);
      for (const each of put) byId.set(each.id, each);

      expect(observe(shelf)).toEqual(
        observe(buildShelf(sortBy([...byId.values()], 'createdAt', 'id'))),
      );
      expect(observe(old)).toEqual(seen);
    }
  });
  fc.assert(property, { seed: 5, numRuns: 40 });
});
